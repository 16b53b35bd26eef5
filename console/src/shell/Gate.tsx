import type { Coordinator } from '@hitohi/core/contract/console/coordinators';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { Loaded } from '../components/States';
import { CoordinatorContext, useSession } from '../data/session';
import { useLive } from '../data/useLive';
import { SignIn } from './SignIn';
import { TopBar } from './TopBar';
import { useWords } from './wording';

function LiveStatus(): ReactNode {
  const t = useWords();
  return (
    useLive().isCutOff && (
      <p role="status" className="bg-inverse px-4 py-1.5 text-center text-caption text-on-inverse">
        {t('cutOff')}
      </p>
    )
  );
}

/** When a sign-in ends, the page stays beneath the sign-in screen, with whatever was typed in it. */
function Desk({ signedIn }: { signedIn: Coordinator | null }): ReactElement {
  const [coordinator, setCoordinator] = useState(signedIn);
  if (signedIn && signedIn !== coordinator) setCoordinator(signedIn);

  return (
    <>
      {coordinator && (
        <CoordinatorContext key={coordinator.id} value={coordinator}>
          <header className="top-0 z-30 tall:sticky">
            <TopBar />
            {signedIn && <LiveStatus />}
          </header>
          <main
            id="page"
            tabIndex={-1}
            className="outline-none isolate mx-auto max-w-400 p-4 sm:px-6 sm:py-5"
          >
            <Outlet />
          </main>
          <ScrollRestoration />
        </CoordinatorContext>
      )}
      {!signedIn && <SignIn earlierEmail={coordinator?.email} />}
    </>
  );
}

export function Gate(): ReactElement {
  return <Loaded query={useSession()}>{(signedIn) => <Desk signedIn={signedIn} />}</Loaded>;
}
