import type { LiveEvent } from '@hitohi/core/contract/live';
import { Notice } from '@hitohi/core/entities/notice';
import type { Point } from '@hitohi/core/rules/geo';
import { uniq } from 'es-toolkit';
import * as v from 'valibot';
import { findApplications } from '../applications/service';
import { toJobPosting } from '../jobs/view';
import type { LiveHub } from '../live/hub';
import type { Log } from '../log';
import type { JobIndex } from '../search/jobIndex';
import type { Unit } from '../store/store';
import { toWorker } from '../workers/view';
import { type Change, type ChangeKind, idsOf } from './change';
import { isSoundElseReport, readAroundNonsense } from './nonsense';

/** Sending a whole import to everyone nearby would cost far more than their searching again. */
const MOST_POSTINGS_SENT = 40;

interface Relay {
  unit: Unit;
  index: JobIndex;
  hub: LiveHub;
  log: Log;
}

/** The changed rows of one kind as they are now, and the changes whose row is gone. */
async function readChanged<Row extends { id: string }>(
  { log }: Relay,
  changes: Change[],
  kind: ChangeKind,
  read: (ids: string[]) => Promise<Row[]>,
): Promise<{ rows: Row[]; gone: Change[] }> {
  const missing = new Set(idsOf(changes, kind));
  const rows = await readAroundNonsense([...missing], read, (id) => {
    log.warn({ kind, id }, 'row holds nonsense');
    missing.delete(id);
    return [];
  });
  for (const { id } of rows) missing.delete(id);
  return { rows, gone: changes.filter((change) => change.kind === kind && missing.has(change.id)) };
}

function ownersOf(changes: Change[]): string[] {
  return uniq(changes.flatMap((change) => change.workerId ?? []));
}

async function relayJobs(relay: Relay, changes: Change[]): Promise<void> {
  const { unit, index, hub, log } = relay;
  const { rows, gone } = await readChanged(relay, changes, 'job', async (ids) =>
    (await unit.jobs.findMany(ids)).filter((job) => isSoundElseReport(job, log)).map(toJobPosting),
  );
  const isBulk = rows.length + gone.length > MOST_POSTINGS_SENT;
  const untold: Point[] = [];
  function tell(jobId: string, places: Point[], event: LiveEvent): void {
    hub.tellWatchers(jobId, isBulk ? [] : places, event);
    if (isBulk) untold.push(...places);
  }

  for (const job of rows) {
    const before = index.placeOf(job.id);
    const hasMoved = before && (before.lat !== job.lat || before.lng !== job.lng);
    index.put(job, unit.now);
    tell(job.id, hasMoved ? [before, job] : [job], { type: 'job', job });
  }
  for (const jobId of idsOf(gone, 'job')) {
    const before = index.placeOf(jobId);
    index.remove(jobId);
    tell(jobId, before ? [before] : [], { type: 'job_removed', jobId });
  }
  if (isBulk) hub.resyncNear(untold);
}

async function relayToOwners(relay: Relay, changes: Change[]): Promise<void> {
  const { unit, hub } = relay;
  const [applications, notices, workers] = await Promise.all([
    readChanged(relay, changes, 'application', (ids) => findApplications(unit, { ids })),
    readChanged(relay, changes, 'notice', async (ids) =>
      v.parse(v.array(Notice), await unit.notices.findMany(ids)),
    ),
    readChanged(relay, changes, 'worker', async (ids) =>
      (await unit.workers.findMany(ids)).map(toWorker),
    ),
  ]);
  for (const worker of workers.rows) hub.tellWorker(worker.id, { type: 'worker', worker });
  for (const application of applications.rows) {
    hub.tellWorker(application.workerId, { type: 'application', application });
  }
  for (const notice of notices.rows) hub.tellWorker(notice.workerId, { type: 'notice', notice });
  for (const workerId of ownersOf([...applications.gone, ...notices.gone])) {
    hub.tellWorker(workerId, { type: 'resync' });
  }
}

/** An application carries its posting, so it changes whenever the posting does. */
async function applicationsCarrying({ unit, hub }: Relay, changes: Change[]): Promise<Change[]> {
  const jobIds = idsOf(changes, 'job');
  if (jobIds.length === 0 || hub.size() === 0) return [];
  const applicants = await unit.applications.listApplicants(jobIds);
  return applicants.map(({ id, workerId }) => ({ kind: 'application', id, workerId }));
}

/** Brings this server's search index up to date with changed rows, and tells its sockets. */
export async function relayChanges(relay: Relay, changes: Change[]): Promise<void> {
  const { hub } = relay;
  for (const workerId of idsOf(changes, 'worker')) hub.recheck(workerId);
  await relayJobs(relay, changes);

  const mayBeHeard = ({ workerId }: Change): boolean =>
    workerId === null ? hub.size() > 0 : hub.isListening(workerId);
  const carried = await applicationsCarrying(relay, changes);
  await relayToOwners(relay, [...changes, ...carried].filter(mayBeHeard));
}
