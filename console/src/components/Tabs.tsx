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

/** Keeps a tab in view by scrolling its row alone, where `scrollIntoView` would move the page too. */
function reveal(tab: HTMLButtonElement): () => void {
  const row = tab.parentElement ?? tab;
  const resizing = new ResizeObserver(() =>
    row.scrollTo({ left: tab.offsetLeft - (row.clientWidth - tab.offsetWidth) / 2 }),
  );
  resizing.observe(row);
  return () => resizing.disconnect();
}

export function Tabs({ tabs, filter = 'tab' }: TabsProps): ReactElement {
  const [named, open] = useFilter(filter, tabs[0]?.name);
  const current = tabs.find(({ name }) => name === named) ?? tabs[0];
  return (
    <Radix.Root value={current?.name} onValueChange={open} activationMode="manual">
      <Radix.List className="relative flex gap-x-4 overflow-x-auto shadow-[inset_0_-1px] shadow-border max-sm:-mx-4 max-sm:mask-r-from-[calc(100%-24px)] max-sm:pr-6 max-sm:pl-4 max-xs:flex-wrap sm:gap-5">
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
