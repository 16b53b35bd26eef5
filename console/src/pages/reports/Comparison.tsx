import type { Timesheet } from '@hitohi/core/contract/console/reports';
import type { WorkedTimes } from '@hitohi/core/entities/report';
import { payFor } from '@hitohi/core/rules/pay';
import { dateTypedTimes, workedMinutes } from '@hitohi/core/rules/report';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { formatDuration, formatNextDayTime, formatYen } from '@hitohi/core/wording/format';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { tappedTimes, TrueTime } from './TimeCells';
import { useWords } from './wording';

const LINES = ['start', 'end', 'break', 'worked', 'basePay'] as const;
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

  return (
    <div
      role="group"
      aria-label={t('title')}
      tabIndex={0}
      className="overflow-x-auto rounded-card border bg-surface px-2 sm:px-3"
    >
      <table className="w-full break-keep max-sm:text-caption sm:table-fixed">
        <thead>
          <tr>
            <td className="sm:w-20" />
            {sides.map(({ heading }) => (
              <th key={heading} scope="col" className="px-1 py-2 sm:px-2 text-start text-caption">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {LINES.map((line) => (
            <tr key={line} className="border-t align-baseline">
              <th scope="row" className="text-start text-caption font-normal text-muted">
                {t(line)}
              </th>
              {sides.map((side) => (
                <td
                  key={side.heading}
                  className="px-1 py-1.5 sm:px-2 empty:text-muted empty:before:content-['—']"
                >
                  {side[line]}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
