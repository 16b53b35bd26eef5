/** Imports and exports run on a thread with its own connections, so searches never wait for them. */
import { Worker, type WorkerOptions } from 'node:worker_threads';
import type { ImportProgress, ImportReport } from '@hitohi/core/contract/console/sheets';
import { objection, type Objection } from '@hitohi/core/rules/objection';
import { limitAsync } from 'es-toolkit';
import { errorCodeOf } from '../../db/errors';
import { Refusal } from '../../refusal';
import type { ConsoleUnit } from '../unit';
import type { ExportRequest } from './exporting/service';
import type { SheetFile } from './files/writing';
import type { ImportRequest, OnProgress } from './importing/service';

/** On whose behalf, when, and on which database the work is done. */
export interface ThreadContext extends Pick<ConsoleUnit, 'actor' | 'language' | 'now'> {
  databaseUrl: string;
}

export type ThreadData = ThreadContext &
  ({ toImport: ImportRequest } | { toExport: ExportRequest });

export type ThreadMessage<Result> =
  { progress: ImportProgress } | { result: Result } | { status: number; objection: Objection };

interface Watchers {
  onProgress?: OnProgress;
  /** Stops the thread, which rolls back whatever it has not committed. */
  signal?: AbortSignal;
}

const THREADS_AT_ONCE = 2;
const MEMORY = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 };

export const STOPPED = objection(
  'unavailable',
  'The server could not finish this. Try again in a moment.',
  '処理を完了できませんでした。少し待ってからもう一度お試しください。',
);
const OUT_OF_MEMORY = objection(
  'too_large',
  'This is too much to handle at once. Split it into smaller files or shorter periods.',
  'データが大きすぎるため処理できません。ファイルや期間を分けてください。',
);

/** The built entry lies beside the bundle. From source, a thread must load tsx for itself. */
function startThread(options: WorkerOptions): Worker {
  const here = import.meta.url;
  if (!here.endsWith('.ts')) return new Worker(new URL('sheetThread.js', here), options);
  const load = `tsImport('../../entries/sheetThread.ts', ${JSON.stringify(here)})`;
  return new Worker(`import('tsx/esm/api').then(({ tsImport }) => ${load})`, {
    ...options,
    eval: true,
  });
}

function resultOf<Result>(thread: Worker, onProgress?: OnProgress): Promise<Result> {
  return new Promise((resolve, reject) => {
    thread.on('message', (message: ThreadMessage<Result>) => {
      if ('progress' in message) onProgress?.(message.progress);
      else if ('result' in message) resolve(message.result);
      else reject(new Refusal(message.status, message.objection));
    });
    thread.on('error', (error: Error) => {
      const isTooLarge = errorCodeOf(error) === 'ERR_WORKER_OUT_OF_MEMORY';
      reject(isTooLarge ? new Refusal(413, OUT_OF_MEMORY) : error);
    });
    thread.on('exit', () => reject(new Refusal(503, STOPPED)));
  });
}

async function runThread<Result>(
  workerData: ThreadData,
  { onProgress, signal }: Watchers,
): Promise<Result> {
  if (signal?.aborted) throw new Refusal(503, STOPPED);
  const thread = startThread({ workerData, resourceLimits: MEMORY });
  signal?.addEventListener('abort', () => void thread.terminate());
  return resultOf(thread, onProgress);
}

const runInTurn = limitAsync(runThread, THREADS_AT_ONCE);

export function importOnThread(
  context: ThreadContext,
  toImport: ImportRequest,
  watchers: Watchers,
): Promise<ImportReport> {
  return runInTurn({ ...context, toImport }, watchers);
}

export function exportOnThread(
  context: ThreadContext,
  toExport: ExportRequest,
  signal: AbortSignal,
): Promise<SheetFile> {
  return runInTurn({ ...context, toExport }, { signal });
}
