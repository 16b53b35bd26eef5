import { isRealDate } from '@hitohi/core/time/dates';
import { formatDate } from '@hitohi/core/wording/format';
import { clsx } from 'clsx';
import { CalendarDays, X } from 'lucide-react';
import { type ReactElement, useRef } from 'react';
import { useLanguage } from '../i18n/language';
import { wording } from '../i18n/wording';

const useWords = wording('dateFilter', {
  choose: { en: 'Show one date', ja: '日付で絞り込む' },
  clear: { en: 'Show every date', ja: '日付の絞り込みを解除' },
  toToday: { en: 'Back to today', ja: '今日に戻る' },
});

const BUTTON =
  'flex min-w-9 items-center justify-center gap-1.5 rounded-control px-2.5 hover:text-accent pointer-coarse:min-w-11';

interface DateFilterProps {
  /** Empty for every date, or for today on a page that gives `today`. */
  value: string;
  today?: string;
  onChange: (date: string) => void;
}

/** A small button that opens the browser's own calendar. */
export function DateFilter({ value, today, onChange }: DateFilterProps): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const input = useRef<HTMLInputElement>(null);
  const shown = value || (today ?? '');
  const open = (): void => input.current?.showPicker();
  return (
    <span
      className={clsx('control flex max-w-full shrink-0 p-0', shown && 'font-bold text-accent')}
    >
      <span className="relative flex">
        <button type="button" title={t('choose')} className={BUTTON} onClick={open}>
          <CalendarDays className="size-4 shrink-0" />
          {isRealDate(shown) && formatDate(shown, language)}
        </button>
        {/* An iPhone ignores showPicker, so a finger must land on the input itself. */}
        <input
          ref={input}
          type="date"
          tabIndex={-1}
          aria-hidden
          value={shown}
          onClick={open}
          onChange={({ target }) => onChange(target.value)}
          className="absolute inset-0 size-full appearance-none opacity-0 not-pointer-coarse:pointer-events-none"
        />
      </span>
      {value && (
        <button
          type="button"
          title={t(today ? 'toToday' : 'clear')}
          className={BUTTON}
          onClick={() => onChange('')}
        >
          <X className="size-4" />
        </button>
      )}
    </span>
  );
}
