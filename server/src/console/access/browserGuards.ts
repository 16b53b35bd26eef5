import helmet from '@fastify/helmet';
import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import { objection } from '@hitohi/core/rules/objection';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../../refusal';

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  connectSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

/** Keeps other sites from running script in the console, framing it, or acting with its cookie. */
export async function guardBrowsers(app: FastifyInstance, { origin }: URL): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });

  const wrongOrigin = objection(
    'wrong_origin',
    `Open the console at ${origin}${CONSOLE_PATH}.`,
    `管理画面は ${origin}${CONSOLE_PATH} から開いてください。`,
  );
  app.addHook('onRequest', ({ method, headers }, _, done) => {
    // A browser leaves the header out only when a page reads from its own origin, or is opened.
    const isPlainRead = headers.origin === undefined && (method === 'GET' || method === 'HEAD');
    done(isPlainRead || headers.origin === origin ? undefined : new Refusal(403, wrongOrigin));
  });
}
