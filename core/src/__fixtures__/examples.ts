import type { Application } from '../entities/application';
import type { JobPosting } from '../entities/job';
import type { WorkReport } from '../entities/report';
import { shiftSpan } from '../rules/shift';
import { japanInstant } from '../time/japan';

/** A time in Japan on Friday 8 January 2027, the day of the examples, or on another date. */
export function at(time: string, date = '2027-01-08'): Date {
  return japanInstant(date, time);
}

export function aJob(fields: Partial<JobPosting> = {}): JobPosting {
  return {
    id: 'job',
    title: 'Trade fair reception',
    category: 'event_staff',
    workDate: '2027-01-08',
    startTime: '09:00',
    endTime: '17:00',
    breakMinutes: 60,
    meetingTime: null,
    hourlyWage: 1500,
    travelAllowance: 0,
    siteName: 'Kyobashi Exhibition Hall',
    address: '',
    lat: 35.6766,
    lng: 139.7701,
    siteContact: '',
    sitePhone: '',
    meetingPoint: 'Staff entrance',
    dressCode: 'Dark suit',
    bring: 'Photo ID',
    description: 'Greet visitors.',
    slotsTotal: 2,
    slotsFilled: 0,
    applyDeadline: '2099-01-01T00:00:00.000Z',
    status: 'open',
    cancelReason: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function aHire(fields: Partial<Application> = {}): Application {
  const job = fields.job ?? aJob();
  return {
    id: `application-to-${job.id}`,
    workerId: 'worker',
    jobId: job.id,
    message: null,
    status: 'hired',
    reportState: fields.report ? 'completed' : 'none',
    createdAt: '2027-01-01T00:00:00.000Z',
    decidedAt: null,
    job,
    preWorkDetails: null,
    agreedTerms: null,
    acknowledgedTerms: null,
    arrivedAt: null,
    steps: [],
    report: null,
    ...fields,
  };
}

/** A report of the job exactly as scheduled, sent as it ends. */
export function aReport(job: JobPosting, fields: Partial<WorkReport> = {}): WorkReport {
  const { start, end } = shiftSpan(job);
  return {
    id: `report-on-${job.id}`,
    applicationId: `application-to-${job.id}`,
    arrivedAt: null,
    breakStart: null,
    breakEnd: null,
    actualStart: start.toISOString(),
    actualEnd: end.toISOString(),
    breakMinutes: job.breakMinutes,
    comment: null,
    submittedAt: end.toISOString(),
    approval: null,
    ...fields,
  };
}
