import type { PayRequest } from '@hitohi/core/entities/pay';
import { advancesPaid, type Earnings } from '@hitohi/core/rules/earnings';
import type { DateRange } from '@hitohi/core/time/dates';
import { formatYen } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { Text } from '../../components/Text';
import { PayChart } from './PayChart';
import { WorkTotals } from './WorkTotals';

interface Props {
  month: DateRange;
  earnings: Earnings;
  requests: readonly PayRequest[];
}

export function MonthTotals({ month, earnings: { shifts, total }, requests }: Props): ReactElement {
  const { t } = useTranslation('earnings');
  const advanced = advancesPaid(requests);
  return (
    <Card>
      <WorkTotals
        minutes={total.minutes}
        label={t('shifts', { count: shifts.length })}
        earned={total}
      />
      <Divider />
      <PayChart month={month} shifts={shifts} />
      {total.allowance > 0 && (
        <AmountRow label={t('allowance')} amount={formatYen(total.allowance)} />
      )}
      {advanced > 0 && <AmountRow label={t('advancesPaid')} amount={formatYen(advanced)} />}
      <Text size="caption" ink="muted">
        {t('beforeDeductions')}
      </Text>
    </Card>
  );
}
