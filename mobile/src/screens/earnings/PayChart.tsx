import type { ShiftEarnings } from '@hitohi/core/rules/earnings';
import { SPACE } from '@hitohi/core/theme';
import { type DateRange, datesIn } from '@hitohi/core/time/dates';
import { formatDate, formatYen } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import { themed } from '../../theme';

const HEIGHT = 72;

interface Props {
  month: DateRange;
  shifts: readonly ShiftEarnings[];
}

/** A bar for each day's pay. The list of shifts gives the same figures in words. */
export function PayChart({ month, shifts }: Props): ReactElement {
  const { t } = useTranslation('earnings');
  const language = useLanguage();
  const styles = useStyles();
  const pays = datesIn(month).map((date) =>
    shifts
      .filter(({ job }) => job.workDate === date)
      .reduce((total, { earned }) => total + (earned?.pay ?? 0), 0),
  );
  const most = Math.max(...pays);
  const highest = t('highest', { amount: formatYen(most) });

  return (
    <Stack accessible role="img" aria-label={`${t('byDay')}, ${highest}`} gap="xs">
      <Row wrap justify="between">
        <Text size="caption" ink="muted">
          {t('byDay')}
        </Text>
        <Text size="caption" ink="muted">
          {highest}
        </Text>
      </Row>
      <Row align="end" style={styles.plot}>
        {pays.map((pay, day) => (
          <View
            key={day}
            style={[styles.bar, pay > 0 && [styles.paid, { height: (HEIGHT * pay) / most }]]}
          />
        ))}
      </Row>
      <Row justify="between">
        {[month.from, month.to].map((date) => (
          <Text key={date} size="caption" ink="muted">
            {formatDate(date, language, 'short')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themed((colours) => ({
  plot: { height: HEIGHT, marginTop: SPACE.xs, gap: 2 },
  bar: { flex: 1, minHeight: 3, borderRadius: 2, backgroundColor: colours.border },
  paid: { backgroundColor: colours.accent },
}));
