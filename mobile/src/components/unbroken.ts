const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

const WITHOUT_SPACES = /\d[–〜]翌?\d|\be-m(?=ail)|休憩(\d+分|なし)|\d時間(\d+分)?/g;
const DATE =
  /((Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d?)?\d (Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b/g;
const MEASURE_OR_DOT = /\d (min break|min|h|km)\b| ·/g;

const tied = (words: string): string => words.replaceAll(' ', NO_BREAK_SPACE);

/** Keeps a line from ending inside `09:00–17:00`, `Sat 9 Jan` or `60 min`, or starting with `·`. */
export function unbroken(text: string): string {
  return text
    .replace(WITHOUT_SPACES, (run) => [...run].join(WORD_JOINER))
    .replace(DATE, tied)
    .replace(MEASURE_OR_DOT, tied);
}
