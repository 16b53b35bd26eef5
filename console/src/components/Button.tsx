import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

const BOX = 'min-h-9.5 rounded-control border px-2.5 py-1 font-bold min-[22rem]:px-3.5';
const FILLED = `${BOX} border-transparent enabled:hover:brightness-110`;
const TEXT = 'min-h-6 rounded-badge text-start enabled:hover:underline';

const LOOKS = {
  primary: `${FILLED} bg-accent text-on-accent`,
  destructive: `${FILLED} bg-danger text-on-danger`,
  secondary: `${BOX} bg-page text-accent enabled:hover:bg-accent-tint`,
  danger: `${BOX} bg-page text-danger enabled:hover:bg-red-fill`,
  /** These two sit in a table's row or a sentence. */
  link: `${TEXT} text-accent`,
  dangerLink: `${TEXT} text-danger`,
};

export interface ButtonProps extends ComponentProps<'button'> {
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  look = 'secondary',
  icon,
  busy = false,
  className,
  children,
  onClick,
  ...button
}: ButtonProps): ReactElement {
  const Icon = busy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      // A busy button is not `disabled`, which would take the keyboard's focus away from it.
      aria-disabled={busy || undefined}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      className={clsx(
        'inline-flex max-w-full shrink-0 items-center justify-center gap-1.5 transition enabled:active:opacity-75 disabled:opacity-45 pointer-coarse:min-h-11 pointer-coarse:min-w-11',
        LOOKS[look],
        className,
      )}
      {...button}
    >
      {Icon && <Icon className={clsx('size-4 shrink-0', busy && 'animate-spin')} />}
      {children}
    </button>
  );
}
