import type { Phrase } from '@hitohi/core/wording/phrase';
import type { ApplicationRow } from '@hitohi/server/db/schema/applications';
import { roll } from './dice';
import { CREW } from './workers';

/** How one shift goes. The numbers are minutes. */
export interface Habit {
  taps: boolean;
  late: number;
  overtime: number;
  /** Taken off the scheduled break. */
  breakMissed: number;
  /** Below zero, the phone's clock is slow. */
  clockError: number;
  reportDelay: number;
  /** The agency cancels the hire once the shift has begun. */
  isCancelled: boolean;
  comment: Phrase | null;
}

export const ON_TIME: Habit = {
  taps: true,
  late: 0,
  overtime: 0,
  breakMissed: 0,
  clockError: 0,
  reportDelay: 0,
  isCancelled: false,
  comment: null,
};

const SILENT: Habit = {
  ...ON_TIME,
  taps: false,
  comment: { en: 'My battery died on the way.', ja: '途中で充電が切れてしまいました。' },
};
const LATE: Habit = {
  ...ON_TIME,
  late: 60,
  comment: { en: 'My train was delayed.', ja: '電車の遅延で遅れました。' },
};
const STAYS_ON: Habit = {
  ...ON_TIME,
  overtime: 30,
  comment: { en: 'I was asked to stay and clear up.', ja: '片付けのため延長を依頼されました。' },
};
const RUSHED: Habit = {
  ...ON_TIME,
  breakMissed: 30,
  overtime: -30,
  comment: {
    en: 'We were busy, so I took a short break and left early.',
    ja: '忙しかったため休憩を短くし、その分早く上がりました。',
  },
};
const CANCELLED: Habit = {
  ...ON_TIME,
  isCancelled: true,
  comment: {
    en: 'I had no signal in the basement, and saw the cancellation afterwards.',
    ja: '地下で電波が届かず、勤務後に取消の通知に気づきました。',
  },
};
const SLOW_CLOCK: Habit = { ...ON_TIME, clockError: -20 };
const FORGETFUL: Habit = { ...ON_TIME, reportDelay: 1440 };

/**
 * Between them, these show every state of the console's Today board and every flag of a report.
 * `from` and `to` are minutes from now, and a null habit is someone on standby.
 */
const CASTS = [
  {
    title: 'Seminar set-up',
    from: -30,
    to: 240,
    cast: [SILENT, LATE, ON_TIME, ON_TIME, null, null],
  },
  { title: 'Picking and packing', from: -255, to: 225, cast: [ON_TIME, ON_TIME] },
  { title: 'Banquet server', from: 150, to: 390, cast: [ON_TIME, ON_TIME, SILENT] },
  {
    title: 'Labelling and inspection',
    from: -570,
    to: -90,
    cast: [STAYS_ON, RUSHED, SLOW_CLOCK, CANCELLED, FORGETFUL, SILENT, LATE],
  },
];

const uncast = [...CREW];
export const TEAMS = CASTS.map((team) => ({
  ...team,
  members: uncast.splice(0, team.cast.length),
}));

export function habitOf({ workerId, jobId }: ApplicationRow): Habit {
  const placeInCrew = CREW.indexOf(workerId);
  if (placeInCrew >= 0) return CASTS.flatMap(({ cast }) => cast)[placeInCrew] ?? ON_TIME;
  return [SILENT, LATE, STAYS_ON][roll(jobId + workerId, 20)] ?? ON_TIME;
}
