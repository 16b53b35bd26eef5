import { Tabs } from 'radix-ui';
import type { ReactElement } from 'react';
import type { PanelState } from '../../src/controls';
import { Accounts } from './Accounts';
import { Messages } from './Messages';
import { PhoneControls } from './PhoneControls';
import { Pushes } from './Pushes';

interface Props {
  state: PanelState;
  hidden: boolean;
}

export function SidePanel({ state: { signal, messages, fake }, hidden }: Props): ReactElement {
  const tabs = Object.entries({
    Accounts: <Accounts withConsole={!fake} />,
    Phone: <PhoneControls signal={signal} />,
    Push: <Pushes sent={fake ? null : messages.filter(({ channel }) => channel === 'push')} />,
  });
  return (
    <aside hidden={hidden} className="flex w-78 shrink-0 flex-col border-r bg-page">
      <Tabs.Root defaultValue="Accounts" className="flex min-h-0 basis-122 flex-col">
        <Tabs.List className="flex shrink-0 gap-5 border-b px-4">
          {tabs.map(([name]) => (
            <Tabs.Trigger
              key={name}
              value={name}
              className="-mb-px h-10 border-b-2 border-transparent text-muted aria-selected:border-accent aria-selected:font-bold aria-selected:text-text"
            >
              {name}
            </Tabs.Trigger>
          ))}
        </Tabs.List>
        {tabs.map(([name, content]) => (
          <Tabs.Content
            key={name}
            value={name}
            forceMount
            className="flex flex-col gap-3 overflow-y-auto px-4 py-3 data-[state=inactive]:hidden"
          >
            {content}
          </Tabs.Content>
        ))}
      </Tabs.Root>
      <section
        aria-label="Mailbox"
        className="flex min-h-44 grow basis-0 flex-col gap-2 overflow-y-auto border-t px-4 py-3"
      >
        <h2 className="font-bold">Mailbox</h2>
        <Messages
          messages={messages.filter(({ channel }) => channel !== 'push')}
          whenEmpty="Every mail and text lands here. Ask for a sign-in code to see one."
        />
      </section>
    </aside>
  );
}
