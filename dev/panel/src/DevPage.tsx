import { Badge } from '@hitohi/console/src/components/Badge';
import { Button } from '@hitohi/console/src/components/Button';
import mark from '@hitohi/console/src/mark.svg';
import { formatMoment } from '@hitohi/core/wording/format';
import { PanelLeft } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { panelApi } from '../../src/controls';
import { usePolled } from './calls';
import { FakeControls } from './FakeControls';
import { ConsoleFrame, PhoneFrame } from './Frames';
import { SidePanel } from './SidePanel';

export function DevPage(): ReactElement {
  const { data: state, dataUpdatedAt, isError } = usePolled(panelApi.getState, {});
  const [panelShown, showPanel] = useState(true);
  return (
    <div className="flex h-dvh min-h-140 min-w-270 flex-col bg-surface">
      <link rel="icon" href={mark} />
      <header className="flex h-12 shrink-0 items-center gap-3 border-b bg-page px-4">
        <img src={mark} alt="" className="size-6.5" />
        <h1 className="text-heading font-bold">Hitohi</h1>
        <Badge tone="slate">{state?.fake ? 'In-memory fake' : 'Development'}</Badge>
        {isError && <Badge tone="red">Stopped. Start it again in the terminal.</Badge>}
        <p className="ml-auto text-caption text-muted">
          {state && `${formatMoment(new Date(dataUpdatedAt), 'en')} in Japan`}
        </p>
        <Button look="link" icon={PanelLeft} onClick={() => showPanel(!panelShown)}>
          {panelShown ? 'Hide panel' : 'Show panel'}
        </Button>
      </header>
      {state && (
        <div className="flex min-h-0 grow">
          <SidePanel state={state} hidden={!panelShown} />
          <main className="flex min-w-0 grow justify-center gap-4 px-4 pt-2 pb-4">
            <PhoneFrame built={state.phoneAppBuilt} />
            {state.fake ? <FakeControls /> : <ConsoleFrame />}
          </main>
        </div>
      )}
    </div>
  );
}
