import { workerApi } from '@hitohi/core/contract/worker';
import { awaitsAcknowledgement, termsOf } from '@hitohi/core/rules/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChangedTerms } from '../../components/ChangedTerms';
import { FailureBanner } from '../../components/States';
import { useSend } from '../../hooks/useSend';
import type { JobProps } from './props';

/** Old beside new, until the worker says that they have seen it. */
export function TermChanges({ application }: JobProps): ReactElement | null {
  const { t } = useTranslation('myJob');
  const { mutate, error, isPending } = useSend(workerApi.acknowledgeChanges);
  const { id, job, acknowledgedTerms } = application;
  if (!acknowledgedTerms || !awaitsAcknowledgement(application)) return null;

  const acknowledge = (): void => mutate({ id, seenTerms: termsOf(job) });
  return (
    <Banner tone="sky" title={t('changedTitle')} message={t('changedMessage')}>
      <ChangedTerms before={acknowledgedTerms} after={job} />
      <FailureBanner error={error} onRetry={acknowledge} />
      <Button label={t('acknowledge')} busy={isPending} onPress={acknowledge} />
    </Banner>
  );
}
