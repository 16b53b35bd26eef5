import { serving } from '@hitohi/server/http/serve';
import { found } from '@hitohi/server/refusal';
import type { Store } from '@hitohi/server/store/store';
import { orderBy } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { fakeApi, type Fault } from '../controls';
import type { Tables } from '../memory/tables';
import { decide } from '../sample/stage';
import { isYours } from '../sample/workdays';
import { injectFaults } from './faults';

/** The fake has no console, so its panel plays the coordinator. */
export function serveControls(app: FastifyInstance, store: Store, tables: Tables): void {
  const serve = serving(app, () => null);
  let fault: Fault = 'none';
  injectFaults(app, () => fault);

  serve(fakeApi.getState, () => {
    const waiting = tables.all('applications').filter((row) => row.status === 'pending');
    const pending = orderBy(waiting.filter(isYours), ['createdAt'], ['desc']).map((row) => ({
      id: row.id,
      workerName: found(tables.find('workers', row.workerId)).displayName,
      job: found(tables.find('jobs', row.jobId)),
    }));
    return { fault, pending };
  });
  serve(fakeApi.setFault, ({ input }) => {
    fault = input.fault;
    return {};
  });
  serve(fakeApi.decide, async ({ input: { id, status } }) => {
    await store.write((unit) => decide(unit, id, status));
    return {};
  });
}
