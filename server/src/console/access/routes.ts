import { consoleApi } from '@hitohi/core/contract/console';
import type { FastifyRequest } from 'fastify';
import type { Claim, Codes } from '../../auth/codes';
import type { MysqlStore } from '../../store/mysqlStore';
import type { ConsoleRouter } from '../router';
import { deleteSession } from './repository';
import { SESSION_SECONDS, startSession } from './service';

export const SESSION_COOKIE = 'hitohi_console';

function claimOf(request: FastifyRequest, email: string): Claim {
  return { audience: 'coordinator', identifier: email, address: request.ip };
}

export function serveAccess(router: ConsoleRouter, store: MysqlStore, codes: Codes): void {
  router.servePublic(consoleApi.requestCode, async ({ input, language, request }) => {
    await codes.send(claimOf(request, input.email), { to: input.email, language });
    return {};
  });

  router.servePublic(consoleApi.verifyCode, async ({ input: { email, code }, request, reply }) => {
    await codes.prove(claimOf(request, email), code);
    const { token, coordinator } = await store.write((unit) => startSession(unit, email));
    reply.setCookie(SESSION_COOKIE, token, { maxAge: SESSION_SECONDS });
    return { coordinator };
  });

  router.serve(consoleApi.getSession, ({ caller }) => ({ coordinator: caller }));

  router.serve(consoleApi.signOut, async ({ caller, reply }) => {
    await store.write(({ db }) => deleteSession(db, caller.sessionId));
    reply.clearCookie(SESSION_COOKIE);
    return {};
  });
}
