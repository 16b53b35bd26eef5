import type { Timesheet } from '@hitohi/core/contract/console/reports';
import { workedMinutes } from '@hitohi/core/rules/report';
import { minutesLate, type ReportFlag } from '@hitohi/core/rules/review';
import { scheduledMinutes } from '@hitohi/core/rules/shift';
import type { ToneName } from '@hitohi/core/theme';
import { formatDuration } from '@hitohi/core/wording/format';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { RecordLink } from '../../components/Links';
import { useLanguage } from '../../i18n/language';
import { tappedTimes } from './TimeCells';
import { useWords } from './wording';

export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return <span className="flex flex-wrap gap-1">{children}</span>;
}

/** A report's flags, and whatever else is unusual about its shift. */
export function Flags({ sheet }: { sheet: Timesheet }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const { job, report, flags } = sheet;
  const { arrival } = tappedTimes(sheet);
  const badge = (tone: ToneName, text: string): ReactElement => (
    <Badge key={text} tone={tone}>
      {text}
    </Badge>
  );
  function flagBadge(flag: ReportFlag): ReactElement | null {
    if (flag === 'no_arrival' && sheet.noShow) return null;
    if (flag !== 'extra_time' && flag !== 'late')
      return badge(flag === 'cancelled_hire' ? 'red' : 'orange', t(flag));
    if (!report) return null;
    const minutes =
      flag === 'late'
        ? minutesLate(job, report, arrival && (arrival.trueAt ?? arrival.at))
        : workedMinutes(report) - scheduledMinutes(job);
    return badge('orange', t(flag, { time: formatDuration(minutes, language) }));
  }

  const badges = compact([
    job.nonsense && (
      <RecordLink key="posting" page="postings" id={job.id}>
        {badge('red', t('brokenPosting'))}
      </RecordLink>
    ),
    sheet.noShow && badge('red', t('flaggedNoShow')),
    !report && sheet.status !== 'hired' && flagBadge('cancelled_hire'),
    ...flags.map(flagBadge),
    sheet.corrected && badge('sky', t('corrected')),
    report?.approval?.reason && badge('sky', t('amended')),
  ]);
  return badges.length > 0 && <BadgeRow>{badges}</BadgeRow>;
}
