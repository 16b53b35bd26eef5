/** Dates and times as spreadsheets hold them, put into the form that the contract reads. */
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { withoutSpaces } from '@hitohi/core/text/typed';
import { isRealDate, plusDays, utcDay } from '@hitohi/core/time/dates';
import { minutesInDay } from 'date-fns/constants';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const WEEKDAYS = ['sun日', 'mon月', 'tue火', 'wed水', 'thu木', 'fri金', 'sat土'];
/** The year before each era's first. */
const ERAS: Partial<Record<string, number>> = {
  令: 2018,
  r: 2018,
  平: 1988,
  h: 1988,
  昭: 1925,
  s: 1925,
};
const EXCEL_DAY_ZERO = '1899-12-30';

const WEEKDAY =
  /\(([日月火水木金土])[曜日祝・]*\)|([日月火水木金土])曜日?|\(?\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?\)?,?/;
const ERA_YEAR = /^(?:([令昭])和?|(平)成?|([rhs]))\.?\s?(元|\d{1,2})(?=\D)/;
const TIME_AT_END =
  /(?:\s|(?<=\d)t|(?<=[日)]))((?:午[前後]\s?)?\d{1,2}(?::\d\d|時|\s?[ap]\.?m).*)$/;

const NOT_A_DATE = objection(
  'not_a_date',
  'This is not a real date. Write it as 2030-03-04.',
  '日付として読み取れません。2030/3/4 のように入力してください。',
);
const UNCLEAR_ORDER = objection(
  'ambiguous_date',
  'This date is ambiguous: the day and the month could be either way round. Write it year first, as 2030-03-04.',
  '月と日の順序を判断できません。2030/3/4 のように年から入力してください。',
);
const UNCLEAR_YEAR = objection(
  'ambiguous_date',
  'This date is ambiguous: with no four-digit year, the year, month and day could be in any order. Write it as 2030-03-04.',
  '年が4桁でないため、年・月・日の順序を判断できません。2030/3/4 のように入力してください。',
);
const NO_YEAR = objection(
  'no_year',
  'This date has no year. Write it as 2030-03-04, or import the .xlsx workbook, which keeps the year.',
  '年がありません。2030/3/4 のように入力するか、年の情報が残る .xlsx のまま取り込んでください。',
);
const WRONG_WEEKDAY = objection(
  'wrong_weekday',
  'This date does not fall on that day of the week.',
  '日付と曜日が一致しません。',
);
const UNCLEAR_TIME = objection(
  'ambiguous_time',
  'What follows the point could be minutes or a part of an hour. Write it as 09:30.',
  '小数点以下が「分」か「時間」か判断できません。9:30 のように入力してください。',
);

type Parts = [year: string, month: string, day: string];

const isYear = (part: string): boolean => /^\d{4}$/.test(part);

function inOrder(parts: string[]): Parts | Objection {
  const [first = '', second = '', third = ''] = parts;
  const name = parts.find((part) => /^[a-z]{3,}$/.test(part));
  const named = MONTHS.findIndex((month) => name && month.startsWith(name)) + 1;
  const numbers = parts.filter((part) => /^\d{1,4}$/.test(part));
  if (numbers.length + Math.sign(named) !== parts.length) return NOT_A_DATE;

  const year = [first, third].find(isYear);
  if (parts.length !== 3) return parts.length === 2 && !numbers.some(isYear) ? NO_YEAR : NOT_A_DATE;
  if (!year) return UNCLEAR_YEAR;
  if (named) return [year, String(named), numbers.find((part) => part !== year) ?? ''];
  if (year === first) return [year, second, third];
  if (Number(first) > 12 || Number(first) === Number(second)) return [year, second, first];
  return Number(second) > 12 ? [year, first, second] : UNCLEAR_ORDER;
}

function westernYear(_: string, ...[one, other, letter, year]: (string | undefined)[]): string {
  return String((ERAS[one ?? other ?? letter ?? ''] ?? 0) + (Number(year) || 1));
}

function readDay(text: string): string | Objection {
  const weekday = WEEKDAY.exec(text)?.slice(1).find(Boolean);
  const parts = inOrder(
    text
      .replace(WEEKDAY, '')
      .trim()
      .replace(ERA_YEAR, westernYear)
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
      .split(/[\s/.,年月日\u2010-\u2015\u2212ー-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/)
      .filter(Boolean),
  );
  if (!Array.isArray(parts)) return parts;

  const date = parts.map((part) => part.padStart(2, '0')).join('-');
  if (!isRealDate(date)) return NOT_A_DATE;
  return !weekday || WEEKDAYS[utcDay(date).getDay()]?.includes(weekday) ? date : WRONG_WEEKDAY;
}

function clockOf(days: number): string {
  const minutes = Math.round(days * minutesInDay);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function splitMoment(cell: string): { day: string | Objection; time: string | undefined } {
  const text = cell.normalize('NFKC').toLowerCase();
  // A date cell with no format, or with an era's, comes as Excel's count of days.
  const [, days, fraction] = /^([1-7]\d{4})(\.\d+)?$/.exec(text) ?? [];
  if (days) {
    const time = Number(fraction) > 0 ? clockOf(Number(fraction)) : undefined;
    return { day: plusDays(EXCEL_DAY_ZERO, Number(days)), time };
  }
  return { day: readDay(text.replace(TIME_AT_END, '')), time: TIME_AT_END.exec(text)?.[1] };
}

/** `2030/3/4`, `令和12年3月4日`, `2030年3月4日(月)`, `4 Mar 2030`. Only midnight may follow. */
export function readDateCell(cell: string): string | Objection {
  const { day, time } = splitMoment(cell);
  const isWholeDay = time === undefined || /^([0:.]+(z|\+09:?00)?|12[0:]+ ?am)$/.test(time);
  return isWholeDay ? day : NOT_A_DATE;
}

/** A date, with or without a time. Seconds are dropped. */
export function readMomentCell(cell: string): string | Objection {
  const exact = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(Z|[+-]\d\d:\d\d)$/.exec(cell);
  if (exact) return `${exact[1]}T${exact[2]}${exact[3]}`;
  const { day, time } = splitMoment(cell);
  if (typeof day !== 'string' || time === undefined) return day;
  return `${day} ${time.replace(/(?<=:\d\d):\d\d(\.\d+)?/, '')}`;
}

/** Adds what only a spreadsheet makes to the times that a form takes. */
export function readTimeCell(cell: string): string | Objection {
  // Without the format for it, Excel shows 30:00 as six in the morning of its first day.
  const [, hour, rest] = /^1900[/-]0?1[/-]0?1 (\d{1,2})(:[\d:]+)$/.exec(cell) ?? [];
  if (hour) return `${Number(hour) + 24}${rest}`;

  const text = withoutSpaces(cell);
  if (!/^\d+\.\d+$/.test(text)) return text;
  const minutes = Number(text) * minutesInDay;
  // Excel writes no zero at the end of a fraction, so 0.30 is somebody's half past midnight.
  const isPartOfDay =
    /^[01]\.\d*[1-9]$/.test(text) && Math.abs(minutes - 5 * Math.round(minutes / 5)) < 0.01;
  if (isPartOfDay) return clockOf(Number(text));
  return text.endsWith('.00') ? text.replace('.', ':') : UNCLEAR_TIME;
}
