import { at } from '@hitohi/core/__fixtures__/examples';
import type { ApplicationStatus } from '@hitohi/core/enums';
import type { ApplicationRecord } from '../../applications/record';
import {
  insertApplication,
  insertJob,
  insertWorker,
  type NewJob,
} from '../../db/__fixtures__/rows';
import { createTestDatabase, type TestDatabase } from '../../db/__fixtures__/testDatabase';
import type { NoticeRow } from '../../db/schema/notices';
import { found } from '../../refusal';
import { settleApplication } from '../../settlement/service';
import { createMysqlStore, type MysqlUnit } from '../mysqlStore';

/** Services on MySQL with no server around them, so that nothing settles in the background. */
export interface TestStore extends TestDatabase {
  /** Runs a service in a transaction at the given time. */
  runAt: <Rest extends unknown[], Result>(
    now: Date,
    service: (unit: MysqlUnit, ...rest: Rest) => Promise<Result>,
    ...rest: Rest
  ) => Promise<Result>;
  /** A posting on the day of the examples. */
  addJob: (fields?: Partial<NewJob>) => Promise<NewJob>;
  /** A new worker's settled application. */
  addApplication: (job: NewJob, status: ApplicationStatus) => Promise<ApplicationRecord>;
  reload: (application: { id: string }) => Promise<ApplicationRecord>;
  /** Oldest first. */
  noticesOf: (application: { workerId: string }) => Promise<NoticeRow[]>;
}

export const THE_DAY_BEFORE = at('12:00', '2027-01-07');

export async function createTestStore(): Promise<TestStore> {
  const database = await createTestDatabase();
  const { db } = database;
  const unit = createMysqlStore(db, () => THE_DAY_BEFORE).read();

  const store: TestStore = {
    ...database,
    runAt: (now, service, ...rest) =>
      createMysqlStore(db, () => now).write((given) => service(given, ...rest)),
    addJob: (fields) => insertJob(db, { workDate: '2027-01-08', ...fields }),
    async addApplication(job, status) {
      const worker = await insertWorker(db);
      const application = await insertApplication(db, {
        workerId: worker.id,
        jobId: job.id,
        status,
      });
      await store.runAt(THE_DAY_BEFORE, settleApplication, application.id);
      return store.reload(application);
    },
    reload: async ({ id }) => found((await unit.applications.list({ ids: [id] }))[0]),
    noticesOf: async ({ workerId }) => (await unit.notices.list(workerId, 100)).reverse(),
  };
  return store;
}
