import type { ToneName } from '@hitohi/core/theme';
import { clsx } from 'clsx';
import { CircleAlert, Info } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { TONE_CLASSES } from './tones';

interface BannerProps {
  tone: ToneName;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, action, children }: BannerProps): ReactElement {
  const Icon = tone === 'red' || tone === 'orange' ? CircleAlert : Info;
  return (
    <div
      role={tone === 'red' ? 'alert' : 'status'}
      className={clsx(
        'flex flex-wrap items-center gap-2 rounded-control border px-3 py-2',
        TONE_CLASSES[tone],
      )}
    >
      <div className="flex flex-1 basis-[14rem] gap-2">
        <Icon className="h-lh w-4 shrink-0" />
        <div>{children}</div>
      </div>
      {action}
    </div>
  );
}
