import type { Input } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import type { Worker } from '@hitohi/core/entities/worker';
import { isUndefined, omitBy } from 'es-toolkit';
import { SIGNED_OUT } from '../auth/refusals';
import type { WorkerRow } from '../db/schema/workers';
import type { SignedInWorker } from '../http/workerRouter';
import { found, Refusal } from '../refusal';
import type { Unit } from '../store/store';
import { NO_PUSH } from '../workers/repository';
import { toWorker } from '../workers/view';

type Asked = Input<WorkerApi['updateProfile']>;

export async function getProfile(unit: Unit, workerId: string): Promise<{ worker: Worker }> {
  return { worker: toWorker(found(await unit.workers.find(workerId))) };
}

/** A label names one place, so it goes when the home area is deleted or moved without a new one. */
function homeArea(worker: WorkerRow, asked: Asked): Partial<WorkerRow> {
  const { homeLat = worker.homeLat, homeLng = worker.homeLng } = asked;
  const moved = homeLat !== worker.homeLat || homeLng !== worker.homeLng;
  const { homeLabel = moved ? null : worker.homeLabel } = asked;
  return { homeLat, homeLng, homeLabel: (homeLat !== null && homeLabel) || null };
}

/** A push token belongs to the last worker who registered it. */
async function takePushToken(
  unit: Unit,
  worker: WorkerRow,
  sessionId: string,
  { pushToken, pushPlatform }: Asked,
): Promise<Partial<WorkerRow>> {
  if (pushToken === undefined) return {};
  if (pushToken === null) return NO_PUSH;
  // A request that is overtaken by its own sign-out must not start push to that phone again.
  if (!(await unit.sessions.find(sessionId))) throw new Refusal(401, SIGNED_OUT);
  if (pushToken === worker.pushToken) return { pushPlatform, pushSessionId: sessionId };

  await unit.workers.releasePushToken(pushToken);
  return { pushToken, pushPlatform: pushPlatform ?? null, pushSessionId: sessionId };
}

export async function updateProfile(
  unit: Unit,
  { workerId, sessionId }: SignedInWorker,
  asked: Asked,
): Promise<{ worker: Worker }> {
  const worker = found(await unit.workers.lock(workerId));
  const changes: Partial<WorkerRow> = {
    language: asked.language,
    mutedNotices: asked.mutedNotices,
    ...homeArea(worker, asked),
    ...(await takePushToken(unit, worker, sessionId, asked)),
  };
  await unit.workers.update(workerId, omitBy(changes, isUndefined));
  return getProfile(unit, workerId);
}
