import { DAY_MARKS } from '@hitohi/core/enums';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DayDot } from '../../components/DayDot';
import { GROWTH_IN, GrowthLimit } from '../../components/growth';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';

/** Where one line is too short, two and two. */
const PAIRS = [DAY_MARKS.slice(0, 2), DAY_MARKS.slice(2)];

/** Hidden from screen readers, to which each day names its own marks. */
export function Legend(): ReactElement {
  const language = useLanguage();
  return (
    <GrowthLimit value={GROWTH_IN.grid}>
      <Row aria-hidden wrap gap="md" justify="center" style={styles.legend}>
        {PAIRS.map((pair) => (
          <Row key={pair[0]} gap="md">
            {pair.map((mark) => (
              <Row key={mark} gap="xs">
                <DayDot mark={mark} />
                <Text size="caption" ink="muted">
                  {STANDING_LABELS[mark][language]}
                </Text>
              </Row>
            ))}
          </Row>
        ))}
      </Row>
    </GrowthLimit>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 0 } });
