/** The sample workers turn up, tap and report, and their coordinator approves. */
import type { StepKind } from '@hitohi/core/enums';
import { meetingInstant, shiftSpan } from '@hitohi/core/rules/shift';
import { ifSound } from '@hitohi/server/jobs/soundness';
import { found } from '@hitohi/server/refusal';
import { recordStep, submitReport } from '@hitohi/server/reports/service';
import { settleApplication } from '@hitohi/server/settlement/service';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { listApplications } from '../memory/repositories';
import { SAMPLE_WORKERS } from './accounts';
import { roll } from './dice';
import { type Habit, habitOf, ON_TIME } from './habits';
import { isSampleId } from './postings';
import { act, decide, type Stage } from './stage';

/** Acts out as much of a hired shift as lies in the past. */
export async function workShift(
  stage: Stage,
  id: string,
  habit: Habit,
  reportFrom = new Date(0),
): Promise<void> {
  const { job, workerId } = found(listApplications(stage.tables, { ids: [id] })[0]);
  const { start, end } = shiftSpan(job);
  const slack = 2 + roll(`${job.id} ${workerId} slack`, 15);
  const byPhone = (when: Date): string => addMinutes(when, habit.clockError).toISOString();
  const tap = (step: StepKind, when: Date, minutes: number | null = null): Promise<unknown> => {
    const at = byPhone(when);
    return act(stage, when, (unit) =>
      recordStep(unit, workerId, { id, step, minutes, at, sentAt: at }),
    );
  };

  const began = addMinutes(start, habit.late);
  if (habit.taps) {
    await tap('coming', addHours(start, -2 - slack));
    if (habit.late > 0) await tap('running_late', addMinutes(start, -slack), habit.late);
    await tap('arrived', habit.late > 0 ? began : addMinutes(meetingInstant(job), -slack));
  }
  if (habit.isCancelled) {
    await act(stage, addMinutes(start, 20), async (unit) => {
      await unit.applications.update(id, { status: 'cancelled_by_agency' });
      await settleApplication(unit, id);
    });
  }
  const breakMinutes = Math.max(0, job.breakMinutes - habit.breakMissed);
  if (habit.taps && breakMinutes > 0) {
    await tap('break_start', addMinutes(start, 210));
    await tap('break_end', addMinutes(start, 210 + breakMinutes));
  }

  const finished = addMinutes(end, habit.overtime);
  const reported = max([addMinutes(finished, slack + habit.reportDelay), reportFrom]);
  const { language } = found(stage.tables.find('workers', workerId));
  await act(stage, reported, (unit) =>
    submitReport(unit, workerId, {
      id,
      actualStart: began.toISOString(),
      actualEnd: finished.toISOString(),
      breakMinutes,
      comment: habit.comment?.[language] ?? null,
      confirmed: true,
      at: byPhone(reported),
      sentAt: byPhone(reported),
    }),
  );
}

/** The end of an unreported shift, and then its reminder. */
async function letTimePass(stage: Stage, id: string): Promise<void> {
  const dueAt = stage.tables.find('applications', id)?.dueAt;
  if (!dueAt || new Date(dueAt) > stage.now) return;
  await act(stage, new Date(dueAt), (unit) => settleApplication(unit, id));
  await letTimePass(stage, id);
}

/** What you could do yourself, on the phone or in the console, is left to you for this long. */
const YOUR_TURN_HOURS = 48;

export function isYours({ workerId }: { workerId: string }): boolean {
  return Object.values(SAMPLE_WORKERS).some(({ id }) => id === workerId);
}

export async function workTheDays(stage: Stage): Promise<void> {
  const { tables, now } = stage;
  const acted = tables
    .all('applications')
    .filter(({ jobId, workerId }) => isSampleId(jobId) && isSampleId(workerId))
    .filter(({ jobId }) => ifSound(tables.find('jobs', jobId)));

  for (const row of acted) {
    const yourTurnEnds = addHours(row.shiftStart ?? now, YOUR_TURN_HOURS);
    if (row.status === 'pending') {
      await act(stage, yourTurnEnds, (unit) => decide(unit, row.id, 'rejected'));
    } else if (row.status === 'hired' && row.reportState !== 'completed' && !row.noShowAt) {
      if (!isYours(row)) await workShift(stage, row.id, habitOf(row));
      else if (yourTurnEnds < now) await workShift(stage, row.id, ON_TIME);
      await letTimePass(stage, row.id);
    }
  }

  const actedIds = new Set(acted.map(({ id }) => id));
  for (const report of tables.all('reports')) {
    const approvedAt = addHours(report.submittedAt, YOUR_TURN_HOURS);
    if (actedIds.has(report.applicationId) && !report.approvedAt && approvedAt < now) {
      tables.update('reports', report.id, { approvedAt: approvedAt.toISOString() });
    }
  }
}
