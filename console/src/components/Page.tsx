import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  subtitle: string;
  /** A search box and its companions. On a narrow window they get a line of their own. */
  filters?: ReactNode;
  /** Buttons, of which at most one is primary. */
  actions?: ReactNode;
  children: ReactNode;
}

/** On a phone, buttons that wrap to a line of their own fill it. */
function Actions({ children }: { children: ReactNode }): ReactNode {
  return (
    children && (
      <div className="flex grow flex-wrap items-center gap-2 max-sm:*:[button,fieldset]:grow">
        {children}
      </div>
    )
  );
}

export function Page({ title, subtitle, filters, actions, children }: PageProps): ReactElement {
  return (
    <div className="group/page flex flex-col gap-4">
      <title>{`${title} · Hitohi`}</title>
      {/* On a narrow window an open record takes the place of its list, and of the list's heading. */}
      <div className="flex flex-wrap items-center gap-2 max-lg:group-has-data-record/page:hidden">
        <div className="grow-999 pr-2">
          <h1 className="text-title font-bold">{title}</h1>
          <p className="text-caption text-muted max-sm:hidden">{subtitle}</p>
        </div>
        {filters && (
          <div className="flex flex-wrap gap-2 max-lg:order-last max-lg:w-full">{filters}</div>
        )}
        <Actions>{actions}</Actions>
      </div>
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
    <div className="flex flex-wrap items-center gap-x-4 gap-y-2">
      <div className="flex grow-999 flex-wrap items-center gap-x-2">{children}</div>
      <Actions>{actions}</Actions>
    </div>
  );
}
