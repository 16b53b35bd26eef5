import * as v from 'valibot';
import { JOB_CATEGORIES } from '../../enums';
import { readTime } from '../../text/typed';
import { isRealDate, plusDays } from '../../time/dates';
import { japanInstant } from '../../time/japan';
import { REQUIRED, say } from '../check';
import * as field from '../fields';
import { SiteFields } from './sites';

export const MAX_SLOTS = 1000;

/** `2027-01-08 18:00` in Japan, a bare date for its last minute, or an instant with its offset. */
function readDeadline(typed: string): string | null {
  const exact = v.safeParse(field.instant, typed);
  if (exact.success) return exact.output;
  const [, date = '', time = '23:59'] = /^(.{10})(?:[T ](.+))?$/.exec(typed.trim()) ?? [];
  const clock = readTime(time);
  if (!clock || !isRealDate(date)) return null;
  return japanInstant(plusDays(date, Number(clock.nextDay)), clock.time).toISOString();
}

const deadline = field.readWith(readDeadline, {
  en: 'Enter a date and time, such as 2027-01-08 18:00.',
  ja: '2027-01-08 18:00 のように日時を入力してください。',
});

const zeroUpTo = (max: number): field.Field<number | string | null | undefined, number> =>
  v.pipe(
    field.orNull(field.between(0, max, field.integer)),
    v.transform((amount) => amount ?? 0),
  );

/** A blank field needs filling in, not a lesson in its format. */
function filled<Typed, Clean>(schema: field.Field<Typed, Clean>): field.Field<Typed, Clean> {
  return v.pipe(
    v.custom<Typed>((typed) => typed !== '', say(REQUIRED)),
    schema,
  );
}

/** A posting as a coordinator types it, in the form or in a spreadsheet. */
export const PostingInput = v.object({
  code: field.orNull(v.pipe(v.string(), v.normalize('NFKC'), field.requiredText(64))),
  title: field.requiredText(255),
  category: v.picklist(JOB_CATEGORIES),
  workDate: filled(field.date),
  startTime: filled(field.rosterTime),
  endTime: filled(field.rosterTime),
  breakMinutes: v.optional(zeroUpTo(1440), 0),
  meetingTime: field.orNull(field.time),
  hourlyWage: filled(field.between(1, 100_000, field.integer)),
  travelAllowance: v.optional(zeroUpTo(100_000), 0),
  ...SiteFields.entries,
  dressCode: v.optional(field.text(500), ''),
  bring: v.optional(field.text(500), ''),
  description: v.optional(field.text(5000), ''),
  preWorkDetails: field.orNull(field.text(5000)),
  slotsTotal: filled(field.between(1, MAX_SLOTS, field.integer)),
  /** Null takes applications until the shift starts. */
  applyDeadline: field.orNull(deadline),
});
export type PostingInput = v.InferOutput<typeof PostingInput>;
export const POSTING_FIELDS = v.keyof(PostingInput).options;

/** A field that is left out stays as it is. */
export const PostingEdits = v.partial(PostingInput);
export type PostingEdits = Partial<PostingInput>;

type Resolved = 'startTime' | 'endTime' | 'applyDeadline';

/** The same fields as they are stored. */
export type PostingFields = Omit<PostingInput, Resolved> & Record<Resolved, string>;
