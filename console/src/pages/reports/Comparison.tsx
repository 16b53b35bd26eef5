import type { Timesheet } from '@hitohi/core/contract/console/reports';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { payFor } from '@hitohi/core/rules/pay';
import { dateTypedTimes, workedMinutes } from '@hitohi/core/rules/report';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatDuration, formatNextDayTime, formatYen } from '@hitohi/core/wording/format';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { tappedTimes, TrueTime } from './TimeCells';
import { useWords } from './wording';

const LINES = ['start', 'end', 'break', 'worked', 'basePay'] as const;
const ROW = 'flex-wrap max-sm:flex';

type Side = { heading: string } & Partial<Record<(typeof LINES)[number], ReactNode>>;

/** Scheduled, tapped, reported and approved times, side by side. */
export function Comparison({ sheet }: { sheet: Timesheet }): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const { job, report } = sheet;
  const { arrival, breakMinutes } = tappedTimes(sheet);

  const clock = (at: string): string =>
    japanDate(at) > job.workDate ? formatNextDayTime(japanTime(at), language) : japanTime(at);
  const sideOf = (heading: string, times: WorkedTimes): Side => ({
    heading,
    start: clock(times.actualStart),
    end: clock(times.actualEnd),
    break: formatDuration(times.breakMinutes, language),
    worked: <b>{formatDuration(workedMinutes(times), language)}</b>,
    basePay: formatYen(payFor(job.hourlyWage, workedMinutes(times))),
  });
  const sides: Side[] = compact([
    sideOf(t('scheduled'), { ...job, ...dateTypedTimes(job, job.startTime, job.endTime) }),
    {
      heading: t('tapped'),
      start: arrival && (
        <>
          {clock(arrival.at)}
          <TrueTime tap={arrival} />
        </>
      ),
      break: breakMinutes > 0 ? formatDuration(breakMinutes, language) : null,
    },
    report ? sideOf(t('reported'), report) : { heading: t('reported') },
    report?.approval && sideOf(t('approved'), report.approval),
  ]);
  // A small phone has room for the labels beside three sides, but only above four.
  const label = clsx('w-15 sm:w-22', sides.length > 3 ? 'max-[25rem]:w-full' : 'max-xs:w-full');

  return (
    <div className="rounded-card border bg-surface px-2 sm:px-3">
      <table aria-label={t('title')} className="w-full table-fixed max-sm:text-caption">
        <thead className="max-xs:hidden">
          <tr className={ROW}>
            <td className={label} />
            {sides.map(({ heading }) => (
              <th
                key={heading}
                scope="col"
                className="min-w-10 flex-5 nth-3:flex-4 py-2 text-start text-caption max-sm:font-normal"
              >
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {LINES.map((line) => (
            <tr
              key={line}
              className={clsx(ROW, 'border-t align-baseline max-sm:py-1.5 max-xs:first:border-0')}
            >
              <th
                scope="row"
                className={clsx(label, 'text-start text-caption font-normal text-muted')}
              >
                {t(line)}
              </th>
              {sides.map((side) => (
                <td
                  key={side.heading}
                  data-heading={side.heading}
                  className="min-w-10 flex-5 xs:nth-3:flex-4 flex-wrap justify-between gap-x-2 max-xs:flex max-xs:basis-full max-xs:before:content-[attr(data-heading)] sm:py-1.5"
                >
                  <div className="pr-1 break-keep empty:text-muted empty:before:content-['—'] max-xs:text-end">
                    {side[line]}
                  </div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
