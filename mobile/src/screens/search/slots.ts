import type { JobSummary } from '@hitohi/core/entities/job';
import { slotsLeft } from '@hitohi/core/rules/posting';

const FEW_SLOTS = 2;

/** Whether the slots left are worth the worker's attention. */
export function isNearlyFull(job: JobSummary): boolean {
  return slotsLeft(job) <= FEW_SLOTS;
}
