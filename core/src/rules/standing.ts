import type { JobSummary } from '../entities/job';
import type { ApplicationStatus, ReportState } from '../enums';
import { slotsLeft } from './posting';
import { shiftSpan } from './shift';
import { reportStateAt, type WorkDay } from './steps';

/** Where an application stands, in the one word that its badge shows. */
export type Standing =
  'applied' | 'standby' | Exclude<ApplicationStatus, 'pending'> | Exclude<ReportState, 'none'>;

export type Tracked = WorkDay & { job: JobSummary };

export function standingOf(application: Tracked, now: Date): Standing {
  const { status, job } = application;
  // An undecided application stays pending, so that someone who stepped in can still be assigned.
  if (status === 'pending' && now >= shiftSpan(job).end) return 'rejected';
  if (status === 'pending') return slotsLeft(job) === 0 ? 'standby' : 'applied';
  // Applicants to a cancelled posting are stored as rejected, but nobody turned them down.
  if (status === 'rejected' && job.status === 'cancelled') return 'cancelled_by_agency';
  if (status !== 'hired') return status;
  const state = reportStateAt(application, now);
  return state === 'none' ? 'hired' : state;
}
