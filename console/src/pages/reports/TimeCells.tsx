import type { Tap, Timesheet } from '@hitohi/core/contract/console/reports';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { tappedBreakMinutes } from '@hitohi/core/rules/steps';
import { japanTime } from '@hitohi/core/time/japan';
import { formatHours } from '@hitohi/core/wording/format';
import { formatWorkedHours } from '@hitohi/core/wording/worked';
import type { ReactElement, ReactNode } from 'react';
import { TwoLines } from '../../components/Table';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

type TapTime = Pick<Tap, 'at' | 'trueAt'>;

/** A break that was never ended runs to the reported end, and without a report it has no length. */
export function tappedTimes({ taps, report }: Timesheet): {
  arrival: TapTime | null;
  breakMinutes: number;
} {
  const fromAnotherTool = report?.arrivedAt ? { at: report.arrivedAt, trueAt: null } : null;
  return {
    arrival: taps.find(({ step }) => step === 'arrived') ?? fromAnotherTool,
    breakMinutes: tappedBreakMinutes(taps, new Date(report?.actualEnd ?? 0)),
  };
}

export function TrueTime({ tap }: { tap: TapTime }): ReactNode {
  const t = useWords();
  return (
    tap.trueAt && (
      <span className="block text-caption font-bold text-orange-text">
        {t('trueTime', { time: japanTime(tap.trueAt) })}
      </span>
    )
  );
}

function Break({ minutes }: { minutes: number }): string {
  const t = useWords();
  return minutes > 0 ? t('breakOf', { minutes }) : t('noBreak');
}

export function ScheduledCell({ job }: Pick<Timesheet, 'job'>): ReactElement {
  return (
    <TwoLines caption={<Break minutes={job.breakMinutes} />}>
      {formatHours(job, useLanguage())}
    </TwoLines>
  );
}

export function TappedCell({ sheet }: { sheet: Timesheet }): ReactElement {
  const t = useWords();
  const { arrival, breakMinutes: minutes } = tappedTimes(sheet);
  if (!arrival) return <span className="text-muted">{t('noTaps')}</span>;
  return (
    <TwoLines caption={minutes > 0 && <Break minutes={minutes} />}>
      {t('arrivedAt', { time: japanTime(arrival.at) })}
      <TrueTime tap={arrival} />
    </TwoLines>
  );
}

export function WorkedCell({ times }: { times: WorkedTimes | null }): ReactNode {
  const language = useLanguage();
  return (
    times && (
      <TwoLines caption={<Break minutes={times.breakMinutes} />}>
        <b>{formatWorkedHours(times, language)}</b>
      </TwoLines>
    )
  );
}
