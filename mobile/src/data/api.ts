import { type Call, createCaller } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import type { Language } from '@hitohi/core/enums';
import axios from 'axios';
import { addHours } from 'date-fns/addHours';
import type { DataParts } from './parts';

export interface ApiParts {
  apiUrl: string;
  newId: () => string;
  language: () => Language;
}

interface Bearer {
  token: string;
  onSignedOut?: () => void;
  /** The server knows of a change that the phone does not. */
  onConflict?: () => void;
}

export function createApi({ apiUrl, newId, language }: ApiParts, bearer?: Bearer): Call {
  const http = axios.create({
    baseURL: apiUrl,
    headers: bearer && { Authorization: `Bearer ${bearer.token}` },
    validateStatus: null,
  });
  const call = createCaller(
    ({ body, ...request }) => http.request({ ...request, data: body }),
    language,
  );

  return async (route, input, options) => {
    const keyed = route.method === 'POST' ? { idempotencyKey: newId(), ...options } : options;
    try {
      return await call(route, input, keyed);
    } catch (failure) {
      const status = failure instanceof CallFailure && failure.status;
      if (status === 401) bearer?.onSignedOut?.();
      if (status === 409) bearer?.onConflict?.();
      throw failure;
    }
  };
}

/**
 * Sends one kind of write. The same input after a lost reply carries the same key as before, for an
 * hour: the same amount on the next day is a new request.
 */
export function createSender<R extends Route>(
  call: Call,
  route: R,
  { newId, now }: Pick<DataParts, 'newId' | 'now'>,
): (input: RawInput<R>) => Promise<Output<R>> {
  const unanswered = new Map<string, { key: string; until: Date }>();
  return async (input) => {
    const sent = JSON.stringify(input);
    const earlier = unanswered.get(sent);
    const isRetry = earlier !== undefined && now() < earlier.until;
    const idempotencyKey = isRetry ? earlier.key : newId();
    unanswered.set(sent, { key: idempotencyKey, until: addHours(now(), 1) });
    try {
      const reply = await call(route, input, { idempotencyKey, isRetry });
      unanswered.clear();
      return reply;
    } catch (failure) {
      if (failure instanceof CallFailure && !failure.retryable) unanswered.delete(sent);
      throw failure;
    }
  };
}
