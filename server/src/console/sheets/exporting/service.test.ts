import { at } from '@hitohi/core/__fixtures__/examples';
import { anySchedule, anyTime } from '@hitohi/core/__fixtures__/properties';
import { SHEET_FORMATS, SHEET_KINDS } from '@hitohi/core/contract/console/sheets';
import { JOB_CATEGORIES, LANGUAGES } from '@hitohi/core/enums';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import readXlsxFile from 'read-excel-file/universal';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { insertApplication, insertWorker, jobFields } from '../../../db/__fixtures__/rows';
import { jobPostings } from '../../../db/schema/jobPostings';
import { payRequests } from '../../../db/schema/payRequests';
import { workReports } from '../../../db/schema/reports';
import { createSheetDesk, gist } from '../__fixtures__/desk';
import { cellsOf, savedByExcel } from '../__fixtures__/excel';
import { writeSheetFile } from '../files/writing';
import { templateFor } from './template';

const desk = await createSheetDesk();
const { db } = desk;
afterAll(desk.drop);
beforeEach(desk.empty);

const EVER = { from: '2020-01-01', to: '2040-01-01' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

describe('an export imports again unchanged', () => {
  const TRICKY = [
    '=1+1',
    "'=1",
    "''007",
    '-',
    '+81',
    '@a',
    '007',
    '7',
    '1e5',
    '3-4',
    '1-2-3',
    'TRUE',
    '#N/A',
    '"',
    'a,b',
    'a;b',
    'a\r\nb',
    '_x0041_',
    '１２',
    '?',
    ' a ',
  ];
  const anyText = fc.oneof(
    fc.constantFrom(...TRICKY),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.string(),
  );
  const anyName = anyText.filter((text) => text.trim() !== '');
  const anyCode = anyName.map((text) =>
    text.normalize('NFKC').replace('\r', '').trim().slice(0, 64),
  );

  const anyWorkers = fc.uniqueArray(
    fc.record({
      registrationNumber: anyCode,
      displayName: anyName,
      language: fc.constantFrom(...LANGUAGES),
      weeklyPayEligible: fc.boolean(),
      birthDate: fc.constantFrom(null, '1950-02-01', '2008-02-29'),
      hoursCap: fc.option(fc.integer({ min: 1, max: 168 })),
      phone: fc.constantFrom(null, '+81900000000', '+8491234567'),
    }),
    { minLength: 1, maxLength: 10, selector: (worker) => worker.registrationNumber },
  );
  const anyPostings = fc.uniqueArray(
    fc.record({
      code: fc.option(anyCode),
      title: anyName,
      siteName: anyName,
      address: anyText,
      description: anyText,
      preWorkDetails: fc.option(anyText),
      category: fc.constantFrom(...JOB_CATEGORIES),
      schedule: anySchedule(),
      meetingTime: fc.option(anyTime),
      hourlyWage: fc.integer({ min: 1, max: 5000 }),
      lat: fc.double({ min: 24, max: 45, noNaN: true }),
      applyDeadline: fc.nat().map((ms) => new Date(at('00:00').getTime() + ms).toISOString()),
    }),
    { minLength: 1, selector: (job) => job.code },
  );

  it.each([
    [
      'workers',
      anyWorkers,
      ({ phone, ...row }, n) => insertWorker(db, { ...row, phone: phone && phone + n }),
    ],
    ['postings', anyPostings, ({ schedule, ...row }) => desk.addJob({ ...row, ...schedule })],
  ])('whatever the %s hold', async (subject, anyRows, insert) => {
    const anyFile = [fc.constantFrom(...SHEET_FORMATS), fc.constantFrom(...LANGUAGES)];
    await fc.assert(
      fc.asyncProperty(anyRows, ...anyFile, async (rows, format, language) => {
        await desk.empty();
        await Promise.all(rows.map(insert));
        const file = await desk.exporting({ subject, format, ...EVER }, language);
        const report = await desk.importing(subject, file);
        expect(gist(report)).toEqual({ unchanged: rows.length });
        expect(report.ignoredColumns).toEqual([]);
      }),
      { seed: 20270108, numRuns: 40 },
    );
  });

  it('after Excel has saved 200 postings as Shift_JIS', async () => {
    const codes = [
      () => null,
      (n) => `00${n}`,
      (n) => `4900000000000${n}`,
      (n) => `${(n % 12) + 1}-${Math.ceil(n / 12)}`,
      (n) => `${n}E3`,
    ];
    const jobs = Array.from({ length: 200 }, (_, n) =>
      jobFields({
        workDate: '2027-01-08',
        code: codes[n % 5](n),
        title: '【急募】10時〜 髙島屋の受付✨',
        address: '1-2-3',
        sitePhone: '0312345678',
        meetingPoint: '@正門 3−1',
        description: '- 時給¥1,500 — Nguyễn まで😀😀\n- 軍手',
        lat: 35.68123612345678,
        lng: 139.767125987654,
        applyDeadline: '2027-01-07T14:59:59.999Z',
      }),
    );
    await db.insert(jobPostings).values(jobs);
    const hire = await desk.addApplication(jobs[0], 'hired');

    const file = savedByExcel(
      await desk.exporting({ subject: 'postings', format: 'csv', ...EVER }, 'ja'),
    );
    expect(gist(await desk.importing('postings', file))).toEqual({ unchanged: 200 });
    expect(await desk.noticesOf(hire)).toMatchObject([{ type: 'hired' }]);
  });

  it('as each template does', async () => {
    for (const kind of SHEET_KINDS) {
      for (const [format, language] of [
        ['csv', 'en'],
        ['xlsx', 'en'],
        ['xlsx', 'ja'],
      ]) {
        const { bytes } = await writeSheetFile(templateFor(kind, language), format);
        expect(await desk.importing(kind, bytes)).toMatchObject({
          errors: { count: 0 },
          ignoredColumns: [],
          ignoredSheets: [],
        });
      }
    }
  });
});

it('keeps formulas as text, and leaves the home area out', async () => {
  const home = { homeLat: 35.7, homeLng: 139.6, homeLabel: 'Koenji' };
  await insertWorker(db, {
    registrationNumber: '007',
    displayName: '=1+1\n2',
    email: null,
    phone: '+819000000001',
    ...home,
  });
  const csv = await desk.exporting({ subject: 'workers', format: 'csv' });
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(cellsOf(csv)[1]).toEqual([
    "'007",
    "'=1+1\n2",
    '',
    '090-0000-0001',
    'English',
    'Yes',
    '',
    '',
  ]);

  const [{ data }] = await readXlsxFile(
    await desk.exporting({ subject: 'workers', format: 'xlsx' }),
  );
  expect(data[1]).toEqual(['007', '=1+1\n2', null, '090-0000-0001', 'English', 'Yes', null, null]);
});

describe('pay', () => {
  let worker;

  async function addShift(job, application, report?) {
    const { id: jobId } = await desk.addJob(job);
    const { id } = await insertApplication(db, {
      workerId: worker.id,
      jobId,
      status: 'hired',
      ...application,
    });
    if (report) await db.insert(workReports).values({ id, applicationId: id, ...report });
  }
  const times = (start, end) => ({
    actualStart: start.toISOString(),
    actualEnd: end.toISOString(),
    breakMinutes: 60,
  });
  const addRequest = (id, amount, status, paidAt = null) =>
    db.insert(payRequests).values({
      id,
      workerId: worker.id,
      weekStart: '2027-01-04',
      createdAt: at('12:00').toISOString(),
      amount,
      status,
      paidAt: paidAt?.toISOString(),
    });

  beforeEach(async () => {
    worker = await insertWorker(db, { registrationNumber: '007' });
    const night = {
      code: 'N',
      title: '+Night',
      siteName: 'Pier',
      startTime: '22:00',
      endTime: '06:00',
      hourlyWage: 1200,
      travelAllowance: 500,
    };
    const approval = {
      approvedAt: at('12:00').toISOString(),
      approvedEnd: at('07:31', '2027-01-09').toISOString(),
    };
    await addShift(
      night,
      { hiredWage: 1300 },
      { ...times(at('22:00'), at('06:00', '2027-01-09')), ...approval },
    );
    const day = (code, workDate) => ({ code, workDate, title: 'Day', siteName: 'Hall' });
    await addShift(
      day('U', '2027-01-05'),
      { status: 'cancelled_by_agency' },
      times(at('09:00', '2027-01-05'), at('17:00', '2027-01-05')),
    );
    await addShift(day('R', '2027-01-06'), {});
    await addShift(day('no-show', '2027-01-04'), { noShowAt: at('12:00').toISOString() });
    await addShift(day('rejected', '2027-01-04'), { status: 'rejected' });
    await addShift(day('later', '2027-02-01'), {});
    await addRequest('in', 3000, 'paid', at('23:59', '2027-01-31'));
    await addRequest('out', 2000, 'paid', at('00:00', '2027-02-01'));
    await addRequest('due', 1000, 'approved');
  });

  const linesOf = async (request) =>
    cellsOf(await desk.exporting({ format: 'csv', ...request })).map((row) => row.join());

  it('gives payroll each shift and a total, and names what is outstanding', async () => {
    expect((await linesOf({ subject: 'payroll', ...JANUARY })).slice(1)).toEqual([
      "Approved,007,Mori Aoi,2027-01-08,N,'+Night,Pier,2027-01-08 22:00,2027-01-09 07:31,60,511,420,31,1300,11071,500,,,",
      'Unapproved,007,Mori Aoi,2027-01-05,U,Day,Hall,2027-01-05 09:00,2027-01-05 17:00,60,,,,1500,,,,,',
      'Unreported,007,Mori Aoi,2027-01-06,R,Day,Hall,,,,,,,1500,,,,,',
      'Total,007,Mori Aoi,,,,,,,,511,420,31,,11071,500,3000,1,1',
    ]);
    const sheets = await readXlsxFile(
      await desk.exporting({ subject: 'payroll', format: 'xlsx', ...JANUARY }),
    );
    expect(sheets.map(({ sheet, data }) => `${sheet} ${data.length - 1}`)).toEqual([
      'Totals 1',
      'Shifts 1',
      'Outstanding 2',
    ]);
    expect(sheets[0].data[1]).toEqual(['007', 'Mori Aoi', 511, 420, 31, 11071, 500, 3000, 1, 1]);
  });

  it('refuses payroll rather than leave out a shift whose posting holds nonsense', async () => {
    await db.update(jobPostings).set({ hourlyWage: 0 }).where(eq(jobPostings.code, 'N'));
    await expect(linesOf({ subject: 'payroll', ...JANUARY })).rejects.toThrow(
      '“+Night” on 2027-01-08',
    );
  });

  it('gives the bank run the approved requests', async () => {
    expect((await linesOf({ subject: 'pay_requests', status: 'approved' })).slice(1)).toEqual([
      '007,Mori Aoi,1000,2027-01-04,Approved,2027-01-08 12:00,,due',
    ]);
  });
});
