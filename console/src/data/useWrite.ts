import { CallFailure } from '@hitohi/core/client/failure';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { useRef } from 'react';
import { call, refresh } from './api';

/**
 * Sends a change, and resolves once the screen shows it. An input that is sent again after a
 * failure keeps its idempotency key, so a lost reply never does the work twice.
 */
export function useWrite<R extends Route>(route: R): (input: RawInput<R>) => Promise<Output<R>> {
  const unconfirmed = useRef(new Map<string, string>());

  return async (input) => {
    const sent = JSON.stringify(input);
    const idempotencyKey = unconfirmed.current.get(sent) ?? crypto.randomUUID();
    unconfirmed.current.set(sent, idempotencyKey);
    try {
      const output = await call(route, input, { idempotencyKey });
      unconfirmed.current.delete(sent);
      await refresh();
      return output;
    } catch (error) {
      if (error instanceof CallFailure && error.status === 409) void refresh();
      throw error;
    }
  };
}
