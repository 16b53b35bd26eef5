import { parentPort, workerData } from 'node:worker_threads';
import { exportSheet } from '../console/sheets/exporting/service';
import { importSheet } from '../console/sheets/importing/service';
import type { ThreadData, ThreadMessage } from '../console/sheets/thread';
import { connect, PATIENT_LOCK_WAIT_SECONDS } from '../db/connection';
import { withoutParameters } from '../db/errors';
import { Refusal } from '../refusal';
import { createMysqlStore } from '../store/mysqlStore';

const data = workerData as ThreadData;
const { actor, language } = data;
const tell = (message: ThreadMessage<unknown>): void => parentPort?.postMessage(message);

const db = connect(data.databaseUrl, PATIENT_LOCK_WAIT_SECONDS);
const store = createMysqlStore(db, () => data.now);
const work =
  'toImport' in data
    ? importSheet(store, { actor, language }, data.toImport, (progress) => tell({ progress }))
    : exportSheet({ ...store.read(), actor, language }, data.toExport);

try {
  tell({ result: await work.finally(() => db.$client.end()) });
} catch (error) {
  if (!(error instanceof Refusal)) throw withoutParameters(error);
  tell({ status: error.status, objection: error.objection });
}
