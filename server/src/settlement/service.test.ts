import { at } from '@hitohi/core/__fixtures__/examples';
import { APPLICATION_STATUSES } from '@hitohi/core/enums';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { acknowledgeChanges } from '../applications/service';
import { toApplication } from '../applications/view';
import { payRequests } from '../db/schema/payRequests';
import { createTestStore, THE_DAY_BEFORE } from '../store/__fixtures__/testStore';
import { consequencesOf } from './consequences';
import { changePayRequest, settleApplication, settleJob } from './service';

const { db, drop, runAt, addJob, addApplication, reload, noticesOf } = await createTestStore();
afterAll(drop);

const settle = (job, now = THE_DAY_BEFORE) => runAt(now, settleJob, job.id);
const update = (table, row, columns) =>
  db.$client.query('UPDATE ?? SET ? WHERE id = ?', [table, columns, row.id]);
const edit = (job, columns) => update('job_postings', job, columns).then(() => settle(job));
const decide = (application, status) =>
  update('applications', application, { status }).then(() => settle(application.job));
const typesTold = async (application) =>
  (await noticesOf(application)).map((notice) => notice.type);
const seenBy = async (application) => toApplication(await reload(application), THE_DAY_BEFORE);

describe('slots', () => {
  it('move with a hire and its cancellation, beside those filled outside the app', async () => {
    const applicant = await addApplication(
      await addJob({ slotsTotal: 3, slotsFilled: 2 }),
      'pending',
    );
    expect(applicant.job).toMatchObject({ slotsFilled: 2, status: 'open' });

    await decide(applicant, 'hired');
    expect((await reload(applicant)).job).toMatchObject({ slotsFilled: 3, status: 'full' });

    await decide(applicant, 'cancelled_by_agency');
    expect((await reload(applicant)).job).toMatchObject({ slotsFilled: 2, status: 'open' });
    expect(await typesTold(applicant)).toEqual(['hired', 'job_cancelled']);
  });

  it('never reopen a closed posting', async () => {
    const hire = await addApplication(await addJob({ status: 'closed' }), 'hired');
    await decide(hire, 'cancelled_by_agency');
    expect((await reload(hire)).job).toMatchObject({ slotsFilled: 0, status: 'closed' });
  });

  it('move once when many settle the same hire at once', async () => {
    const applicant = await addApplication(await addJob(), 'pending');
    await update('applications', applicant, { status: 'hired' });
    const bothWays = () => [
      settle(applicant.job),
      runAt(THE_DAY_BEFORE, settleApplication, applicant.id),
    ];
    await Promise.all(Array.from({ length: 4 }, bothWays).flat());

    expect((await reload(applicant)).job.slotsFilled).toBe(1);
    expect(await typesTold(applicant)).toEqual(['hired']);
  });
});

it('tells each person of a cancelled posting once, and leaves completed work alone', async () => {
  const job = await addJob();
  const [hired, pending, done] = await Promise.all(
    ['hired', 'pending', 'hired'].map((status) => addApplication(job, status)),
  );
  await update('applications', done, { report_state: 'completed' });
  await edit(job, { status: 'cancelled', cancel_reason: 'Typhoon', start_time: '10:00' });

  const statuses = await Promise.all(
    [hired, pending, done].map(async (one) => (await reload(one)).status),
  );
  expect(statuses).toEqual(['cancelled_by_agency', 'rejected', 'hired']);
  expect(await typesTold(hired)).toEqual(['hired', 'job_cancelled']);
  expect(await noticesOf(pending)).toMatchObject([
    { type: 'job_cancelled', body: expect.stringContaining('Typhoon') },
  ]);
});

describe('a change of terms', () => {
  it('gives one notice with old and new, in the language of each live applicant', async () => {
    const job = await addJob();
    const [english, japanese, gone] = await Promise.all(
      ['pending', 'pending', 'withdrawn'].map((status) => addApplication(job, status)),
    );
    await update('workers', { id: japanese.workerId }, { language: 'ja' });
    await edit(job, { hourly_wage: 1600, site_name: 'Hall B' });

    expect((await noticesOf(english)).map((notice) => notice.body)).toEqual([
      'Trade fair reception, Fri 8 Jan\nHourly wage: ¥1,600 (was ¥1,500)\nSite: Hall B (was Kyobashi Exhibition Hall)',
    ]);
    expect((await noticesOf(japanese))[0].body).toContain('時給：¥1,500 → ¥1,600');
    expect(await noticesOf(gone)).toEqual([]);
  });

  it('is shown without a notice when it is not of time, place or wage, until acknowledged', async () => {
    const hire = await addApplication(await addJob(), 'hired');
    await edit(hire.job, { bring: 'Gloves' });
    expect(await typesTold(hire)).toEqual(['hired']);

    const acknowledge = (seenTerms) =>
      runAt(THE_DAY_BEFORE, acknowledgeChanges, hire.workerId, { id: hire.id, seenTerms });
    await expect(acknowledge(hire.agreedTerms)).rejects.toMatchObject({
      objection: { code: 'terms_changed' },
    });
    expect((await acknowledge({ bring: 'Gloves' })).application).toMatchObject({
      agreedTerms: { bring: 'Photo ID, pen' },
      acknowledgedTerms: { bring: 'Gloves' },
    });
  });

  it('never lowers the wage of someone already hired', async () => {
    const job = await addJob();
    const early = await addApplication(job, 'hired');
    await edit(job, { hourly_wage: 1700 });
    await edit(job, { hourly_wage: 1300 });
    const late = await addApplication(job, 'hired');

    expect((await seenBy(early)).job.hourlyWage).toBe(1700);
    expect((await seenBy(late)).job.hourlyWage).toBe(1300);
    expect(await typesTold(early)).toEqual(['hired', 'job_changed']);
  });
});

it('sends pre-work details to hired workers only, those hired later included', async () => {
  const applicant = await addApplication(await addJob(), 'pending');
  await edit(applicant.job, { pre_work_details: 'Gate 3' });
  expect((await seenBy(applicant)).preWorkDetails).toBeNull();

  await decide(applicant, 'hired');
  await settle(applicant.job);
  expect((await seenBy(applicant)).preWorkDetails).toBe('Gate 3');
  expect(await noticesOf(applicant)).toMatchObject([
    { type: 'hired', body: expect.stringContaining('\nMeet at 09:00: Kyobashi Exhibition Hall') },
    { type: 'pre_work_details', body: 'Trade fair reception, Fri 8 Jan\nGate 3' },
  ]);
});

describe('after the end', () => {
  it('writes report_pending, and reminds once from two hours on', async () => {
    const hire = await addApplication(await addJob(), 'hired');
    await settle(hire.job, at('18:59'));
    expect(await reload(hire)).toMatchObject({
      reportState: 'report_pending',
      dueAt: at('19:00').toISOString(),
    });
    expect(await typesTold(hire)).toEqual(['hired']);

    await settle(hire.job, at('23:00'));
    await settle(hire.job, at('23:30'));
    expect(await typesTold(hire)).toEqual(['hired', 'report_reminder']);
  });

  it('reminds again of a shift that was moved to a later day after its reminder', async () => {
    const hire = await addApplication(await addJob(), 'hired');
    await settle(hire.job, at('19:00'));
    await update('job_postings', hire.job, { work_date: '2027-01-15' });
    await settle(hire.job, at('20:00'));
    await settle(hire.job, at('19:00', '2027-01-15'));
    expect((await typesTold(hire)).slice(1)).toEqual([
      'report_reminder',
      'job_changed',
      'report_reminder',
    ]);
  });

  it('does not remind a no-show', async () => {
    const hire = await addApplication(await addJob(), 'hired');
    await update('applications', hire, { no_show_at: at('10:00') });
    await settle(hire.job, at('23:00'));
    expect(await typesTold(hire)).toEqual(['hired']);
  });
});

it('keeps a decision on a pay request that another tool has only just reopened', async () => {
  const { workerId } = await addApplication(await addJob(), 'pending');
  const request = { id: workerId, workerId, weekStart: '2027-01-04', amount: 3000 };
  await db.insert(payRequests).values({ ...request, settledStatus: 'approved' });

  const stored = await runAt(THE_DAY_BEFORE, async (unit) => {
    await changePayRequest(unit, await unit.pay.lock(request.id), { status: 'approved' });
    return unit.pay.lock(request.id);
  });
  expect(stored.status).toBe('approved');
  expect(await typesTold(request)).toEqual([]);
});

it('finds nothing left to do on a second run, after any run of changes', async () => {
  const first = await addApplication(await addJob(), 'pending');
  const anyChange = fc.record({
    status: fc.constantFrom(...APPLICATION_STATUSES),
    hoursPassed: fc.nat(12),
    job: fc.record(
      {
        status: fc.constantFrom('open', 'closed', 'cancelled'),
        hourlyWage: fc.constantFrom(1300, 1700),
        endTime: fc.constantFrom('12:00', '02:00'),
        preWorkDetails: fc.constantFrom(null, '', 'Gate 3'),
      },
      { requiredKeys: [] },
    ),
  });
  fc.assert(
    fc.property(fc.array(anyChange), (changes) => {
      let [record, now] = [first, THE_DAY_BEFORE];
      for (const { status, hoursPassed, job } of changes) {
        now = new Date(+now + hoursPassed * 3_600_000);
        ({ record } = consequencesOf({ ...record, status, job: { ...record.job, ...job } }, now));
        expect(consequencesOf(record, now)).toEqual({ record, told: [] });
        expect(record.dueAt === null || new Date(record.dueAt) > now).toBe(true);
      }
    }),
    { seed: 20270108 },
  );
});
