import { workerApi } from '@hitohi/core/contract/worker';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { type SignedIn, startTestServer, type TestServer } from '../__fixtures__/testServer';
import {
  insertApplication,
  insertJob,
  jobFields,
  type NewJob,
  type NewWorker,
} from '../db/__fixtures__/rows';
import { jobOpenings } from '../db/schema/jobAlerts';
import { jobPostings } from '../db/schema/jobPostings';

const workDate = '2027-03-01';

let server: TestServer;
/** Each test has an area to itself. */
let centre = { lat: 30.09, lng: 135.09 };

const run = (statement: string, ...values: unknown[]) => server.db.$client.query(statement, values);
const north = (km: number) => centre.lat + km / 111.195;
const home = () => ({ homeLat: centre.lat, homeLng: centre.lng, homeLabel: 'Home' });
const placeAt = (km: number) => ({ label: 'Station', ...centre, lat: north(km) });
const publish = (fields: Partial<NewJob> = {}) =>
  insertJob(server.db, { workDate, ...centre, ...fields });

async function subscriber(alerts: object[] = [{}], fields: Partial<NewWorker> = {}) {
  const signedIn = await server.signIn({ ...home(), ...fields });
  for (const alert of alerts) await signedIn.call(workerApi.saveAlert, alert);
  return signedIn;
}

async function alertsOf({ call }: SignedIn) {
  const { notices } = await call(workerApi.listNotices, {});
  return notices.filter((notice) => notice.type === 'job_alert');
}

const announced = () => expect.poll(() => server.db.$count(jobOpenings)).toBe(0);

/** Spares the test the lull that the servers wait for. */
async function announceNow() {
  await run('UPDATE job_openings SET created_at = created_at - INTERVAL 1 MINUTE');
  await announced();
}

beforeAll(async () => {
  server = await startTestServer();
  await server.startAnother();
});
beforeEach(() => void (centre = { ...centre, lat: centre.lat + 1 }));
afterAll(() => server.stop());

describe('saving', () => {
  it('keeps an alert for its own worker alone', async () => {
    const [aoi, ren] = [await server.signIn(), await server.signIn()];
    const given = { place: placeAt(0), radius: 3, q: '受付', category: ['other'], minWage: 1400 };
    const { alert } = await aoi.call(workerApi.saveAlert, given);
    expect(alert).toMatchObject(given);
    expect(await ren.call(workerApi.listAlerts, {})).toEqual({ alerts: [] });
    const byAnother = ren.call(workerApi.deleteAlert, { id: alert.id });
    await expect(byAnother).rejects.toMatchObject({ status: 404 });
    expect(await aoi.call(workerApi.listAlerts, {})).toEqual({ alerts: [alert] });

    await aoi.call(workerApi.deleteAlert, { id: alert.id });
    expect(await aoi.call(workerApi.listAlerts, {})).toEqual({ alerts: [] });
  });

  it('keeps five of twelve that come at once', async () => {
    const { call } = await server.signIn(home());
    const saves = range(12).map((at) =>
      call(workerApi.saveAlert, { q: `word${at}` }).then(
        () => 'saved',
        (failure) => failure.code,
      ),
    );
    const outcomes = await Promise.all(saves);
    expect(outcomes.filter((outcome) => outcome === 'too_many_alerts')).toHaveLength(7);
    expect((await call(workerApi.listAlerts, {})).alerts).toHaveLength(5);
  });

  it('needs a home area to follow', async () => {
    const { call } = await server.signIn();
    await expect(call(workerApi.saveAlert, {})).rejects.toMatchObject({ code: 'no_home_area' });
  });
});

describe('with two servers running', () => {
  it('a new posting gives one notice, in the worker’s language, that opens it', async () => {
    const aoi = await subscriber([{}, { place: placeAt(1) }]);
    const ren = await subscriber([{}], { language: 'ja' });
    const { id } = await publish();
    await announceNow();

    expect(await alertsOf(aoi)).toMatchObject([
      {
        jobId: id,
        title: 'A new job matches your alert',
        body: 'Trade fair reception, Mon 1 Mar 09:00–17:00, ¥1,500 an hour',
      },
    ]);
    expect(await alertsOf(ren)).toMatchObject([{ jobId: id, title: '条件に合う新着のお仕事' }]);
  });

  it('only the alerts that match are told', async () => {
    const matching = [
      await subscriber([{ q: 'ＴＲＡＤＥ kyobashi', category: ['event_staff'], minWage: 1500 }]),
      await subscriber([{ place: placeAt(19.9), radius: 20 }]),
    ];
    const movedAway = await subscriber();
    await run('UPDATE workers SET home_lat = ? WHERE id = ?', north(6), movedAway.worker.id);
    const others = [
      movedAway,
      await subscriber([{ q: 'warehouse' }, { category: ['other'] }, { minWage: 1501 }]),
      await subscriber([{ place: placeAt(5.1) }]),
      await subscriber([{}], { suspended: true }),
    ];
    await publish();
    await announceNow();

    for (const worker of matching) expect(await alertsOf(worker)).toHaveLength(1);
    for (const worker of others) expect(await alertsOf(worker)).toEqual([]);
  });

  it('an edit, or a posting that nobody can apply to, gives none', async () => {
    const { id } = await publish();
    await announceNow();
    const aoi = await subscriber();
    await run('UPDATE job_postings SET slots_filled = 1, hourly_wage = 1600 WHERE id = ?', id);
    await publish({ status: 'closed' });
    await publish({ slotsFilled: 3 });
    await publish({ applyDeadline: '2027-01-01T00:00:00.000Z' });
    await publish({ hourlyWage: 0 });
    await announceNow();
    expect(await alertsOf(aoi)).toEqual([]);
  });

  it('a reopened slot is news to all but those who have applied', async () => {
    const { id } = await publish({ status: 'full', slotsFilled: 3 });
    const [newcomer, onStandby] = [await subscriber(), await subscriber()];
    await insertApplication(server.db, { workerId: onStandby.worker.id, jobId: id });
    await run('UPDATE job_postings SET slots_filled = 2 WHERE id = ?', id);

    await expect.poll(() => alertsOf(newcomer)).toMatchObject([{ jobId: id }]);
    expect(await alertsOf(onStandby)).toEqual([]);
  });

  it('200 postings inserted one by one give one notice', async () => {
    const aoi = await subscriber();
    for (let count = 0; count < 200; count++) await publish();
    await announced();
    expect(await alertsOf(aoi)).toMatchObject([
      { jobId: null, title: '200 new jobs match your alerts' },
    ]);
  });

  it('a larger import gives one notice that names the nearest', async () => {
    const aoi = await subscriber();
    const jobs = range(300).map((at) =>
      jobFields({ workDate, ...centre, lat: north(at / 100), title: `Stand ${at}` }),
    );
    await server.db.insert(jobPostings).values(jobs.reverse());
    await announceNow();

    const [notice, ...more] = await alertsOf(aoi);
    expect(more).toEqual([]);
    expect(notice.title).toBe('More than 200 new jobs match your alerts');
    expect(notice.body.match(/Stand \d+/g)).toEqual(['Stand 0', 'Stand 1', 'Stand 2']);
    expect(await aoi.call(workerApi.listAlertedJobs, { id: notice.id })).toMatchObject({
      jobs: range(30).map((at) => ({ title: `Stand ${at}` })),
      truncated: true,
    });
  });

  it('a notice lists its own jobs from every alert, for as long as they are open', async () => {
    await publish({ title: 'Older' });
    await announceNow();
    const aoi = await subscriber([{}, { place: placeAt(12) }]);
    const [far, near, filled] = [13, 0, 2].map((km) =>
      jobFields({ workDate, ...centre, lat: north(km) }),
    );
    await server.db.insert(jobPostings).values([far, near, filled]);
    await announceNow();
    await run('UPDATE job_postings SET slots_filled = 3 WHERE id = ?', filled.id);

    const [{ id }] = await alertsOf(aoi);
    expect(await aoi.call(workerApi.listAlertedJobs, { id })).toMatchObject({
      jobs: [{ id: near.id }, { id: far.id }],
      truncated: false,
    });
  });

  it('a stream with no lull is still announced', async () => {
    const aoi = await subscriber();
    const [old, recent] = [await publish(), await publish()];
    const shift =
      'UPDATE job_openings SET created_at = created_at + INTERVAL ? SECOND WHERE job_id = ?';
    await run(shift, 3600, recent.id);
    await run(shift, -45, old.id);
    await announced();
    expect(await alertsOf(aoi)).toMatchObject([{ title: '2 new jobs match your alerts' }]);
  });
});
