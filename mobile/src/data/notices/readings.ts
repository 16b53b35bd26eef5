/** The notices that the worker has opened, kept until the server has been told. */
import type { Call } from '@hitohi/core/client/call';
import type { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import * as v from 'valibot';
import type { RecordStore } from '../storage';

const UNSENT = 'unsent-readings';

interface Reader {
  cache: RecordStore;
  call: Call;
}

const unsentIn = (cache: RecordStore): string[] => cache.read(UNSENT, v.array(v.string())) ?? [];

/** Comes before each load of the notices, which would otherwise bring these back as unread. */
export async function sendReadings({ cache, call }: Reader): Promise<void> {
  for (const id of unsentIn(cache)) {
    await call(workerApi.readNotice, { id }).catch((failure: CallFailure) => {
      // One that the server will never take must not keep the list from loading.
      if (failure.retryable && !failure.isServerFault) throw failure;
    });
    await cache.write(
      UNSENT,
      unsentIn(cache).filter((other) => other !== id),
    );
  }
}

export async function addReading(reader: Reader, noticeId: string): Promise<void> {
  await reader.cache.write(UNSENT, [...new Set(unsentIn(reader.cache)).add(noticeId)]);
  await sendReadings(reader).catch(() => undefined);
}
