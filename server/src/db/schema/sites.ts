import { MAX_SITE_NAME_LENGTH } from '@hitohi/core/rules/sites';
import { double, mysqlTable, varchar } from 'drizzle-orm/mysql-core';
import { ID } from '../columns';

/** A posting keeps a copy of these, so that changing a site changes nobody's terms. */
export const siteColumns = {
  siteName: varchar({ length: MAX_SITE_NAME_LENGTH }).notNull(),
  address: varchar({ length: 255 }).notNull().default(''),
  lat: double().notNull(),
  lng: double().notNull(),
  siteContact: varchar({ length: 255 }).notNull().default(''),
  sitePhone: varchar({ length: 32 }).notNull().default(''),
  meetingPoint: varchar({ length: 500 }).notNull().default(''),
};

export const sites = mysqlTable('sites', {
  id: varchar(ID).primaryKey(),
  /** The name's `siteKey`. */
  nameKey: varchar({ length: MAX_SITE_NAME_LENGTH }).notNull().unique('sites_name_key'),
  ...siteColumns,
});

export type SiteRow = typeof sites.$inferSelect;
