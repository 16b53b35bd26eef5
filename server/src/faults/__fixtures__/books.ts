/** What must be true of the database after any fault. It is plain SQL, and shares no code with the rules. */
import { groupBy } from 'es-toolkit';
import type { RowDataPacket } from 'mysql2';
import { expect, vi } from 'vitest';
import type { PooledDatabase } from '../../db/connection';

/**
 * A row that the server acknowledged. Two receipts that are alike stand for two rows, unless the
 * call is one that succeeds again without writing again.
 */
export type Receipt = [table: string, columns: Record<string, unknown>, call?: 'repeatable'];

const SHIFTS = `
  SELECT a.id, a.worker_id, TIMESTAMP(work_date, start_time) AS starts,
    TIMESTAMP(work_date, end_time) + INTERVAL (end_time < start_time) DAY AS ends
  FROM applications a JOIN job_postings j ON j.id = a.job_id
  WHERE a.status IN ('pending', 'hired')`;

const inJapan = (instant: string): string => `DATE(${instant} + INTERVAL 9 HOUR)`;

const EARNED_THAT_WEEK = `
  SELECT COALESCE(SUM(
    hired_wage * (TIMESTAMPDIFF(MINUTE, actual_start, actual_end) - break_minutes) DIV 60), 0)
  FROM applications a JOIN work_reports r ON r.application_id = a.id
  WHERE a.worker_id = p.worker_id AND a.status = 'hired'
    AND DATEDIFF(${inJapan('submitted_at')}, p.week_start) BETWEEN 0 AND 6`;

const noticesWhere = (condition: string): string => `(
  SELECT COUNT(*) FROM notices n
  WHERE n.worker_id = a.worker_id AND n.job_id = a.job_id AND ${condition})`;

const miscounted = (event: string, notice: string): string => `
  SELECT worker_id, job_id FROM applications a GROUP BY worker_id, job_id
  HAVING SUM(${event}) <> ${noticesWhere(notice)}`;

/** Each query finds the rows that are wrong. */
const BREACHES = {
  'an overfilled posting': 'SELECT id FROM job_postings WHERE slots_filled > slots_total',
  'slots that differ from the hires': `
    SELECT id FROM job_postings j WHERE slots_filled <>
      (SELECT COUNT(*) FROM applications a WHERE a.job_id = j.id AND a.status = 'hired')`,
  'open or full against its slots': `
    SELECT id FROM job_postings
    WHERE status IN ('open', 'full') AND (status = 'open') <> (slots_filled < slots_total)`,
  'a live application to a cancelled posting': `
    SELECT a.id FROM applications a JOIN job_postings j ON j.id = a.job_id
    WHERE j.status = 'cancelled' AND a.status IN ('pending', 'hired') AND report_state <> 'completed'`,
  'overlapping jobs': `
    WITH shifts AS (${SHIFTS})
    SELECT one.id, other.id AS other FROM shifts one JOIN shifts other USING (worker_id)
    WHERE one.id < other.id AND one.starts < other.ends AND other.starts < one.ends`,
  'pay past the limit': `
    SELECT worker_id FROM pay_requests p WHERE status <> 'refused' GROUP BY worker_id, week_start
    HAVING SUM(amount) > (${EARNED_THAT_WEEK}) * 7 DIV 10`,
  'two pay requests in a day': `
    SELECT worker_id FROM pay_requests GROUP BY worker_id, ${inJapan('created_at')}
    HAVING COUNT(*) > 1`,
  'not one notice for a hire': miscounted('agreed_terms IS NOT NULL', "type = 'hired'"),
  'not one notice for an ending': miscounted(
    "status IN ('rejected', 'cancelled_by_agency')",
    "type IN ('rejected', 'job_cancelled')",
  ),
  'not one reminder': miscounted('reminded_at IS NOT NULL', "type = 'report_reminder'"),
  'a hired worker not told of a new meeting point': `
    SELECT a.id FROM applications a JOIN job_postings j ON j.id = a.job_id
    WHERE a.status = 'hired' AND NOT INSTR(agreed_terms, meeting_point)
      AND ${noticesWhere("type = 'job_changed' AND INSTR(body, meeting_point)")} = 0`,
  'a change told twice': `
    SELECT worker_id, job_id FROM notices WHERE type = 'job_changed'
    GROUP BY worker_id, job_id, SHA2(body, 256) HAVING COUNT(*) > 1`,
};

async function findBreaches({ $client }: PooledDatabase, receipts: Receipt[]): Promise<string[]> {
  const breaches: string[] = [];
  for (const [breach, query] of Object.entries(BREACHES)) {
    const [rows] = await $client.query<RowDataPacket[]>(query);
    breaches.push(...rows.map((row) => `${breach}: ${JSON.stringify(row)}`));
  }

  const byQuery = groupBy(receipts, ([table, columns]) => {
    const conditions = Object.entries(columns).map((column) => $client.format('?? = ?', column));
    return `SELECT id FROM ${table} WHERE ${conditions.join(' AND ')}`;
  });
  for (const [query, alike] of Object.entries(byQuery)) {
    const acknowledged = alike.some(([, , call]) => call === 'repeatable') ? 1 : alike.length;
    const [{ length: stored }] = await $client.query<RowDataPacket[]>(query);
    if (stored !== acknowledged) {
      breaches.push(`${acknowledged} acknowledged, but ${stored} stored: ${query}`);
    }
  }
  return breaches;
}

/** It waits, since a server settles what another tool wrote a moment after the write. */
export async function expectSoundBooks(
  db: PooledDatabase,
  receipts: Receipt[] = [],
): Promise<void> {
  await vi.waitFor(async () => expect(await findBreaches(db, receipts)).toEqual([]), 30_000);
}
