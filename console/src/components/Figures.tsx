import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

export function Figures({ children }: { children: ReactNode }): ReactElement {
  return <dl className="flex flex-wrap gap-2 *:grow *:basis-3/10 sm:*:basis-0">{children}</dl>;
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
    <div className="relative flex flex-col-reverse justify-end rounded-card border bg-surface p-3 transition-colors has-[a:hover]:border-muted">
      <dt className="text-caption text-muted">
        {to ? (
          <Link to={to} className="link after:absolute after:inset-0">
            {label}
          </Link>
        ) : (
          label
        )}
      </dt>
      <dd className={clsx('text-title font-bold sm:text-figure', alarming && 'text-danger')}>
        {value}
      </dd>
    </div>
  );
}
