import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aHire, at } from '../__fixtures__/examples';
import { clockTime, holds } from '../__fixtures__/properties';
import { STEP_KINDS } from '../enums';
import { isClockWrong } from './phoneClock';
import {
  judgedAt,
  objectToFinishing,
  objectToStep,
  reportStateAt,
  tappedBreakMinutes,
} from './steps';

const tap = (step, time) => ({ step, at: at(time).toISOString(), minutes: null });
const allowed = (day, now) => STEP_KINDS.filter((step) => !objectToStep(day, step, now));

it.each([
  [at('23:59', '2027-01-06'), []],
  [at('00:00', '2027-01-07'), ['coming', 'running_late']],
  [at('07:59'), ['coming', 'running_late']],
  [at('08:00'), ['coming', 'running_late', 'arrived']],
  [at('17:00'), ['coming', 'running_late', 'arrived']],
  [at('17:01'), []],
])('before any tap, at %o, allows %j', (now, steps) => {
  expect(allowed(aHire(), now)).toEqual(steps);
});

it('allows nothing on a job that is not hired, or is reported', () => {
  expect(allowed(aHire({ status: 'pending' }), at('09:00'))).toEqual([]);
  expect(allowed(aHire({ reportState: 'completed' }), at('09:00'))).toEqual([]);
});

it('lets work be finished from the start on, with no tap before it', () => {
  expect(objectToFinishing(aHire(), at('08:59')).code).toBe('too_early');
  expect(objectToFinishing(aHire(), at('09:00'))).toBeNull();
  expect(objectToFinishing(aHire(), at('09:00', '2027-03-01'))).toBeNull();
});

it('follows the taps until the end, and the clock after it', () => {
  const onBreak = aHire({ steps: [tap('arrived', '08:50'), tap('break_start', '12:00')] });
  expect(reportStateAt(onBreak, at('17:00'))).toBe('on_break');
  expect(reportStateAt(onBreak, at('17:01'))).toBe('report_pending');
});

it('adds up several breaks, and closes an open one at the finish', () => {
  const steps = [
    tap('arrived', '08:50'),
    tap('break_start', '12:02'),
    tap('break_end', '13:00'),
    tap('break_start', '16:50'),
  ];
  expect(tappedBreakMinutes(steps, at('17:00'))).toBe(68);
});

it('accepts only one arrival, and breaks in pairs after it, whatever is tapped', () => {
  holds(
    fc.property(
      fc.array(fc.constantFrom(...STEP_KINDS), { minLength: 15, maxLength: 30 }),
      (attempts) => {
        const day = aHire();
        for (const [index, step] of attempts.entries()) {
          const time = clockTime(450 + index * 25);
          if (!objectToStep(day, step, at(time))) day.steps.push(tap(step, time));
        }
        expect(day.steps.map(({ step }) => `${step} `).join('')).toMatch(
          /^(coming |running_late )*(arrived (break_start break_end )*(break_start )?)?$/,
        );
      },
    ),
  );
});

it('judges a tap by the earlier of its own time and its arrival', () => {
  expect(judgedAt(at('08:50'), at('19:00'))).toEqual(at('08:50'));
  expect(judgedAt(at('08:50'), at('06:00'))).toEqual(at('06:00'));
});

it('flags a phone clock that is more than five minutes off', () => {
  expect(isClockWrong(at('08:50'), at('09:10'))).toBe(true);
  expect(isClockWrong(at('09:15'), at('09:10'))).toBe(false);
  expect(isClockWrong(null, at('09:10'))).toBe(false);
});
