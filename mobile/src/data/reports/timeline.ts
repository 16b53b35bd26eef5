import type { Application } from '@hitohi/core/entities/application';
import type { QueueEntry, QueueItem } from './queueItem';

export interface TimelineEvent {
  key: string;
  at: string;
  entry: QueueEntry;
  /** Null once the server has it. */
  queued: QueueItem | null;
}

/** The taps in order and then the report, from an application that has the queue laid over it. */
export function timelineOf(
  { id, steps, report }: Application,
  items: readonly QueueItem[],
): TimelineEvent[] {
  const events = new Map<string, TimelineEvent>();
  const put = (at: string, entry: QueueEntry, queued: QueueItem | null = null): void => {
    const reportKey = queued?.refusal ? queued.id : 'report';
    const key = 'step' in entry ? entry.step + at : reportKey;
    events.set(key, { key, at, entry, queued });
  };

  for (const { at, ...entry } of steps) put(at, entry);
  if (report) put(report.submittedAt, report);
  for (const item of items) if (item.applicationId === id) put(item.at, item.entry, item);

  const place = ({ at, entry }: TimelineEvent): string => `${Number(!('step' in entry))}${at}`;
  return [...events.values()].sort((first, second) => (place(first) < place(second) ? -1 : 1));
}
