import { fastify, type FastifyInstance, LogController } from 'fastify';
import type { Log } from '../log';
import { answerFailure, answerNotFound } from './failures';

const BODY_LIMIT_BYTES = 256 * 1024;
/** Long enough to upload a large spreadsheet on a slow line. */
const REQUEST_TIMEOUT_MS = 120_000;
const STOP_GRACE_MS = 15_000;

interface AppOptions {
  log: Log;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string[];
}

/** Many clients name a type on every call, also on one that has nothing to send. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const asText = { parseAs: 'string' } as const;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', asText, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  app.addContentTypeParser<string>('*', asText, (_, body, done) => done(null, body || {}));
}

/** Node closes only the connections that are idle at a stop, and would wait for the rest forever. */
function drainConnections({ server }: FastifyInstance): void {
  server.keepAliveTimeout = 1;
  setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS).unref();
}

/** An HTTP server with no routes yet, which gives every refusal in the one shape. */
export function createApp({ log, trustProxy = [] }: AppOptions): FastifyInstance {
  const app = fastify({
    loggerInstance: log,
    // Fastify's own lines come two to a request, and some quote its address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustProxy.length > 0 && trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives on an open connection during a stop is served like any other.
    return503OnClosing: false,
    frameworkErrors: answerFailure,
  });
  acceptEmptyBodies(app);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(answerNotFound);
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    // Searches and polls come by the thousand each second, and the metrics already count them.
    const level = request.method === 'GET' && status < 400 ? 'debug' : 'info';
    request.log[level]({ req: request, status, ms: Math.round(elapsedTime) }, 'answered');
    done();
  });
  app.addHook('preClose', (done) => {
    drainConnections(app);
    done();
  });
  return app;
}
