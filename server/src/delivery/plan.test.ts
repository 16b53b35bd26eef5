import { japanTime } from '@hitohi/core/time/japan';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pushTime } from './plan';

const moments = fc.date({ min: new Date('2026'), max: new Date('2030'), noInvalidDate: true });

it('pushes a job alert at once by day, and otherwise at the next 07:00', () => {
  const holdsOnlyByNight = fc.property(moments, (now) => {
    const due = pushTime('job_alert', now);
    const hourInJapan = (now.getUTCHours() + 9) % 24;
    const isDay = hourInJapan >= 7 && hourInJapan < 22;

    expect(japanTime(due)).toBe(isDay ? japanTime(now) : '07:00');
    expect(due.getTime()).toBeGreaterThanOrEqual(now.getTime());
    expect(differenceInMinutes(due, now)).toBeLessThanOrEqual(9 * 60);
    expect(pushTime('hired', now)).toBe(now);
  });
  fc.assert(holdsOnlyByNight, { seed: 2200 });
});
