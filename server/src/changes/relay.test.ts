import { CLOSE_SIGNED_OUT } from '@hitohi/core/contract/live';
import { workerApi } from '@hitohi/core/contract/worker';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type RunningServer, startTestServer, type TestServer } from '../__fixtures__/testServer';
import { openSession } from '../auth/service';
import { insertApplication, insertJob, TOKYO_STATION } from '../db/__fixtures__/rows';
import { expectSoundBooks } from '../faults/__fixtures__/books';
import { listen, type TestSocket } from '../live/__fixtures__/client';

const OSAKA = { lat: 34.7025, lng: 135.4959 };
const workDate = '2027-01-09';

let server: TestServer;
let other: RunningServer;

const run = (statement: string, ...values: unknown[]) => server.db.$client.query(statement, values);
const lastJob = (client: TestSocket) => () => client.heard('job').at(-1)?.job;
const lastApplication = (client: TestSocket) => () =>
  client.heard('application').at(-1)?.application;

beforeAll(async () => {
  server = await startTestServer();
  other = await server.startAnother();
});
afterAll(() => server.stop());

describe('a posting', () => {
  it('reaches those on either server who watch its area, and nobody else', async () => {
    const { token } = await server.signIn();
    const here = await listen(server.url, token, { ...TOKYO_STATION, radius: 5 });
    const there = await listen(other.url, token, { ...TOKYO_STATION, radius: 1 });

    // This lies inside the box around the smaller circle, but outside the circle.
    const corner = { lat: TOKYO_STATION.lat + 0.008, lng: TOKYO_STATION.lng + 0.01 };
    await insertJob(server.db, { id: 'corner', workDate, ...corner });
    await insertJob(server.db, { id: 'centre', workDate });

    const idsHeard = (client: TestSocket) => () =>
      client
        .heard('job')
        .map(({ job }) => job.id)
        .sort();
    await expect.poll(idsHeard(here)).toEqual(['centre', 'corner']);
    await expect.poll(idsHeard(there)).toEqual(['centre']);
  });

  it('is followed as it fills, moves away and is deleted', async () => {
    const { token } = await server.signIn();
    const tokyo = await listen(server.url, token, TOKYO_STATION);
    const osaka = await listen(other.url, token, OSAKA);
    const { id } = await insertJob(server.db, { workDate });
    const detail = await listen(other.url, token, { jobId: id });

    await run('UPDATE job_postings SET slots_filled = 3 WHERE id = ?', id);
    await expect.poll(lastJob(detail)).toMatchObject({ id, status: 'full' });
    await run('UPDATE job_postings SET slots_filled = 2 WHERE id = ?', id);
    await expect.poll(lastJob(tokyo)).toMatchObject({ id, status: 'open', slotsFilled: 2 });

    await run('UPDATE job_postings SET ? WHERE id = ?', OSAKA, id);
    await expect.poll(lastJob(tokyo)).toMatchObject({ id, ...OSAKA });
    await expect.poll(lastJob(osaka)).toMatchObject({ id, ...OSAKA });

    await run('DELETE FROM job_postings WHERE id = ?', id);
    await expect.poll(() => osaka.heard('job_removed')).toMatchObject([{ jobId: id }]);
    await expect.poll(() => detail.heard('job_removed')).toMatchObject([{ jobId: id }]);
  });

  it('goes by the latest watch, which is never logged, and without its details', async () => {
    const { token } = await server.signIn();
    const client = await listen(server.url, token, TOKYO_STATION);
    const frames: string[] = [];
    client.socket.on('message', (data) => frames.push(String(data)));
    await client.watch({ lat: 34.701234, lng: 135.495678 });

    const left = await insertJob(server.db, { workDate });
    const { id } = await insertJob(server.db, { workDate, ...OSAKA, preWorkDetails: 'Door code' });
    await expect.poll(lastJob(client)).toMatchObject({ id });
    expect(frames.join()).not.toContain(left.id);
    expect(frames.join()).not.toContain('Door code');
    expect(server.logs.join()).not.toMatch(/34\.7012|135\.4956/);
  });
});

describe('a worker', () => {
  it('hears of their own application, its posting, steps, report and notices', async () => {
    const [aoi, ren] = [await server.signIn(), await server.signIn()];
    const [own, stranger] = [
      await listen(other.url, aoi.token),
      await listen(other.url, ren.token),
    ];
    const job = await insertJob(server.db, { workDate: '2027-01-08' });

    const { application } = await aoi.call(workerApi.applyToJob, { id: job.id, confirmed: true });
    await expect.poll(lastApplication(own)).toEqual(application);

    await run("UPDATE applications SET status = 'hired' WHERE id = ?", application.id);
    await expect
      .poll(lastApplication(own))
      .toMatchObject({ status: 'hired', job: { slotsFilled: 1 } });
    await expect.poll(() => own.heard('notice')[0]?.notice).toMatchObject({ type: 'hired' });

    await run("UPDATE job_postings SET site_contact = 'Sato' WHERE id = ?", job.id);
    await expect.poll(lastApplication(own)).toMatchObject({ job: { siteContact: 'Sato' } });

    const at = server.clock.now();
    const row = { id: 'row', application_id: application.id };
    await run('INSERT INTO report_steps SET ?', { ...row, step: 'coming', at, received_at: at });
    await expect.poll(lastApplication(own)).toMatchObject({ steps: [{ step: 'coming' }] });

    const times = { actual_start: at, actual_end: new Date(+at + 60_000), break_minutes: 0 };
    await run('INSERT INTO work_reports SET ?', { ...row, ...times });
    await expect.poll(lastApplication(own)).toMatchObject({ reportState: 'completed' });
    expect([...stranger.heard('application'), ...stranger.heard('notice')]).toEqual([]);
  });

  it('is told to load again when their application is deleted', async () => {
    const { worker, token } = await server.signIn();
    const job = await insertJob(server.db, { workDate });
    const { id } = await insertApplication(server.db, { workerId: worker.id, jobId: job.id });
    const client = await listen(other.url, token);

    await run('DELETE FROM applications WHERE id = ?', id);
    await expect.poll(() => client.heard('resync').length).toBeGreaterThan(0);
  });

  it('hears of a suspension, and stays connected', async () => {
    const { worker, token } = await server.signIn();
    const { heard, socket } = await listen(other.url, token);
    await run('UPDATE workers SET suspended = TRUE WHERE id = ?', worker.id);
    await expect.poll(() => heard('worker').at(-1)?.worker.suspended).toBe(true);
    expect(socket.readyState).toBe(socket.OPEN);
  });
});

describe('sockets close on every server', () => {
  it('when their session signs out, while the worker’s other phone stays', async () => {
    const { worker, token, call } = await server.signIn();
    const otherPhone = await listen(other.url, await openSession(server.store.read(), worker));
    const clients = [await listen(server.url, token), await listen(other.url, token)];

    await call(workerApi.signOut, {});
    for (const { closed } of clients) expect((await closed).code).toBe(CLOSE_SIGNED_OUT);

    await run("UPDATE workers SET display_name = 'Still here' WHERE id = ?", worker.id);
    await expect
      .poll(() => otherPhone.heard('worker').at(-1)?.worker.displayName)
      .toBe('Still here');
  });

  it.each([
    "UPDATE workers SET email = 'moved@example.com' WHERE id = ?",
    'DELETE FROM workers WHERE id = ?',
  ])('after %s', async (statement) => {
    const { worker, token } = await server.signIn();
    const clients = [await listen(server.url, token), await listen(other.url, token)];
    await run(statement, worker.id);
    for (const { closed } of clients) expect((await closed).code).toBe(CLOSE_SIGNED_OUT);
  });
});

it('takes all the clients of a stopped server at once', async () => {
  const stopping = await server.startAnother();
  const workers = await Promise.all(range(200).map(() => server.signIn()));
  const connectAll = (url: string) =>
    Promise.all(workers.map(({ token }) => listen(url, token, OSAKA)));
  const before = await connectAll(stopping.url);
  await Promise.all([stopping.app.close(), ...before.map((client) => client.closed)]);

  const after = await connectAll(other.url);
  const { id } = await insertJob(server.db, { workDate, ...OSAKA });
  await expect.poll(() => after.filter((client) => lastJob(client)()?.id === id).length).toBe(200);
  await expectSoundBooks(server.db);
});
