import type { Terms } from '@hitohi/core/entities/job';
import { formatDate, formatHours } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { TermRows } from '../../components/TermRows';
import { useLanguage } from '../../i18n/language';

export function ShiftCard({ job }: { job: Terms }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const rest = t('break', { count: job.breakMinutes });
  return (
    <Card padding="row">
      <FactRow
        isTime
        icon="time-outline"
        label={formatDate(job.workDate, language, 'full')}
        value={`${formatHours(job, language)} · ${rest}`}
      />
      <TermRows terms={job} topics={['allowance', 'dressCode', 'bring']} />
    </Card>
  );
}
