import type { ReactElement } from 'react';
import { usePosting } from '../../hooks/search/usePosting';
import type { ScreenProps } from '../../navigation/params';
import { NoPosting } from '../jobDetail/NoPosting';
import { ApplicationForm } from './ApplicationForm';

export function ApplyConfirmScreen({
  navigation,
  route,
}: ScreenProps<'ApplyConfirm'>): ReactElement {
  const { posting, error, reload } = usePosting(route.params.jobId);
  if (!posting) return <NoPosting error={error} onRetry={reload} />;
  // The worker may have gone back already, while the reply was on its way.
  return (
    <ApplicationForm {...posting} onApplied={() => navigation.isFocused() && navigation.goBack()} />
  );
}
