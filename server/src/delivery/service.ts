import type { Agency } from '@hitohi/core/contract/worker/agency';
import type { PushPlatform } from '@hitohi/core/enums';
import { keyBy } from 'es-toolkit';
import { hasLapsed } from '../auth/service';
import type { NoticeRow } from '../db/schema/notices';
import type { OutboxRow } from '../db/schema/outbox';
import type { WorkerRow } from '../db/schema/workers';
import type { MysqlUnit } from '../store/mysqlStore';
import { type Mail, NoSuchRecipient, type Push, type Send, shorten } from './messages';
import { fallbackTime, isWanted, mailAddressOf, planMessages, pushTime } from './plan';
import { enqueue, hastenMail, takeNewNotices } from './repository';

const NOTICES_AT_A_TIME = 500;
const LONGEST_SUBJECT_DETAIL = 80;

export interface DueNotice {
  row: OutboxRow;
  notice: NoticeRow;
  worker: WorkerRow;
}

/** Hands new notices to the outbox, whoever inserted them. Says whether there were any. */
export async function queueNewNotices(unit: MysqlUnit, hasRelay: boolean): Promise<boolean> {
  const { db, now } = unit;
  const notices = await takeNewNotices(db, now, NOTICES_AT_A_TIME);
  if (notices.length === 0) return false;

  const workers = await unit.workers.findMany(notices.map((notice) => notice.workerId));
  const workerById = keyBy(workers, (worker) => worker.id);
  const messages = notices.flatMap((notice) => {
    const worker = workerById[notice.workerId];
    return worker ? planMessages(notice, worker, { hasRelay, now }) : [];
  });
  await enqueue(db, messages);
  return true;
}

/** Rows are read afresh: since it was queued, a notice may have been read or a phone handed on. */
export async function findDueNotice(unit: MysqlUnit, row: OutboxRow): Promise<DueNotice | null> {
  const notice = row.noticeId === null ? undefined : await unit.notices.find(row.noticeId);
  const worker = notice && (await unit.workers.find(notice.workerId));
  return notice && worker && isWanted(notice, worker) ? { row, notice, worker } : null;
}

export async function mailNotice(
  { notice, worker }: DueNotice,
  agency: Agency,
  send: Send<Mail>,
): Promise<void> {
  const to = mailAddressOf(worker);
  if (to === undefined) return;
  // Mail apps fold messages with one subject together, so six hires would look like repeats.
  const about = shorten(notice.body.split('\n')[0] ?? '', LONGEST_SUBJECT_DETAIL);
  const { subject, closing } = {
    en: { subject: `Hitohi: ${notice.title} · ${about}`, closing: 'Open Hitohi for the details.' },
    ja: {
      subject: `【Hitohi】${notice.title}：${about}`,
      closing: '詳しくはHitohiアプリでご確認ください。',
    },
  }[worker.language];
  const text = [notice.body, closing, `${agency.name}\n${agency.phone}`].join('\n\n');
  await send({ to, subject, text });
}

/** For a token that was given without its platform. Apple's are hexadecimal, and Google's are not. */
function platformOf(token: string): PushPlatform {
  return /^[\da-f]+$/i.test(token) ? 'ios' : 'android';
}

/** The worker's push token, unless the sign-in that registered it is over. */
async function liveTokenOf(unit: MysqlUnit, worker: WorkerRow): Promise<string | null> {
  if (worker.pushSessionId === null) return worker.pushToken;
  const session = await unit.sessions.find(worker.pushSessionId);
  return session && !hasLapsed(session, worker, unit.now) ? worker.pushToken : null;
}

function fallBackToMail({ db, now }: MysqlUnit, { id, queuedAt }: NoticeRow): Promise<void> {
  return hastenMail(db, { noticeId: id, dueAt: fallbackTime(queuedAt ?? now).toISOString(), now });
}

export async function pushNotice(
  unit: MysqlUnit,
  { row, notice, worker }: DueNotice,
  send: Send<Push> | null,
): Promise<void> {
  const token = await liveTokenOf(unit, worker);
  if (token === null || send === null) return fallBackToMail(unit, notice);

  const { id: noticeId, type, jobId, title, body: text } = notice;
  // Retries can carry an alert into the night.
  const due = pushTime(type, unit.now);
  if (due > unit.now)
    return enqueue(unit.db, [{ ...row, id: undefined, dueAt: due.toISOString() }]);

  try {
    const platform = worker.pushPlatform ?? platformOf(token);
    await send({ token, platform, title, text, data: { noticeId, type, jobId } });
  } catch (error) {
    if (error instanceof NoSuchRecipient) {
      await unit.workers.releasePushToken(token);
      await fallBackToMail(unit, notice);
    }
    throw error;
  }
}
