import type { BoardRow } from '@hitohi/core/contract/console/today';
import type { AttendanceState } from '@hitohi/core/rules/attendance';
import type { ToneName } from '@hitohi/core/theme';
import { japanTime } from '@hitohi/core/time/japan';
import { formatDuration } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { RecordLink } from '../../components/Links';
import { useLanguage } from '../../i18n/language';
import { BadgeRow } from '../reports/Flags';
import { useWords as useReportWords } from '../reports/wording';
import { useWords } from './wording';

interface Look {
  tone: ToneName;
  /** The phrase that also gives the state's time or minutes. */
  detailed?: 'overdueBy' | 'lateBy' | 'arrivedAt' | 'onBreakSince';
}

const LOOKS: Record<AttendanceState, Look> = {
  no_report: { tone: 'red', detailed: 'overdueBy' },
  no_show: { tone: 'red' },
  running_late: { tone: 'orange', detailed: 'lateBy' },
  report_pending: { tone: 'orange' },
  unconfirmed: { tone: 'slate' },
  confirmed: { tone: 'sky' },
  on_break: { tone: 'emerald', detailed: 'onBreakSince' },
  arrived: { tone: 'emerald', detailed: 'arrivedAt' },
  finished: { tone: 'slate' },
};

export function AttendanceBadges({ row }: { row: BoardRow }): ReactElement {
  const t = useWords();
  const reports = useReportWords();
  const language = useLanguage();
  const { state, since, minutes } = row.attendance;
  const { tone, detailed } = LOOKS[state];
  const detail = since ? japanTime(since) : minutes && formatDuration(minutes, language);
  const changes = row.unacknowledged.map(
    ({ label, before, after }) => `${label}: ${before} → ${after}`,
  );
  return (
    <BadgeRow>
      <Badge tone={tone}>{detailed && detail ? t(detailed, { detail }) : t(state)}</Badge>
      {row.noShow && state !== 'no_show' && <Badge tone="red">{reports('flaggedNoShow')}</Badge>}
      {changes.length > 0 && (
        <RecordLink page="postings" id={row.job.id} tab="terms" title={changes.join('\n')}>
          <Badge tone="orange">{t('unacknowledged')}</Badge>
        </RecordLink>
      )}
      {row.wrongClock && <Badge tone="slate">{reports('wrong_clock')}</Badge>}
    </BadgeRow>
  );
}
