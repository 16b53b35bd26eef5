import type { Terms } from '@hitohi/core/entities/job';
import { formatDate, formatHours } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { TermRows } from '../../components/TermRows';
import { useLanguage } from '../../i18n/language';

export function ShiftCard({ job }: { job: Terms }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const language = useLanguage();
  const rest = job.breakMinutes > 0 ? t('break', { minutes: job.breakMinutes }) : t('noBreak');
  return (
    <Card padding="row">
      <FactRow
        icon="time-outline"
        label={formatDate(job.workDate, language, 'full')}
        value={`${formatHours(job, language)} · ${rest}`}
      />
      {job.travelAllowance > 0 && <TermRows terms={job} topics={['allowance']} />}
      <TermRows terms={job} topics={['dressCode', 'bring']} />
    </Card>
  );
}
