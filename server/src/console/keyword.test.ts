import { fold, foldedWords } from '@hitohi/core/text/fold';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { createEmptyDatabase } from '../db/__fixtures__/testDatabase';
import { connect } from '../db/connection';
import { holdsKeyword } from './keyword';

const { url, drop } = await createEmptyDatabase();
const db = connect(url);
afterAll(() => db.$client.end().finally(drop));

const TEXTS = [
  'バス案内',
  'ﾊﾞｽ案内',
  'パス配布',
  'ＯＦＦＩＣＥ (B1)',
  '50% off [a-z]',
  'C:\\temp 𠮷田',
];
const KEYWORDS = [
  'ばす',
  'ﾊﾟｽ',
  'ハ',
  'office',
  '(b1 OFF',
  '%',
  '_',
  '.',
  '[a-z]',
  '\\',
  '𠮷',
  '*',
];

it.each(KEYWORDS)('finds %s in SQL exactly where folded text holds it', async (keyword) => {
  for (const text of TEXTS) {
    const [[{ holds }]] = await db.execute(
      sql`select ${holdsKeyword(keyword, sql`${text}`)} as holds`,
    );
    expect(holds === 1, text).toBe(foldedWords(keyword).every((word) => fold(text).includes(word)));
  }
});
