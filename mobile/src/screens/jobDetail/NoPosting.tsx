import type { CallFailure } from '@hitohi/core/client/failure';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState, NotLoaded } from '../../components/States';
import { useOnline } from '../../hooks/useOnline';

interface Props {
  error: CallFailure | null;
  onRetry: () => unknown;
}

function Reason({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation('jobDetail');
  const online = useOnline();
  if (error?.status === 404) return <EmptyState icon="briefcase-outline" message={t('removed')} />;
  if (!online) return <EmptyState icon="cloud-offline-outline" message={t('notSaved')} />;
  return <NotLoaded error={error} onRetry={onRetry} />;
}

export function NoPosting(props: Props): ReactElement {
  return (
    <Screen>
      <Reason {...props} />
    </Screen>
  );
}
