import { type Approval, WorkReport } from '@hitohi/core/entities/report';
import * as v from 'valibot';
import type { ReportRow } from '../db/schema/reports';

function approvalOf(row: ReportRow): Approval | null {
  if (row.approvedAt === null) return null;
  return {
    actualStart: row.approvedStart ?? row.actualStart,
    actualEnd: row.approvedEnd ?? row.actualEnd,
    breakMinutes: row.approvedBreakMinutes ?? row.breakMinutes,
    reason: row.amendmentReason,
    approvedAt: row.approvedAt,
  };
}

export function toWorkReport(row: ReportRow): WorkReport {
  return v.parse(WorkReport, { ...row, approval: approvalOf(row) });
}
