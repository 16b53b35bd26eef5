import { type Call, createCaller, type Transport } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import { QueryClient } from '@tanstack/react-query';
import { currentLanguage } from '../i18n/language';

/** Holds the signed-in coordinator, or null once the server has answered 401. */
export const SESSION_KEY = ['session'];

export const queryClient = new QueryClient({
  defaultOptions: {
    // With no connection a call fails and says so, rather than waiting unseen.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof CallFailure && error.retryable,
    },
    mutations: { networkMode: 'always' },
  },
});

const overFetch: Transport = async ({ url, headers, body, ...request }) => {
  const response = await fetch(url, {
    ...request,
    headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  if (response.status === 401) queryClient.setQueryData(SESSION_KEY, null);
  const data: unknown = await response.json();
  return { status: response.status, data };
};

export const call: Call = createCaller(overFetch, currentLanguage);

/** Reads again whatever is on screen. One change can show on several pages, so none is spared. */
export function refresh(): Promise<void> {
  return queryClient.invalidateQueries();
}
