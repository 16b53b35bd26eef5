import type { RawInput } from '@hitohi/core/contract/route';
import { workerApi as api, type WorkerApi } from '@hitohi/core/contract/worker';
import type { SignedIn } from '@hitohi/server/__fixtures__/testServer';
import type { JobRow } from '@hitohi/server/db/schema/jobPostings';
import { at, type ContractServer } from './servers';

/** A new worker, a new job, and the id of the one's application to the other. */
export interface Scene extends SignedIn {
  job: JobRow;
  id: string;
}

export function fullDay(id: string): RawInput<WorkerApi['submitReport']> {
  return {
    id,
    actualStart: at('09:00'),
    actualEnd: at('17:00'),
    breakMinutes: 60,
    confirmed: true,
  };
}

export async function applied(server: ContractServer, fields?: Partial<JobRow>): Promise<Scene> {
  const [signedIn, job] = await Promise.all([server.signIn(), server.addJob(fields)]);
  const { application } = await signedIn.call(api.applyToJob, { id: job.id, confirmed: true });
  return { ...signedIn, job, id: application.id };
}

export async function hired(server: ContractServer, fields?: Partial<JobRow>): Promise<Scene> {
  const scene = await applied(server, fields);
  await server.decide(scene.id, 'hired');
  return scene;
}

/** The shift earned ¥10,500, of which ¥7,350 can be requested. */
export async function reported(server: ContractServer): Promise<Scene> {
  const scene = await hired(server);
  server.setClock(at('17:05'));
  await scene.call(api.submitReport, fullDay(scene.id));
  return scene;
}
