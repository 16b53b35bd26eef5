import { CallFailure } from '@hitohi/core/client/failure';
import { consoleApi } from '@hitohi/core/contract/console';
import type { Coordinator } from '@hitohi/core/contract/console/coordinators';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { call, SESSION_KEY } from './api';

export const CoordinatorContext = createContext<Coordinator | null>(null);

async function whoIsSignedIn(): Promise<Coordinator | null> {
  try {
    return (await call(consoleApi.getSession, {})).coordinator;
  } catch (error) {
    if (error instanceof CallFailure && error.status === 401) return null;
    throw error;
  }
}

export function useSession(): UseQueryResult<Coordinator | null> {
  return useQuery({ queryKey: SESSION_KEY, queryFn: whoIsSignedIn });
}

/** Whose page this is. It keeps its value while they sign in again. */
export function useCoordinator(): Coordinator {
  const coordinator = use(CoordinatorContext);
  invariant(coordinator, 'Pages are drawn only for a coordinator');
  return coordinator;
}
