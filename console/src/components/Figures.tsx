import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

export function Figures({ children }: { children: ReactNode }): ReactElement {
  return <dl className="grid grid-cols-[repeat(auto-fit,minmax(5.5rem,1fr))] gap-2">{children}</dl>;
}

interface FigureProps {
  label: string;
  value: ReactNode;
  /** Needs someone's attention. */
  alarming?: boolean;
}

/** One card inside `Figures`. */
export function Figure({ label, value, alarming = false }: FigureProps): ReactElement {
  return (
    <div className="flex flex-col-reverse justify-end rounded-card border bg-surface p-3">
      <dt className="text-caption text-muted [word-break:auto-phrase]">{label}</dt>
      <dd className={clsx('text-title font-bold sm:text-figure', alarming && 'text-danger')}>
        {value}
      </dd>
    </div>
  );
}
