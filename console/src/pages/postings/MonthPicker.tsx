import { monthGrid } from '@hitohi/core/rules/calendar';
import { isWithin, monthOf } from '@hitohi/core/time/dates';
import { formatDate } from '@hitohi/core/wording/format';
import { clsx } from 'clsx';
import { ToggleGroup } from 'radix-ui';
import type { KeyboardEvent, ReactElement } from 'react';
import { useLanguage } from '../../i18n/language';

interface MonthPickerProps {
  /** Any date of the month. */
  month: string;
  earliest: string;
  /** A date that is ringed, to count from. */
  marked: string;
  chosen: string[];
  onChange: (dates: string[]) => void;
}

/** Radix would move one day for these keys too. */
function moveByWeek(event: KeyboardEvent<HTMLButtonElement>): void {
  const step = { ArrowDown: 7, ArrowUp: -7 }[event.key];
  if (!step) return;
  event.preventDefault();
  const days = [...(event.currentTarget.parentElement?.querySelectorAll('button') ?? [])];
  days[days.indexOf(event.currentTarget) + step]?.focus();
}

/** A month in which any number of days can be chosen. It is one tab stop, and arrows move in it. */
export function MonthPicker({
  month,
  earliest,
  marked,
  chosen,
  onChange,
}: MonthPickerProps): ReactElement {
  const language = useLanguage();
  const name = formatDate(month, language, 'month');
  const dates = monthGrid(month).flat();
  return (
    <ToggleGroup.Root
      type="multiple"
      aria-label={name}
      value={chosen}
      onValueChange={onChange}
      className="grid grid-cols-7 content-start gap-0.5 text-center max-xs:text-[7vw]"
    >
      <p className="col-span-full px-11 py-2 font-bold">{name}</p>
      {dates.slice(0, 7).map((date) => (
        <span
          key={`weekday ${date}`}
          aria-hidden
          className="py-1 text-caption text-muted max-xs:text-[5vw]"
        >
          {formatDate(date, language, 'weekday')}
        </span>
      ))}
      {dates.map((date) =>
        isWithin(date, monthOf(month)) ? (
          <ToggleGroup.Item
            key={date}
            value={date}
            onKeyDown={moveByWeek}
            disabled={date < earliest}
            aria-label={formatDate(date, language)}
            className={clsx(
              'h-10 rounded-control disabled:opacity-35 aria-pressed:bg-accent aria-pressed:font-bold aria-pressed:text-on-accent enabled:aria-[pressed=false]:hover:bg-accent-tint pointer-coarse:h-11',
              date === marked && 'border border-accent',
            )}
          >
            {Number(date.slice(-2))}
          </ToggleGroup.Item>
        ) : (
          <span key={date} />
        ),
      )}
    </ToggleGroup.Root>
  );
}
