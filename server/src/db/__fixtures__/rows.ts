/** Rows as another tool would insert them: straight into the table, with nothing settled. */
import { japanInstant } from '@hitohi/core/time/japan';
import { v7 as newId } from 'uuid';
import type { Database } from '../connection';
import { applications } from '../schema/applications';
import { jobPostings } from '../schema/jobPostings';
import { workers } from '../schema/workers';

export type NewWorker = typeof workers.$inferInsert;
export type NewJob = typeof jobPostings.$inferInsert;
export type NewApplication = typeof applications.$inferInsert;

export const TOKYO_STATION = { lat: 35.681236, lng: 139.767125 };

export async function insertWorker(
  db: Database,
  fields: Partial<NewWorker> = {},
): Promise<NewWorker> {
  const id = newId();
  const worker: NewWorker = {
    id,
    registrationNumber: `W-${id.slice(-8)}`,
    displayName: 'Mori Aoi',
    email: `worker-${id.slice(-8)}@example.com`,
    language: 'en',
    weeklyPayEligible: true,
    ...fields,
  };
  await db.insert(workers).values(worker);
  return worker;
}

/** 09:00–17:00 with an hour's break at ¥1,500, open until it starts. */
export function jobFields(fields: Partial<NewJob> & Pick<NewJob, 'workDate'>): NewJob {
  return {
    id: newId(),
    title: 'Trade fair reception',
    category: 'event_staff',
    startTime: '09:00',
    endTime: '17:00',
    breakMinutes: 60,
    hourlyWage: 1500,
    siteName: 'Kyobashi Exhibition Hall',
    ...TOKYO_STATION,
    meetingPoint: 'Staff entrance, floor B1',
    dressCode: 'Dark suit, flat shoes',
    bring: 'Photo ID, pen',
    description: 'Greet visitors, scan tickets and hand out floor maps.',
    slotsTotal: 3,
    applyDeadline: japanInstant(fields.workDate, fields.startTime ?? '09:00').toISOString(),
    ...fields,
  };
}

export async function insertJob(
  db: Database,
  fields: Parameters<typeof jobFields>[0],
): Promise<NewJob> {
  const job = jobFields(fields);
  await db.insert(jobPostings).values(job);
  return job;
}

export async function insertApplication(
  db: Database,
  fields: Omit<NewApplication, 'id'>,
): Promise<NewApplication> {
  const application = { id: newId(), ...fields };
  await db.insert(applications).values(application);
  return application;
}
