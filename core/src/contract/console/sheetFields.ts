import * as v from 'valibot';
import { POSTING_FIELDS, type PostingInput } from './postingFields';
import type { SheetKind } from './sheets';
import { SITE_FIELDS } from './sites';
import { Registration } from './workers';

export type SheetField = keyof Registration | keyof PostingInput;

interface SheetFields {
  /** In the order of an export's columns. */
  all: readonly SheetField[];
  /** What finds the record that a row stands for. */
  key: SheetField;
  /** What a new row cannot do without. */
  needed: readonly SheetField[];
}

export const SHEET_FIELDS: Record<SheetKind, SheetFields> = {
  workers: {
    all: v.keyof(Registration).options,
    key: 'registrationNumber',
    needed: ['registrationNumber', 'displayName'],
  },
  sites: { all: SITE_FIELDS, key: 'siteName', needed: ['siteName', 'lat', 'lng'] },
  postings: {
    all: POSTING_FIELDS,
    key: 'code',
    needed: [
      'title',
      'category',
      'workDate',
      'startTime',
      'endTime',
      'hourlyWage',
      'siteName',
      'slotsTotal',
    ],
  },
};
