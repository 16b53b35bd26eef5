import type { ToneName } from '@hitohi/core/theme';

/** Written out, because Tailwind makes only the classes that it finds whole in the source. */
export const TONE_CLASSES: Record<ToneName, string> = {
  sky: 'border-sky-border bg-sky-fill text-sky-text',
  emerald: 'border-emerald-border bg-emerald-fill text-emerald-text',
  orange: 'border-orange-border bg-orange-fill text-orange-text',
  red: 'border-red-border bg-red-fill text-red-text',
  slate: 'border-slate-border bg-slate-fill text-slate-text',
};
