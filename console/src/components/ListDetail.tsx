import { clsx } from 'clsx';
import { ChevronLeft, type LucideIcon } from 'lucide-react';
import { Toolbar as Radix } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';
import { Link, type To, useLocation, useParams } from 'react-router';
import { useCommonWords } from '../i18n/common';
import { Toolbar } from './Page';
import { Empty } from './States';

/** The address of a record on this page, or of the list alone. It keeps the filters. */
export function useRecordAddress(): (id?: string) => To {
  const { pathname, search } = useLocation();
  const [, page] = pathname.split('/');
  return (id) => ({ pathname: id ? `/${page}/${encodeURIComponent(id)}` : `/${page}`, search });
}

interface ListDetailProps {
  filters: ReactNode;
  list: ReactNode;
  /** Draws the record that the address names. It starts afresh for each one. */
  detail: (id: string) => ReactNode;
  /** Shown while no record is open. */
  hint: string;
  hintIcon: LucideIcon;
}

/** A list beside its detail. A narrow window shows one at a time. */
export function ListDetail({
  filters,
  list,
  detail,
  hint,
  hintIcon,
}: ListDetailProps): ReactElement {
  const t = useCommonWords();
  const { id } = useParams();
  const addressOf = useRecordAddress();
  return (
    <div className="grid grid-cols-1 items-start gap-4 lg:grid-cols-[22.5rem_minmax(0,1fr)]">
      <div className={clsx('flex flex-col gap-2 lg:sticky lg:top-17', id && 'max-lg:hidden')}>
        <div className="flex flex-wrap gap-2">{filters}</div>
        <div className="-m-1 p-1 [scrollbar-width:thin] lg:max-h-[calc(100dvh-12.5rem)] lg:overflow-y-auto">
          {list}
        </div>
      </div>
      {id ? (
        <section key={id} data-record className="flex flex-col gap-4 rounded-card lg:border lg:p-4">
          <Link
            to={addressOf()}
            className="link -my-2 flex items-center gap-1 self-start py-2.5 lg:hidden"
          >
            <ChevronLeft className="size-4" />
            {t('backToList')}
          </Link>
          {detail(id)}
        </section>
      ) : (
        <div className="rounded-card border py-16 max-lg:hidden">
          <Empty icon={hintIcon}>{hint}</Empty>
        </div>
      )}
    </div>
  );
}

/** One tab stop, in which arrows move, so that Tab goes from a card straight to its record. */
export function ListCards({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Radix.Root orientation="vertical" loop={false}>
      <ul aria-label={label} className="flex flex-col gap-2">
        {children}
      </ul>
    </Radix.Root>
  );
}

interface ListCardProps {
  id: string;
  title: string;
  badge?: ReactNode;
  caption: ReactNode;
  /** At the far end of the caption's line. */
  aside?: ReactNode;
}

/** One row inside `ListCards`, which opens its record. */
export function ListCard({ id, title, badge, caption, aside }: ListCardProps): ReactElement {
  const isOpen = useParams().id === id;
  const addressOf = useRecordAddress();
  return (
    <li>
      <Radix.Link asChild>
        <Link
          to={addressOf(id)}
          aria-current={isOpen}
          className={clsx(
            'flex flex-col gap-0.5 rounded-card border p-3 transition-colors',
            isOpen ? 'border-accent bg-accent-tint' : 'bg-surface hover:border-muted',
          )}
        >
          <span className="flex items-start justify-between gap-x-2 max-xs:flex-col">
            <span className="line-clamp-2 flex-1 font-bold wrap-anywhere">{title}</span>
            {badge}
          </span>
          <span className="flex justify-between gap-x-2 text-caption text-muted max-xs:flex-col">
            <span className="lg:truncate">{caption}</span>
            <span className="shrink-0">{aside}</span>
          </span>
        </Link>
      </Radix.Link>
    </li>
  );
}

interface DetailHeadingProps {
  title: string;
  badges?: ReactNode;
  caption: ReactNode;
  actions?: ReactNode;
}

export function DetailHeading({
  title,
  badges,
  caption,
  actions,
}: DetailHeadingProps): ReactElement {
  return (
    <Toolbar actions={actions}>
      <div>
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1 pb-0.5">
          <h2 className="text-title font-bold">{title}</h2>
          {badges}
        </div>
        <p className="text-caption text-muted">{caption}</p>
      </div>
    </Toolbar>
  );
}
