import type { DayMark } from './enums';

export const TONES = ['sky', 'emerald', 'orange', 'red', 'slate'] as const;
export type ToneName = (typeof TONES)[number];

export interface Colours {
  page: string;
  surface: string;
  border: string;
  text: string;
  muted: string;
  /** Links, icons, large figures and filled buttons. */
  accent: string;
  onAccent: string;
  /** Icon tiles and whatever is selected. */
  accentTint: string;
  danger: string;
  onDanger: string;
  /** The offline banner and toasts. */
  inverse: string;
  onInverse: string;
  backdrop: string;
  tones: Record<ToneName, { text: string; border: string; fill: string }>;
  dots: Record<DayMark, string>;
}

/** One set of colours for the phone and the console. All text keeps a contrast of 4.5. */
export const COLOURS: Record<'light' | 'dark', Colours> = {
  light: {
    page: '#ffffff',
    surface: '#f6f7f9',
    border: '#dfe3ea',
    text: '#16181d',
    muted: '#616a7d',
    accent: '#2f5cd8',
    onAccent: '#ffffff',
    accentTint: '#e8eefc',
    danger: '#b91c1c',
    onDanger: '#ffffff',
    inverse: '#334155',
    onInverse: '#ffffff',
    backdrop: 'rgba(0, 0, 0, 0.45)',
    tones: {
      sky: { text: '#075985', border: '#7dd3fc', fill: '#e0f2fe' },
      emerald: { text: '#065f46', border: '#6ee7b7', fill: '#d1fae5' },
      orange: { text: '#9a3412', border: '#fdba74', fill: '#ffedd5' },
      red: { text: '#991b1b', border: '#fca5a5', fill: '#fee2e2' },
      slate: { text: '#334155', border: '#dfe3ea', fill: '#f1f5f9' },
    },
    dots: { applied: '#2563eb', hired: '#16a34a', report_pending: '#ea580c', completed: '#868fa1' },
  },
  dark: {
    page: '#0b0d12',
    surface: '#151922',
    border: '#2c3444',
    text: '#f3f4f6',
    muted: '#9ca3af',
    accent: '#7d9fff',
    onAccent: '#0b0d12',
    accentTint: '#1a2547',
    danger: '#fca5a5',
    onDanger: '#0b0d12',
    inverse: '#3b4860',
    onInverse: '#ffffff',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    tones: {
      sky: { text: '#7dd3fc', border: '#0369a1', fill: '#082f49' },
      emerald: { text: '#6ee7b7', border: '#065f46', fill: '#052e16' },
      orange: { text: '#fdba74', border: '#9a3412', fill: '#431407' },
      red: { text: '#fca5a5', border: '#991b1b', fill: '#450a0a' },
      slate: { text: '#d1d5db', border: '#374151', fill: '#1f2937' },
    },
    dots: { applied: '#60a5fa', hired: '#4ade80', report_pending: '#fb923c', completed: '#868fa1' },
  },
};

/** The mark: a half sun over one stroke, the same in both schemes. */
export const BRAND = { sky: '#2f5cd8', sun: '#fdba74', horizon: '#ffffff' } as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const RADIUS = { badge: 6, control: 10, card: 12, sheet: 18, pill: 999 } as const;

export const TYPE_SCALE = {
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 22 },
  heading: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 21, lineHeight: 29 },
  figure: { fontSize: 26, lineHeight: 34 },
  display: { fontSize: 32, lineHeight: 42 },
} as const;

/** The least height and width of anything that can be tapped, in points. */
export const TOUCH_TARGET = 44;
