import type { BulkResult, RowOutcome } from '@hitohi/core/contract/console/bulk';
import type { Coordinator, Role } from '@hitohi/core/contract/console/coordinators';
import type { Input, Output, Route } from '@hitohi/core/contract/route';
import type { FastifyInstance } from 'fastify';
import type * as v from 'valibot';
import { type Asked, type Identify, type Serve, serving } from '../http/serve';
import { onlyOnce } from '../idempotency/service';
import { Refusal } from '../refusal';
import type { MysqlStore } from '../store/mysqlStore';
import type { ConsoleUnit } from './unit';

export interface SignedInCoordinator extends Coordinator {
  sessionId: string;
}

interface BulkRoute extends Route<Role> {
  input: v.GenericSchema<Record<string, unknown>, { ids: string[] }>;
  output: typeof BulkResult;
}

type Attach = <R extends Route<Role>>(
  route: R,
  service: (unit: ConsoleUnit, input: Input<R>) => Promise<Output<R>>,
) => void;

/** How a feature joins the console's routes to its services. */
export interface ConsoleRouter {
  read: Attach;
  /** In one transaction, and once for each `Idempotency-Key`. */
  write: Attach;
  /** A `write` for each of the input's `ids`. A row's refusal becomes its outcome. */
  writeEach: <R extends BulkRoute>(
    route: R,
    service: (unit: ConsoleUnit, id: string, input: Input<R>) => Promise<unknown>,
  ) => void;
  /** For a route that needs more than a unit. */
  serve: Serve<Role, SignedInCoordinator>;
  servePublic: Serve<'public', null>;
}

export function createConsoleRouter(
  app: FastifyInstance,
  store: MysqlStore,
  identify: Identify<Role, SignedInCoordinator>,
): ConsoleRouter {
  const serve = serving(app, identify);

  function writeOnce<R extends Route>(
    route: R,
    { caller: actor, language, input, idempotencyKey }: Asked<R, SignedInCoordinator>,
    service: (unit: ConsoleUnit) => Promise<Output<R>>,
    rowId = '',
  ): Promise<Output<R>> {
    const key = idempotencyKey && `${idempotencyKey}/${rowId}`;
    return store.write((unit) =>
      onlyOnce(unit, { callerId: actor.id, key, route, input }, () =>
        service({ ...unit, actor, language }),
      ),
    );
  }

  return {
    serve,
    servePublic: serving(app, () => null),
    read: (route, service) =>
      serve(route, ({ caller: actor, language, input }) =>
        service({ ...store.read(), actor, language }, input),
      ),
    write: (route, service) =>
      serve(route, (asked) => writeOnce(route, asked, (unit) => service(unit, asked.input))),
    writeEach: (route, service) =>
      serve(route, async (asked) => {
        const outcomes: RowOutcome[] = [];
        for (const id of asked.input.ids) {
          const done = { id, refusal: null };
          try {
            const work = (unit: ConsoleUnit): Promise<BulkResult> =>
              service(unit, id, asked.input).then(() => ({ outcomes: [done] }));
            await writeOnce(route, asked, work, id);
            outcomes.push(done);
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            outcomes.push({ id, refusal: error.bodyIn(asked.language).error });
          }
        }
        return { outcomes };
      }),
  };
}
