import { japanInstant } from '@hitohi/core/time/japan';
import { expect } from 'vitest';
import { TOMORROW, YESTERDAY } from '../harness/clock';
import { test } from '../harness/test';
import { addHire, addReport, calendarDay } from '../harness/workday';

/** One reported shift of eight hours at ¥1,000. */
async function earn8000(agency, workDate = YESTERDAY) {
  const hire = await addHire(agency, { workDate, endTime: '18:00', hourlyWage: 1000 });
  await addReport(agency, hire);
  return hire.worker;
}

async function openWeeklyPay(agency, worker) {
  const phone = await agency.openPhone({ worker });
  await phone.openTab('My page');
  await phone.button(/^Weekly pay/).click();
  const limit = phone.page.getByTestId('pay-limit');
  await expect(limit).toBeVisible();
  return {
    phone,
    limit,
    requests: () => agency.sql('SELECT amount, status FROM pay_requests'),
    async request(amount) {
      await phone.labelled('Amount').fill(amount);
      await phone.button('Request pay').click();
    },
  };
}

test('Check 12: ¥6,000 of an ¥8,000 shift is refused, with the limit of ¥5,600', async ({
  agency,
}) => {
  const { phone, limit, request, requests } = await openWeeklyPay(agency, await earn8000(agency));
  await expect(phone.text('Completed this week').locator('..')).toContainText(
    /Trade fair reception.*Thu 7 Jan · 8 h.*¥8,000/s,
  );
  await request('6000');
  await expect(phone.text('You can request up to ¥5,600 this week.')).toBeVisible();
  await request('999');
  await expect(phone.text('The minimum request is ¥1,000.')).toBeVisible();
  expect(await requests()).toEqual([]);

  await request('３，０００円');
  await expect(limit).toContainText('¥2,600');
  await expect(phone.text(/one request a day/)).toBeVisible();
  expect(await requests()).toEqual([{ amount: 3000, status: 'requested' }]);

  await agency.sql("UPDATE pay_requests SET status = 'paid'");
  await expect(phone.text('Paid')).toBeVisible();
});

test('E80 a week runs over New Year, and ends on Sunday night', async ({ agency }) => {
  await agency.clock.moveTo('10:00', '2027-01-02');
  const worker = await earn8000(agency, '2026-12-31');
  await agency.sql(
    `INSERT INTO pay_requests (id, worker_id, week_start, amount, created_at)
     VALUES ('request', ?, '2026-12-28', 2000, '2026-12-31 10:00')`,
    worker.id,
  );
  const { phone, limit, request } = await openWeeklyPay(agency, worker);
  await expect(phone.text('You can request · 28 Dec–3 Jan')).toBeVisible();
  await expect(limit).toContainText('¥3,600');
  await request('1000');
  await expect(limit).toContainText('¥2,600');
  expect(
    await agency.sql("SELECT amount FROM pay_requests WHERE week_start = '2026-12-28' ORDER BY 1"),
  ).toEqual([{ amount: 1000 }, { amount: 2000 }]);

  await agency.clock.moveTo('00:00', '2027-01-04');
  await expect(phone.text('You can request · 4–10 Jan')).toBeVisible();
  await expect(limit).toContainText('¥0');
});

test('E81 the amount outlasts being offline, a timeout and a lost reply', async ({ agency }) => {
  const { phone, limit, requests } = await openWeeklyPay(agency, await earn8000(agency));
  await phone.button('Maximum').click();
  await phone.setSignal('offline');
  await expect(phone.text('Requesting pay needs a connection.')).toBeVisible();
  await expect(phone.button('Request pay')).toBeDisabled();
  await phone.setSignal('online');

  await phone.page.route('**/pay/requests', () => undefined);
  await phone.button('Request pay').click();
  await expect(phone.text('The server did not answer in time.')).toBeVisible();
  await expect(phone.labelled('Amount')).toHaveValue('5,600');
  await phone.page.unrouteAll();

  phone.loseNextReply(/^POST \/pay\/requests/);
  await phone.button('Retry').click();
  await expect(phone.text(/Could not reach the server/)).toBeVisible();
  await phone.button('Retry').click();
  await expect(phone.text('¥5,600 requested')).toBeVisible();
  await expect(limit).toContainText('¥0');
  expect(await requests()).toEqual([{ amount: 5600, status: 'requested' }]);
});

test('E82 a 409 reloads the limit and explains it', async ({ agency }) => {
  const worker = await earn8000(agency);
  const { phone, limit, request, requests } = await openWeeklyPay(agency, worker);
  await phone.page.route('**/pay/requests', async (route) => {
    await agency.sql(
      `INSERT INTO pay_requests (id, worker_id, week_start, amount, created_at)
       VALUES ('by-phone', ?, '2027-01-04', 2000, '2027-01-07 10:00')`,
      worker.id,
    );
    await route.continue();
  });
  await request('5000');

  await expect(phone.text('You can request up to ¥3,600 this week.')).toBeVisible();
  await expect(limit).toContainText('¥3,600');
  await expect(phone.labelled('Amount')).toHaveValue('5000');
  expect(await requests()).toEqual([{ amount: 2000, status: 'requested' }]);
});

test('E83 a month shows each shift, its allowance, the advances and an amendment', async ({
  agency,
}) => {
  const flyers = await addHire(agency, {
    workDate: '2027-01-04',
    title: 'Flyer hand-out',
    travelAllowance: 500,
  });
  const { worker } = flyers;
  const seminar = await addHire(
    agency,
    { workDate: '2027-01-05', title: 'Seminar set-up' },
    worker,
  );
  await addReport(agency, flyers);
  await addReport(agency, seminar, {
    actualEnd: japanInstant('2027-01-05', '17:40').toISOString(),
  });
  await agency.sql(
    `INSERT INTO pay_requests (id, worker_id, week_start, amount, status, created_at)
     VALUES ('advance', ?, '2027-01-04', 5000, 'paid', '2027-01-05 10:00')`,
    worker.id,
  );

  const phone = await agency.openPhone({ worker });
  await phone.openTab('My page');
  await phone.button(/^Hours and earnings/).click();
  const statement = phone.button(/^Seminar set-up/);
  await expect(phone.text('¥21,000')).toBeVisible();
  await expect(phone.text('Advances paid').locator('../..')).toContainText('¥5,000');
  await expect(phone.button(/^Flyer hand-out/)).toContainText(/Travel allowance\s+¥500/);
  await expect(statement).toContainText(/7 h 40 min.*\+¥1,000 once approved\s+¥10,500/s);

  await agency.sql(
    `UPDATE work_reports SET approved_at = ?, approved_end = ?,
     amendment_reason = 'The hall closed at 17:20.' WHERE application_id = ?`,
    agency.clock.now(),
    japanInstant('2027-01-05', '17:20'),
    seminar.id,
  );
  await expect(statement).toContainText(
    /Amended.*7 h 40 min.*7 h 20 min.*The hall closed at 17:20.*¥11,000/s,
  );
  await expect(phone.text('¥21,500')).toBeVisible();
  const [{ earned }] = await agency.sql(
    `SELECT SUM(hourly_wage * (TIMESTAMPDIFF(MINUTE, actual_start,
       COALESCE(approved_end, actual_end)) - report.break_minutes) DIV 60) AS earned
     FROM work_reports report JOIN applications ON applications.id = application_id
     JOIN job_postings ON job_postings.id = job_id`,
  );
  expect(Number(earned)).toBe(21_500);

  await phone.button('Previous month').click();
  await expect(phone.text('No reported shifts this month.')).toBeVisible();
});

test('E84 a capped worker sees the hours left for each day', async ({ agency }) => {
  const worker = await agency.addWorker({ hoursCap: 28 });
  await addHire(agency, {}, worker);
  const phone = await agency.openPhone({ worker });
  await phone.openTab('Calendar');
  await expect(phone.text('21 h left for Fri 8 Jan')).toBeVisible();
  await expect(phone.text(/Hours for other employers are not counted/)).toBeVisible();

  await addHire(agency, { workDate: TOMORROW }, worker);
  await expect(phone.text('14 h left for Fri 8 Jan')).toBeVisible();
  const [{ booked }] = await agency.sql(
    `SELECT SUM(TIME_TO_SEC(end_time) - TIME_TO_SEC(start_time) - 60 * break_minutes) / 3600 AS booked
     FROM job_postings WHERE id IN (SELECT job_id FROM applications WHERE status = 'hired')`,
  );
  expect(28 - Number(booked)).toBe(14);
  await calendarDay(phone, '2027-01-15').click();
  await expect(phone.text('21 h left for Fri 15 Jan')).toBeVisible();

  await agency.sql('UPDATE workers SET hours_cap = NULL');
  await expect(phone.text(/h left for/)).toBeHidden();
});
