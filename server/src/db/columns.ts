/** Column types that read and write the same strings as the entities hold. */
import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/mysql-core';

export const ID = { length: 36 } as const;
export const AS_STRING = { mode: 'string' } as const;
export const UTC_NOW = sql`(utc_timestamp(3))`;

/** UTC in the table, ISO 8601 in the code. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'datetime(3)',
  toDriver: (iso) => iso.replace('T', ' ').slice(0, -1),
  fromDriver: (stored) => `${stored.replace(' ', 'T')}Z`,
});

/** `HH:mm`. */
export const timeOfDay = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (stored) => stored.slice(0, -':ss'.length),
});

/** JSON kept as text, which MySQL and MariaDB give back alike. */
export const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'mediumtext',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (stored): unknown => JSON.parse(stored),
});
