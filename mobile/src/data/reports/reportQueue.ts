import { backoffMs } from '@hitohi/core/client/backoff';
import type { Call } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import { workerApi } from '@hitohi/core/contract/worker';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataParts } from '../parts';
import type { RecordStore } from '../storage';
import {
  isCorrected,
  isReport,
  isUnsent,
  type QueueEntry,
  QueueItem,
  refusedReport,
} from './queueItem';

export interface ReportQueue {
  /** In the order in which they were made. An item leaves once the server has it. */
  store: StoreApi<{ items: QueueItem[] }>;
  /** Stamps a tap or a report with the time, stores it, and only then starts to send it. */
  add: (applicationId: string, entry: QueueEntry) => Promise<void>;
  /** Forgets an item that the server refused. */
  dismiss: (itemId: string) => Promise<void>;
  /** Tries all that is waiting, and sets a timer for whatever does not get through. */
  flush: () => Promise<void>;
  stop: () => void;
}

const TRIES_BEFORE_PASSING = 3;

/** An item that did not get through, and will be tried again. */
interface Setback {
  item: QueueItem;
  failure: CallFailure;
  tries: number;
}

/**
 * A job's items go in order, and wait for no other job's. Only the report, which is someone's pay,
 * passes a tap that the server keeps breaking on: the server still takes the tap afterwards.
 */
function holdsBack({ item, failure, tries }: Setback, other: QueueItem): boolean {
  const isStuckTap = !isReport(item) && failure.isServerFault && tries >= TRIES_BEFORE_PASSING;
  return item.applicationId === other.applicationId && !(isStuckTap && isReport(other));
}

export function createReportQueue(
  records: RecordStore,
  call: Call,
  { newId, now, after }: Pick<DataParts, 'newId' | 'now' | 'after'>,
): ReportQueue {
  const store = createStore(() => ({
    items: records
      .names()
      .flatMap((name) => records.read(name, QueueItem) ?? [])
      .sort((first, second) => first.order - second.order),
  }));
  const items = (): QueueItem[] => store.getState().items;
  // An item from an earlier run of the app may have been sent in that run.
  const triesById = new Map(items().map(({ id }) => [id, 1]));

  let writing: Promise<unknown> = Promise.resolve();
  let flushing: Promise<void> | null = null;
  let cancelRetry: (() => void) | undefined;
  let failures = 0;
  let stopped = false;

  async function save(item: QueueItem): Promise<void> {
    const unsaved = !(await records.write(item.id, { ...item, unsaved: false }));
    store.setState({
      items: items().map((other) => (other.id === item.id ? { ...item, unsaved } : other)),
    });
  }

  async function remove(itemId: string): Promise<void> {
    store.setState({ items: items().filter(({ id }) => id !== itemId) });
    await records.remove(itemId);
  }

  function send({ id, applicationId, at, entry }: QueueItem, isRetry: boolean): Promise<unknown> {
    const stamps = { id: applicationId, at, sentAt: now().toISOString() };
    const options = { idempotencyKey: id, isRetry };
    return 'step' in entry
      ? call(workerApi.recordStep, { ...stamps, ...entry }, options)
      : call(workerApi.submitReport, { ...stamps, ...entry, confirmed: true }, options);
  }

  async function deliver(item: QueueItem): Promise<Setback | null> {
    const tries = (triesById.get(item.id) ?? 0) + 1;
    triesById.set(item.id, tries);
    try {
      await send(item, tries > 1);
      await remove(item.id);
      failures = 0;
    } catch (failure) {
      if (!(failure instanceof CallFailure)) throw failure;
      const isRefused = !failure.retryable && failure.status !== 401;
      const refusal = Object.values(failure.fields)[0] ?? failure.message;
      if ((isRefused || failure.isServerFault) && isCorrected(item, items())) await remove(item.id);
      else if (isRefused) await save({ ...item, refusal });
      else return { item, failure, tries };
    }
    return null;
  }

  async function sendInOrder(): Promise<void> {
    const setbacks: Setback[] = [];
    const isDue = (item: QueueItem): boolean =>
      isUnsent(item) && !setbacks.some((setback) => holdsBack(setback, item));

    for (let item = items().find(isDue); item && !stopped; item = items().find(isDue)) {
      await writing;
      const setback = await deliver(item);
      if (setback) setbacks.push(setback);
    }
    if (stopped || setbacks.length === 0) return;

    const askedWaits = setbacks.map(({ failure }) => (failure.retryAfter ?? 0) * 1000);
    cancelRetry = after(Math.max(backoffMs(failures++), ...askedWaits), () => void flush());
  }

  function flush(): Promise<void> {
    if (flushing || !items().some(isUnsent)) return flushing ?? Promise.resolve();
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
      const replaced = isReport(item) && refusedReport(applicationId, items());
      if (replaced) await remove(replaced.id);
      void flush();
    },
    stop() {
      stopped = true;
      cancelRetry?.();
    },
  };
}
