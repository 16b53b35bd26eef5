/** Turns what a coordinator typed into a posting's stored fields. */
import { isSameMinute } from 'date-fns/isSameMinute';
import { isValid } from 'date-fns/isValid';
import type { PostingEdits, PostingFields, PostingInput } from '../contract/console/postingFields';
import { isRealDate, plusDays } from '../time/dates';
import { japanInstant } from '../time/japan';
import { objection, type Objection } from './objection';
import { objectToPublishing, type PublishingFacts } from './publishing';
import { type Schedule, shiftSpan } from './shift';

/** A new posting, or edits to one. */
export type Draft =
  { before: null; edits: PostingInput } | { before: PostingFields; edits: PostingEdits };

export interface Verdict {
  after: PostingFields;
  objections: Objection[];
}

const IMPOSSIBLE_HOURS = objection(
  'impossible_hours',
  'The end must come after the start, by less than 24 hours.',
  '終了は開始より後で、24時間未満になる時刻にしてください。',
);
const DATE_NEEDED = objection(
  'date_needed',
  'Give the work date together with a start of 24:00 or later.',
  '24:00以降の開始時刻は、勤務日とあわせて入力してください。',
);
const STORED_NONSENSE = objection(
  'nonsense',
  'Correct this value first.',
  '先にこの値を修正してください。',
);

type TypedSchedule = Pick<PostingInput, keyof Schedule>;

/** Stored hours can only say more than nothing and less than a day, unlike `09:00`–`34:00`. */
export function hasPossibleHours({ startTime: start, endTime: end }: TypedSchedule): boolean {
  const crossesMidnight = end.time < start.time;
  return end.time !== start.time && (!end.nextDay || crossesMidnight !== start.nextDay);
}

/** A shift belongs to the date on which it starts, so `25:00` on the 8th is 01:00 on the 9th. */
export function scheduleOf({ workDate, startTime: start, endTime: end }: TypedSchedule): Schedule {
  const movesOn = start.nextDay && isRealDate(workDate);
  return {
    workDate: movesOn ? plusDays(workDate, 1) : workDate,
    startTime: start.time,
    endTime: end.time,
  };
}

export function closesAtStart(job: PostingFields): boolean {
  return isSameMinute(job.applyDeadline, shiftSpan(job).start);
}

/** A deadline at the start is no deadline of its own, so it follows the start. */
function asInput(job: PostingFields): PostingInput {
  return {
    ...job,
    startTime: { time: job.startTime, nextDay: false },
    endTime: { time: job.endTime, nextDay: false },
    applyDeadline: closesAtStart(job) ? null : job.applyDeadline,
  };
}

function objectToHours(typed: PostingInput, edits: PostingEdits): Objection | null {
  const { workDate, startTime: start, endTime: end, meetingTime } = typed;
  if (!isRealDate(workDate)) return { ...STORED_NONSENSE, field: 'workDate' };
  const times = { startTime: start.time, endTime: end.time, meetingTime };
  for (const [field, time] of Object.entries(times)) {
    if (time && !isValid(japanInstant(workDate, time))) return { ...STORED_NONSENSE, field };
  }
  // Without its date, each import of the same `25:00` would move the job on by a day.
  if (start.nextDay && !edits.workDate) return { ...DATE_NEEDED, field: 'startTime' };
  return hasPossibleHours(typed) ? null : { ...IMPOSSIBLE_HOURS, field: 'endTime' };
}

function resolve(typed: PostingInput, before: PostingFields | null): PostingFields {
  const schedule = scheduleOf(typed);
  const startsAt = shiftSpan(schedule).start;
  const deadline = typed.applyDeadline ?? (isValid(startsAt) ? startsAt.toISOString() : '');
  // Another tool may have stored seconds, which neither a form nor a spreadsheet shows.
  const isAsBefore = before && isSameMinute(deadline, before.applyDeadline);
  const applyDeadline = isAsBefore ? before.applyDeadline : deadline;
  return { ...typed, ...schedule, applyDeadline };
}

export function judgeDraft({ before, edits }: Draft, facts: PublishingFacts, now: Date): Verdict {
  const typed = before ? { ...asInput(before), ...edits } : edits;
  const impossible = objectToHours(typed, edits);
  const after = resolve(typed, before);
  return {
    after,
    objections: impossible ? [impossible] : objectToPublishing(after, before, facts, now),
  };
}

/** A copy closes as long before its shift as the original does, unless that time has passed. */
export function copyTo(workDate: string, job: PostingFields, now: Date): PostingInput {
  const lead = shiftSpan(job).start.getTime() - Date.parse(job.applyDeadline);
  const deadline = new Date(shiftSpan({ ...job, workDate }).start.getTime() - lead);
  const applyDeadline = lead > 0 && deadline > now ? deadline.toISOString() : null;
  return { ...asInput(job), code: null, workDate, applyDeadline };
}
