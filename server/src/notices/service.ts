import type { Input, Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import { chunk } from 'es-toolkit';
import { ownedBy } from '../refusal';
import { lookUpIn } from '../rowsById';
import type { Unit } from '../store/store';
import type { News } from './news';

const PAGE_SIZE = 30;
const NOTICES_PER_INSERT = 500;

export interface Addressed extends News {
  workerId: string;
  jobId: string | null;
  jobIds?: string[];
}

/** Stores each notice in its worker's language. Sockets, push and mail all follow from the row. */
export async function notify(unit: Unit, all: Addressed[]): Promise<void> {
  for (const batch of chunk(all, NOTICES_PER_INSERT)) {
    const workers = await unit.workers.findMany(batch.map((notice) => notice.workerId));
    const workerOf = lookUpIn(workers);
    await unit.notices.insert(
      batch.map(({ title, body, ...notice }) => {
        const { language } = workerOf(notice.workerId);
        return {
          jobIds: null,
          ...notice,
          id: unit.newId(),
          title: title[language],
          body: body[language],
          readAt: null,
          createdAt: unit.now.toISOString(),
          queuedAt: null,
        };
      }),
    );
  }
}

export async function listNotices(
  unit: Unit,
  workerId: string,
  { before }: Input<WorkerApi['listNotices']>,
): Promise<Output<WorkerApi['listNotices']>> {
  const lastSeen = before ? ownedBy(workerId, await unit.notices.find(before)) : undefined;
  const rows = await unit.notices.list(workerId, PAGE_SIZE + 1, lastSeen);
  const notices = rows.slice(0, PAGE_SIZE);
  return {
    notices,
    next: rows.length > PAGE_SIZE ? (notices.at(-1)?.id ?? null) : null,
    unread: await unit.notices.countUnread(workerId),
  };
}

export async function readNotice(
  unit: Unit,
  workerId: string,
  { id }: Input<WorkerApi['readNotice']>,
): Promise<Output<WorkerApi['readNotice']>> {
  await unit.notices.markRead(workerId, unit.now.toISOString(), { id });
  const notice = ownedBy(workerId, await unit.notices.find(id));
  return { notice, unread: await unit.notices.countUnread(workerId) };
}

export async function readNotices(
  unit: Unit,
  workerId: string,
  { jobId }: Input<WorkerApi['readNotices']>,
): Promise<Output<WorkerApi['readNotices']>> {
  await unit.notices.markRead(workerId, unit.now.toISOString(), { jobId });
  return { unread: await unit.notices.countUnread(workerId) };
}
