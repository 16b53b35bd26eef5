import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { bundleServer, SERVER_FOLDER } from '../../../scripts/bundle';
import { TEST_ENVIRONMENT } from '../../__fixtures__/testServer';
import { createEmptyDatabase } from '../../db/__fixtures__/testDatabase';
import { connect, PATIENT_LOCK_WAIT_SECONDS, type PooledDatabase } from '../../db/connection';
import type { Inbox } from '../../delivery/__fixtures__/inbox';
import { startMailbox } from '../../delivery/__fixtures__/mailbox';
import type { Mail } from '../../delivery/messages';
import { readSettings, type Settings } from '../../settings';
import { createMysqlStore, type MysqlStore } from '../../store/mysqlStore';

export interface ServerProcess {
  url: string;
  settings: Settings;
  /** The test's own, on the same database. */
  store: MysqlStore;
  output: () => string;
  /** Resolves with the exit code once the process has gone. */
  end: (signal: NodeJS.Signals) => Promise<number | null>;
}

interface Installation {
  db: PooledDatabase;
  mailbox: Inbox<Mail>;
  /** Resolves once the process listens. */
  start: () => Promise<ServerProcess>;
}

/** The built server and an empty database, for one test. Its processes run on the real clock. */
export async function install(): Promise<Installation> {
  // Inside the workspace, where the bundle finds its packages.
  const cwd = join(SERVER_FOLDER, '.runs', randomUUID());
  const [database, mailbox] = await Promise.all([createEmptyDatabase(), startMailbox()]);
  const db = connect(database.url, PATIENT_LOCK_WAIT_SECONDS);
  onTestFinished(async () => {
    await Promise.all([db.$client.end(), mailbox.close(), rm(cwd, { recursive: true })]);
    await database.drop();
  });
  await bundleServer(cwd);

  const env = { ...TEST_ENVIRONMENT, DATABASE_URL: database.url, SMTP_URL: mailbox.url, PORT: '0' };
  const shared = { settings: readSettings(env), store: createMysqlStore(db, () => new Date()) };

  async function start(): Promise<ServerProcess> {
    // A zone whose date is seldom Japan's shows up any use of local time.
    const child = spawn(process.execPath, ['main.js'], {
      cwd,
      env: { ...env, TZ: 'Pacific/Honolulu' },
    });
    const exited = once(child, 'close').then(() => child.exitCode);
    const end: ServerProcess['end'] = (signal) => {
      child.kill(signal);
      return exited;
    };
    onTestFinished(async () => void (await end('SIGKILL')));

    let output = '';
    const url = await new Promise<string>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text: string) => {
          output += text;
          const [, address] = /listening at (\S+?)"/.exec(output) ?? [];
          if (address) resolve(address);
        });
      }
      void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
    });
    return { ...shared, url, end, output: () => output };
  }

  return { db, mailbox, start };
}
