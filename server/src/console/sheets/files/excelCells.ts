import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import type { CellValue } from 'read-excel-file/universal';
import { withLineFeeds } from './lineEnds';

const SIGNIFICANT_DIGITS = 15;

/** A time is a date within two days of a workbook's day zero, which old Macs put in 1904. */
const DAYS_ZERO = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];

function showMoment(cell: Date): string {
  // A day's fraction is inexact, so 17:00 can come as 16:59:59.999.
  const moment = new Date(Math.round(cell.getTime() / millisecondsInSecond) * millisecondsInSecond);
  if (!isValid(moment)) return '#VALUE!';
  const minutesAndSeconds = moment.toISOString().slice(-11, -5);
  const hours = DAYS_ZERO.map((zero) => Math.floor((moment.getTime() - zero) / millisecondsInHour));
  const hour = hours.find((count) => count >= 0 && count < 48);
  if (hour !== undefined) return `${hour}${minutesAndSeconds}`.replace(/:00$/, '');

  const date = [moment.getUTCFullYear(), moment.getUTCMonth() + 1, moment.getUTCDate()].join('/');
  return `${date} ${moment.getUTCHours()}${minutesAndSeconds}`.replace(/( 0:00)?:00$/, '');
}

/** A cell as Japanese Excel writes it to CSV, so that one set of readers serves both formats. */
export function asExcelShows(cell: CellValue | null): string {
  if (cell instanceof Date) return showMoment(cell);
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  if (typeof cell !== 'number') return withLineFeeds(cell ?? '');
  return Math.abs(cell) < 10 ** SIGNIFICANT_DIGITS
    ? String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)))
    : cell.toExponential(5).toUpperCase();
}
