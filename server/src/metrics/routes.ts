import { millisecondsInSecond } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { bearerOf } from '../auth/routes';
import { hashToken } from '../auth/tokens';
import type { ChangeFeed } from '../changes/feed';
import type { Database } from '../db/connection';
import { LANES } from '../db/schema/outbox';
import { countByLane } from '../delivery/repository';
import type { LiveHub } from '../live/hub';
import { NOT_FOUND, Refusal } from '../refusal';

interface Measured {
  db: Database;
  feed: ChangeFeed;
  hub: LiveHub;
}

function measureRequests(app: FastifyInstance, registers: Registry[]): void {
  const latency = new Histogram({
    name: 'hitohi_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: statusCode };
    latency.observe(labels, elapsedTime / millisecondsInSecond);
    done();
  });
}

function measureBacklogs({ db, feed, hub }: Measured, registers: Registry[]): void {
  const gauge = (name: string, help: string, read: () => number): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  gauge('hitohi_feed_lag_seconds', 'Time since this server had seen every change', feed.lagSeconds);
  gauge('hitohi_sockets', 'Signed-in sockets on this server', hub.size);

  new Gauge({
    name: 'hitohi_outbox_messages',
    help: 'Messages that have still to leave, across all servers',
    labelNames: ['lane', 'state'],
    registers,
    async collect() {
      this.reset();
      // The other figures matter most when the database is out of reach.
      if (!feed.isHealthy()) return;
      const counts = await countByLane(db);
      for (const lane of LANES) {
        const { waiting = 0, retrying = 0 } = counts.find((count) => count.lane === lane) ?? {};
        this.set({ lane, state: 'queued' }, waiting - retrying);
        this.set({ lane, state: 'retrying' }, retrying);
      }
    },
  });
}

/** Serves Prometheus metrics to the holder of `token`. To anyone else there is no such page. */
export function serveMetrics(app: FastifyInstance, token: string, measured: Measured): void {
  const register = new Registry();
  collectDefaultMetrics({ register });
  measureRequests(app, [register]);
  measureBacklogs(measured, [register]);

  app.get('/metrics', (request, reply) => {
    if (hashToken(bearerOf(request) ?? '') !== hashToken(token)) throw new Refusal(404, NOT_FOUND);
    reply.type(register.contentType);
    return register.metrics();
  });
}
