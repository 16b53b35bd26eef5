import { fileURLToPath } from 'node:url';
import { type Call, createCaller } from '@hitohi/core/client/call';
import { overFetch } from '@hitohi/core/client/overFetch';
import type { Language } from '@hitohi/core/enums';
import { japanInstant, type Moment } from '@hitohi/core/time/japan';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { openSession } from '../auth/service';
import { insertWorker, type NewWorker } from '../db/__fixtures__/rows';
import { createEmptyDatabase } from '../db/__fixtures__/testDatabase';
import { connect, PATIENT_LOCK_WAIT_SECONDS, type PooledDatabase } from '../db/connection';
import type { WorkerRow } from '../db/schema/workers';
import type { Inbox } from '../delivery/__fixtures__/inbox';
import { startMailbox } from '../delivery/__fixtures__/mailbox';
import { startPushRelay } from '../delivery/__fixtures__/pushRelay';
import { startSmsGateway } from '../delivery/__fixtures__/smsGateway';
import type { Mail, Push, Sms } from '../delivery/messages';
import { createSenders } from '../delivery/senders';
import { createLog } from '../log';
import { found } from '../refusal';
import { createServer, type Server } from '../server';
import { readSettings, type Settings } from '../settings';

/** A Friday morning in Japan. The clock stands there until a test moves it. */
export const TEST_START = japanInstant('2027-01-08', '08:00');

export const TEST_ENVIRONMENT = {
  MAIL_FROM: 'Aoba Staffing <jobs@aoba.example>',
  AUTH_SECRET: 'a secret that only the tests ever use',
  PUBLIC_URL: 'http://127.0.0.1',
  AGENCY_NAME: 'Aoba Staffing',
  AGENCY_PHONE: '03-0000-0100',
  REGISTRATION_URL: 'https://aoba.example/register',
};

const BLANK_CONSOLE = fileURLToPath(new URL('./blankConsole', import.meta.url));

interface ServerOptions {
  /** Settings by their public names. An empty one is unset. */
  environment?: Record<string, string>;
  consoleFolder?: string;
}

export interface RunningServer extends Server {
  url: string;
  settings: Settings;
  /** Every line that it has logged, debug lines included. */
  logs: string[];
  caller: (token?: string, language?: Language) => Call;
}

export interface SignedIn {
  worker: WorkerRow;
  token: string;
  call: Call;
}

export interface TestClock {
  now: () => Date;
  set: (moment: Moment) => void;
  advance: (duration: Duration) => void;
}

export interface TestServer extends RunningServer {
  /** A connection of its own, as another tool would have. */
  db: PooledDatabase;
  databaseUrl: string;
  clock: TestClock;
  mailbox: Inbox<Mail>;
  gateway: Inbox<Sms>;
  relay: Inbox<Push>;
  signIn: (fields?: Partial<NewWorker>) => Promise<SignedIn>;
  /** One more server on the same database, clock and inboxes. */
  startAnother: (options?: ServerOptions) => Promise<RunningServer>;
  /** Stops every server and drops the database. */
  stop: () => Promise<void>;
}

export function callerWith(
  origin: string,
  headers: Record<string, string>,
  language: Language,
): Call {
  return createCaller(
    (request) =>
      overFetch({
        ...request,
        url: origin + request.url,
        headers: { ...request.headers, ...headers },
      }),
    () => language,
  );
}

export function callerAt(origin: string, token?: string, language: Language = 'en'): Call {
  return callerWith(origin, token ? { Authorization: `Bearer ${token}` } : {}, language);
}

/** Registers a worker and opens a session for them, with no code. */
export async function signInWorker(
  { url, store }: Pick<RunningServer, 'url' | 'store'>,
  fields?: Partial<NewWorker>,
): Promise<SignedIn> {
  const unit = store.read();
  const { id } = await insertWorker(unit.db, fields);
  const worker = found(await unit.workers.find(id));
  const token = await openSession(unit, worker);
  return { worker, token, call: callerAt(url, token) };
}

function createTestClock(start: Moment): TestClock {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set: (moment) => void (time = new Date(moment).getTime()),
    advance: (duration) => void (time += milliseconds(duration)),
  };
}

/** The real server, on a fresh database, with a local mail server, SMS gateway and push relay. */
export async function startTestServer(
  options: ServerOptions & { now?: Moment } = {},
): Promise<TestServer> {
  const [database, mailbox, gateway, relay] = await Promise.all([
    createEmptyDatabase(),
    startMailbox(),
    startSmsGateway(),
    startPushRelay(),
  ]);
  const db = connect(database.url, PATIENT_LOCK_WAIT_SECONDS);
  const clock = createTestClock(options.now ?? TEST_START);
  const servers: Server[] = [];

  async function startAnother(own: ServerOptions = {}): Promise<RunningServer> {
    const settings = readSettings({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.url,
      SMS_GATEWAY_URL: gateway.url,
      PUSH_RELAY_URL: relay.url,
      PORT: '0',
      ...own.environment,
    });
    const logs: string[] = [];
    const server = await createServer({
      settings,
      senders: createSenders(settings),
      clock: clock.now,
      log: createLog('debug', { write: (line) => logs.push(line) }),
      consoleFolder: own.consoleFolder ?? BLANK_CONSOLE,
    });
    servers.push(server);
    const url = await server.app.listen({ host: settings.host, port: settings.port });
    return { ...server, url, settings, logs, caller: (...who) => callerAt(url, ...who) };
  }

  async function stop(): Promise<void> {
    await Promise.all([mailbox, gateway, relay].map((inbox) => inbox.close()));
    await Promise.all(servers.map(({ app }) => app.close()));
    await db.$client.end().finally(database.drop);
  }

  const first = await startAnother(options).catch(async (error: unknown) => {
    await stop();
    throw error;
  });

  const signIn: TestServer['signIn'] = (fields) => signInWorker(first, fields);
  const inboxes = { mailbox, gateway, relay };
  return { ...first, ...inboxes, db, databaseUrl: database.url, clock, signIn, startAnother, stop };
}
