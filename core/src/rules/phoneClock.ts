import type { Step } from '../entities/report';
import type { Moment } from '../time/japan';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** `sentAt` is by the phone's clock, and `receivedAt` by the server's. */
export interface Receipt {
  sentAt: string | null;
  receivedAt: string;
}

export type ReceivedStep = Step & Receipt;

/** `sentAt` is stamped as the request leaves, so time spent offline does not count as error. */
export function isClockWrong(sentAt: Moment | null, receivedAt: Moment): boolean {
  if (sentAt === null) return false;
  return Math.abs(new Date(sentAt).getTime() - new Date(receivedAt).getTime()) > CLOCK_TOLERANCE_MS;
}

/**
 * When a tap really happened, or null if the phone's clock was right. A tap that came without
 * `sentAt` can only show that it was fast.
 */
export function trueTimeOf({ at, sentAt, receivedAt }: ReceivedStep): string | null {
  const claimed = sentAt ?? (at > receivedAt ? at : receivedAt);
  if (!isClockWrong(claimed, receivedAt)) return null;
  const waitedMs = Math.max(0, Date.parse(claimed) - Date.parse(at));
  return new Date(Date.parse(receivedAt) - waitedMs).toISOString();
}

export function atTrueTimes(steps: readonly ReceivedStep[]): Step[] {
  return steps.map((tap) => ({ ...tap, at: trueTimeOf(tap) ?? tap.at }));
}
