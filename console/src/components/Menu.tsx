import type { LucideIcon } from 'lucide-react';
import { DropdownMenu as Radix } from 'radix-ui';
import { createContext, type ReactElement, type ReactNode, use, useRef } from 'react';

type Action = () => void;

const ChooseContext = createContext<(action: Action) => void>(() => undefined);

interface MenuProps {
  /** The button that opens it. */
  trigger: ReactElement;
  children: ReactNode;
}

/** Not modal, since that adds a style element, which the content policy forbids. */
export function Menu({ trigger, children }: MenuProps): ReactElement {
  const chosen = useRef<Action>(null);
  function choose(action: Action): void {
    chosen.current = action;
  }
  // Only now is the focus back on the trigger, where a dialog must return it in turn.
  function runChosen(): void {
    chosen.current?.();
    chosen.current = null;
  }

  return (
    <Radix.Root modal={false}>
      <Radix.Trigger asChild>{trigger}</Radix.Trigger>
      <Radix.Portal>
        <Radix.Content
          align="end"
          collisionPadding={8}
          onCloseAutoFocus={runChosen}
          className="z-30 max-h-(--radix-dropdown-menu-content-available-height) w-[16rem] max-w-[calc(100vw-16px)] overflow-y-auto rounded-card border bg-page p-1.5 shadow-lg outline-none"
        >
          <ChooseContext value={choose}>{children}</ChooseContext>
        </Radix.Content>
      </Radix.Portal>
    </Radix.Root>
  );
}

interface MenuItemProps {
  icon: LucideIcon;
  lang?: string;
  'aria-current'?: boolean;
  onSelect: Action;
  children: ReactNode;
}

export function MenuItem({ icon: Icon, onSelect, children, ...item }: MenuItemProps): ReactElement {
  const choose = use(ChooseContext);
  return (
    <Radix.Item
      className="flex min-h-10 cursor-pointer items-center gap-2.5 rounded-badge px-2.5 py-1 outline-none aria-[current=true]:font-bold aria-[current=true]:text-accent data-highlighted:bg-accent-tint pointer-coarse:min-h-11"
      onSelect={() => choose(onSelect)}
      {...item}
    >
      <Icon className="size-4 shrink-0 text-muted" />
      {children}
    </Radix.Item>
  );
}
