/**
 * Settlement applies the consequences of a change: slots, open or full, report states and notices.
 * A service settles its own change in the same transaction. The feed settles what other tools wrote,
 * and a timer what the clock brings, so a plain `UPDATE` does all that the console's button does.
 */
import { statusBySlots } from '@hitohi/core/rules/posting';
import { isEqual, pickBy } from 'es-toolkit';
import { lockApplication } from '../applications/locking';
import type { ApplicationRecord } from '../applications/record';
import type { ApplicationRow } from '../db/schema/applications';
import type { JobRow } from '../db/schema/jobPostings';
import type { PayRequestRow } from '../db/schema/payRequests';
import { ifSound } from '../jobs/soundness';
import { payUpdate } from '../notices/news';
import { type Addressed, notify } from '../notices/service';
import type { Unit } from '../store/store';
import { consequencesOf } from './consequences';

interface Outcome {
  record: ApplicationRecord;
  slotsTaken: number;
  notices: Addressed[];
}

function slotsHeldBy({ settledStatus }: ApplicationRow): number {
  return settledStatus === 'hired' ? 1 : 0;
}

async function writeConsequences(
  unit: Unit,
  before: ApplicationRecord,
  changes: Partial<ApplicationRow> = {},
): Promise<Outcome> {
  const { record, told } = consequencesOf({ ...before, ...changes }, unit.now);
  const changed = pickBy(record, (value, column) => !isEqual(value, before[column]));
  if (Object.keys(changed).length > 0) await unit.applications.update(record.id, changed);

  const { workerId, jobId } = record;
  return {
    record,
    slotsTaken: slotsHeldBy(record) - slotsHeldBy(before),
    notices: told.map((news) => ({ ...news, workerId, jobId })),
  };
}

/** Slots move by the difference, since `slots_filled` also counts hires made outside the app. */
async function conclude(unit: Unit, job: JobRow, outcomes: Outcome[]): Promise<JobRow> {
  await notify(
    unit,
    outcomes.flatMap((outcome) => outcome.notices),
  );

  const taken = outcomes.reduce((total, outcome) => total + outcome.slotsTaken, 0);
  const slotsFilled = Math.max(0, job.slotsFilled + taken);
  const status = statusBySlots({ ...job, slotsFilled });
  if (slotsFilled !== job.slotsFilled || status !== job.status) {
    await unit.jobs.update(job.id, { slotsFilled, status });
  }
  return { ...job, slotsFilled, status };
}

/** Writes changes to an application from `lockApplication`, with all that follows from them. */
export async function changeApplication(
  unit: Unit,
  locked: ApplicationRecord,
  changes?: Partial<ApplicationRow>,
): Promise<ApplicationRecord> {
  const outcome = await writeConsequences(unit, locked, changes);
  return { ...outcome.record, job: await conclude(unit, locked.job, [outcome]) };
}

export async function settleApplication(unit: Unit, id: string): Promise<void> {
  const record = await lockApplication(unit, id);
  if (record) await changeApplication(unit, record);
}

/** Settles a posting and every application to it. */
export async function settleJob(unit: Unit, jobId: string): Promise<void> {
  const job = ifSound(await unit.jobs.lock(jobId));
  if (!job) return;
  await unit.applications.lock(jobId);

  const outcomes: Outcome[] = [];
  for (const record of await unit.applications.list({ jobId })) {
    outcomes.push(await writeConsequences(unit, record));
  }
  await conclude(unit, job, outcomes);
}

/** Writes changes to a locked pay request, and tells its worker of a new status. */
export async function changePayRequest(
  unit: Unit,
  locked: PayRequestRow,
  changes?: Pick<PayRequestRow, 'status' | 'refusalReason'>,
): Promise<void> {
  const request = { ...locked, ...changes };
  const { id, workerId, status } = request;
  const isTold = status === request.settledStatus;
  if (isTold && !changes) return;

  const paidAt = status === 'paid' ? (request.paidAt ?? unit.now.toISOString()) : null;
  await unit.pay.update(id, { ...changes, settledStatus: status, paidAt });
  if (!isTold) await notify(unit, [{ ...payUpdate(request), workerId, jobId: null }]);
}

export async function settlePayRequest(unit: Unit, id: string): Promise<void> {
  const request = await unit.pay.lock(id);
  if (request) await changePayRequest(unit, request);
}
