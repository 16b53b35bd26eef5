import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

export function Figures({ children }: { children: ReactNode }): ReactElement {
  return <dl className="flex flex-wrap gap-1.5 *:grow sm:gap-2 sm:*:basis-0">{children}</dl>;
}

interface FigureProps {
  label: string;
  value: ReactNode;
  /** Needs someone's attention. */
  alarming?: boolean;
  /** The page that lists what is counted. */
  to?: string | undefined;
}

/** One card inside `Figures`. */
export function Figure({ label, value, alarming = false, to }: FigureProps): ReactElement {
  return (
    <div className="relative flex flex-row-reverse items-baseline justify-end gap-x-1.5 rounded-card border bg-surface px-2.5 py-1.5 transition-colors has-[a:hover]:border-muted sm:flex-col-reverse sm:p-3">
      <dt className="text-caption text-muted">
        {to ? (
          <Link to={to} className="link after:absolute after:inset-x-0 after:-inset-y-1">
            {label}
          </Link>
        ) : (
          label
        )}
      </dt>
      <dd
        className={clsx(
          'shrink-0 text-heading font-bold sm:text-figure',
          alarming && 'text-danger',
        )}
      >
        {value}
      </dd>
    </div>
  );
}
