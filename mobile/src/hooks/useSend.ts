import type { CallFailure } from '@hitohi/core/client/failure';
import { createSender } from '@hitohi/core/client/sender';
import type { Output, RawInput, Route } from '@hitohi/core/contract/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from './account/useSession';
import { useAppData } from './useAppData';

export type Sending<R extends Route> = UseMutationResult<Output<R>, CallFailure, RawInput<R>>;

/** A write. Sending the same input again is a safe retry. */
export function useSend<R extends Route>(
  route: R,
  onSuccess?: (reply: Output<R>) => unknown,
): Sending<R> {
  const app = useAppData();
  const call = useSession().account?.call ?? app.call;
  const send = useMemo(() => createSender(call, route, app), [call, route, app]);
  return useMutation({ mutationFn: send, onSuccess });
}
