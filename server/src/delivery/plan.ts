/** Which messages a notice gives rise to, and when. */
import type { NoticeType } from '@hitohi/core/enums';
import { isEmail } from '@hitohi/core/text/contact';
import { plusDays } from '@hitohi/core/time/dates';
import { japanDate, japanInstant, japanTime, type Moment } from '@hitohi/core/time/japan';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { identifiersOf } from '../auth/service';
import type { NoticeRow } from '../db/schema/notices';
import type { NewOutboxRow } from '../db/schema/outbox';
import type { WorkerRow } from '../db/schema/workers';

const MAILED: NoticeType[] = [
  'hired',
  'rejected',
  'pre_work_details',
  'job_changed',
  'job_cancelled',
  'report_reminder',
];
/** A relay can hide its failures, so a notice that stays unread this long is mailed as well. */
const UNREAD_MINUTES = 30;
/** A push that is a day late is only noise, while mail is the last way to reach someone. */
const GIVE_UP_HOURS = { notice_push: 12, notice_mail: 72 };
const QUIET = { from: '22:00', until: '07:00' };

export function isWanted(notice: NoticeRow, worker: WorkerRow): boolean {
  return notice.readAt === null && !worker.mutedNotices?.includes(notice.type);
}

/** Now, except that a job alert waits for the morning. */
export function pushTime(type: NoticeType, now: Date): Date {
  const time = japanTime(now);
  if (type !== 'job_alert' || (time >= QUIET.until && time < QUIET.from)) return now;
  return japanInstant(plusDays(japanDate(now), time >= QUIET.from ? 1 : 0), QUIET.until);
}

export function fallbackTime(queuedAt: Moment): Date {
  return addMinutes(queuedAt, UNREAD_MINUTES);
}

export function planMessages(
  notice: NoticeRow,
  worker: WorkerRow,
  { hasRelay, now }: { hasRelay: boolean; now: Date },
): NewOutboxRow[] {
  if (!isWanted(notice, worker)) return [];
  const message = (lane: keyof typeof GIVE_UP_HOURS, due: Date): NewOutboxRow => ({
    lane,
    noticeId: notice.id,
    dueAt: due.toISOString(),
    expiresAt: addHours(due, GIVE_UP_HOURS[lane]).toISOString(),
  });

  const canPush = hasRelay && worker.pushToken !== null;
  const canMail = MAILED.includes(notice.type) && mailAddressOf(worker) !== undefined;
  return [
    ...(canPush ? [message('notice_push', pushTime(notice.type, now))] : []),
    ...(canMail ? [message('notice_mail', canPush ? fallbackTime(now) : now)] : []),
  ];
}

export function mailAddressOf(worker: WorkerRow): string | undefined {
  return identifiersOf(worker).find(isEmail);
}
