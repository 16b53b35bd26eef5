import { standingOf } from '@hitohi/core/rules/standing';
import { objectToWorkLimits } from '@hitohi/core/rules/workLimits';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FailureBanner } from '../../components/States';
import { useWorker } from '../../hooks/account/useWorker';
import { useApplications } from '../../hooks/applications/useApplications';
import { useWithdrawal } from '../../hooks/applications/useWithdrawal';
import { useLanguage } from '../../i18n/language';
import type { JobNowProps } from './props';

const EXPLAINED = ['applied', 'standby', 'rejected', 'withdrawn', 'cancelled_by_agency'] as const;

/** Where an application that is not hired stands, and the way to withdraw one that is pending. */
export function Decision({ application, now }: JobNowProps): ReactElement {
  const { t } = useTranslation(['myJob', 'withdrawal']);
  const language = useLanguage();
  const withdrawal = useWithdrawal(application.id);
  const standing = EXPLAINED.find((kind) => kind === standingOf(application, now));
  const worker = useWorker();
  const bookings = useApplications().data ?? [];
  const { job } = application;
  const isUndecided = standing === 'applied' || standing === 'standby';
  const overLimit = isUndecided && objectToWorkLimits(worker, job, bookings);
  const onlyTheHire = standing === 'cancelled_by_agency' && job.status !== 'cancelled';
  const reason = job.cancelReason ? `\n${t('reason', { reason: job.cancelReason })}` : '';
  return (
    <>
      {overLimit && (
        <Banner tone="orange" title={t('cannotBeHired')} message={overLimit.message[language]} />
      )}
      {standing && !overLimit && (
        <Banner
          tone={STANDING_LABELS[standing].tone}
          message={t(onlyTheHire ? 'hireCancelled' : standing) + reason}
        />
      )}
      <FailureBanner {...withdrawal.failure} />
      {isUndecided && (
        <Button kind="caution" label={t('withdrawal:withdraw')} onPress={withdrawal.ask} />
      )}
      <ConfirmDialog {...withdrawal.dialog} />
    </>
  );
}
