import { existsSync } from 'node:fs';
import { connect, PATIENT_LOCK_WAIT_SECONDS } from './db/connection';
import { withoutParameters } from './db/errors';
import { migrate } from './db/migrate';
import { Refusal } from './refusal';
import { readDatabaseUrl } from './settings';
import { StartupProblem } from './startupProblem';
import { createMysqlStore, type MysqlStore } from './store/mysqlStore';

const ENV_FILE = '.env';

/** Runs an entry point. What the operator can put right is printed as a sentence, with no stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
    await command();
  } catch (error) {
    const isExpected = error instanceof StartupProblem || error instanceof Refusal;
    console.error(isExpected ? error.message : withoutParameters(error));
    process.exit(1);
  }
}

/** Opens the database at `DATABASE_URL`, migrated, for as long as `work` runs. */
export async function withStore<Result>(
  work: (store: MysqlStore) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  const db = connect(databaseUrl, PATIENT_LOCK_WAIT_SECONDS);
  return work(createMysqlStore(db, () => new Date())).finally(() => db.$client.end());
}
