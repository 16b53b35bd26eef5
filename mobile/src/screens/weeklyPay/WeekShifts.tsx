import type { PayShift } from '@hitohi/core/entities/pay';
import { formatDate, formatDuration, formatYen } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';

export function WeekShifts({ shifts }: { shifts: readonly PayShift[] }): ReactElement {
  const { t } = useTranslation('weeklyPay');
  const language = useLanguage();
  return (
    <Section title={t('completed')}>
      <Card>
        {shifts.length === 0 && <Text ink="muted">{t('noShifts')}</Text>}
        {shifts.map(({ applicationId, title, workDate, minutes, estimatedPay }) => (
          <AmountRow
            key={applicationId}
            label={title}
            detail={`${formatDate(workDate, language)} · ${formatDuration(minutes, language)}`}
            amount={formatYen(estimatedPay)}
          />
        ))}
      </Card>
    </Section>
  );
}
