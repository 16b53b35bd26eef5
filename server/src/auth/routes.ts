import { workerApi } from '@hitohi/core/contract/worker';
import type { FastifyRequest } from 'fastify';
import type { Identify } from '../http/serve';
import type { SignedInWorker, WorkerRouter } from '../http/workerRouter';
import { Refusal } from '../refusal';
import type { Store } from '../store/store';
import type { Claim, Codes } from './codes';
import { SIGNED_OUT } from './refusals';
import { endSessions } from './service';
import type { SessionCache } from './sessionCache';
import { requestCode, signIn } from './signIn';

export interface AuthParts {
  store: Store;
  codes: Codes;
  sessionCache: SessionCache;
}

export function bearerOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function identifyWorker(sessionCache: SessionCache): Identify<'worker', SignedInWorker> {
  return async (request) => {
    const token = bearerOf(request);
    const caller = token && (await sessionCache.identify(token));
    if (!caller) throw new Refusal(401, SIGNED_OUT);
    return caller;
  };
}

function claimOf(request: FastifyRequest, identifier: string): Claim {
  return { audience: 'worker', identifier, address: request.ip };
}

export function serveAuth(router: WorkerRouter, { store, codes, sessionCache }: AuthParts): void {
  router.servePublic(workerApi.requestCode, ({ input, request, language }) =>
    requestCode(store.read(), codes, claimOf(request, input.identifier), language),
  );
  router.servePublic(workerApi.verifyCode, async ({ input: { identifier, code }, request }) => {
    await codes.prove(claimOf(request, identifier), code);
    return store.write((unit) => signIn(unit, identifier));
  });
  router.serve(workerApi.signOut, async ({ caller: { workerId, sessionId } }) => {
    await store.write((unit) => endSessions(unit, workerId, ({ id }) => id === sessionId));
    sessionCache.forget(workerId);
    return {};
  });
}
