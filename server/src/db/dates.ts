import { type DateRange, plusDays } from '@hitohi/core/time/dates';
import { japanInstant } from '@hitohi/core/time/japan';
import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';

/** Holds where an instant falls on one of these dates in Japan. */
export function isOnDates(instant: MySqlColumn, { from, to }: DateRange): SQL | undefined {
  return and(
    gte(instant, japanInstant(from).toISOString()),
    lt(instant, japanInstant(plusDays(to, 1)).toISOString()),
  );
}
