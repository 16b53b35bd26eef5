import { objectToWithdrawing } from '@hitohi/core/rules/apply';
import { standingOf } from '@hitohi/core/rules/standing';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FailureBanner } from '../../components/States';
import { useWithdrawal } from '../../hooks/applications/useWithdrawal';
import type { JobNowProps } from './props';

const EXPLAINED = ['applied', 'standby', 'rejected', 'withdrawn', 'cancelled_by_agency'] as const;

/** Where an application that is not hired stands, and the way to withdraw one that is pending. */
export function Decision({ application, now }: JobNowProps): ReactElement {
  const { t } = useTranslation(['myJob', 'withdrawal']);
  const withdrawal = useWithdrawal(application.id);
  const standing = EXPLAINED.find((kind) => kind === standingOf(application, now));
  const { cancelReason } = application.job;
  const reason = cancelReason ? `\n${t('reason', { reason: cancelReason })}` : '';
  return (
    <>
      {standing && <Banner tone={STANDING_LABELS[standing].tone} message={t(standing) + reason} />}
      <FailureBanner {...withdrawal.failure} />
      {!objectToWithdrawing(application) && (
        <Button kind="caution" label={t('withdrawal:withdraw')} onPress={withdrawal.ask} />
      )}
      <ConfirmDialog {...withdrawal.dialog} />
    </>
  );
}
