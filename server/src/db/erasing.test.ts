import { readFile } from 'node:fs/promises';
import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { createConnection } from 'mysql2/promise';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { signInCoordinator } from '../console/__fixtures__/coordinator';
import { putOnShift } from '../console/__fixtures__/shifts';
import { insertJob } from './__fixtures__/rows';

const PRUNED = ['change_log', 'idempotency_keys'];

const server = await startTestServer();
const mysql = await createConnection({ uri: server.databaseUrl, multipleStatements: true });
afterAll(() => mysql.end().finally(server.stop));
const { call: desk } = await signInCoordinator(server);

async function workAndGetPaid(job, name: string, registrationNumber: string) {
  const { id, worker, call, tap, report } = await putOnShift(server, job, name, 'pending');
  await desk(consoleApi.editWorker, { id: worker.id, registrationNumber, weeklyPayEligible: true });
  await desk(consoleApi.hireOne, { id });
  await tap('arrived', job.startTime);
  await report();
  const { version } = (await desk(consoleApi.getTimesheet, { id })).timesheet;
  await desk(consoleApi.approveReports, { ids: [id], versions: [version] });
  const { request } = await call(workerApi.requestPay, { amount: 1000 });
  await desk(consoleApi.approvePay, { ids: [request.id] });
  await call(workerApi.saveAlert, { place: { label: name, lat: 35.68, lng: 139.77 } });
  return { call, traces: [name, registrationNumber, worker.id, id, request.id] };
}

async function tablesHolding({ traces }) {
  const [tables] = await mysql.query('SHOW TABLES');
  const holding = [];
  for (const table of tables.flatMap(Object.values).filter((name) => !PRUNED.includes(name))) {
    const text = JSON.stringify((await mysql.query('SELECT * FROM ??', [table]))[0]);
    if (traces.some((trace) => text.includes(trace))) holding.push(table);
  }
  return holding;
}

it('erases one worker, and no other, by the statements in PRIVACY', async () => {
  const job = await insertJob(server.db, {
    workDate: '2027-01-08',
    startTime: '05:00',
    endTime: '08:05',
    breakMinutes: 0,
  });
  const leaving = await workAndGetPaid(job, 'Sato Hana', 'W-9001');
  const staying = await workAndGetPaid(job, 'Abe Sora', 'W-9002');
  const before = await tablesHolding(staying);
  expect(before).toEqual(expect.arrayContaining(['audit_log', 'notices', 'report_steps']));

  const page = await readFile(new URL('../../../docs/PRIVACY.md', import.meta.url), 'utf8');
  await mysql.query(/```sql\n(.*?)```/s.exec(page)[1]);

  expect(await tablesHolding(leaving)).toEqual([]);
  expect(await tablesHolding(staying)).toEqual(before);
  await expect
    .poll(() => leaving.call(workerApi.listNotices, {}).catch(({ status }) => status))
    .toBe(401);
});
