import { aJob, aReport, at } from '@hitohi/core/__fixtures__/examples';
import { check } from '@hitohi/core/contract/check';
import { workedMinutes } from '@hitohi/core/rules/report';
import { expect, it } from 'vitest';
import { prefillReport, reportSchema, timesSoFar } from './reportForm';

const JOB = aJob({ startTime: '18:00', endTime: '23:30', breakMinutes: 0 });
const SCHEMA = reportSchema(JOB, () => at('23:40'));
const BLANK = prefillReport(JOB, null);

it.each(['00:01', '24:01', '０：０１', '0001', '12:01 am', '0時01分'])(
  'reads an end of %s as the next day',
  (actualEnd) => expect(workedMinutes(timesSoFar(JOB, { ...BLANK, actualEnd }))).toBe(361),
);

it('names each field that it cannot read', () => {
  const typed = { ...BLANK, actualStart: 'soon', breakMinutes: '-5', comment: 'あ'.repeat(501) };
  expect(timesSoFar(JOB, typed)).toBeNull();
  const { fields } = check(SCHEMA, typed, 'en');
  expect(Object.keys(fields)).toEqual(['actualStart', 'breakMinutes', 'comment', 'confirmed']);
});

it('says that the end is before the start even while the box is unticked', () => {
  expect(check(SCHEMA, { ...BLANK, actualEnd: '17:00' }, 'en').fields).toEqual({
    actualEnd: 'The end must be later than the start.',
    confirmed: 'Tick the box to confirm.',
  });
});

it('starts a correction from the earlier report, to be confirmed afresh', () => {
  const earlier = aReport(JOB, {
    actualEnd: at('00:01', '2027-01-09').toISOString(),
    comment: 'Encore',
  });
  expect(prefillReport(JOB, earlier)).toEqual({
    ...BLANK,
    actualEnd: '00:01',
    comment: 'Encore',
    confirmed: false,
  });
});
