import { randomBytes } from 'node:crypto';
import { connect } from '@hitohi/server/db/connection';
import { workers } from '@hitohi/server/db/schema/workers';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE_WORKERS } from '../sample/accounts';
import { writeSampleData } from '../sample/database';
import { databaseUrlOf, prepareDatabase } from './database';

test('a later start keeps what you did, and --reset begins again', async () => {
  const suffix = `test_${randomBytes(6).toString('hex')}`;
  const options = { sample: 'en', suffix, reset: false } as const;
  const db = connect(databaseUrlOf(options));
  onTestFinished(() =>
    db.$client
      .query('DROP DATABASE ??', [`hitohi_dev_${options.suffix}`])
      .finally(() => db.$client.end()),
  );
  const mainWorker = eq(workers.id, SAMPLE_WORKERS.main.id);
  const readName = async () => (await db.select().from(workers).where(mainWorker))[0].displayName;

  await prepareDatabase(options);
  await db.update(workers).set({ displayName: 'Renamed' }).where(mainWorker);
  await prepareDatabase(options);
  await writeSampleData(db, addDays(new Date(), 3));
  expect(await readName()).toBe('Renamed');

  await prepareDatabase({ ...options, reset: true });
  expect(await readName()).toBe(SAMPLE_WORKERS.main.name);
}, 180_000);
