import type { Input, Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import { isLive } from '@hitohi/core/rules/apply';
import { toApplication } from '../applications/view';
import { found } from '../refusal';
import type { Unit } from '../store/store';
import { ifSound } from './soundness';
import { toJobPosting } from './view';

export async function getJob(
  unit: Unit,
  workerId: string,
  { id }: Input<WorkerApi['getJob']>,
): Promise<Output<WorkerApi['getJob']>> {
  const job = found(ifSound(await unit.jobs.find(id)));
  const own = await unit.applications.list({ workerId, jobId: job.id });
  const current = own.find(isLive) ?? own.at(-1);
  return { job: toJobPosting(job), application: current ? toApplication(current, unit.now) : null };
}
