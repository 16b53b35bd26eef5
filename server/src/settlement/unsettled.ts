/** Finds, with no lock or transaction, the few changed rows that settlement has work to do on. */
import { statusBySlots } from '@hitohi/core/rules/posting';
import { and, inArray, ne } from 'drizzle-orm';
import { chunk, isEqual, uniq } from 'es-toolkit';
import { type Change, idsOf } from '../changes/change';
import { BATCH_SIZE } from '../changes/changeLog';
import { readAroundNonsense } from '../changes/nonsense';
import type { postponedSettlements } from '../db/schema/changes';
import { jobPostings } from '../db/schema/jobPostings';
import { payRequests } from '../db/schema/payRequests';
import type { MysqlUnit } from '../store/mysqlStore';
import { consequencesOf } from './consequences';

export type Unsettled = Pick<typeof postponedSettlements.$inferSelect, 'kind' | 'id'>;

async function jobsOutOfStep({ db }: MysqlUnit, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const { id, status, slotsTotal, slotsFilled } = jobPostings;
  const jobs = await db
    .select({ id, status, slotsTotal, slotsFilled })
    .from(jobPostings)
    .where(inArray(id, ids));
  return jobs.filter((job) => statusBySlots(job) !== job.status).map((job) => job.id);
}

/** One that cannot be read counts too, so that its settlement fails and is reported. */
async function applicationsOutOfStep(unit: MysqlUnit, all: string[]): Promise<string[]> {
  const read = async (ids: string[]): Promise<string[]> =>
    (await unit.applications.list({ ids }))
      .filter((record) => !isEqual(consequencesOf(record, unit.now).record, record))
      .map((record) => record.id);

  const found: string[] = [];
  for (const ids of chunk(all, BATCH_SIZE)) {
    found.push(...(await readAroundNonsense(ids, read, (id) => [id])));
  }
  return found;
}

async function payRequestsOutOfStep({ db }: MysqlUnit, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const requests = await db
    .select({ id: payRequests.id })
    .from(payRequests)
    .where(and(inArray(payRequests.id, ids), ne(payRequests.status, payRequests.settledStatus)));
  return requests.map((request) => request.id);
}

export async function unsettledAmong(unit: MysqlUnit, changes: Change[]): Promise<Unsettled[]> {
  const jobIds = idsOf(changes, 'job');
  const applicants = jobIds.length > 0 ? await unit.applications.listApplicants(jobIds) : [];
  const applicationIds = [...idsOf(changes, 'application'), ...applicants.map(({ id }) => id)];

  const of = (kind: Unsettled['kind'], ids: string[]): Unsettled[] =>
    ids.map((id) => ({ kind, id }));
  return [
    ...of('job', await jobsOutOfStep(unit, jobIds)),
    ...of('application', await applicationsOutOfStep(unit, uniq(applicationIds))),
    ...of('pay_request', await payRequestsOutOfStep(unit, idsOf(changes, 'pay_request'))),
  ];
}
