import type { Log } from '../log';

export interface Loop {
  /** Runs the step now, or straight after the one that is running. */
  wake: () => void;
  /** Resolves once the step that is running has finished. */
  stop: () => Promise<void>;
}

interface Schedule {
  name: string;
  everyMs: number;
  log: Log;
}

/** Resolves true when more work is waiting, which skips the pause. */
type Step = (stopping: AbortSignal) => Promise<boolean | void>;

/** Repeats a step, one run at a time. A run of failures is logged once, and so is its end. */
export function startLoop({ name, everyMs, log }: Schedule, step: Step): Loop {
  const stopping = new AbortController();
  let woken = false;
  let failing = false;
  let endPause: (() => void) | undefined;

  async function runStep(): Promise<boolean | void> {
    try {
      const hasMore = await step(stopping.signal);
      if (failing) log.info(`${name} recovered`);
      failing = false;
      return hasMore;
    } catch (error) {
      if (!failing) log.error({ err: error }, `${name} failed`);
      failing = true;
    }
  }

  async function pause(): Promise<void> {
    const timer = setTimeout(() => endPause?.(), everyMs);
    await new Promise<void>((resolve) => (endPause = resolve));
    clearTimeout(timer);
  }

  async function run(): Promise<void> {
    while (!stopping.signal.aborted) {
      woken = false;
      const hasMore = await runStep();
      if (!hasMore && !woken) await pause();
    }
  }

  function wake(): void {
    woken = true;
    endPause?.();
  }

  const finished = run();
  return {
    wake,
    stop() {
      stopping.abort();
      wake();
      return finished;
    },
  };
}
