import type { WorkerName } from '@hitohi/core/contract/console/workers';
import type { Language } from '@hitohi/core/enums';
import type { Objection } from '@hitohi/core/rules/objection';
import type * as v from 'valibot';
import type { Planned, SaveRequest } from '../../planning';
import type { ConsoleUnit } from '../../unit';
import type { Values } from '../columns';
import type { Cells } from './table';

/** The record that a row stands for. */
export interface Match {
  /** Two rows with one identity are the same record, which is an error. */
  identity: string;
  stored: (Values & { id: string }) | undefined;
  /** The row's cells, with what it leaves unsaid filled in. */
  cells: Cells;
}

export interface Schemas<Input> {
  whole: v.GenericSchema<unknown, Input>;
  edits: v.GenericSchema<unknown, Partial<Input>>;
}

export type PlannedRecord = Planned<Values> & { told?: WorkerName[] };

/** What differs between workers, sites and postings. The schemas, plan and write are the forms' own. */
export interface Importer<Input, Plan extends PlannedRecord> {
  schemas: Schemas<Input>;
  /** Reads what these rows may stand for, and gives the function that matches one. */
  readMatches: (unit: ConsoleUnit, rows: Cells[]) => Promise<(cells: Cells) => Match | Objection>;
  plan: (unit: ConsoleUnit, requests: SaveRequest<Input>[]) => Promise<Plan[]>;
  write: (unit: ConsoleUnit, plan: Plan[]) => Promise<void>;
  describe: (after: Plan['after'], language: Language) => { name: string; detail: string };
}
