import { afterDelay, backoffMs } from '@hitohi/core/client/backoff';
import { consoleApi } from '@hitohi/core/contract/console';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { queryClient, SESSION_KEY } from './api';

/** Lets a slow read finish, or a busy feed would restart it for ever, and then reads again. */
async function catchUp(): Promise<void> {
  const unhurried = { cancelRefetch: false };
  await queryClient.refetchQueries({ fetchStatus: 'fetching' }, unhurried);
  await queryClient.invalidateQueries({}, unhurried);
}

/** A browser gives up on a stream after an error status, so reconnecting is done here. */
function listen(onFailures: (count: number) => void): () => void {
  let failures = 0;
  let stop: () => void;

  function connect(): void {
    const source = new EventSource(consoleApi.watchChanges.path);
    stop = () => source.close();
    source.onmessage = catchUp;
    source.onopen = () => {
      failures = 0;
      onFailures(failures);
      void catchUp();
    };
    source.onerror = () => {
      source.close();
      stop = afterDelay(backoffMs(failures), connect);
      failures += 1;
      onFailures(failures);
      void queryClient.invalidateQueries({ queryKey: SESSION_KEY });
    };
  }

  connect();
  return () => stop();
}

/**
 * Refreshes the page whenever the server signals a change. A hidden tab lets go of its stream,
 * since a browser allows a site only six connections.
 */
export function useLive(): { isCutOff: boolean } {
  const [failures, setFailures] = useState(0);
  const isVisible = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  useEffect(() => (isVisible ? listen(setFailures) : undefined), [isVisible]);
  return { isCutOff: failures > 1 };
}

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}
