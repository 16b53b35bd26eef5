import { LIVE_PATH } from '@hitohi/core/contract/live';
import { workerApi } from '@hitohi/core/contract/worker';
import { objection } from '@hitohi/core/rules/objection';
import { Refusal } from '@hitohi/server/refusal';
import type { FastifyInstance } from 'fastify';
import { FAKE_PATH, type Fault } from '../controls';

const DELAY_MS = 3000;

/** Without these the phone would only call itself offline, and the panel could undo nothing. */
const SPARED = [FAKE_PATH, LIVE_PATH, workerApi.health.path];

const CHANGED_MEANWHILE = objection(
  'injected_conflict',
  'This changed while you were looking at it.',
  '表示中に内容が変更されました。',
);

/** A call that meets a conflict or a timeout is not carried out. */
export function injectFaults(app: FastifyInstance, currentFault: () => Fault): void {
  app.addHook('onRequest', ({ url, method }, reply, proceed) => {
    const fault = SPARED.some((path) => url.startsWith(path)) ? 'none' : currentFault();
    if (fault === 'timeout') reply.hijack();
    else if (fault === 'delay') setTimeout(proceed, DELAY_MS);
    else if (fault === 'conflict' && method !== 'GET') proceed(new Refusal(409, CHANGED_MEANWHILE));
    else proceed();
  });
}
