import type { Notice } from '@hitohi/core/entities/notice';
import type { ToneName } from '@hitohi/core/theme';
import type { IconName } from './Icon';

export const NOTICE_LOOKS: Record<Notice['type'], { icon: IconName; tone?: ToneName }> = {
  hired: { icon: 'checkmark-circle', tone: 'emerald' },
  rejected: { icon: 'remove-circle', tone: 'slate' },
  pre_work_details: { icon: 'document-text' },
  job_changed: { icon: 'swap-horizontal' },
  job_cancelled: { icon: 'close-circle', tone: 'red' },
  report_reminder: { icon: 'alarm', tone: 'orange' },
  pay_update: { icon: 'wallet', tone: 'slate' },
  job_alert: { icon: 'flash', tone: 'sky' },
  other: { icon: 'notifications' },
};
