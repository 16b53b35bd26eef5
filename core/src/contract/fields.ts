/** The kinds of value that people type. Each takes input as typed and gives its one clean form. */
import * as v from 'valibot';
import { readEmail, readIdentifier, readMobile } from '../text/contact';
import { countCharacters } from '../text/fold';
import { withoutSpaces, readNumber, readTime } from '../text/typed';
import { isRealDate } from '../time/dates';
import { formatCount } from '../wording/format';
import type { Phrase } from '../wording/phrase';
import { REQUIRED, say } from './check';

export type Field<Typed, Clean = Typed> = v.GenericSchema<Typed, Clean>;

/** Text that a reader turns into a value, with the message for text that it cannot read. */
export function readWith<Value>(
  read: (typed: string) => Value | null,
  problem: Phrase,
): Field<string, Value> {
  return v.pipe(
    v.string(say(problem)),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const value = read(dataset.value);
      if (value !== null) return value;
      addIssue({ message: say(problem) });
      return NEVER;
    }),
    v.description(problem.en),
  );
}

/** An id of any shape. One that names nothing is a 404, not bad input. */
export const id: Field<string> = v.pipe(v.string(), v.nonEmpty(say(REQUIRED)));

/** Control characters other than tab and line feed, and halves of a surrogate pair. */
const UNPRINTABLE = /[^\t\n\x20-\x7e\xa0-\ud7ff\ue000-\u{10ffff}]/gu;

/** Trimmed text, which may be empty. */
export function text(max: number): Field<string> {
  const most = formatCount(max);
  return v.pipe(
    v.string(),
    v.transform((typed) => typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').trim()),
    v.check(
      (value) => countCharacters(value) <= max,
      say({ en: `Use at most ${most} characters.`, ja: `${most}文字以内で入力してください。` }),
    ),
    v.metadata({ maxLength: max }),
  );
}

export function requiredText(max: number): Field<string> {
  return v.pipe(text(max), v.nonEmpty(say(REQUIRED)));
}

/** A field that may be left out or blank, which both give null. */
export function orNull<Typed, Clean>(
  field: Field<Typed, Clean>,
): v.NullishSchema<Field<Typed | null, Clean | null>, null> {
  const blankAsNull = v.transform((typed: Typed | null) =>
    typeof typed === 'string' && typed.trim() === '' ? null : typed,
  );
  return v.nullish(
    v.pipe(
      v.custom<Typed | null>(() => true),
      blankAsNull,
      v.nullable(field),
    ),
    null,
  );
}

const NOT_A_NUMBER: Phrase = { en: 'Enter a number.', ja: '数字で入力してください。' };

/** A number, or its text: a form and a query string hold nothing else. */
export const number: Field<number | string, number> = v.pipe(
  v.union([v.number(), v.string()], say(NOT_A_NUMBER)),
  v.transform((typed) => (typeof typed === 'string' ? readNumber(typed) : typed)),
  v.number(say(NOT_A_NUMBER)),
);

export const integer: Field<number | string, number> = v.pipe(
  number,
  v.safeInteger(say({ en: 'Enter a whole number.', ja: '整数で入力してください。' })),
);

export function between<Typed>(
  min: number,
  max: number,
  field: Field<Typed, number>,
): Field<Typed, number> {
  const [least, most] = [formatCount(min), formatCount(max)];
  return v.pipe(
    field,
    v.check(
      (value) => value >= min && value <= max,
      say({
        en: `Enter a number from ${least} to ${most}.`,
        ja: `${least}〜${most}の範囲で入力してください。`,
      }),
    ),
    v.metadata({ minimum: min, maximum: max }),
  );
}

export const latitude = between(-90, 90, number);
export const longitude = between(-180, 180, number);

export const date = readWith((typed) => (isRealDate(typed) ? typed : null), {
  en: 'Enter a real date, such as 2027-01-08.',
  ja: '2027-01-08 の形式で正しい日付を入力してください。',
});

/** A time of day that remembers whether it was typed as `24:00` or later. */
export const rosterTime = readWith(readTime, {
  en: 'Enter a time, such as 09:00.',
  ja: '09:00 のように時刻を入力してください。',
});

export const time: Field<string> = v.pipe(
  rosterTime,
  v.transform((typed) => typed.time),
);

const ISO_INSTANT =
  /^(.{10})T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-](?:0\d|1[0-4]):[0-5]\d)$/;

/** An instant with its offset, given back in UTC so that instants compare as strings. */
export const instant = readWith(
  (typed) =>
    isRealDate(ISO_INSTANT.exec(typed)?.[1] ?? '') ? new Date(typed).toISOString() : null,
  {
    en: 'Give a date and time with its offset, such as 2027-01-08T09:00:00+09:00.',
    ja: '2027-01-08T09:00:00+09:00 の形式で日時を指定してください。',
  },
);

export const email = readWith(readEmail, {
  en: 'Enter an e-mail address, such as name@example.com.',
  ja: 'name@example.com のようにメールアドレスを入力してください。',
});

export const mobile = readWith(readMobile, {
  en: 'Enter a mobile number, such as 090-1234-5678.',
  ja: '090-1234-5678 のように携帯電話番号を入力してください。',
});

export const identifier = readWith(readIdentifier, {
  en: 'Enter an e-mail address or a mobile number.',
  ja: 'メールアドレスまたは携帯電話番号を入力してください。',
});

export const signInCode = readWith(
  (typed) => /^\d{6}$/.exec(withoutSpaces(typed).replaceAll('-', ''))?.[0] ?? null,
  { en: 'Enter the 6-digit code.', ja: '6桁のコードを入力してください。' },
);

const TICK_TO_CONFIRM = say({
  en: 'Tick the box to confirm.',
  ja: '確認のチェックを入れてください。',
});

export const confirmation: Field<boolean> = v.pipe(
  v.boolean(TICK_TO_CONFIRM),
  v.value(true, TICK_TO_CONFIRM),
);
