import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from 'react-router';
import mark from '../mark.svg';
import { AccountMenu } from './AccountMenu';
import { Navigation } from './Navigation';
import { useWords } from './wording';

/** The last page or list stays on screen while the next one loads, so the wait shows here. */
function WaitLine(): ReactNode {
  const isOpening = useNavigation().state !== 'idle';
  const firstReads = useIsFetching({ predicate: ({ state }) => state.data === undefined });
  return (
    (isOpening || firstReads > 0) && (
      <div className="absolute -bottom-px left-0 h-0.5 w-11/12 bg-accent transition-[width] delay-200 duration-3000 ease-out starting:w-0" />
    )
  );
}

export function TopBar(): ReactElement {
  const t = useWords();
  return (
    <div className="relative flex min-h-13 items-center border-b bg-page pr-2 pl-4 sm:pl-6">
      <a href="#page" className="link absolute bg-page p-2 not-focus:sr-only">
        {t('skipToPage')}
      </a>
      <span className="mr-6 flex shrink-0 items-center gap-2.5 text-heading font-bold">
        <img src={mark} alt="" className="size-6.5" />
        Hitohi
      </span>
      <Navigation />
      <AccountMenu />
      <WaitLine />
    </div>
  );
}
