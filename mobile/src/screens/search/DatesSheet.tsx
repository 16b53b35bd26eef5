import { objectToDates } from '@hitohi/core/rules/search';
import { type DateRange, plusDays, weekOf } from '@hitohi/core/time/dates';
import { formatDateRange } from '@hitohi/core/wording/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Layout';
import { MonthGrid } from '../../components/MonthGrid';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';

interface Props {
  visible: boolean;
  today: string;
  initial: DateRange;
  /** Null for the default dates. */
  onChoose: (dates: DateRange | null) => void;
  onClose: () => void;
}

const oneDay = (date: string): DateRange => ({ from: date, to: date });

/** One tap picks a day, and a second on a later day makes it a range. */
export function DatesSheet({ visible, today, initial, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation(['filters', 'common']);
  const language = useLanguage();
  const [month, setMonth] = useState(initial.from);
  const [picked, setPicked] = useState<DateRange | null>(null);
  const dates = picked ?? initial;
  const objection = objectToDates(dates);
  const sunday = weekOf(today).to;

  const pick = (date: string): void => {
    const endsRange = picked !== null && picked.from === picked.to && date > picked.from;
    setPicked(endsRange ? { from: picked.from, to: date } : oneDay(date));
  };
  const search = (
    <>
      <FieldError message={objection?.message[language]} />
      <Button
        label={t('searchDates', { dates: formatDateRange(dates, language) })}
        disabled={objection !== null}
        onPress={() => onChoose(dates)}
      />
    </>
  );
  return (
    <Sheet visible={visible} title={t('dates')} footer={search} onClose={onClose}>
      <Row wrap gap="xs">
        <Chip grow label={t('common:today')} onPress={() => onChoose(oneDay(today))} />
        <Chip grow label={t('tomorrow')} onPress={() => onChoose(oneDay(plusDays(today, 1)))} />
        <Chip
          grow
          label={t('weekend')}
          onPress={() => onChoose({ from: plusDays(sunday, -1), to: sunday })}
        />
        <Chip grow label={t('twoWeeks')} onPress={() => onChoose(null)} />
      </Row>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        today={today}
        earliest={today}
        selected={dates}
        onSelect={pick}
      />

      <Text size="caption" ink="muted">
        {t('howToPickDates')}
      </Text>
    </Sheet>
  );
}
