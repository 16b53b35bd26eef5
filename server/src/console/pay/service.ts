import type { ConsoleApi } from '@hitohi/core/contract/console';
import type { PayWeek } from '@hitohi/core/contract/console/pay';
import type { Input, Output } from '@hitohi/core/contract/route';
import type { PayStatus } from '@hitohi/core/enums';
import { type PayFacts, weeklyPay } from '@hitohi/core/rules/pay';
import { awaitsCoordinator, objectToPayStatus } from '@hitohi/core/rules/payStatus';
import { isRealDate } from '@hitohi/core/time/dates';
import { japanInstant } from '@hitohi/core/time/japan';
import { formatYen } from '@hitohi/core/wording/format';
import { groupBy } from 'es-toolkit';
import { findApplications } from '../../applications/service';
import type { PayRequestRow } from '../../db/schema/payRequests';
import { found, refuseConflict } from '../../refusal';
import { lookUpIn } from '../../rowsById';
import { changePayRequest } from '../../settlement/service';
import { audit, changesBetween } from '../audit/service';
import type { ConsoleUnit } from '../unit';
import { listRequestsSince, pageOfRequests } from './repository';

const workerIdOf = ({ workerId }: { workerId: string }): string => workerId;

function toPayWeek(facts: PayFacts, weekStart: string): PayWeek {
  const monday = japanInstant(weekStart);
  const applications = facts.applications.filter(({ report }) => !report?.approval);
  const unapproved = weeklyPay({ ...facts, applications }, monday).shifts.length;
  return { ...weeklyPay(facts, monday), unapproved };
}

/** The week of each request that still waits, by the request's id. */
async function weeksOf(unit: ConsoleUnit, all: PayRequestRow[]): Promise<Map<string, PayWeek>> {
  const waiting = all.filter(
    ({ status, weekStart }) => awaitsCoordinator(status) && isRealDate(weekStart),
  );
  const [firstWeek] = waiting.map(({ weekStart }) => weekStart).sort();
  if (!firstWeek) return new Map();

  const workerIds = waiting.map(workerIdOf);
  const since = japanInstant(firstWeek).toISOString();
  const reported = groupBy(
    await findApplications(unit, { workerIds, reportedSince: since }),
    workerIdOf,
  );
  const asked = groupBy(await listRequestsSince(unit.db, workerIds, since), workerIdOf);
  return new Map(
    waiting.map(({ id, workerId, weekStart }) => {
      const facts = { applications: reported[workerId] ?? [], requests: asked[workerId] ?? [] };
      return [id, toPayWeek({ eligible: true, ...facts }, weekStart)];
    }),
  );
}

export async function listPayRequests(
  unit: ConsoleUnit,
  filter: Input<ConsoleApi['listPayRequests']>,
): Promise<Output<ConsoleApi['listPayRequests']>> {
  const { items, next } = await pageOfRequests(unit.db, filter);
  const workerOf = lookUpIn(await unit.workers.findMany(items.map(workerIdOf)));
  const weeks = await weeksOf(unit, items);
  return {
    items: items.map((request) => ({
      ...request,
      worker: workerOf(request.workerId),
      week: weeks.get(request.id) ?? null,
    })),
    next,
  };
}

export async function decidePay(
  unit: ConsoleUnit,
  id: string,
  status: Exclude<PayStatus, 'requested'>,
  reason: string | null = null,
): Promise<void> {
  const request = found(await unit.pay.lock(id));
  refuseConflict(objectToPayStatus(request.status, status));
  await changePayRequest(unit, request, { status, refusalReason: reason });

  const worker = found(await unit.workers.find(request.workerId));
  await audit(unit, {
    action: status,
    subject: 'pay_request',
    subjectId: id,
    parentId: worker.id,
    label: `${worker.displayName} · ${formatYen(request.amount)}`,
    changes: changesBetween(request, { status }),
    reason,
  });
}
