import { type Call, createCaller } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import type { Language } from '@hitohi/core/enums';
import axios from 'axios';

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
