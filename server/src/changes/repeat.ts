import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { withoutParameters } from '../db/errors';

const PAUSE_AFTER_FAILURE_MS = 250;

export interface Chore {
  name: string;
  pauseMs: number;
  /** Gives true when more is waiting, and is then run again at once. */
  run: () => boolean | Promise<boolean>;
}

/** Runs a chore until the signal stops it. An outage is logged when it begins and when it ends. */
export async function repeat(
  { name, pauseMs, run }: Chore,
  signal: AbortSignal,
  log: FastifyBaseLogger,
): Promise<void> {
  let isFailing = false;
  while (!signal.aborted) {
    try {
      const hasMore = await run();
      if (isFailing) log.info(`${name} works again`);
      isFailing = false;
      if (hasMore) continue;
    } catch (error) {
      if (signal.aborted) return;
      if (!isFailing) log.error({ err: withoutParameters(error) }, `${name} failed`);
      isFailing = true;
    }
    const pause = Math.max(pauseMs, isFailing ? PAUSE_AFTER_FAILURE_MS : 0);
    await sleep(pause, null, { signal }).catch(noop);
  }
}
