/** Reads numbers and times as people type them. Each reader gives `null` for what it cannot read. */

/** Half-width characters, plain hyphens, and no spaces, visible or not. */
export function withoutSpaces(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, '');
}

/** `1500`, `１，５００円`, `¥1,500`, `60分`, `10名`, and `\1,500`, which is how Shift_JIS writes yen. */
export function readNumber(typed: string): number | null {
  const match = /^[¥\\]?(-?(?:[1-9]\d{0,2}(?:[,、]\d{3})+|\d+)(?:\.\d+)?)(?:円|分|名|人)?$/.exec(
    withoutSpaces(typed),
  );
  return match?.[1] === undefined ? null : Number(match[1].replace(/[,、]/g, ''));
}

export interface TypedTime {
  time: string;
  /** True for `24:00` to `47:59`, the way Japanese rosters write the small hours. */
  nextDay: boolean;
}

const TIME =
  /^(午前|午後)?(\d{1,2}?)(?::?([0-5]\d)(?::00)?|時(?:([0-5]?\d)分?|(半))?)?(?:([ap])\.?m\.?)?$/;

/** `9:00`, `０９：００`, `900`, `9`, `9:00:00`, `9時30分`, `9時半`, `5:00 PM`, `午後5時` and `30:00`. */
export function readTime(typed: string): TypedTime | null {
  const match = TIME.exec(withoutSpaces(typed).toLowerCase());
  if (!match) return null;

  const [, japaneseHalf, hourText, minuteText, japaneseMinute, halfPast, englishHalf] = match;
  const half = japaneseHalf ?? englishHalf;
  if (Number(hourText) > (half ? 12 : 47)) return null;

  const afternoon = half === '午後' || half === 'p' ? 12 : 0;
  const hour = half ? (Number(hourText) % 12) + afternoon : Number(hourText);
  const minute = halfPast ? 30 : Number(minuteText ?? japaneseMinute ?? 0);
  const time = [hour % 24, minute].map((part) => String(part).padStart(2, '0')).join(':');
  return { time, nextDay: hour >= 24 };
}
