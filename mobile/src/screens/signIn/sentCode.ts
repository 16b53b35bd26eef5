import type { Output } from '@hitohi/core/contract/route';
import type { WorkerApi } from '@hitohi/core/contract/worker';
import { RESEND_AFTER_SECONDS } from '@hitohi/core/contract/worker/auth';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

export interface SentCode {
  channel: Output<WorkerApi['requestCode']>['channel'] | 'unknown';
  identifier: string;
  sentAt: Date;
}

export function secondsUntilResend({ sentAt }: SentCode, now: Date): number {
  return Math.max(0, RESEND_AFTER_SECONDS - Math.max(0, differenceInSeconds(now, sentAt)));
}
