import { createHash } from 'node:crypto';
import type {
  Excerpt,
  ImportedRow,
  ImportError,
  ImportReport,
  ImportOutcome,
} from '@hitohi/core/contract/console/sheets';
import { pick } from 'es-toolkit';
import { changesBetween } from '../../audit/service';
import type { PlannedRecord } from './importer';
import type { Review } from './review';
import type { ImportTable } from './table';

interface Findings<Plan> extends Pick<ImportTable, 'ignoredColumns' | 'ignoredSheets'> {
  sound: Review<Plan>['sound'];
  errors: ImportError[];
  describe: (plan: Plan) => Pick<ImportedRow, 'name' | 'detail'>;
}

type Notified = ImportReport['notified']['first'];

function excerptOf<Item>(items: Item[], most: number): Excerpt<Item> {
  return { count: items.length, first: items.slice(0, most) };
}

/** Covers each old and new value and everyone who is told. A new record's id differs at each run. */
function fingerprintOf(sound: Review<PlannedRecord>['sound']): string {
  const hash = createHash('sha256');
  for (const { plan } of sound) {
    const { id, before, after, told = [] } = plan;
    const toldIds = told.map((worker) => worker.id).sort();
    hash.update(JSON.stringify(before ? [id, changesBetween(before, after), toldIds] : after));
  }
  return hash.digest('base64url');
}

function listNotified<Plan extends PlannedRecord>({ sound, describe }: Findings<Plan>): Notified {
  const byId = new Map<string, Notified[number]>();
  for (const { plan } of sound) {
    for (const worker of plan.told ?? []) {
      const { name, detail } = describe(plan);
      const about = [...(byId.get(worker.id)?.about ?? []), `${name} · ${detail}`];
      byId.set(worker.id, { ...pick(worker, ['id', 'registrationNumber', 'displayName']), about });
    }
  }
  return [...byId.values()];
}

/** Every count is whole, while each list stops at the length given for it. */
export function reportOn<Plan extends PlannedRecord>(
  findings: Findings<Plan>,
  listed: { rows: number; errors: number },
): ImportReport {
  const { sound, describe } = findings;

  function rowsThatAre(outcome: ImportOutcome): Excerpt<ImportedRow> {
    const { count, first } = excerptOf(
      sound.filter(({ plan }) => plan.outcome === outcome),
      listed.rows,
    );
    return {
      count,
      first: first.map(({ row, plan }) => ({
        row: row.number,
        ...describe(plan),
        changes: plan.before ? changesBetween(plan.before, plan.after) : [],
      })),
    };
  }

  return {
    saved: false,
    fingerprint: fingerprintOf(sound),
    added: rowsThatAre('added'),
    changed: rowsThatAre('changed'),
    unchanged: rowsThatAre('unchanged'),
    errors: excerptOf(findings.errors, listed.errors),
    notified: excerptOf(listNotified(findings), listed.rows),
    ...pick(findings, ['ignoredColumns', 'ignoredSheets']),
  };
}

/** For a file of which no row could be judged. */
export function reportUnreadable(message: string, row: number | null = null): ImportReport {
  const none = { count: 0, first: [] };
  return {
    saved: false,
    fingerprint: '',
    added: none,
    changed: none,
    unchanged: none,
    errors: { count: 1, first: [{ row, column: null, cell: '', message }] },
    notified: none,
    ignoredColumns: [],
    ignoredSheets: [],
  };
}
