/** The set-up and the moves that the cases about a hired worker share. */
import { randomUUID } from 'node:crypto';
import { shiftSpan } from '@hitohi/core/rules/shift';
import { japanTime } from '@hitohi/core/time/japan';
import type { NewJob, NewWorker } from '@hitohi/server/db/__fixtures__/rows';
import { reportSteps, workReports } from '@hitohi/server/db/schema/reports';
import type { Locator } from 'playwright-core';
import type { Agency } from './agency';
import { TODAY } from './clock';
import type { Phone } from './phone';

interface Hire {
  id: string;
  worker: NewWorker;
  job: NewJob;
}

/** Today, 09:00–17:00, for a new worker, unless told otherwise. */
export async function addHire(
  agency: Agency,
  fields: Partial<NewJob> = {},
  hired?: NewWorker,
): Promise<Hire> {
  const worker = hired ?? (await agency.addWorker());
  const job = await agency.addJob({ workDate: TODAY, ...fields });
  const { id } = await agency.addApplication(worker, job, { status: 'hired' });
  return { id, worker, job };
}

/** As scheduled, and sent as the shift ends, unless told otherwise. */
export async function addReport(
  agency: Agency,
  { id, job }: Hire,
  fields: Partial<typeof workReports.$inferInsert> = {},
): Promise<void> {
  const { start, end } = shiftSpan(job);
  await agency.db.insert(workReports).values({
    id: randomUUID(),
    applicationId: id,
    actualStart: start.toISOString(),
    actualEnd: end.toISOString(),
    breakMinutes: job.breakMinutes,
    submittedAt: end.toISOString(),
    ...fields,
  });
  await agency.settled();
}

/** Each tap that the server holds, as `arrived 08:36`, in the order in which they came. */
export async function storedTaps(agency: Agency): Promise<string[]> {
  const rows = await agency.db.select().from(reportSteps).orderBy(reportSteps.receivedAt);
  return rows.map(({ step, at }) => `${step} ${japanTime(at)}`);
}

export function calendarDay(phone: Phone, date: string): Locator {
  return phone.page.getByTestId(`day-${date}`);
}

export function timelineRow(phone: Phone, kind: string): Locator {
  return phone.page.getByTestId(`timeline-${kind}`);
}

export async function openMyJob(phone: Phone, { workDate, title }: NewJob): Promise<void> {
  await phone.openTab('Calendar');
  await calendarDay(phone, workDate).click();
  await phone.page.getByRole('button', { name: title }).click();
  await phone.text('My job').waitFor();
}

export async function submitReport(
  phone: Phone,
  typed: Record<string, string> = {},
): Promise<void> {
  for (const [label, text] of Object.entries(typed)) await phone.labelled(label).fill(text);
  await phone.page.getByRole('checkbox').check();
  await phone.button('Submit report').click();
}
