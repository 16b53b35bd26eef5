import { workerApi } from '@hitohi/core/contract/worker';
import type { ApplicationStatus, StepKind } from '@hitohi/core/enums';
import { dateTypedTimes } from '@hitohi/core/rules/report';
import { japanInstant } from '@hitohi/core/time/japan';
import type { SignedIn, TestServer } from '../../__fixtures__/testServer';
import { insertApplication, type NewJob } from '../../db/__fixtures__/rows';
import { settleApplication } from '../../settlement/service';

interface OnShift extends SignedIn {
  id: string;
  /** Both times are on the work date, by the phone's clock. It is right if `sent` is left out. */
  tap: (step: StepKind, time: string, sent?: string) => Promise<unknown>;
  report: (start?: string, end?: string) => Promise<unknown>;
}

/** A new worker with a settled application, and the calls that their phone would make. */
export async function putOnShift(
  server: TestServer,
  job: NewJob,
  displayName = 'Mori Aoi',
  status: ApplicationStatus = 'hired',
): Promise<OnShift> {
  const phone = await server.signIn({ displayName });
  const application = { workerId: phone.worker.id, jobId: job.id, status };
  const { id } = await insertApplication(server.db, application);
  await server.store.write((unit) => settleApplication(unit, id));
  const at = (time?: string): string =>
    (time ? japanInstant(job.workDate, time) : server.clock.now()).toISOString();

  return {
    ...phone,
    id,
    tap: (step, time, sent) => {
      const minutes = step === 'running_late' ? 30 : null;
      return phone.call(workerApi.recordStep, {
        id,
        step,
        minutes,
        at: at(time),
        sentAt: at(sent),
      });
    },
    report: (start = job.startTime, end = job.endTime) =>
      phone.call(workerApi.submitReport, {
        id,
        ...dateTypedTimes(job, start, end),
        breakMinutes: job.breakMinutes,
        confirmed: true,
      }),
  };
}
