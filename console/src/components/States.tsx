import { CallFailure } from '@hitohi/core/client/failure';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudAlert, Inbox, LoaderCircle, type LucideIcon, SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { refresh } from '../data/api';
import type { Pages } from '../data/usePages';
import { useCommonWords } from '../i18n/common';
import { Button } from './Button';

interface EmptyProps {
  icon?: LucideIcon | undefined;
  action?: ReactNode;
  /** One sentence that says what to do next. */
  children: string;
}

export function Empty({ icon: Icon = Inbox, action, children }: EmptyProps): ReactElement {
  return (
    <div
      role="status"
      className="flex flex-col items-center gap-3 py-8 text-center xs:px-4 xs:py-14"
    >
      <span className="grid size-11 place-items-center rounded-card bg-accent-tint text-accent">
        <Icon className="size-5" />
      </span>
      <p className="w-full max-w-md text-balance text-muted">{children}</p>
      {action}
    </div>
  );
}

export function Loading(): ReactElement {
  const t = useCommonWords();
  return (
    <div
      role="status"
      className="flex flex-col items-center gap-2 py-20 text-caption text-muted in-[form]:py-3"
    >
      <LoaderCircle className="size-6 animate-spin" />
      {t('loading')}
    </div>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'>;
  children: (data: Data) => ReactNode;
}

/** Draws an answer once it is there. A failed refresh leaves the last answer, and any open form. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const t = useCommonWords();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  if (query.error instanceof CallFailure && query.error.status === 404) {
    return <Empty icon={SearchX}>{query.error.message}</Empty>;
  }
  return (
    <Empty icon={CloudAlert} action={<Button onClick={() => void refresh()}>{t('retry')}</Button>}>
      {query.error.message}
    </Empty>
  );
}

interface PagedProps<Item> {
  pages: Pages<Item>;
  empty: string;
  emptyIcon?: LucideIcon;
  children: (items: Item[]) => ReactNode;
}

/** A list from `usePages`, in each of its states, with the button that reads on. */
export function Paged<Item>({ pages, empty, emptyIcon, children }: PagedProps<Item>): ReactElement {
  const t = useCommonWords();
  return (
    <>
      <Loaded query={pages}>
        {(items) => (items.length > 0 ? children(items) : <Empty icon={emptyIcon}>{empty}</Empty>)}
      </Loaded>
      {pages.hasNextPage && (
        <div className="flex flex-col items-center gap-2 py-2">
          {pages.isFetchNextPageError && (
            <p role="alert" className="text-center text-caption text-danger">
              {pages.error?.message}
            </p>
          )}
          <Button busy={pages.isFetchingNextPage} onClick={() => void pages.fetchNextPage()}>
            {t('showMore')}
          </Button>
        </div>
      )}
    </>
  );
}
