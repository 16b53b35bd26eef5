import type { After } from '../client/backoff';

export interface ManualTimers {
  after: After;
  /** Moves time on, and runs each task that falls due on the way. */
  pass: (ms: number) => void;
  /** The time left until each task, soonest first. */
  waits: () => number[];
}

export function manualTimers(): ManualTimers {
  const tasks = new Set<{ due: number; run: () => void }>();
  const soonestFirst = (): { due: number; run: () => void }[] =>
    [...tasks].sort((first, second) => first.due - second.due);
  let elapsed = 0;

  return {
    after(delayMs, run) {
      const task = { due: elapsed + delayMs, run };
      tasks.add(task);
      return () => void tasks.delete(task);
    },
    pass(ms) {
      const until = elapsed + ms;
      for (let [next] = soonestFirst(); next && next.due <= until; [next] = soonestFirst()) {
        tasks.delete(next);
        elapsed = next.due;
        next.run();
      }
      elapsed = until;
    },
    waits: () => soonestFirst().map(({ due }) => due - elapsed),
  };
}
