import { workerApi } from '@hitohi/core/contract/worker';
import type { Worker } from '@hitohi/core/entities/worker';
import { useQuery } from '@tanstack/react-query';
import { keepWorker, profileQuery } from '../../data/account/profile';
import { useAppData } from '../useAppData';
import { type Sending, useSend } from '../useSend';
import { useAccount } from './useAccount';

export function useWorker(): Worker {
  const account = useAccount();
  return useQuery(profileQuery(account)).data ?? account.worker;
}

export function useUpdateWorker(): Sending<typeof workerApi.updateProfile> {
  const { queries } = useAppData();
  return useSend(workerApi.updateProfile, ({ worker }) => keepWorker(queries, worker));
}
