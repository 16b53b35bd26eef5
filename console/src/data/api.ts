import { type Call, createCaller } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import { overFetch } from '@hitohi/core/client/overFetch';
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

export const call: Call = createCaller(async (request) => {
  const answer = await overFetch(request);
  if (answer.status === 401) queryClient.setQueryData(SESSION_KEY, null);
  return answer;
}, currentLanguage);

/** Reads again whatever is on screen. One change can show on several pages, so none is spared. */
export function refresh(): Promise<void> {
  return queryClient.invalidateQueries();
}
