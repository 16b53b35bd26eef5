import { backoffMs } from '@hitohi/core/client/backoff';
import type { Call } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataParts } from '../parts';
import type { Shelf } from '../storage';
import { type QueueEntry, QueueItem, refusedReport } from './queueItem';

export interface ReportQueue {
  /** In the order in which they were made. An item leaves once the server has it. */
  store: StoreApi<{ items: QueueItem[] }>;
  /** Stamps a tap or a report with the time, stores it, and only then starts to send it. */
  add: (applicationId: string, entry: QueueEntry) => Promise<void>;
  /** Forgets an item that the server refused. */
  dismiss: (itemId: string) => Promise<void>;
  /** Sends what is waiting, until nothing is or the server cannot be reached. */
  flush: () => Promise<void>;
  stop: () => void;
}

export function createReportQueue(
  shelf: Shelf,
  call: Call,
  { newId, now, after }: Pick<DataParts, 'newId' | 'now' | 'after'>,
): ReportQueue {
  const store = createStore(() => ({
    items: shelf
      .names()
      .flatMap((name) => shelf.read(name, QueueItem) ?? [])
      .sort((first, second) => first.order - second.order),
  }));
  const items = (): QueueItem[] => store.getState().items;
  const nextToSend = (): QueueItem | undefined => items().find(({ refusal }) => refusal === null);

  let writing: Promise<unknown> = Promise.resolve();
  let flushing: Promise<void> | null = null;
  let cancelRetry: (() => void) | undefined;
  let failures = 0;
  let stopped = false;

  async function save(item: QueueItem): Promise<void> {
    const unsaved = !(await shelf.write(item.id, { ...item, unsaved: false }));
    store.setState({
      items: items().map((other) => (other.id === item.id ? { ...item, unsaved } : other)),
    });
  }

  async function remove(itemId: string): Promise<void> {
    store.setState({ items: items().filter(({ id }) => id !== itemId) });
    await shelf.remove(itemId);
  }

  function send({ id, applicationId, at, entry }: QueueItem): Promise<unknown> {
    const stamps = { id: applicationId, at, sentAt: now().toISOString() };
    const options = { idempotencyKey: id };
    return 'step' in entry
      ? call(workerApi.recordStep, { ...stamps, ...entry }, options)
      : call(workerApi.submitReport, { ...stamps, ...entry, confirmed: true }, options);
  }

  async function sendInOrder(): Promise<void> {
    for (let item = nextToSend(); item && !stopped; item = nextToSend()) {
      await writing;
      try {
        await send(item);
        await remove(item.id);
        failures = 0;
      } catch (failure) {
        if (!(failure instanceof CallFailure)) throw failure;
        if (stopped || failure.status === 401) return;
        if (failure.retryable) {
          const wait = Math.max(backoffMs(failures++), (failure.retryAfter ?? 0) * 1000);
          cancelRetry = after(wait, () => void flush());
          return;
        }
        await save({ ...item, refusal: Object.values(failure.fields)[0] ?? failure.message });
      }
    }
  }

  function flush(): Promise<void> {
    if (flushing || !nextToSend()) return flushing ?? Promise.resolve();
    cancelRetry?.();
    flushing = sendInOrder().finally(() => (flushing = null));
    return flushing;
  }

  return {
    store,
    flush,
    dismiss: remove,
    async add(applicationId, entry) {
      const order = (items().at(-1)?.order ?? 0) + 1;
      const at = now().toISOString();
      const item = { id: newId(), order, applicationId, at, entry, refusal: null, unsaved: false };
      store.setState({ items: [...items(), item] });
      writing = Promise.all([writing, save(item)]);
      await writing;
      const replaced = 'step' in entry ? undefined : refusedReport(applicationId, items());
      if (replaced) await remove(replaced.id);
      void flush();
    },
    stop() {
      stopped = true;
      cancelRetry?.();
    },
  };
}
