import type { ReactElement, ReactNode } from 'react';

export function Facts({ children }: { children: ReactNode }): ReactElement {
  return <dl className="divide-y">{children}</dl>;
}

/** One labelled row inside `Facts`. With nothing to show, it shows a dash. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <div className="grid items-baseline gap-x-4 py-2.5 sm:grid-cols-[10rem_minmax(0,1fr)]">
      <dt className="text-caption text-muted">{label}</dt>
      <dd className="whitespace-pre-line empty:before:text-muted empty:before:content-['—']">
        {children}
      </dd>
    </div>
  );
}
