import { holds } from '@hitohi/core/__fixtures__/properties';
import { SHEET_FIELDS } from '@hitohi/core/contract/console/sheetFields';
import { plusDays } from '@hitohi/core/time/dates';
import { formatDate } from '@hitohi/core/wording/format';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { postingImporter } from '../importing/postings';
import { requestFor } from '../importing/request';
import { workerImporter } from '../importing/workers';

/** What a cell becomes once the form's schema has checked it, or the message that refuses it. */
function read(field, cell) {
  const { schemas } = SHEET_FIELDS.workers.all.includes(field) ? workerImporter : postingImporter;
  const match = { identity: '', stored: { id: 'known' }, cells: { [field]: cell } };
  const checked = requestFor(match, [field], schemas, 'en');
  return checked.ok ? checked.value.edits[field] : { refused: checked.fields[field] };
}

const at = (time, nextDay = false) => ({ time, nextDay });

it.each([
  [
    'workDate',
    '2030-03-04',
    '2030/3/4|2030.03.04|20300304|２０３０年３月４日（月）|2030年3月4日 月曜日|令和12年3月4日|R12.3.4',
  ],
  [
    'workDate',
    '2030-03-04',
    '4 Mar 2030|04-MAR-2030|Monday, March 4th, 2030|47546|2030/3/4 0:00|2030-03-04T00:00:00',
  ],
  ['workDate', '2030-03-25', '25/3/2030|3/25/2030|25.03.2030'],
  ['birthDate', '1989-02-01', '平成元年2月1日|H1/2/1'],
  ['startTime', at('09:00'), '9:00|9:00:00|9:00 AM|９時|0.375|9.00'],
  ['endTime', at('17:00'), '5:00 PM|午後5時|0.708333333'],
  ['endTime', at('06:00', true), '30:00|30:00:00|1900/1/1 6:00|1.25'],
  [
    'applyDeadline',
    '2030-03-03T09:00:00.000Z',
    '2030/3/3 18:00|2030年3月3日(日)18時|3 Mar 2030 6:00 PM|2030-03-03T18:00|2030-03-03 18:00:59|2030-03-03T09:00:00Z|47545.75',
  ],
  [
    'hourlyWage',
    1500,
    '１，５００円|¥1,500|\\1,500|1 500|1500.00|1500,00|1.500,00|JPY 1500|1,500円/時',
  ],
  ['breakMinutes', 90, '90分|90 min|1:30|1時間30分|1.5h'],
  ['travelAllowance', 0, 'なし|-|0円'],
  ['lng', 139.77, '139,770|139.77'],
  [
    'phone',
    '+819011110001',
    "9011110001|819011110001|０９０－１１１１－０００１|'+81 90 1111 0001",
  ],
  ['sitePhone', '0312345678', '312345678'],
  ['weeklyPayEligible', true, '○|〇|TRUE|yes|1|可'],
  ['weeklyPayEligible', false, '×|false|No|0|対象外'],
  ['category', 'light_work', 'LIGHT WORK|light_work|軽作業'],
  ['code', '0041', "0041|'0041|００４１"],
])('reads %s as %j', (field, value, spellings) => {
  for (const cell of spellings.split('|')) expect(read(field, cell), cell).toEqual(value);
});

it.each([
  ['workDate', '3/4/30', 'no four-digit year'],
  ['workDate', '4-Mar-30', 'no four-digit year'],
  ['workDate', '03/04/2030', 'either way round'],
  ['workDate', '3月4日', 'no year'],
  ['workDate', '2030/2/30', 'not a real date'],
  ['workDate', '2030-03-03T15:00:00Z', 'not a real date'],
  ['workDate', '2030/3/4(火)', 'day of the week'],
  ['startTime', '9.30', 'minutes or a part of an hour'],
  ['travelAllowance', '1.000', 'thousands or decimals'],
  ['hourlyWage', '1500.5', 'whole number'],
  ['phone', '8.19011E+11', 'exponent'],
  ['description', '#NAME?', 'error that Excel shows'],
  ['category', 'Cooking', 'Event staff, Promotion'],
  ['weeklyPayEligible', 'x', 'Yes, No'],
  ['weeklyPayEligible', '*', 'Yes, No'],
])('refuses the %s %s with its cause', (field, cell, cause) => {
  expect(read(field, cell).refused).toContain(cause);
});

it('reads every date as the app itself writes it', () => {
  holds(
    fc.property(fc.nat(40_000), fc.constantFrom('en', 'ja'), (days, language) => {
      const date = plusDays('1950-01-01', days);
      expect(read('workDate', formatDate(date, language, 'full'))).toBe(date);
    }),
  );
});

it('answers any cell with a value or a sentence, and never throws', () => {
  const scrap = fc.oneof(
    fc.constantFrom(
      ..."/|-|.|,|:| |(|)|'|T|Z|+09:00|年|月|日|時|令和|元|mar|pm|e+|¥|円|2030|9999|00|constructor|__proto__".split(
        '|',
      ),
    ),
    fc.nat(99_999).map(String),
    fc.nat(31).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const fields = [...SHEET_FIELDS.workers.all, ...SHEET_FIELDS.postings.all];
  fc.assert(
    fc.property(fc.array(scrap, { maxLength: 8 }), (scraps) => {
      for (const field of fields) {
        const answer = read(field, scraps.join(''));
        if (Object.hasOwn(Object(answer), 'refused')) expect(answer.refused).toMatch(/^[A-Z].+\.$/);
        else expect(answer).not.toBeNaN();
      }
    }),
    { seed: 20270108, numRuns: 500 },
  );
});
