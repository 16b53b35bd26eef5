import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { Page } from '@hitohi/core/contract/console/paging';
import { RECENT_DAYS } from '@hitohi/core/contract/console/reports';
import type { Input } from '@hitohi/core/contract/route';
import { APPLICATION_STATUSES } from '@hitohi/core/enums';
import { subDays } from 'date-fns/subDays';
import {
  and,
  eq,
  exists,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  isNull,
  or,
  type SQL,
} from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Database } from '../../db/connection';
import { isOnDates } from '../../db/dates';
import { applications } from '../../db/schema/applications';
import { coordinators } from '../../db/schema/coordinators';
import {
  reportSteps,
  type ReportVersionRow,
  reportVersions,
  workReports,
} from '../../db/schema/reports';
import { SEARCHED } from '../applications/repository';
import { holdsKeyword } from '../keyword';
import { readPage } from '../paging';

type Filter = Input<ConsoleApi['listTimesheets']>;
type PageOfIds = Promise<Page<{ id: string }>>;

const { id, status, reportState, noShowAt, shiftStart } = applications;
const { approvedAt, submittedAt } = workReports;

function matching({ date, q }: Filter): SQL | undefined {
  // Naming every status lets the index that begins with it find the date.
  const onDate = (day: string): SQL | undefined =>
    and(inArray(status, APPLICATION_STATUSES), isOnDates(shiftStart, { from: day, to: day }));
  return and(date ? onDate(date) : undefined, holdsKeyword(q, ...SEARCHED));
}

/** Bounds what would otherwise read all of history. A date is a bound of its own. */
function isRecent(column: MySqlColumn, { date }: Filter, now: Date): SQL {
  return date ? isNotNull(column) : gte(column, subDays(now, RECENT_DAYS).toISOString());
}

export function pageOfReported(db: Database, filter: Filter, now: Date): PageOfIds {
  const isWaiting = filter.group === 'waiting';
  const isApproved = filter.q ? isRecent(approvedAt, filter, now) : isNotNull(approvedAt);
  const reports = db
    .select({ id, approvedAt, submittedAt, reportId: workReports.id })
    .from(workReports, filter.date ? {} : { forceIndex: 'work_reports_review' })
    .innerJoin(applications, eq(id, workReports.applicationId));
  const firstKey = isWaiting ? 1 : 0;
  return readPage(reports, {
    where: and(isWaiting ? isNull(approvedAt) : isApproved, matching(filter)),
    orderBy: [approvedAt, submittedAt, workReports.id].slice(firstKey),
    descending: !isWaiting,
    keyOf: (row) => [String(row.approvedAt), row.submittedAt, row.reportId].slice(firstKey),
    after: filter.after,
  });
}

/** Shifts that ended with no report, and the taps of those who were cancelled or flagged. */
export function pageOfUnreported(db: Database, filter: Filter, now: Date): PageOfIds {
  const arrivals = db
    .select({ id: reportSteps.id })
    .from(reportSteps)
    .where(and(eq(reportSteps.applicationId, id), eq(reportSteps.step, 'arrived')));
  const isOverdue = and(
    eq(status, 'hired'),
    eq(reportState, 'report_pending'),
    or(isNull(noShowAt), and(isRecent(noShowAt, filter, now), exists(arrivals))),
  );
  const cameAnyway = and(
    eq(status, 'cancelled_by_agency'),
    inArray(reportState, ['arrived', 'on_break', 'working']),
    isRecent(shiftStart, filter, now),
  );
  const shifts = db
    .select({ id, shiftStart })
    .from(applications, { forceIndex: 'applications_unreported' });
  return readPage(shifts, {
    where: and(or(isOverdue, cameAnyway), isNotNull(shiftStart), matching(filter)),
    orderBy: [shiftStart, id],
    descending: true,
    keyOf: (row) => [String(row.shiftStart), row.id],
    after: filter.after,
  });
}

interface NamedVersion extends ReportVersionRow {
  coordinatorName: string | null;
}

/** Oldest first. */
export function listVersions(db: Database, reportIds: string[]): Promise<NamedVersion[]> {
  return db
    .select({ ...getTableColumns(reportVersions), coordinatorName: coordinators.name })
    .from(reportVersions)
    .leftJoin(coordinators, eq(coordinators.id, reportVersions.coordinatorId))
    .where(inArray(reportVersions.reportId, reportIds))
    .orderBy(reportVersions.reportId, reportVersions.id);
}
