import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aHire, aJob, at } from '../__fixtures__/examples';
import { anySchedule, holds } from '../__fixtures__/properties';
import { STEP_KINDS } from '../enums';
import {
  attendanceAt,
  objectToNoShow,
  objectToReplacing,
  rankOf,
  attendanceFactsOf,
} from './attendance';
import { shiftSpan } from './shift';
import { objectToStep } from './steps';

const tap = (step, time, minutes = null) => ({ step, at: at(time).toISOString(), minutes });
const seenAt = (time, fields = {}, isNoShow = false) =>
  attendanceAt(attendanceFactsOf(aHire(fields), isNoShow), at(time));

const anyDay = fc
  .record({
    schedule: anySchedule(),
    kinds: fc.subarray([...STEP_KINDS]),
    reportState: fc.constantFrom('none', 'completed'),
    minutes: fc.integer({ min: -2000, max: 2000 }),
  })
  .map(({ schedule, kinds, reportState, minutes }) => {
    const { start } = shiftSpan(schedule);
    const steps = kinds.map((step) => ({ step, at: start.toISOString(), minutes: 15 }));
    return {
      hire: aHire({ job: aJob(schedule), steps, reportState }),
      now: addMinutes(start, minutes),
    };
  });

it('counts silence from the meeting time, once Arrived can be tapped', () => {
  const job = aJob({ meetingTime: '08:30' });
  expect(seenAt('08:29', { job, steps: [tap('coming', '07:00')] }).state).toBe('confirmed');
  expect(seenAt('08:42', { job })).toMatchObject({ state: 'no_report', minutes: 12 });
  expect(seenAt('07:45', { job: aJob({ meetingTime: '07:30' }) }).state).toBe('unconfirmed');
});

it('counts a replacement’s silence from their hire', () => {
  const decidedAt = at('09:20').toISOString();
  expect(seenAt('09:25', { decidedAt })).toMatchObject({ state: 'no_report', minutes: 5 });
});

it('believes the latest "Running late" only for as long as it said', () => {
  const steps = [tap('running_late', '08:30', 10), tap('running_late', '08:50', 30)];
  expect(seenAt('09:29', { steps })).toMatchObject({ state: 'running_late', minutes: 30 });
  expect(seenAt('09:31', { steps })).toMatchObject({ state: 'no_report', minutes: 31 });
});

it('counts an arrival that was phoned in, so that nobody on site is flagged or replaced', () => {
  const phonedIn = { reportState: 'arrived' };
  expect(seenAt('09:30', phonedIn)).toMatchObject({ state: 'arrived', needsAttention: false });
  for (const objectTo of [objectToNoShow, objectToReplacing]) {
    expect(objectTo(attendanceFactsOf(aHire(phonedIn), false), at('09:30'))?.code).toBe(
      'has_shown_up',
    );
  }
});

it.each(['coming', 'running_late'])('forgets %s once the job is put off to a later day', (step) => {
  const job = aJob({ workDate: '2027-01-15' });
  const facts = attendanceFactsOf(aHire({ job, steps: [tap(step, '07:00', 30)] }), false);
  expect(attendanceAt(facts, at('08:00', job.workDate)).state).toBe('unconfirmed');
  expect(attendanceAt(facts, at('09:10', job.workDate)).state).toBe('no_report');
});

it('lifts an unacknowledged change, and an arrival after a no-show, above everyone at ease', () => {
  const changed = seenAt('08:00', {
    acknowledgedTerms: aJob({ startTime: '10:00' }),
    steps: [tap('coming', '07:00')],
  });
  const cameAfterAll = seenAt('09:40', { steps: [tap('arrived', '08:50')] }, true);
  expect(cameAfterAll).toMatchObject({ state: 'arrived', since: at('08:50').toISOString() });
  for (const urgent of [changed, cameAfterAll]) {
    expect(rankOf(urgent)).toBeLessThan(rankOf(seenAt('08:00')));
  }
});

it('never calls anyone absent by itself, or overdue before they could tap', () => {
  holds(
    fc.property(anyDay, ({ hire, now }) => {
      const { state, needsAttention } = attendanceAt(attendanceFactsOf(hire, false), now);
      expect(state).not.toBe('no_show');
      if (state !== 'no_report') return;
      expect(needsAttention).toBe(true);
      expect(objectToStep(hire, 'arrived', now)?.code).not.toBe('too_early');
    }),
  );
});

it('lets nobody who has arrived or reported be flagged or replaced', () => {
  holds(
    fc.property(anyDay, fc.boolean(), ({ hire, now }, isNoShow) => {
      const facts = attendanceFactsOf(hire, isNoShow);
      const { state } = attendanceAt(facts, now);
      const came = ['arrived', 'on_break', 'report_pending', 'finished'].includes(state);
      for (const objectTo of [objectToNoShow, objectToReplacing]) {
        expect(objectTo(facts, now)?.code === 'has_shown_up').toBe(came);
      }
    }),
  );
});
