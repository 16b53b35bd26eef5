/** Column types that read and write the same strings as the entities hold. */
import { readTime } from '@hitohi/core/text/typed';
import { getTableName, sql } from 'drizzle-orm';
import { type AnyMySqlColumn, check, type CheckBuilder, customType } from 'drizzle-orm/mysql-core';
import { snakeCase } from 'es-toolkit';

export const ID = { length: 36 } as const;
export const AS_STRING = { mode: 'string' } as const;
export const UTC_NOW = sql`(utc_timestamp(3))`;

/** UTC in the table, ISO 8601 in the code. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'datetime(3)',
  toDriver: (iso) => iso.replace('T', ' ').slice(0, -1),
  fromDriver: (stored) => `${stored.replace(' ', 'T')}Z`,
});

const withoutSeconds = (stored: string): string => stored.slice(0, -':ss'.length);

/** `HH:mm`. */
export const timeOfDay = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: withoutSeconds,
});

/** `HH:mm`. Another tool may write the small hours as a roster does, `24:00` to `47:59`. */
export const endOfShift = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (stored) => readTime(stored)?.time ?? withoutSeconds(stored),
});

/** Names joined by commas. Unlike JSON, it can be read whatever another tool leaves in it. */
export const nameList = customType<{ data: string[]; driverData: string }>({
  dataType: () => 'varchar(255)',
  toDriver: (names) => names.join(),
  fromDriver: (stored) => stored.match(/\w+/g) ?? [],
});

/** JSON kept as text, which MySQL and MariaDB give back alike. */
export const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'mediumtext',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (stored): unknown => JSON.parse(stored),
});

/**
 * Without strict mode, MySQL stores a mistyped status as '' and a mistyped date as zeros, and every
 * list that met the row would fail. These checks refuse both, whatever mode the writer is in.
 */
export function neverBlank(...columns: AnyMySqlColumn[]): CheckBuilder[] {
  return columns.map((column) =>
    check(
      `${getTableName(column.table)}_${snakeCase(column.name)}_valid`,
      column.enumValues ? sql`${column} <> ''` : sql`month(${column}) * dayofmonth(${column}) > 0`,
    ),
  );
}
