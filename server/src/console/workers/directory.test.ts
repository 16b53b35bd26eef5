import { afterAll, expect, it } from 'vitest';
import { stamp } from '../../changes/changeLog';
import { insertWorker } from '../../db/__fixtures__/rows';
import { createTestDatabase } from '../../db/__fixtures__/testDatabase';
import { changeLog } from '../../db/schema/changes';
import { createDirectory } from './directory';

const { db, drop } = await createTestDatabase();
afterAll(drop);

it('reads everyone again when the change log has been pruned since the last search', async () => {
  const directory = createDirectory();
  const everyone = { q: '', group: 'all' };
  expect((await directory(db, everyone)).items).toEqual([]);

  const { id } = await insertWorker(db);
  await stamp(db);
  await db.delete(changeLog);
  expect((await directory(db, everyone)).items).toEqual([id]);
});
