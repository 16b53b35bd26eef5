import { workerApi } from '@hitohi/core/contract/worker';
import type { FastifyInstance } from 'fastify';
import type { WorkerRouter } from '../http/workerRouter';
import type { Store } from '../store/store';
import {
  createFeed,
  FEED_FOLDER,
  type FeedSettings,
  getFeed,
  readFeed,
  revokeFeed,
} from './service';

export function serveCalendarFeed(
  app: FastifyInstance,
  router: WorkerRouter,
  { store, settings }: { store: Store; settings: FeedSettings },
): void {
  router.read(workerApi.getCalendarFeed, (unit, workerId) => getFeed(settings, unit, workerId));
  router.write(workerApi.revokeCalendarFeed, revokeFeed);
  // `router.write` would store the answer, and with it the address, under the idempotency key.
  router.serve(workerApi.createCalendarFeed, ({ caller, idempotencyKey }) =>
    store.write((unit) => createFeed(settings, unit, caller.workerId, idempotencyKey)),
  );

  app.get<{ Params: { file: string } }>(`${FEED_FOLDER}/:file`, async ({ params }, reply) => {
    const calendar = await readFeed(settings, store.read(), params.file);
    reply.type('text/calendar; charset=utf-8').header('Cache-Control', 'no-store');
    return calendar;
  });
}
