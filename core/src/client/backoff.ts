const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Runs a task once after a delay. The function that it gives back cancels the task. */
export type After = (delayMs: number, task: () => void) => () => void;

export const afterDelay: After = (delayMs, task) => {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
};

/** Doubles with each failure. Half of it is left to chance, so that phones do not return as one. */
export function backoffMs(earlierFailures: number, chance = Math.random()): number {
  const most = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** earlierFailures);
  return (most * (1 + chance)) / 2;
}
