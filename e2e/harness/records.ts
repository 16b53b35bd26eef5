import { randomUUID } from 'node:crypto';
import type { Language } from '@hitohi/core/enums';
import { writeSampleData } from '@hitohi/dev/sample/database';
import {
  insertApplication,
  insertJob,
  insertWorker,
  type NewApplication,
  type NewJob,
  type NewWorker,
} from '@hitohi/server/db/__fixtures__/rows';
import type { PooledDatabase } from '@hitohi/server/db/connection';
import { type CoordinatorRow, coordinators } from '@hitohi/server/db/schema/coordinators';
import { retry } from 'es-toolkit';
import type { RowDataPacket } from 'mysql2/promise';
import { type SharedClock, TOMORROW } from './clock';
import { PATIENCE_MS } from './screen';

const POLL_MS = 20;
const KEPT_TABLES = ['schema_migrations', 'change_log', 'change_marks'];

/** The database, as an agency's own tool would read and write it. */
export class Records {
  constructor(
    readonly db: PooledDatabase,
    readonly clock: SharedClock,
  ) {}

  /** Columns keep their own names, and a datetime comes as a `Date`. */
  async sql(statement: string, ...values: unknown[]): Promise<Record<string, unknown>[]> {
    const [rows] = await this.db.$client.query<RowDataPacket[]>(statement, values);
    return rows;
  }

  addWorker(fields: Partial<NewWorker> = {}): Promise<NewWorker> {
    return insertWorker(this.db, fields);
  }

  /** Tomorrow, 09:00–17:00, at Tokyo Station, which is where a phone is unless told otherwise. */
  addJob(fields: Partial<NewJob> = {}): Promise<NewJob> {
    return insertJob(this.db, { workDate: TOMORROW, ...fields });
  }

  /** Resolves once the server has moved the slot and written the notice. */
  async addApplication(
    worker: { id: string },
    job: { id: string },
    fields: Partial<NewApplication> = {},
  ): Promise<NewApplication> {
    const application = await insertApplication(this.db, {
      workerId: worker.id,
      jobId: job.id,
      createdAt: this.clock.now().toISOString(),
      ...fields,
    });
    await this.settled();
    return application;
  }

  async addCoordinator(fields: Partial<CoordinatorRow> = {}): Promise<CoordinatorRow> {
    const id = randomUUID();
    const coordinator: CoordinatorRow = {
      id,
      name: 'Hayashi Keiko',
      email: `coordinator-${id.slice(0, 8)}@example.com`,
      role: 'administrator',
      removedAt: null,
      ...fields,
    };
    await this.db.insert(coordinators).values(coordinator);
    return coordinator;
  }

  /** The data of `npm run dev`, arranged around the clock's time. */
  async addSampleData(language?: Language): Promise<void> {
    await writeSampleData(this.db, this.clock.now(), language);
    await this.settled();
  }

  /** Resolves once the server has acted on every change so far. */
  async settled(): Promise<void> {
    const check = async (): Promise<void> => {
      const waiting = await this.sql(`SELECT id FROM change_log WHERE seq IS NULL
        OR seq > COALESCE((SELECT seq FROM change_marks WHERE name = 'settled'), 0) LIMIT 1`);
      if (waiting.length > 0) throw new Error('The server has not settled every change.');
    };
    await retry(check, { delay: POLL_MS, retries: PATIENCE_MS / POLL_MS });
  }

  async tableNames(): Promise<string[]> {
    return (await this.sql('SHOW TABLES')).flatMap((row) => Object.values(row).map(String));
  }

  /** One transaction, so that the running server never meets a row without its parent. */
  protected async deleteEveryRow(): Promise<void> {
    const tables = (await this.tableNames()).filter((name) => !KEPT_TABLES.includes(name));
    const wipe = (): Promise<void> =>
      this.db.transaction(async (db) => {
        await db.execute('SET foreign_key_checks = 0');
        try {
          for (const table of tables) await db.execute(`DELETE FROM ${table}`);
        } finally {
          await db.execute('SET foreign_key_checks = 1');
        }
      });
    // The server's background work may hold rows in another order, and MySQL then rolls one back.
    await retry(wipe, 3);
  }
}
