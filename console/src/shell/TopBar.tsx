import { consoleApi } from '@hitohi/core/contract/console';
import { MAX_WAITING_COUNT } from '@hitohi/core/contract/console/overview';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { Badge } from '../components/Badge';
import { useRead } from '../data/useRead';
import mark from '../mark.svg';
import { AccountMenu } from './AccountMenu';
import { useWords } from './wording';

const PAGES = [
  'today',
  'postings',
  'applications',
  'reports',
  'pay',
  'workers',
  'sites',
  'settings',
] as const;
type PageName = (typeof PAGES)[number];

function revealIfCurrent(link: HTMLAnchorElement | null): void {
  const bar = link?.parentElement;
  if (!link?.ariaCurrent || !bar) return;
  bar.scrollTo({ left: link.offsetLeft - (bar.clientWidth - link.offsetWidth) / 2 });
}

function PageTab({
  page,
  waiting = 0,
}: {
  page: PageName;
  waiting: number | undefined;
}): ReactElement {
  const t = useWords();
  return (
    <NavLink
      ref={revealIfCurrent}
      to={`/${page}`}
      className="flex min-h-8 shrink-0 items-center gap-1.5 rounded-control px-3 text-muted -outline-offset-2 hover:text-text aria-[current=page]:bg-surface aria-[current=page]:font-bold aria-[current=page]:text-text pointer-coarse:min-h-11"
    >
      {t(page)}
      {waiting > 0 && (
        <Badge tone={page === 'reports' ? 'orange' : 'sky'}>
          {waiting < MAX_WAITING_COUNT ? waiting : `${MAX_WAITING_COUNT - 1}+`}
          <span className="sr-only"> {t('waiting')}</span>
        </Badge>
      )}
    </NavLink>
  );
}

export function TopBar(): ReactElement {
  const t = useWords();
  const counts: Partial<Record<PageName, number>> = useRead(consoleApi.countWaiting, {}).data ?? {};
  return (
    <div className="flex flex-wrap items-center justify-between gap-x-6 border-b bg-page pr-2 pl-4 sm:pl-6 lg:h-13">
      <a href="#page" className="link sr-only focus:not-sr-only">
        {t('skipToPage')}
      </a>
      <span className="flex shrink-0 items-center gap-2.5 text-heading font-bold">
        <img src={mark} alt="" className="size-6.5" />
        Hitohi
      </span>
      <nav
        aria-label={t('pages')}
        className="relative flex gap-1 overflow-x-auto [scrollbar-width:thin] max-lg:order-last max-lg:w-full max-lg:pb-2 lg:flex-1"
      >
        {PAGES.map((page) => (
          <PageTab key={page} page={page} waiting={counts[page]} />
        ))}
      </nav>
      <AccountMenu />
    </div>
  );
}
