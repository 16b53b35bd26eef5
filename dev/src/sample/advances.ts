/** Some sample workers ask for weekly pay after a shift. It is approved, then paid. */
import { estimatedPay } from '@hitohi/core/rules/pay';
import { requestPay } from '@hitohi/server/pay/service';
import { found } from '@hitohi/server/refusal';
import { changePayRequest } from '@hitohi/server/settlement/service';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { sortBy } from 'es-toolkit';
import type { Row } from '../memory/tables';
import { roll } from './dice';
import { isSampleId } from './postings';
import { act, type Stage } from './stage';
import { isYours } from './workdays';

const PROGRESS = [
  { from: 'requested', to: 'approved', afterDays: 2 },
  { from: 'approved', to: 'paid', afterDays: 4 },
] as const;

export async function advancePay(stage: Stage, newReports: Row<'reports'>[]): Promise<void> {
  const { tables, now } = stage;
  for (const { applicationId, submittedAt } of sortBy(newReports, ['submittedAt'])) {
    const application = found(tables.find('applications', applicationId));
    const { workerId, jobId } = application;
    const key = `${jobId} ${workerId} pay`;
    // Your own accounts have a history, but this week's limit is left whole.
    const asks = isYours(application) ? addDays(submittedAt, 8) < now : roll(key, 3) === 0;
    if (!asks) continue;
    const half = estimatedPay(found(tables.find('jobs', jobId))) / 2;
    await act(stage, addMinutes(submittedAt, 20), (unit) =>
      requestPay(unit, workerId, { amount: half - (half % 500) }),
    );
  }

  for (const { from, to, afterDays } of PROGRESS) {
    for (const request of tables.all('payRequests')) {
      if (request.status !== from || !isSampleId(request.workerId)) continue;
      await act(stage, addDays(request.createdAt, afterDays), (unit) =>
        changePayRequest(unit, request, { status: to, refusalReason: null }),
      );
    }
  }
}
