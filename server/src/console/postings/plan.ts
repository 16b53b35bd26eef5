/** The first half of the one way in which postings are saved, by a form, a copy or a spreadsheet. */
import { setImmediate } from 'node:timers/promises';
import {
  POSTING_FIELDS,
  type PostingFields,
  type PostingInput,
} from '@hitohi/core/contract/console/postingFields';
import type { WorkerName } from '@hitohi/core/contract/console/workers';
import { type Draft, judgeDraft } from '@hitohi/core/rules/drafting';
import { objection } from '@hitohi/core/rules/objection';
import { POSTING_CANCELLED } from '@hitohi/core/rules/publishing';
import { arrivalOf } from '@hitohi/core/rules/steps';
import { groupBy, pick } from 'es-toolkit';
import type { ApplicationRecord } from '../../applications/record';
import type { JobRow } from '../../db/schema/jobPostings';
import { ifSound } from '../../jobs/soundness';
import { found } from '../../refusal';
import { listApplicationsTo } from '../applications/repository';
import { inBatches } from '../batches';
import { changedValues, outcomeOf, type Planned, type SaveRequest } from '../planning';
import { getSettings } from '../settings/service';
import type { ConsoleUnit } from '../unit';
import { readImpact } from './impact';
import { findByCodes, lockPostings } from './repository';

type PostingRequest = SaveRequest<PostingInput>;

export interface PlannedPosting extends Planned<PostingFields> {
  told: WorkerName[];
  /** The locked row, or null for a new posting. */
  stored: JobRow | null;
  /** Its pending and hired applications. */
  live: ApplicationRecord[];
}

interface Known {
  minimumWage: number;
  rows: Map<string | null, JobRow>;
  liveByJob: Partial<Record<string, ApplicationRecord[]>>;
}

export const CODE_TAKEN = objection(
  'code_taken',
  'Another posting has this code.',
  'この案件コードはすでに使われています。',
  'code',
);

function planAlone(unit: ConsoleUnit, request: PostingRequest, known: Known): PlannedPosting {
  const id = request.id ?? unit.newId();
  const stored = known.rows.get(request.id) ?? null;
  const live = known.liveByJob[id] ?? [];
  const draft: Draft =
    request.id === null
      ? { before: null, edits: request.edits }
      : { before: pick(found(stored), POSTING_FIELDS), edits: request.edits };
  const facts = {
    minimumWage: known.minimumWage,
    slotsFilled: stored?.slotsFilled ?? 0,
    hasBeenWorked: live.some(({ report, steps }) => report ?? arrivalOf(steps)),
  };
  const verdict = judgeDraft(draft, facts, unit.now);
  const [{ before }, after] = [draft, pick(verdict.after, POSTING_FIELDS)];
  const outcome = outcomeOf(before, after);
  const planned = { ...verdict, id, outcome, before, after, told: [], stored, live };
  if (stored?.status !== 'cancelled' || outcome === 'unchanged') return planned;
  const [field] = Object.keys(changedValues(planned).values);
  return { ...planned, objections: [{ ...POSTING_CANCELLED, field }] };
}

/** The ids of the postings that ask for a code which is stored, or asked for earlier in the list. */
async function findTakenCodes(unit: ConsoleUnit, plan: PlannedPosting[]): Promise<Set<string>> {
  const asking = plan.flatMap(({ id, before, after: { code } }) =>
    code !== null && code !== before?.code ? [{ id, code }] : [],
  );
  const holders = await findByCodes(
    unit.db,
    asking.map(({ code }) => code),
  );
  const taken = new Set(holders.map(({ code }) => code));
  const refused = new Set<string>();
  for (const { id, code } of asking) {
    if (taken.has(code)) refused.add(id);
    taken.add(code);
  }
  return refused;
}

/** Answers in the order of the requests. It locks what they touch, and writes nothing. */
export async function planPostings(
  unit: ConsoleUnit,
  requests: PostingRequest[],
): Promise<PlannedPosting[]> {
  const ids = requests.flatMap(({ id }) => id ?? []);
  const known: Known = {
    minimumWage: (await getSettings(unit)).minimumWage,
    rows: new Map((await lockPostings(unit.db, ids)).map((row) => [row.id, row])),
    liveByJob: groupBy(
      await listApplicationsTo(unit.db, ids, ['pending', 'hired']),
      ({ jobId }) => jobId,
    ),
  };
  // Between batches the server answers others, so a long list does not stall workers' searches.
  const plan = await inBatches(requests, (batch) =>
    setImmediate(batch.map((request) => planAlone(unit, request, known))),
  );

  const takenCodes = await findTakenCodes(unit, plan);
  const impactOf = await readImpact(
    unit,
    plan
      .filter(({ outcome, objections }) => outcome === 'changed' && objections.length === 0)
      .flatMap(({ live, after }) =>
        live.map((record) => ({ ...record, was: record.job, job: { ...record.job, ...after } })),
      )
      .filter(({ job }) => ifSound(job)),
  );
  const withImpact = (planned: PlannedPosting): PlannedPosting => {
    const { told, objections } = impactOf(planned.id);
    const taken = takenCodes.has(planned.id) ? [CODE_TAKEN] : [];
    return { ...planned, told, objections: [...taken, ...planned.objections, ...objections] };
  };
  return inBatches(plan, (batch) => setImmediate(batch.map(withImpact)));
}
