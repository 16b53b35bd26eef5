import type { Input, Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import { objectToCorrecting, objectToTimes, sameTimes } from '@hitohi/core/rules/report';
import {
  judgedAt,
  objectToFinishing,
  objectToStep,
  stateByTaps,
  type WorkDay,
} from '@hitohi/core/rules/steps';
import { sortBy } from 'es-toolkit';
import { lockOwnApplication } from '../applications/locking';
import type { ApplicationRecord } from '../applications/record';
import { toApplication } from '../applications/view';
import { refuseConflict, refuseInput } from '../refusal';
import { changeApplication } from '../settlement/service';
import type { Unit } from '../store/store';
import { fileReport, tapColumns, wasHired } from './filing';
import { toWorkReport } from './view';

/**
 * The day as the phone knew it at a tap, which may reach us much later. A hire that was cancelled
 * meanwhile still counts: worked hours are kept for a coordinator to review, never thrown away.
 */
function dayAtTap(record: ApplicationRecord, at: string): WorkDay {
  const { status, report, steps, job } = record;
  const hadFinished = report !== null && at > (report.finishedAt ?? report.submittedAt);
  const isAsRecorded = report === null && stateByTaps(steps) === 'none';
  const stateBefore = isAsRecorded ? record.reportState : 'none';
  return {
    job,
    status: wasHired(record) ? 'hired' : status,
    reportState: hadFinished ? 'completed' : stateBefore,
    steps: steps.filter((step) => step.at <= at),
  };
}

export async function recordStep(
  unit: Unit,
  workerId: string,
  { id, ...tap }: Input<WorkerApi['recordStep']>,
): Promise<Output<WorkerApi['recordStep']>> {
  const record = await lockOwnApplication(unit, workerId, id);
  const day = dayAtTap(record, tap.at);
  const isRepeat = day.steps.some(
    ({ step, at }) => step === tap.step && (at === tap.at || step === 'arrived'),
  );
  if (isRepeat) return { application: toApplication(record, unit.now) };
  refuseConflict(objectToStep(day, tap.step, judgedAt(tap.at, unit.now)));

  const row = {
    ...tap,
    id: unit.newId(),
    applicationId: record.id,
    receivedAt: unit.now.toISOString(),
  };
  await unit.reports.insertStep(row);
  const steps = sortBy([...record.steps, row], ['at']);

  let { report } = record;
  if (report) {
    const taps = tapColumns(steps, report.actualEnd);
    await unit.reports.update(report.id, taps);
    report = { ...report, ...taps };
  }
  const settled = await changeApplication(unit, { ...record, steps, report });
  return { application: toApplication(settled, unit.now) };
}

export async function submitReport(
  unit: Unit,
  workerId: string,
  { id, at, confirmed, ...reported }: Input<WorkerApi['submitReport']>,
): Promise<Output<WorkerApi['submitReport']>> {
  const record = await lockOwnApplication(unit, workerId, id);

  let { report } = record;
  if (!report || !sameTimes(report, reported) || report.comment !== reported.comment) {
    const tappedAt = at ?? unit.now.toISOString();
    refuseConflict(objectToFinishing(dayAtTap(record, tappedAt), judgedAt(tappedAt, unit.now)));
    refuseConflict(objectToCorrecting(report && toWorkReport(report)));
    refuseInput(objectToTimes(record.job, reported, unit.now));
    const version = { ...reported, author: 'worker', coordinatorId: null } as const;
    report = await fileReport(unit, record, version, at);
  }
  const settled = await changeApplication(unit, { ...record, report });
  return { application: toApplication(settled, unit.now), report: toWorkReport(report) };
}
