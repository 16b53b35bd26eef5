import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  subtitle: string;
  /** Buttons, of which at most one is primary. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps): ReactElement {
  // On a narrow window an open record takes the place of its list, and of the list's buttons.
  const buttons = actions && (
    <div className="contents max-lg:group-has-data-record/page:hidden">{actions}</div>
  );
  return (
    <div className="group/page flex flex-col gap-4">
      <title>{`${title} · Hitohi`}</title>
      <Toolbar actions={buttons}>
        <div className="min-w-0">
          <h1 className="text-title font-bold">{title}</h1>
          <p className="text-caption text-muted">{subtitle}</p>
        </div>
      </Toolbar>
      {children}
    </div>
  );
}

/** A heading or filters, with buttons at the far end. It wraps where there is no room. */
export function Toolbar({
  actions,
  children,
}: Pick<PageProps, 'actions' | 'children'>): ReactElement {
  return (
    <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-2">
      <div className="flex min-w-0 grow flex-wrap items-center gap-2">{children}</div>
      {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
    </div>
  );
}
