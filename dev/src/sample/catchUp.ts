import type { Language } from '@hitohi/core/enums';
import { addHours } from 'date-fns/addHours';
import type { Tables } from '../memory/tables';
import { advancePay } from './advances';
import { roll } from './dice';
import { keepRoster } from './roster';
import { setScenes } from './scenes';
import { isYours, workTheDays } from './workdays';
import { workersIn } from './workers';

/** Brings the sample agency up to `now`, from nothing or from an earlier run. It undoes nothing. */
export async function catchUp(tables: Tables, now: Date, language: Language = 'en'): Promise<void> {
  const before = tables.snapshot();
  const stage = { tables, now, language };

  tables.insert('workers', ...workersIn(language).filter(({ id }) => !tables.find('workers', id)));
  await keepRoster(stage);
  await setScenes(stage);
  await workTheDays(stage);
  const newReports = tables.all('reports').filter(({ id }) => !before.find('reports', id));
  await advancePay(stage, newReports);

  // These notices count as delivered, or the server would mail every one of them at once.
  for (const notice of tables.changedSince(before, 'notices')) {
    const { id, workerId, createdAt } = notice;
    const readAt = addHours(createdAt, isYours(notice) ? 18 : 1 + roll(workerId + createdAt, 48));
    tables.update('notices', id, {
      queuedAt: createdAt,
      readAt: readAt < now ? readAt.toISOString() : null,
    });
  }
}
