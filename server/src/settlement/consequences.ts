import type { ApplicationStatus } from '@hitohi/core/enums';
import { isLive } from '@hitohi/core/rules/apply';
import { shiftSpan } from '@hitohi/core/rules/shift';
import { reportStateAt } from '@hitohi/core/rules/steps';
import { changedTopics, deservesNotice, termsOf } from '@hitohi/core/rules/terms';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ApplicationRecord } from '../applications/record';
import { jobAsOwed, toWorkDay } from '../applications/view';
import * as news from '../notices/news';

const REMINDER_AFTER_HOURS = 2;

export interface Consequences {
  record: ApplicationRecord;
  /** What the worker is told. */
  told: news.News[];
}

/** One consequence: the columns that it sets, and what it tells the worker. */
type Effect = (
  record: ApplicationRecord,
  now: Date,
) => Partial<ApplicationRecord> & { tell?: news.News | false };

const isCompleted = (record: ApplicationRecord): boolean =>
  toWorkDay(record).reportState === 'completed';

/** A cancelled posting ends its applications, except where the work is already done. */
const followCancellation: Effect = (record) => {
  if (record.job.status !== 'cancelled' || !isLive(record) || isCompleted(record)) return {};
  return { status: record.status === 'hired' ? 'cancelled_by_agency' : 'rejected' };
};

function newsOfStatus(record: ApplicationRecord): news.News | undefined {
  const { job } = record;
  const ending = job.status === 'cancelled' ? news.postingCancelled : undefined;
  const isImportedHistory = record.settledStatus === null && isCompleted(record);
  const byStatus: Partial<Record<ApplicationStatus, typeof news.hired>> = {
    hired: isImportedHistory ? undefined : news.hired,
    rejected: ending ?? news.notSelected,
    cancelled_by_agency: ending ?? news.hireCancelled,
  };
  return byStatus[record.status]?.(job);
}

const followStatus: Effect = (record, now) => {
  const { status, settledStatus } = record;
  if (status === settledStatus) return {};

  const terms = record.settledTerms ?? termsOf(record.job);
  const isDecision = status !== 'pending' && status !== 'withdrawn';
  return {
    settledStatus: status,
    decidedAt: isDecision ? (record.decidedAt ?? now.toISOString()) : null,
    ...(status === 'hired' && {
      agreedTerms: terms,
      acknowledgedTerms: terms,
      hiredWage: terms.hourlyWage,
    }),
    tell: newsOfStatus(record),
  };
};

const followTerms: Effect = (record) => {
  const shiftStart = shiftSpan(record.job).start.toISOString();
  if (!isLive(record)) return { shiftStart, settledTerms: null };

  const isHired = record.status === 'hired';
  const terms = termsOf(isHired ? jobAsOwed(record) : record.job);
  const before = record.settledTerms ?? terms;
  return {
    shiftStart,
    settledTerms: terms,
    hiredWage: isHired ? terms.hourlyWage : null,
    tell: changedTopics(before, terms).some(deservesNotice) && news.termsChanged(before, terms),
  };
};

const followDetails: Effect = (record) => {
  if (record.status !== 'hired' || isCompleted(record)) return { sentDetails: null };
  const details = record.job.preWorkDetails || null;
  return {
    sentDetails: details,
    tell:
      details !== null &&
      details !== record.sentDetails &&
      news.preWorkDetails(record.job, details),
  };
};

const followClock: Effect = (record, now) => {
  const reportState = reportStateAt(toWorkDay(record), now);
  if (record.status !== 'hired' || reportState === 'completed') return { reportState, dueAt: null };

  const { start, end } = shiftSpan(record.job);
  if (reportState !== 'report_pending') {
    // A shift that is put off until a later day needs a reminder of its own.
    const remindedAt = now < start ? null : record.remindedAt;
    return { reportState, remindedAt, dueAt: addMilliseconds(end, 1).toISOString() };
  }
  if (record.remindedAt !== null || record.noShowAt !== null) return { reportState, dueAt: null };

  const remindAt = addHours(end, REMINDER_AFTER_HOURS);
  if (now < remindAt) return { reportState, dueAt: remindAt.toISOString() };
  return {
    reportState,
    dueAt: null,
    remindedAt: now.toISOString(),
    tell: news.reportReminder(record.job),
  };
};

const followReport: Effect = ({ report }) => ({ reportedAt: report?.submittedAt ?? null });

const EFFECTS = [
  followCancellation,
  followStatus,
  followTerms,
  followDetails,
  followClock,
  followReport,
];

/**
 * What follows from an application and its posting being as they are now, whoever made them so.
 * The record remembers what has been acted on, so a second run finds nothing to do.
 */
export function consequencesOf(unsettled: ApplicationRecord, now: Date): Consequences {
  let record = unsettled;
  const told: news.News[] = [];
  for (const effect of EFFECTS) {
    const { tell, ...columns } = effect(record, now);
    record = { ...record, ...columns };
    if (tell) told.push(tell);
  }
  return { record, told };
}
