import { DAY_MARKS } from '@hitohi/core/enums';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { DayDot } from '../../components/DayDot';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';

/** Hidden from screen readers, to which each day names its own marks. */
export function Legend(): ReactElement {
  const language = useLanguage();
  return (
    <Row aria-hidden wrap gap="md" justify="center">
      {DAY_MARKS.map((mark) => (
        <Row key={mark} gap="xs">
          <DayDot mark={mark} />
          <Text size="caption" ink="muted">
            {STANDING_LABELS[mark][language]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
