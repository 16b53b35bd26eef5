import type { DayMark } from '@hitohi/core/enums';
import { monthGrid } from '@hitohi/core/rules/calendar';
import { TOUCH_TARGET } from '@hitohi/core/theme';
import { type DateRange, datesIn, isWithin, monthOf, weekOf } from '@hitohi/core/time/dates';
import { formatDate } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../i18n/language';
import { GROWTH_IN, GrowthLimit } from './growth';
import { Row, Stack } from './Layout';
import { MonthDay } from './MonthDay';
import { MonthStepper, type MonthStepperProps } from './MonthStepper';
import { Text } from './Text';

interface Props extends MonthStepperProps {
  today: string;
  /** One day is a range whose ends are the same. */
  selected: DateRange | null;
  onSelect: (date: string) => void;
  marksOn?: (date: string) => readonly DayMark[];
}

/** Dates before `earliest` or after `latest` cannot be chosen. */
export function MonthGrid({ today, selected, onSelect, marksOn, ...stepper }: Props): ReactElement {
  const { month, earliest, latest } = stepper;
  const language = useLanguage();
  const shown = monthOf(month);
  return (
    <GrowthLimit value={GROWTH_IN.grid}>
      <Stack gap="xs" style={styles.grid}>
        <MonthStepper {...stepper} />
        <Row aria-hidden gap="none">
          {datesIn(weekOf(month)).map((date) => (
            <Text key={date} grow size="caption" ink="muted" align="center">
              {formatDate(date, language, 'weekday')}
            </Text>
          ))}
        </Row>
        {monthGrid(month).map((week) => (
          <Row key={week[0]} gap="none">
            {week.map((date) => (
              <MonthDay
                key={date}
                date={date}
                isToday={date === today}
                inMonth={isWithin(date, shown)}
                disabled={!isWithin(date, { from: earliest ?? date, to: latest ?? date })}
                selected={selected}
                marks={marksOn?.(date)}
                onSelect={onSelect}
              />
            ))}
          </Row>
        ))}
      </Stack>
    </GrowthLimit>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the grid borrows from the page's margins to keep its targets whole.
  grid: { width: '100%', minWidth: 7 * TOUCH_TARGET, alignSelf: 'center' },
});
