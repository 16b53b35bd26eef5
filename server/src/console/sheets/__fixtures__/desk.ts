import type { ImportReport, SheetKind } from '@hitohi/core/contract/console/sheets';
import type { Language } from '@hitohi/core/enums';
import { noop } from 'es-toolkit';
import {
  createTestStore,
  type TestStore,
  THE_DAY_BEFORE,
} from '../../../store/__fixtures__/testStore';
import { createMysqlStore } from '../../../store/mysqlStore';
import { COMMAND_LINE } from '../../unit';
import { type ExportRequest, exportSheet } from '../exporting/service';
import { type ImportRequest, importSheet } from '../importing/service';

type Importing = (
  kind: SheetKind,
  file: string | Uint8Array,
  save?: ImportRequest['save'],
) => Promise<ImportReport>;

interface SheetDesk extends TestStore {
  importing: Importing;
  exporting: (request: ExportRequest, language?: Language) => Promise<Uint8Array>;
  empty: () => Promise<void>;
}

const CHILDREN_FIRST = [
  'outbox',
  'notices',
  'work_reports',
  'applications',
  'pay_requests',
  'job_postings',
  'workers',
  'sites',
  'audit_log',
];

/** Imports and exports on the test's own thread. */
export async function createSheetDesk(): Promise<SheetDesk> {
  const testStore = await createTestStore();
  const store = createMysqlStore(testStore.db, () => THE_DAY_BEFORE);
  const actor = COMMAND_LINE;
  return {
    ...testStore,
    importing(kind, file, save = true) {
      const listed = { rows: 10, errors: 100 };
      const request = { kind, fileName: 'sheet', bytes: Buffer.from(file), save, listed };
      return importSheet(store, { actor, language: 'en' }, request, noop);
    },
    exporting: async (request, language = 'en') =>
      (await exportSheet({ ...store.read(), actor, language }, request)).bytes,
    async empty() {
      for (const table of CHILDREN_FIRST) await testStore.db.execute(`DELETE FROM ${table}`);
    },
  };
}

/** A report's counts that are not zero, and each error as `row column: message`. */
export function gist(report: ImportReport): Record<string, number | string[]> {
  const errors = report.errors.first.map(
    ({ row, column, message }) => `${row} ${column}: ${message}`,
  );
  const counts = (['added', 'changed', 'unchanged', 'notified'] as const)
    .map((part) => [part, report[part].count] as const)
    .filter(([, count]) => count > 0);
  return { ...Object.fromEntries(counts), ...(errors.length > 0 && { errors }) };
}
