import type { DayMark } from '@hitohi/core/enums';
import { RADIUS, SPACE } from '@hitohi/core/theme';
import { type DateRange, isWithin } from '@hitohi/core/time/dates';
import { formatDate } from '@hitohi/core/wording/format';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/language';
import { themed } from '../theme';
import { DayDot, DOT_SIZE } from './DayDot';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MOST_DOTS = 4;

interface Props {
  date: string;
  isToday: boolean;
  inMonth: boolean;
  disabled: boolean;
  selected: DateRange | null;
  /** Left out in a grid that has no dots, whose numbers then keep to the middle. */
  marks?: readonly DayMark[];
  onSelect: (date: string) => void;
}

export function MonthDay(day: Props): ReactElement {
  const { date, isToday, selected, marks = [] } = day;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();

  const chosen = selected !== null && isWithin(date, selected);
  const isEnd = date === selected?.from || date === selected?.to;
  const dots = marks.length > MOST_DOTS ? [...new Set(marks)] : marks;
  const plainInk = day.inMonth ? 'text' : 'muted';
  const spoken = [
    formatDate(date, language),
    ...marks.map((mark) => STANDING_LABELS[mark][language]),
    isToday && t('today'),
    chosen && t('selected'),
  ];
  return (
    <Tappable
      testID={`day-${date}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={day.disabled}
      onPress={() => day.onSelect(date)}
      style={[
        styles.day,
        day.marks && styles.dotted,
        chosen && styles.chosen,
        isEnd && styles.end,
        day.disabled && styles.off,
      ]}
    >
      <Text bold={isToday || isEnd} ink={isToday ? 'accent' : plainInk}>
        {Number(date.slice(8))}
      </Text>
      <Row style={styles.dots}>
        {dots.map((mark, index) => (
          <DayDot key={index} mark={mark} />
        ))}
      </Row>
    </Tappable>
  );
}

const useStyles = themed((colours) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dotted: { paddingBottom: SPACE.md },
  chosen: { backgroundColor: colours.accentTint },
  end: { borderRadius: RADIUS.control, borderColor: colours.accent },
  off: { opacity: 0.35 },
  dots: { position: 'absolute', bottom: 4, height: DOT_SIZE, gap: 2 },
}));
