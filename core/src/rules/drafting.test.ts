import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { aJob, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { PostingEdits, PostingInput } from '../contract/console/postingFields';
import { copyTo, judgeDraft } from './drafting';
import { shiftSpan } from './shift';

const NOW = at('12:00', '2027-01-05');
const FACTS = { minimumWage: 1226, slotsFilled: 2, hasBeenWorked: false };
const stored = (fields = {}) => ({
  ...aJob({ applyDeadline: at('09:00').toISOString(), ...fields }),
  code: null,
  preWorkDetails: null,
});
const create = (typed) =>
  judgeDraft(
    { before: null, edits: v.parse(PostingInput, { ...aJob(), applyDeadline: '', ...typed }) },
    FACTS,
    NOW,
  );
const edit = (before, typed) =>
  judgeDraft({ before, edits: v.parse(PostingEdits, typed) }, FACTS, NOW);
const codesOf = ({ objections }) => objections.map(({ field, code }) => `${field} ${code}`);
const roster = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

it.each([
  [{ hourlyWage: '１，２２６円' }, []],
  [
    { hourlyWage: 1225, slotsTotal: 1 },
    ['hourlyWage under_minimum_wage', 'slotsTotal fewer_than_filled'],
  ],
  [{ endTime: '15:00', breakMinutes: '' }, []],
  [{ endTime: '15:01', breakMinutes: 0 }, ['breakMinutes short_break']],
  [{ endTime: '17:45', breakMinutes: 45 }, []],
  [{ endTime: '17:46', breakMinutes: 45 }, ['breakMinutes short_break']],
  [{ endTime: '10:00' }, ['breakMinutes all_break']],
  [{ endTime: '09:00' }, ['endTime impossible_hours']],
  [{ endTime: '34:00' }, ['endTime impossible_hours']],
  [{ startTime: '25:00', endTime: '24:30' }, ['endTime impossible_hours']],
  [{ meetingTime: '09:15' }, ['meetingTime meeting_time']],
  [{ meetingTime: '23:45', startTime: '24:00', endTime: '29:00' }, []],
  [{ workDate: '2026-01-08' }, ['workDate in_the_past']],
  [{ applyDeadline: '2027-01-08 09:01' }, ['applyDeadline deadline_after_start']],
  [{ applyDeadline: '2027-01-04' }, ['applyDeadline deadline_passed']],
  [{ lat: 139.77, lng: 35.67 }, ['lat swapped_position']],
])('judges %j', (typed, codes) => {
  expect(codesOf(create(typed))).toEqual(codes);
});

it('puts roster hours up to 47:59 at the instants that they name', () => {
  holds(
    fc.property(fc.nat(2878), fc.integer({ min: 1, max: 1439 }), (from, length) => {
      const to = Math.min(2879, from + length);
      const verdict = create({ startTime: roster(from), endTime: roster(to) });
      const after = (minutes: number) => new Date(at('00:00').getTime() + minutes * 60_000);
      expect(shiftSpan(verdict.after)).toEqual({ start: after(from), end: after(to) });
      expect(codesOf(verdict)).not.toContain('endTime impossible_hours');
    }),
  );
});

it('accepts the break that its own message asks for', () => {
  holds(
    fc.property(fc.integer({ min: 361, max: 900 }), (length) => {
      const hours = { startTime: '0:00', endTime: roster(length) };
      const [breakMinutes] = /\d+/.exec(
        create({ ...hours, breakMinutes: 0 }).objections[0].message.en,
      );
      expect(codesOf(create({ ...hours, breakMinutes }))).toEqual([]);
    }),
  );
});

it('lets any stored posting be retitled, whatever rules it already breaks', () => {
  holds(
    fc.property(anySchedule(), fc.integer({ min: 1, max: 2000 }), (schedule, hourlyWage) => {
      const before = stored({
        ...schedule,
        hourlyWage,
        slotsTotal: 1,
        lat: 0,
        applyDeadline: '2027-01-02T03:04:05.678Z',
      });
      const { after, objections } = edit(before, { ...before, title: 'Cloakroom' });
      expect(objections).toEqual([]);
      expect(after).toEqual({ ...before, title: 'Cloakroom' });
    }),
  );
});

it('moves a deadline with the start only if it was the start', () => {
  const own = at('18:00', '2027-01-07').toISOString();
  expect(edit(stored(), { startTime: '10:00' }).after.applyDeadline).toBe(
    at('10:00').toISOString(),
  );
  expect(edit(stored({ applyDeadline: own }), { startTime: '10:00' }).after.applyDeadline).toBe(
    own,
  );
});

it('asks for the date beside a start past midnight', () => {
  expect(codesOf(edit(stored(), { startTime: '25:00' }))).toEqual(['startTime date_needed']);
});

it('names the stored value that must be corrected first', () => {
  expect(codesOf(edit(stored({ workDate: '0000-00-00' }), { title: 'A' }))).toEqual([
    'workDate nonsense',
  ]);
  expect(codesOf(edit(stored({ endTime: '30:00' }), { title: 'A' }))).toEqual(['endTime nonsense']);
  expect(codesOf(edit(stored({ endTime: '30:00' }), { endTime: '17:00' }))).toEqual([]);
});

it('gives a copy the same lead before its deadline, unless that has passed', () => {
  const job = stored({ applyDeadline: at('10:00', '2027-01-07').toISOString() });
  expect(copyTo('2027-01-20', job, NOW).applyDeadline).toBe(
    at('10:00', '2027-01-19').toISOString(),
  );
  expect(copyTo('2027-01-06', job, NOW).applyDeadline).toBeNull();
});
