import { Worker } from '@hitohi/core/entities/worker';
import * as v from 'valibot';
import type { WorkerRow } from '../db/schema/workers';

export function toWorker(row: WorkerRow): Worker {
  return v.parse(Worker, { ...row, mutedNotices: row.mutedNotices ?? [] });
}
