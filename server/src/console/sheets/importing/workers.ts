import { Registration } from '@hitohi/core/contract/console/workers';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { objectToRegistration, takenBy, UNIQUE_FIELDS } from '@hitohi/core/rules/registration';
import { compact } from 'es-toolkit';
import * as v from 'valibot';
import { found } from '../../../refusal';
import { lockWorkers } from '../../applications/repository';
import { outcomeOf, type Planned, type SaveRequest, writePlan } from '../../planning';
import type { ConsoleUnit } from '../../unit';
import { saveRegistrations } from '../../workers/registrations';
import { toRegistration } from '../../workers/view';
import { withoutApostrophe } from '../files/apostrophe';
import { listWorkers } from '../repository';
import type { Importer, Match } from './importer';
import { codeIn, distrustCodes } from './keys';
import type { Cells } from './table';

const TAKEN_MEANWHILE = objection(
  'already_registered',
  'Someone has just registered one of these workers. Nothing was saved.',
  'ファイル内のスタッフが、ほかの操作で登録されました。何も保存されていません。',
);

/** A form always has these two chosen. In a sheet, weekly pay is often a mark or nothing. */
function withChoices(cells: Cells, stored: Registration | undefined): Cells {
  const weeklyPay = cells.weeklyPayEligible ?? String(stored?.weeklyPayEligible ?? false);
  return {
    ...cells,
    language: cells.language || (stored?.language ?? 'ja'),
    weeklyPayEligible: weeklyPay || 'false',
  };
}

async function readMatches(
  unit: ConsoleUnit,
  rows: Cells[],
): Promise<(cells: Cells) => Match | Objection> {
  const workers = await listWorkers(unit.db);
  const known = new Map(workers.map((worker) => [worker.registrationNumber, worker]));
  const distrust = distrustCodes(
    [...known.keys()],
    rows.map((cells) => codeIn(cells.registrationNumber)),
  );

  return (cells) => {
    const { registrationNumber = '' } = cells;
    const damage = distrust(registrationNumber);
    if (damage) return { ...damage, field: 'registrationNumber' };
    const number = codeIn(registrationNumber);
    const stored = known.get(withoutApostrophe(registrationNumber)) ?? known.get(number);
    return {
      identity: stored?.registrationNumber ?? number,
      stored,
      cells: withChoices(cells, stored),
    };
  };
}

/** Gives the function that claims a worker's number and contacts, and says which are another's. */
function claimsAmong(
  stored: Map<string, Registration>,
): (id: string, worker: Registration) => Objection[] {
  const holders = new Map<string, { id: string; worker: Registration }>();
  const claim = (id: string, worker: Registration): Objection[] =>
    UNIQUE_FIELDS.filter((field) => worker[field] !== null).flatMap((field) => {
      const key = `${field} ${worker[field]}`;
      const holder = holders.get(key) ?? { id, worker };
      holders.set(key, holder);
      return holder.id === id ? [] : takenBy(holder.worker, field);
    });
  stored.forEach((worker, id) => claim(id, worker));
  return claim;
}

async function plan(
  unit: ConsoleUnit,
  requests: SaveRequest<Registration>[],
): Promise<Planned<Registration>[]> {
  await lockWorkers(
    unit.db,
    requests.flatMap(({ id }) => id ?? []),
  );
  const stored = new Map((await listWorkers(unit.db)).map((row) => [row.id, toRegistration(row)]));
  const claim = claimsAmong(stored);

  return requests.map((request) => {
    const id = request.id ?? unit.newId();
    const before = stored.get(id) ?? null;
    const after = request.id === null ? request.edits : { ...found(before), ...request.edits };
    const objections = compact([
      objectToRegistration(after, before, unit.now),
      ...claim(id, after),
    ]);
    return { id, outcome: outcomeOf(before, after), before, after, objections };
  });
}

export const workerImporter: Importer<Registration, Planned<Registration>> = {
  schemas: { whole: Registration, edits: v.partial(Registration) },
  readMatches,
  plan,
  write: (unit, planned) => writePlan(unit, planned, TAKEN_MEANWHILE, saveRegistrations),
  describe: ({ displayName, registrationNumber }) => ({
    name: displayName,
    detail: registrationNumber,
  }),
};
