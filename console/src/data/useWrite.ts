import { CallFailure } from '@hitohi/core/client/failure';
import { createSender } from '@hitohi/core/client/sender';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { useMemo } from 'react';
import { call, refresh } from './api';

/** Sends a change, and resolves once the screen shows it. Sending it again is a safe retry. */
export function useWrite<R extends Route>(route: R): (input: RawInput<R>) => Promise<Output<R>> {
  const send = useMemo(
    () => createSender(call, route, { newId: () => crypto.randomUUID(), now: () => new Date() }),
    [route],
  );
  return async (input) => {
    try {
      const output = await send(input);
      await refresh();
      return output;
    } catch (error) {
      if (error instanceof CallFailure && error.status === 409) void refresh();
      throw error;
    }
  };
}
