import { randomBytes } from 'node:crypto';
import { omit } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { insertWorker } from '../../../db/__fixtures__/rows';
import { auditLog } from '../../../db/schema/auditLog';
import { jobPostings } from '../../../db/schema/jobPostings';
import { workers } from '../../../db/schema/workers';
import { createSheetDesk, gist } from '../__fixtures__/desk';
import { inShiftJis } from '../__fixtures__/excel';

const desk = await createSheetDesk();
const { db } = desk;
afterAll(desk.drop);
beforeEach(desk.empty);

const importing = async (...given) => gist(await desk.importing(...given));
const saying = (...patterns) => ({ errors: patterns.map((text) => expect.stringMatching(text)) });
const allWorkers = () => db.select().from(workers).orderBy(workers.registrationNumber);

async function allPostings() {
  const rows = await db.select().from(jobPostings).orderBy(jobPostings.code);
  return rows.map((row) => omit(row, ['id', 'updatedAt']));
}

const NOTE = '① 検品\n"初心者" 歓迎, 研修あり; ＝安心';
const CLEAN = [
  'code,title,category,workDate,startTime,endTime,breakMinutes,hourlyWage,siteName,lat,lng,slotsTotal,applyDeadline,description'.split(
    ',',
  ),
  [
    ...'007,棚卸し,light_work,2030-05-13,22:00,06:00,60,1320,辰巳倉庫,35.6455,139.8105,8,2030-05-12 18:00'.split(
      ',',
    ),
    NOTE,
  ],
  '008,Usher,event_staff,2030-06-01,09:00,17:00,60,1450,Bay Hall,35.63,139.79,2,,=A1'.split(','),
];
const JAPANESE = [
  ['5月の案件\n（確定）', ...Array(13).fill('')],
  Array(14).fill(''),
  '案件コード|案件名|職種|勤務日|開始 時刻|終了時刻|休憩(分)|時給（円）|勤務地|緯度|経度|募集人数|応募締切|仕事内容'.split(
    '|',
  ),
  [
    ...'007|棚卸し|軽作業|令和12年5月13日|22:00:00|30:00:00|1:00|１，３２０円|辰巳倉庫|35.6455|139.8105|8名|2030/5/12 18:00'.split(
      '|',
    ),
    NOTE,
  ],
  Array(14).fill(''),
  '008|Usher|ｲﾍﾞﾝﾄｽﾀｯﾌ|2030/6/1|9:00|5:00 PM|60|\\1,450|Bay Hall|35.63|139.79|2||=A1'.split('|'),
];
const POSTINGS = Papa.unparse(CLEAN);
const SHIFT = 'title,category,workDate,startTime,endTime,hourlyWage,slotsTotal,siteName';

function workbook() {
  const serial = (value, format) => ({ value, type: Number, format });
  const [title, , headings] = JAPANESE;
  const data = [
    title,
    [],
    headings,
    [
      '007',
      '棚卸し',
      '軽作業',
      serial(47616, '[$-411]ggge"年"m"月"d"日"'),
      serial(22 / 24, 'h:mm'),
      serial(1.25, '[h]:mm'),
      serial(1 / 24, 'h:mm'),
      1320,
      '辰巳倉庫',
      35.6455,
      139.8105,
      8,
      serial(47615.75, 'yyyy/m/d h:mm'),
      NOTE,
    ],
    [
      '008',
      'Usher',
      'Event staff',
      serial(47635, 'm"月"d"日"'),
      0.375,
      serial(17 / 24, 'h:mm'),
      60,
      1450.0000000000002,
      'Bay Hall',
      35.63,
      139.79,
      2,
      null,
      '=A1',
    ],
  ];
  return writeXlsxFile([
    { sheet: '表紙', data: [['社外秘']] },
    { sheet: '案件', data },
  ]).toBuffer();
}

describe('files as people save them', () => {
  it.each([
    ['Shift_JIS with titles', () => inShiftJis(Papa.unparse(JAPANESE))],
    [
      'semicolons after a mark',
      () => `\ufeff${Papa.unparse(CLEAN, { delimiter: ';', quotes: true })}`,
    ],
    [
      'UTF-16 with tabs',
      () => Buffer.from(`\ufeff${Papa.unparse(JAPANESE, { delimiter: '\t' })}`, 'utf16le'),
    ],
    [
      'reversed columns',
      () =>
        Papa.unparse(
          CLEAN.map((row) => row.toReversed()),
          { newline: '\r' },
        ),
    ],
    ['text copied from a web page', () => POSTINGS.replaceAll(' ', '\u00a0')],
    ['a workbook with date and time cells', workbook],
  ])('%s gives the rows of the clean file', async (_, file) => {
    expect(await importing('postings', await file())).toEqual({ added: 2 });
    const rows = await allPostings();
    expect(await importing('postings', await file())).toEqual({ unchanged: 2 });

    await desk.empty();
    await importing('postings', POSTINGS);
    expect(rows).toEqual(await allPostings());
    expect(rows[0]).toMatchObject({
      code: '007',
      endTime: '06:00',
      description: NOTE,
      applyDeadline: '2030-05-12T09:00:00.000Z',
    });
  });

  it('numbers rows as Excel does, and names the columns that it ignores', async () => {
    const rows = JAPANESE.map((row, index) => [...row, index === 2 ? '備考' : '']);
    rows[5][3] = '6/1/30';
    const report = await desk.importing('postings', Papa.unparse(rows));
    expect(gist(report)).toMatchObject(saying(/^6 勤務日: .*ambiguous/));
    expect(report.ignoredColumns).toEqual(['備考']);
    expect(await allPostings()).toEqual([]);
  });

  it.each([
    ['', /empty/],
    ['name\tage\nAoi\t20', /No row has headings/],
    ['code,title,案件名\n1,a,b', /^1 null: Columns B \(title\) and C/],
    ['code,title\n1,"open\n2,b', /^2 null: .*quotation mark/],
    ['\ufeff\ncode,hourlyWage\n\n\n1,1,500', /^5 null: .*more cells/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
    [zipSync({ 'notes.txt': new Uint8Array(9) }), /not an Excel workbook/],
  ])('refuses an unreadable file (%#) with its cause', async (file, cause) => {
    expect(await importing('postings', file)).toEqual(saying(cause));
  });

  it('reads a workbook’s padded numbers and failed formulas as Excel shows them', async () => {
    const padded = (value, format) => ({ value, type: Number, format });
    const file = await writeXlsxFile([
      ['登録番号', '氏名', '電話番号', '週払い'],
      [padded(123, '000000'), 'A', padded(9000000001, '000\\-0000\\-0000'), true],
      [padded(12345, '"W-"0000'), 'B', 9000000002, 0],
    ]).toBuffer();
    await importing('workers', file);
    expect(await allWorkers()).toMatchObject([
      { registrationNumber: '000123', phone: '+819000000001', weeklyPayEligible: true },
      { registrationNumber: 'W-12345', phone: '+819000000002' },
    ]);

    const [parts, sheet] = [unzipSync(file), 'xl/worksheets/sheet1.xml'];
    parts[sheet] = strToU8(strFromU8(parts[sheet]).replace('t="b"><v>1', 't="e"><v>#N/A'));
    expect(await importing('workers', zipSync(parts))).toMatchObject(
      saying(/^2 週払い: This is an error/),
    );
  });

  it('refuses what is past a limit', async () => {
    expect(await importing('sites', `site,lat\n${'a,1\n'.repeat(50_001)}`)).toEqual(
      saying(/50,000 rows/),
    );
    const archive = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(2 ** 17) }));
    archive.writeUInt32LE(101 * 2 ** 20, archive.indexOf('PK\x01\x02') + 24);
    expect(await importing('sites', archive)).toEqual(saying(/unpacks to more than 100 MB/));
  });
});

describe('workers', () => {
  const HEADINGS = 'registrationNumber,displayName,email,phone';

  it('need an e-mail address or a phone, and none is saved while one has neither', async () => {
    const file = `${HEADINGS}\n1,A,a@example.com,\n2,B,,090-0000-0002\n3,C,,\n,,,`;
    expect(await importing('workers', file)).toEqual({
      added: 2,
      ...saying(/^4 email: Enter an e-mail address, a mobile/),
    });
    expect(await allWorkers()).toEqual([]);
  });

  it('keep what a missing column or row holds, and lose what a blank cell held', async () => {
    await insertWorker(db, { registrationNumber: 'A', phone: '+819000000001', hoursCap: 28 });
    await insertWorker(db, { registrationNumber: 'B' });
    const [first, second] = await allWorkers();
    expect(await importing('workers', '登録番号\tメール\n\nA\t\n\n')).toEqual({ changed: 1 });
    expect(await allWorkers()).toEqual([{ ...first, email: null }, second]);
  });

  it('share no number or contact, in the file or with someone registered', async () => {
    await insertWorker(db, { registrationNumber: 'K', email: 'k@example.com' });
    const file = `${HEADINGS}\n1,A,K@example.com,\n2,B,,09000000002\n3,C,,9000000002\n2,D,d@example.com,\n,E,e@example.com,`;
    expect(await importing('workers', file)).toMatchObject(
      saying(
        /^2 email: .*Mori Aoi \(K\)/,
        /^4 phone: .*B \(2\)/,
        /^5 registrationNumber: .*row 3/,
        /^6 registrationNumber: .*required/,
      ),
    );
  });

  it.each([
    ['123,𠮷田 一', /leading zeros of 000123/],
    ['000123,??田 一', /Excel has put \? .*𠮷田 一/],
    ['000123,?田 はじめ', /Excel has put \?/],
    ['1.23457E+12,A', /exponent/],
    ['3月4日,A', /into a date/],
  ])('are neither doubled nor overwritten by the damaged row %s', async (row, cause) => {
    await insertWorker(db, { registrationNumber: '000123', displayName: '𠮷田 一' });
    await insertWorker(db, { registrationNumber: '123' });
    expect(await importing('workers', `登録番号,氏名\n${row}`)).toEqual(saying(cause));
    expect(await importing('workers', "登録番号,氏名\n'123,Meant")).toEqual({ changed: 1 });
  });

  it('name a missing column once', async () => {
    const file = 'registrationNumber,email\n1,a@example.com\n2,b@example.com';
    expect(await importing('workers', file)).toEqual(saying(/^1 Name: This column is missing/));
  });
});

describe('postings', () => {
  it('take what they leave blank from a known site, and match without a code', async () => {
    await importing(
      'sites',
      'Site,Lat,Lng,Meeting point\nBay Hall,35.63,139.79,Gate 3\n𠮷祥寺店,35.7,139.58,',
    );
    const file = `${SHIFT},meetingPoint\nUsher,other,2030-06-01,25:00,29:00,1450,2,bay hall,`;
    expect(await importing('postings', file)).toEqual({ added: 1 });
    expect(await importing('postings', file)).toEqual({ unchanged: 1 });
    expect(await allPostings()).toMatchObject([
      {
        code: null,
        workDate: '2030-06-02',
        siteName: 'Bay Hall',
        lat: 35.63,
        meetingPoint: 'Gate 3',
      },
    ]);
    expect(await importing('postings', file.replace('bay hall', 'Pier'))).toEqual(
      saying(/^2 siteName: No site/),
    );
    expect(await importing('postings', file.replace('bay hall', '?祥寺店'))).toEqual(
      saying(/Excel has put/),
    );
    expect(await importing('sites', 'Site,Lat,Lng\n??祥寺店,35.7,139.58')).toEqual(
      saying(/Excel has put/),
    );
  });

  it('do not keep the old pin when only the name of the site is changed', async () => {
    await importing('sites', 'Site,Lat,Lng\nPier,35.65,139.76');
    await importing('postings', POSTINGS);
    expect(await importing('postings', POSTINGS.replace('Bay Hall', 'Pier'))).toMatchObject(
      saying(/^3 lat: The site has changed/),
    );
    expect(await importing('postings', 'code,site\n008,Pier')).toEqual({ changed: 1 });
  });

  it('are held to the rules of the form', async () => {
    const file = `${SHIFT},lat,lng\nUsher,other,2030-06-01,9:00,18:00,900,2,Pier,139.76,35.65`;
    expect(await importing('postings', file)).toEqual(
      saying(/^2 Break.*law/, /^2 hourlyWage: .*minimum/, /^2 lat: .*swapped/),
    );
  });

  it('say who will be told, tell them once, and are audited', async () => {
    const hire = await desk.addApplication(await desk.addJob({ code: '0041' }), 'hired');
    const file = 'code,hourlyWage\n0041,1600';
    const types = async () => (await desk.noticesOf(hire)).map(({ type }) => type);

    const preview = await desk.importing('postings', file, false);
    expect(preview.notified.first).toMatchObject([{ id: hire.workerId }]);
    expect(preview.changed.first).toMatchObject([
      { row: 2, changes: [{ field: 'hourlyWage', from: 1500, to: 1600 }] },
    ]);
    expect(await types()).toEqual(['hired']);

    expect(await desk.importing('postings', file, preview)).toMatchObject({ saved: true });
    expect(await importing('postings', file)).toEqual({ unchanged: 1 });
    expect(await importing('postings', 'code,hourlyWage\n41,1700')).toEqual(
      saying(/zeros of 0041/),
    );
    expect(await types()).toEqual(['hired', 'job_changed']);
    expect(await db.select().from(auditLog).orderBy(auditLog.id)).toMatchObject([
      { action: 'edited' },
      { action: 'imported', label: 'sheet' },
    ]);
  });

  it.each([
    ['another edit', () => db.update(jobPostings).set({ hourlyWage: 1550 })],
    ['a new applicant', (job) => desk.addApplication(job, 'pending')],
  ])('are not saved after %s has overtaken the preview', async (_, overtake) => {
    const job = await desk.addJob({ code: 'A' });
    const file = 'code,hourlyWage\nA,1600';
    const preview = await desk.importing('postings', file, false);
    await overtake(job);
    expect(await desk.importing('postings', file, preview)).toMatchObject({ saved: false });
    expect((await allPostings())[0].hourlyWage).toBeLessThan(1600);
  });

  it('are all rolled back when the database refuses a late one', async () => {
    const rows = Array.from(
      { length: 300 },
      (_, n) => `Job ${n},other,2030-06-01,9:00,12:00,1450,2,Pier,35.65,139.76`,
    );
    await db.execute(
      "ALTER TABLE job_postings ADD CONSTRAINT late_fault CHECK (title <> 'Job 299')",
    );
    await expect(importing('postings', [`${SHIFT},lat,lng`, ...rows].join('\n'))).rejects.toThrow();
    expect(await allPostings()).toEqual([]);
  });
});
