import { consoleApi } from '@hitohi/core/contract/console';
import type { Language } from '@hitohi/core/enums';
import type { MysqlStore } from '../../store/mysqlStore';
import type { ConsoleRouter } from '../router';
import { deleteSession } from './repository';
import { SESSION_SECONDS, startSession } from './service';

export const SESSION_COOKIE = 'hitohi_console';

export interface MailedCodes {
  send: (asked: { identifier: string; language: Language; ip: string }) => Promise<unknown>;
  /** Throws a `Refusal` unless the code is good. */
  spend: (asked: { identifier: string; code: string; ip: string }) => Promise<unknown>;
}

export function serveAccess(router: ConsoleRouter, store: MysqlStore, codes: MailedCodes): void {
  router.servePublic(consoleApi.requestCode, async ({ input, language, request }) => {
    await codes.send({ identifier: input.email, language, ip: request.ip });
    return {};
  });

  router.servePublic(consoleApi.verifyCode, async ({ input: { email, code }, request, reply }) => {
    await codes.spend({ identifier: email, code, ip: request.ip });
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
