import type { Input, Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import type { WeeklyPay } from '@hitohi/core/entities/pay';
import { objectToPayAmount, objectToRequestingPay, weeklyPay } from '@hitohi/core/rules/pay';
import { objectToDates } from '@hitohi/core/rules/search';
import { weekOf } from '@hitohi/core/time/dates';
import { japanDate, japanInstant } from '@hitohi/core/time/japan';
import { findApplications } from '../applications/service';
import type { PayRequestRow } from '../db/schema/payRequests';
import type { WorkerRow } from '../db/schema/workers';
import { found, refuseConflict, refuseInput } from '../refusal';
import type { Unit } from '../store/store';

/** At one request a day, this always holds the whole of the current week. */
const HISTORY_LENGTH = 30;
const MAX_LISTED_DATES = 366;

async function weeklyPayOf(unit: Unit, { id, weeklyPayEligible }: WorkerRow): Promise<WeeklyPay> {
  const reportedSince = japanInstant(weekOf(japanDate(unit.now)).from).toISOString();
  const applications = await findApplications(unit, { workerId: id, reportedSince });
  const requests = await unit.pay.list(id, HISTORY_LENGTH);
  return weeklyPay({ eligible: weeklyPayEligible, applications, requests }, unit.now);
}

export async function getWeeklyPay(unit: Unit, workerId: string): Promise<WeeklyPay> {
  return weeklyPayOf(unit, found(await unit.workers.find(workerId)));
}

export async function requestPay(
  unit: Unit,
  workerId: string,
  { amount }: Input<WorkerApi['requestPay']>,
): Promise<Output<WorkerApi['requestPay']>> {
  const pay = await weeklyPayOf(unit, found(await unit.workers.lock(workerId)));
  const { limit, weekStart } = pay;
  refuseConflict(objectToRequestingPay(pay, unit.now) ?? objectToPayAmount(amount, limit), {
    limit,
  });

  const request: PayRequestRow = {
    id: unit.newId(),
    workerId,
    weekStart,
    amount,
    status: 'requested',
    settledStatus: 'requested',
    refusalReason: null,
    createdAt: unit.now.toISOString(),
    exportedAt: null,
    paidAt: null,
  };
  await unit.pay.insert(request);
  return { request };
}

export async function listPayRequests(
  unit: Unit,
  workerId: string,
  dates: Input<WorkerApi['listPayRequests']>,
): Promise<Output<WorkerApi['listPayRequests']>> {
  refuseInput(objectToDates(dates, MAX_LISTED_DATES));
  return { requests: await unit.pay.list(workerId, MAX_LISTED_DATES, dates) };
}
