import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLog } from './log';

it.each([
  ["Duplicate entry 'secret' for key 'workers_push_token'", "for key 'workers_push_token'"],
  ["Incorrect datetime value: 'secret' for column 'at' at row 1", "for column 'at' at row 1"],
  ["Truncated incorrect DOUBLE value: 'secret'", 'Truncated incorrect DOUBLE'],
  ["The right syntax to use near 'x = 'secret'\nand y = 'secret'' at line 1", 'at line 1'],
  ['Reply was already sent in /jobs?lat=secret&lng=secret (GET)', '/jobs?… (GET)'],
])('logs "%s" without the value', (message, kept) => {
  const lines: string[] = [];
  const cause = Object.assign(new Error(message), { sql: "select 'secret'" });
  const err = new DrizzleQueryError('select ?', ['secret'], cause);
  createLog('info', { write: (line) => lines.push(line) }).error({ err }, 'request failed');

  expect(lines.join()).toContain(kept);
  expect(lines.join()).not.toContain('secret');
});
