import { MAX_MESSAGE_LENGTH } from '@hitohi/core/rules/apply';
import { estimatedPay } from '@hitohi/core/rules/pay';
import { changedTopics } from '@hitohi/core/rules/terms';
import { formatYen } from '@hitohi/core/wording/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChangedTerms } from '../../components/ChangedTerms';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FactRow } from '../../components/FactRow';
import { Screen } from '../../components/Screen';
import { TermRows } from '../../components/TermRows';
import { Text } from '../../components/Text';
import { useApplications } from '../../hooks/applications/useApplications';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import type { Posting } from '../../hooks/search/usePosting';
import { useOnline } from '../../hooks/useOnline';
import { HoursLeft } from '../calendar/HoursLeft';
import { Hindrance } from '../jobDetail/Hindrance';
import { isAlreadyApplied, useApplicationForm } from './useApplicationForm';

export function ApplicationForm({
  job,
  objection,
  onApplied,
}: Posting & { onApplied: () => void }): ReactElement {
  const { t } = useTranslation(['applyConfirm', 'jobDetail']);
  const online = useOnline();
  const applications = useApplications().data ?? [];
  const [asOpened] = useState(job);
  const form = useApplicationForm(job, onApplied);
  const leaving = useLeaveGuard(form);
  const obstacle = objection && !isAlreadyApplied(objection) ? objection : null;
  const canSend = online && !obstacle;

  const footer = (
    <form.AppForm>
      {canSend ? <form.Failure /> : <Hindrance job={job} objection={obstacle} />}
      <form.AppField name="confirmed">
        {(field) => <field.Checkbox label={t('confirmation')} />}
      </form.AppField>
      <form.Submit label={t('submit')} disabled={!canSend} />
    </form.AppForm>
  );
  return (
    <Screen wordyFooter footer={footer}>
      {changedTopics(asOpened, job).length > 0 && (
        <Banner tone="orange" title={t('changedTitle')} message={t('changedMessage')}>
          <ChangedTerms before={asOpened} after={job} />
        </Banner>
      )}
      <Card title={job.title}>
        <TermRows terms={job} topics={['shift', 'site']} />
        <FactRow
          icon="cash-outline"
          label={t('jobDetail:estimatedTotal')}
          value={t('pay', { total: formatYen(estimatedPay(job)), wage: formatYen(job.hourlyWage) })}
        />
      </Card>
      <HoursLeft day={job.workDate} applications={applications} />
      <form.AppField name="message">
        {(field) => <field.Text multiline label={t('message')} limit={MAX_MESSAGE_LENGTH} />}
      </form.AppField>
      <Text size="caption" ink="muted">
        {t('whatNext')}
      </Text>
      <ConfirmDialog {...leaving} />
    </Screen>
  );
}
