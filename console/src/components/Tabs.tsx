import { Tabs as Radix } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';
import { useFilter } from '../hooks/useFilter';

interface Tab {
  name: string;
  label: ReactNode;
  content: ReactNode;
}

interface TabsProps {
  tabs: Tab[];
  /** The filter in the address that holds the open tab. */
  filter?: string;
}

/** Scrolls the row of tabs alone, where `scrollIntoView` would move the page as well. */
function reveal(tab: HTMLElement | null): void {
  const row = tab?.parentElement;
  if (tab && row) row.scrollTo({ left: tab.offsetLeft - (row.clientWidth - tab.offsetWidth) / 2 });
}

export function Tabs({ tabs, filter = 'tab' }: TabsProps): ReactElement {
  const [named, open] = useFilter(filter, tabs[0]?.name);
  const current = tabs.find(({ name }) => name === named) ?? tabs[0];
  return (
    <Radix.Root value={current?.name} onValueChange={open} activationMode="manual">
      <Radix.List className="relative flex gap-4 overflow-x-auto shadow-[inset_0_-1px] shadow-border max-sm:-mx-4 max-sm:px-4 sm:gap-5">
        {tabs.map(({ name, label }) => (
          <Radix.Trigger
            key={name}
            ref={name === current?.name ? reveal : undefined}
            value={name}
            className="flex min-h-10 shrink-0 items-center justify-center gap-1.5 border-b-2 border-transparent whitespace-nowrap text-muted -outline-offset-2 hover:text-text aria-selected:border-accent aria-selected:font-bold aria-selected:text-text pointer-coarse:min-h-11 pointer-coarse:min-w-11"
          >
            {label}
          </Radix.Trigger>
        ))}
      </Radix.List>
      {tabs.map(({ name, content }) => (
        <Radix.Content key={name} value={name} className="mt-3 flex flex-col gap-4">
          {content}
        </Radix.Content>
      ))}
    </Radix.Root>
  );
}
