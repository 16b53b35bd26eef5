import type { ApplicationStatus } from '@hitohi/core/enums';
import { japanInstant } from '@hitohi/core/time/japan';
import {
  callerAt,
  type SignedIn,
  startTestServer,
  TEST_START,
} from '@hitohi/server/__fixtures__/testServer';
import { openSession } from '@hitohi/server/auth/service';
import { jobFields } from '@hitohi/server/db/__fixtures__/rows';
import { jobPostings, type JobRow } from '@hitohi/server/db/schema/jobPostings';
import { type WorkerRow, workers } from '@hitohi/server/db/schema/workers';
import { createSenders } from '@hitohi/server/delivery/senders';
import { createLog } from '@hitohi/server/log';
import { readSettings } from '@hitohi/server/settings';
import type { Store } from '@hitohi/server/store/store';
import { createFakeServer } from '../../fake/server';
import { draftPosting, scheduleOn, workTitled } from '../../sample/postings';
import { decide } from '../../sample/stage';
import { sampleWorker } from '../../sample/workers';
import { type Carriers, environmentFor, startCarriers } from '../../standIns/carriers';
import { LOOPBACK } from '../../standIns/frontDoor';

export const TODAY = '2027-01-08';

/** An instant of today, by its time in Japan. */
export const at = (time: string): string => japanInstant(TODAY, time).toISOString();

/** All that differs between the two servers, as far as a test can tell. */
interface Backing extends Pick<Carriers, 'mailbox' | 'gateway'> {
  url: string;
  store: Store;
  setClock: (instant: string) => void;
  insertWorker: (row: WorkerRow) => Promise<unknown>;
  insertJob: (row: JobRow) => Promise<unknown>;
  stop: () => Promise<unknown>;
}

async function onMysql(): Promise<Backing> {
  const server = await startTestServer();
  return {
    ...server,
    setClock: server.clock.set,
    insertWorker: (row) => server.db.insert(workers).values(row),
    insertJob: (row) => server.db.insert(jobPostings).values(row),
  };
}

async function inMemory(): Promise<Backing> {
  const carriers = await startCarriers();
  const unused = { publicUrl: `http://${LOOPBACK}`, databaseUrl: `mysql://${LOOPBACK}/unused` };
  const settings = readSettings(environmentFor(carriers, unused));
  let now = TEST_START;
  const { app, store } = await createFakeServer({
    settings,
    senders: createSenders(settings),
    clock: () => now,
    log: createLog('error'),
  });
  return {
    ...carriers,
    store,
    url: await app.listen({ host: LOOPBACK, port: 0 }),
    setClock: (instant) => void (now = new Date(instant)),
    insertWorker: (row) => store.write((_, draft) => Promise.resolve(draft.insert('workers', row))),
    insertJob: (row) => store.write((_, draft) => Promise.resolve(draft.insert('jobs', row))),
    stop: () => app.close().finally(carriers.close),
  };
}

const BACKINGS = { MySQL: onMysql, 'the fake': inMemory };
export const SERVERS = ['MySQL', 'the fake'] as const;

export interface ContractServer extends Backing {
  signIn: (fields?: Partial<WorkerRow>) => Promise<SignedIn>;
  /** Today, 09:00–17:00 with an hour's break at ¥1,500, at Tokyo Station. */
  addJob: (fields?: Partial<JobRow>) => Promise<JobRow>;
  decide: (applicationId: string, status: ApplicationStatus) => Promise<void>;
}

export async function startServer(name: (typeof SERVERS)[number]): Promise<ContractServer> {
  const backing = await BACKINGS[name]();
  let workerNumber = 100;
  return {
    ...backing,
    async signIn(fields) {
      const worker = sampleWorker(++workerNumber, {
        language: 'en',
        weeklyPayEligible: true,
        ...fields,
      });
      await backing.insertWorker(worker);
      const token = await backing.store.write((unit) => openSession(unit, worker));
      return { worker, token, call: callerAt(backing.url, token) };
    },
    async addJob(fields) {
      const schedule = scheduleOn(TODAY, '09:00-17:00');
      const job: JobRow = {
        ...draftPosting('', workTitled('Trade fair reception'), schedule, 'en'),
        code: null,
        preWorkDetails: null,
        createdAt: at('00:00'),
        updatedAt: at('00:00'),
        ...jobFields({ ...schedule, ...fields }),
      };
      await backing.insertJob(job);
      return job;
    },
    decide: (id, status) => backing.store.write((unit) => decide(unit, id, status)),
  };
}
