import type { Call } from '@hitohi/core/client/call';
import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import type { TestServer } from '../../__fixtures__/testServer';
import type { NewWorker } from '../../db/__fixtures__/rows';

export interface Applicant {
  workerId: string;
  phone: Call;
  /** Each gives the application's id. */
  applyTo: (job: { id: string }) => Promise<string>;
  getHiredFor: (job: { id: string }) => Promise<string>;
  /** The types of their notices, oldest first. */
  told: () => Promise<string[]>;
}

/** A worker who acts through the real routes, and is hired by the coordinator at `desk`. */
export async function addApplicant(
  server: TestServer,
  desk: Call,
  fields?: Partial<NewWorker>,
): Promise<Applicant> {
  const { worker, call: phone } = await server.signIn(fields);
  const applyTo: Applicant['applyTo'] = async ({ id }) =>
    (await phone(workerApi.applyToJob, { id, confirmed: true })).application.id;
  return {
    workerId: worker.id,
    phone,
    applyTo,
    async getHiredFor(job) {
      const id = await applyTo(job);
      await desk(consoleApi.hireOne, { id });
      return id;
    },
    told: async () =>
      (await phone(workerApi.listNotices, {})).notices.map(({ type }) => type).reverse(),
  };
}
