import type { WeeklyPay } from '@hitohi/core/entities/pay';
import { ADVANCE_PERCENT } from '@hitohi/core/rules/pay';
import { weekOf } from '@hitohi/core/time/dates';
import { formatDateRange, formatYen } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';

/** What is left to request, and how it is reached. */
export function LimitCard({ pay }: { pay: WeeklyPay }): ReactElement {
  const { t } = useTranslation('weeklyPay');
  const week = formatDateRange(weekOf(pay.weekStart), useLanguage());
  const workings = [
    {
      label: t('share', { percent: ADVANCE_PERCENT, earned: formatYen(pay.earned) }),
      yen: pay.ceiling,
    },
    { label: t('alreadyRequested'), yen: -pay.requested },
  ].filter(({ yen }) => yen !== 0);
  return (
    <Card gap="xs">
      <Stack accessible gap="none">
        <Text size="caption" ink="muted">
          {t('canRequest', { week })}
        </Text>
        <Text testID="pay-limit" bold size="display" ink="accent">
          {formatYen(pay.limit)}
        </Text>
      </Stack>
      {workings.map(({ label, yen }) => (
        <Row key={label} accessible>
          <Text grow size="caption" ink="muted">
            {label}
          </Text>
          <Text size="caption" ink="muted">
            {formatYen(yen)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
