import type { ToneName } from '@hitohi/core/theme';
import type { StatusLabel } from '@hitohi/core/wording/labels';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { TONE_CLASSES } from './tones';

export function Badge({ tone, children }: { tone: ToneName; children: ReactNode }): ReactElement {
  return (
    <span
      className={clsx(
        'inline-block w-max max-w-full shrink-0 rounded-badge border px-2 py-px text-caption font-normal',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}

/** One of core's labels, such as `PAY_STATUS_LABELS[status]`. */
export function StatusBadge({ label }: { label: StatusLabel }): ReactElement {
  return <Badge tone={label.tone}>{label[useLanguage()]}</Badge>;
}
