import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { REPOSITORY } from './tools';

const GRACE_MS = 5000;

export interface Command {
  name: string;
  folder: string;
  args: string[];
  env?: Record<string, string>;
  /** Only its errors are shown, if left out. */
  stdio?: StdioOptions;
}

const running = new Set<ChildProcess>();
let stopping = false;

/** Ends every child and then this process. */
export async function stopEverything(exitCode: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  setTimeout(() => running.forEach((child) => child.kill('SIGKILL')), GRACE_MS);
  running.forEach((child) => child.kill());
  await Promise.all([...running].map((child) => once(child, 'exit')));
  process.exit(exitCode);
}

/** Runs Node for as long as this process lives. If it ends by itself, so does everything else. */
export function keepRunning({ name, folder, args, env, stdio }: Command): void {
  if (stopping) return;
  const child = spawn(process.execPath, args, {
    cwd: join(REPOSITORY, folder),
    env: { ...process.env, ...env },
    stdio: stdio ?? ['pipe', 'ignore', 'inherit'],
  });
  running.add(child);
  child.once('exit', (code) => {
    running.delete(child);
    if (code && !stopping) console.error(`${name} has stopped, so the rest stops too.`);
    void stopEverything(code ?? 0);
  });
}

export function stopOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopEverything(0));
  }
  process.once('exit', () => running.forEach((child) => child.kill()));

  // A signal sent to npm alone ends only the shell between it and this process.
  const shell = process.ppid;
  setInterval(() => {
    if (process.ppid !== shell) void stopEverything(0);
  }, 500);
}
