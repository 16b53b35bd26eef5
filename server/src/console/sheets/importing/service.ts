import type { ImportProgress, ImportReport, SheetKind } from '@hitohi/core/contract/console/sheets';
import { chunk } from 'es-toolkit';
import type { MysqlStore, MysqlUnit } from '../../../store/mysqlStore';
import { audit, changesBetween } from '../../audit/service';
import { ROWS_PER_STATEMENT } from '../../batches';
import type { ConsoleUnit } from '../../unit';
import { readSheets, Unreadable } from '../files/reading';
import { listErrors } from './errors';
import type { Importer, PlannedRecord } from './importer';
import { postingImporter } from './postings';
import { reportOn, reportUnreadable } from './report';
import { reviewRows } from './review';
import { siteImporter } from './sites';
import { findTable, type ImportTable } from './table';
import { workerImporter } from './workers';

export interface ImportRequest {
  kind: SheetKind;
  fileName: string;
  bytes: Uint8Array;
  /** With a preview's fingerprint, it saves only if that preview still holds. */
  save: boolean | { fingerprint: string };
  /** How many rows of each outcome, and how many errors, the report lists. */
  listed: { rows: number; errors: number };
}

export type OnProgress = (progress: ImportProgress) => void;

type Job = ImportRequest & ImportTable & { onProgress: OnProgress };

async function importTable<Input, Plan extends PlannedRecord>(
  unit: ConsoleUnit,
  importer: Importer<Input, Plan>,
  job: Job,
): Promise<ImportReport> {
  const { kind, rows, save, onProgress } = job;
  const { sound, faulty } = await reviewRows(unit, importer, job, (done) => {
    if (done % ROWS_PER_STATEMENT === 0)
      onProgress({ stage: 'checking', done, total: rows.length });
  });
  const errors = listErrors(faulty, job, kind, unit.language);
  const report = reportOn<Plan>(
    { ...job, sound, errors, describe: ({ after }) => importer.describe(after, unit.language) },
    job.listed,
  );
  const isWanted = typeof save === 'boolean' ? save : save.fingerprint === report.fingerprint;
  const due = sound.map(({ plan }) => plan).filter(({ outcome }) => outcome !== 'unchanged');
  if (!isWanted || errors.length > 0 || due.length === 0) return report;

  let done = 0;
  for (const batch of chunk(due, ROWS_PER_STATEMENT)) {
    await importer.write(unit, batch);
    done += batch.length;
    onProgress({ stage: 'saving', done, total: due.length });
  }
  await audit(unit, {
    action: 'imported',
    subject: 'spreadsheet',
    subjectId: kind,
    label: job.fileName,
    changes: changesBetween(null, {
      rowsAdded: report.added.count,
      rowsChanged: report.changed.count,
    }),
  });
  return { ...report, saved: true };
}

const IMPORTS: Record<SheetKind, (unit: ConsoleUnit, job: Job) => Promise<ImportReport>> = {
  workers: (unit, job) => importTable(unit, workerImporter, job),
  sites: (unit, job) => importTable(unit, siteImporter, job),
  postings: (unit, job) => importTable(unit, postingImporter, job),
};

/** A save judges the rows again under their locks, in the one transaction that writes them all. */
export async function importSheet(
  store: MysqlStore,
  who: Pick<ConsoleUnit, 'actor' | 'language'>,
  request: ImportRequest,
  onProgress: OnProgress,
): Promise<ImportReport> {
  const { kind, bytes, save } = request;
  try {
    const job = { ...request, ...findTable(await readSheets(bytes), kind), onProgress };
    const work = (unit: MysqlUnit): Promise<ImportReport> =>
      IMPORTS[kind]({ ...unit, ...who }, job);
    return await (save ? store.write(work) : work(store.read()));
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return reportUnreadable(error.objection.message[who.language], error.row);
  }
}
