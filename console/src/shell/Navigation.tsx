import { consoleApi } from '@hitohi/core/contract/console';
import { MAX_WAITING_COUNT } from '@hitohi/core/contract/console/overview';
import {
  BriefcaseBusiness,
  CalendarCheck,
  ClipboardCheck,
  Inbox,
  MapPin,
  MenuIcon,
  Settings,
  UsersRound,
  Wallet,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink, useMatch, useNavigate } from 'react-router';
import { Badge } from '../components/Badge';
import { Menu, MenuItem } from '../components/Menu';
import { useRead } from '../data/useRead';
import { useWords } from './wording';

const PAGES = [
  { page: 'today', icon: CalendarCheck },
  { page: 'postings', icon: BriefcaseBusiness },
  { page: 'applications', icon: Inbox },
  { page: 'reports', icon: ClipboardCheck },
  { page: 'pay', icon: Wallet },
  { page: 'workers', icon: UsersRound },
  { page: 'sites', icon: MapPin },
  { page: 'settings', icon: Settings },
] as const;

type PageName = (typeof PAGES)[number]['page'];
type Counts = Partial<Record<PageName, number>>;

function PageLabel({ page, counts }: { page: PageName; counts: Counts }): ReactElement {
  const t = useWords();
  const waiting = counts[page] ?? 0;
  return (
    <>
      {t(page)}
      {waiting > 0 && (
        <Badge tone={page === 'reports' ? 'orange' : 'sky'}>
          {waiting < MAX_WAITING_COUNT ? waiting : `${MAX_WAITING_COUNT - 1}+`}
          <span className="sr-only"> {t('waiting')}</span>
        </Badge>
      )}
    </>
  );
}

function PageTabs({ counts }: { counts: Counts }): ReactElement {
  return (
    <div className="flex flex-wrap max-lg:hidden xl:gap-x-1">
      {PAGES.map(({ page }) => (
        <NavLink
          key={page}
          to={`/${page}`}
          className="flex min-h-8 items-center gap-1.5 rounded-control px-2.5 text-muted -outline-offset-2 hover:text-text aria-[current=page]:bg-surface aria-[current=page]:font-bold aria-[current=page]:text-text xl:px-3 pointer-coarse:min-h-11"
        >
          <PageLabel page={page} counts={counts} />
        </NavLink>
      ))}
    </div>
  );
}

function PageMenu({ counts }: { counts: Counts }): ReactElement {
  const t = useWords();
  const navigate = useNavigate();
  const current = useMatch('/:page/*')?.params.page;
  const trigger = (
    <button className="ml-auto flex min-h-11 items-center gap-2 rounded-control px-3 font-bold -outline-offset-2 hover:bg-surface aria-expanded:bg-surface lg:hidden">
      <MenuIcon className="size-5" />
      <span className="max-xs:sr-only">{t('menu')}</span>
    </button>
  );
  return (
    <Menu trigger={trigger}>
      {PAGES.map(({ page, icon }) => (
        <MenuItem
          key={page}
          icon={icon}
          aria-current={page === current}
          onSelect={() => void navigate(`/${page}`)}
        >
          <PageLabel page={page} counts={counts} />
        </MenuItem>
      ))}
    </Menu>
  );
}

/** The pages and what waits on each: as tabs, or in a menu where the tabs do not fit. */
export function Navigation(): ReactElement {
  const t = useWords();
  const counts = useRead(consoleApi.countWaiting, {}).data ?? {};
  return (
    <nav aria-label={t('pages')} className="flex-1">
      <PageTabs counts={counts} />
      <PageMenu counts={counts} />
    </nav>
  );
}
