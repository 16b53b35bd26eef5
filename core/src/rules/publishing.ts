/** What a posting must satisfy before a coordinator can publish or change it. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { PostingFields } from '../contract/console/postingFields';
import { formatYen } from '../wording/format';
import { legalBreakMinutes } from './breaks';
import { objection, type Objection } from './objection';
import { applicationsCloseAt, type Opening } from './posting';
import { meetingInstant, scheduledMinutes, shiftSpan } from './shift';
import { objectToPosition } from './sites';

const MAX_MEETING_LEAD_HOURS = 3;

export interface PublishingFacts {
  minimumWage: number;
  slotsFilled: number;
  /** Someone has reported arriving at this job, or finishing it. */
  hasBeenWorked: boolean;
}

export const POSTING_CANCELLED = objection(
  'job_cancelled',
  'This job has been cancelled.',
  'この案件は中止されています。',
);
const IN_THE_PAST = objection(
  'in_the_past',
  'This shift has already ended. Check the date.',
  'すでに終了した日時です。日付を確認してください。',
);
const ALREADY_WORKED = objection(
  'already_worked',
  'Work has been reported on this date. Copy the posting to the new date instead.',
  'すでに勤務の報告があるため変更できません。別の日にコピーしてください。',
);
const ALL_BREAK = objection(
  'all_break',
  'The break must be shorter than the shift.',
  '休憩は勤務時間より短くしてください。',
);
const MEETING_OUT_OF_REACH = objection(
  'meeting_time',
  `Enter a time up to ${MAX_MEETING_LEAD_HOURS} hours before the start.`,
  `開始の${MAX_MEETING_LEAD_HOURS}時間前から開始までの時刻を入力してください。`,
);
const DEADLINE_AFTER_START = objection(
  'deadline_after_start',
  'The deadline cannot be after the shift starts.',
  '締切は勤務開始までの日時にしてください。',
);
const DEADLINE_PASSED = objection(
  'deadline_passed',
  'The application deadline has passed. Set a later one.',
  '応募締切を過ぎています。締切を先の日時に変更してください。',
);

function objectToBreak(job: PostingFields): Objection | null {
  const worked = scheduledMinutes(job);
  if (worked === 0) return ALL_BREAK;
  const due = legalBreakMinutes(worked);
  if (job.breakMinutes >= due) return null;
  // A longer break shortens the work, which may then fall under the lower requirement.
  const least = Math.max(45, legalBreakMinutes(worked + job.breakMinutes - 45));
  return objection(
    'short_break',
    `The law requires a break of ${least} minutes for these hours.`,
    `この勤務時間には、法律で${least}分以上の休憩が必要です。`,
  );
}

function objectToMeeting(job: PostingFields): Objection | null {
  const lead = differenceInMinutes(shiftSpan(job).start, meetingInstant(job));
  return lead >= 0 && lead <= MAX_MEETING_LEAD_HOURS * 60 ? null : MEETING_OUT_OF_REACH;
}

function objectToWage(job: PostingFields, { minimumWage }: PublishingFacts): Objection | null {
  if (job.hourlyWage >= minimumWage) return null;
  return objection(
    'under_minimum_wage',
    `The agency’s minimum wage is ${formatYen(minimumWage)}.`,
    `最低時給（${formatYen(minimumWage)}）を下回っています。`,
  );
}

function objectToSlots(job: PostingFields, { slotsFilled }: PublishingFacts): Objection | null {
  if (job.slotsTotal >= slotsFilled) return null;
  return objection(
    'fewer_than_filled',
    `${slotsFilled} slots are already filled.`,
    `すでに${slotsFilled}名を採用しています。`,
  );
}

function objectToDeadline(job: PostingFields, now: Date): Objection | null {
  const [deadline, { start }] = [new Date(job.applyDeadline), shiftSpan(job)];
  if (deadline > start) return DEADLINE_AFTER_START;
  return deadline <= now && now < start ? DEADLINE_PASSED : null;
}

interface Requirement {
  /** An objection goes beside the first of these. */
  fields: [keyof PostingFields, ...(keyof PostingFields)[]];
  object: (job: PostingFields, facts: PublishingFacts, now: Date) => Objection | null;
}

const REQUIREMENTS: Requirement[] = [
  {
    fields: ['workDate'],
    object: (job, _, now) => (shiftSpan(job).end > now ? null : IN_THE_PAST),
  },
  { fields: ['workDate'], object: (_, facts) => (facts.hasBeenWorked ? ALREADY_WORKED : null) },
  { fields: ['breakMinutes', 'startTime', 'endTime'], object: objectToBreak },
  { fields: ['meetingTime', 'startTime'], object: objectToMeeting },
  { fields: ['hourlyWage'], object: objectToWage },
  { fields: ['lat', 'lng'], object: objectToPosition },
  { fields: ['slotsTotal'], object: objectToSlots },
  { fields: ['applyDeadline'], object: (job, _, now) => objectToDeadline(job, now) },
];

/**
 * `before` is null for a new posting. A requirement is asked only when one of its fields changes,
 * so one that an older posting already breaks does not block its other edits.
 */
export function objectToPublishing(
  after: PostingFields,
  before: PostingFields | null,
  facts: PublishingFacts,
  now: Date,
): Objection[] {
  return REQUIREMENTS.flatMap(({ fields, object }) => {
    const isTouched = fields.some((name) => after[name] !== before?.[name]);
    const reason = isTouched && object(after, facts, now);
    return reason ? [{ ...reason, field: fields[0] }] : [];
  });
}

/** Cancelling is final, since everyone has been told. */
export function objectToStatusChange(
  job: Opening,
  to: 'open' | 'closed' | 'cancelled',
  now: Date,
): Objection | null {
  if (job.status === 'cancelled') return POSTING_CANCELLED;
  return to === 'open' && now >= applicationsCloseAt(job) ? DEADLINE_PASSED : null;
}
