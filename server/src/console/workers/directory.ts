/**
 * Finds workers by any part of their name, number or contact. No index in MySQL can do that, so
 * the folded text is kept here, and each search first reads what has changed since the last.
 */
import type { ConsoleApi } from '@hitohi/core/contract/console';
import { type Page, PAGE_SIZE } from '@hitohi/core/contract/console/paging';
import type { WorkerGroup } from '@hitohi/core/contract/console/workers';
import type { Input } from '@hitohi/core/contract/route';
import { formatMobile } from '@hitohi/core/text/contact';
import { fold, foldedWords } from '@hitohi/core/text/fold';
import { withoutSpaces } from '@hitohi/core/text/typed';
import { limitAsync, sortBy } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { listChangedAfter, readMark } from '../../changes/changeLog';
import type { Database } from '../../db/connection';
import { listSearchable, type SearchableWorker } from './repository';

/** Gives a page of ids, by registration number. */
export type Directory = (
  db: Database,
  filter: Input<ConsoleApi['listWorkers']>,
) => Promise<Page<string>>;

interface Entry {
  worker: SearchableWorker;
  text: string;
}

const GROUPS: Record<WorkerGroup, (worker: SearchableWorker) => boolean> = {
  all: () => true,
  weekly_pay: (worker) => worker.weeklyPayEligible,
  suspended: (worker) => worker.suspended,
  no_email: (worker) => worker.email === null,
};

/** People leave out the space in a name and the hyphens in a number, or put them in. */
const runTogether = (folded: string): string => withoutSpaces(folded).replaceAll('-', '');

function toEntry(worker: SearchableWorker): Entry {
  const { displayName, registrationNumber, email, phone } = worker;
  const parts = [displayName, registrationNumber, email, phone, phone && formatMobile(phone)];
  return { worker, text: parts.map((part) => runTogether(fold(part ?? ''))).join('\n') };
}

const numberOf = ({ worker }: Entry): string => worker.registrationNumber;

/** After an import, sorting everyone again is quicker than moving each into place. */
const MOST_REPLACED = 2000;

export function createDirectory(): Directory {
  let entries: Entry[] = [];
  let byId = new Map<string, Entry>();
  let readUpTo: number | null = null;

  function load(workers: SearchableWorker[]): void {
    entries = sortBy(workers.map(toEntry), [numberOf]);
    byId = new Map(entries.map((entry) => [entry.worker.id, entry]));
  }

  function remove(id: string): void {
    const entry = byId.get(id);
    if (entry) entries.splice(entries.indexOf(entry), 1);
    byId.delete(id);
  }

  function add(worker: SearchableWorker): void {
    const entry = toEntry(worker);
    entries.splice(sortedIndexBy(entries, entry, numberOf), 0, entry);
    byId.set(worker.id, entry);
  }

  async function catchUp(db: Database): Promise<void> {
    const stamped = await readMark(db, 'stamped');
    const changed = readUpTo === null ? null : await listChangedAfter(db, 'worker', readUpTo);
    if (!changed || changed.length > MOST_REPLACED) {
      load(await listSearchable(db));
    } else if (changed.length > 0) {
      const fresh = await listSearchable(db, changed);
      changed.forEach(remove);
      fresh.forEach(add);
    }
    readUpTo = stamped;
  }

  const catchUpInTurn = limitAsync(catchUp, 1);

  return async (db, { q, group, after }) => {
    await catchUpInTurn(db);

    const words = foldedWords(q).map(runTogether);
    const items: string[] = [];
    for (const { worker, text } of entries) {
      if (after && worker.registrationNumber < after) continue;
      if (!words.every((word) => text.includes(word)) || !GROUPS[group](worker)) continue;
      if (items.length === PAGE_SIZE) return { items, next: worker.registrationNumber };
      items.push(worker.id);
    }
    return { items, next: null };
  };
}
