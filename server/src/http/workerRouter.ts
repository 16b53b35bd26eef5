import type { Input, Output, Route } from '@hitohi/core/contract/route';
import type { FastifyInstance } from 'fastify';
import { onlyOnce } from '../idempotency/service';
import type { Store, Unit } from '../store/store';
import { type Identify, type Serve, serving } from './serve';

export interface SignedInWorker {
  workerId: string;
  sessionId: string;
}

type Attach = <R extends Route<'worker'>>(
  route: R,
  service: (unit: Unit, workerId: string, input: Input<R>) => Promise<Output<R>>,
) => void;

/** How a feature joins the phone's routes to its services. */
export interface WorkerRouter {
  read: Attach;
  /** In one transaction, and once for each `Idempotency-Key`. */
  write: Attach;
  /** For a route that needs more than a unit and the worker's id. */
  serve: Serve<'worker', SignedInWorker>;
  servePublic: Serve<'public', null>;
}

export function createWorkerRouter(
  app: FastifyInstance,
  store: Store,
  identify: Identify<'worker', SignedInWorker>,
): WorkerRouter {
  const serve = serving(app, identify);
  return {
    serve,
    servePublic: serving(app, () => null),
    read: (route, service) =>
      serve(route, ({ caller, input }) => service(store.read(), caller.workerId, input)),
    write: (route, service) =>
      serve(route, ({ caller: { workerId }, input, idempotencyKey: key }) =>
        store.write((unit) =>
          onlyOnce(unit, { callerId: workerId, key, route, input }, () =>
            service(unit, workerId, input),
          ),
        ),
      ),
  };
}
