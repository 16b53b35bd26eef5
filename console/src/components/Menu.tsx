import type { LucideIcon } from 'lucide-react';
import { DropdownMenu as Radix } from 'radix-ui';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

interface MenuProps {
  /** The button that opens it. */
  trigger: ReactElement;
  children: ReactNode;
}

/** Not modal, since that adds a style element, which the content policy forbids. */
export function Menu({ trigger, children }: MenuProps): ReactElement {
  return (
    <Radix.Root modal={false}>
      <Radix.Trigger asChild>{trigger}</Radix.Trigger>
      <Radix.Content
        align="end"
        collisionPadding={8}
        className="z-30 w-64 rounded-card border bg-page p-1.5 text-start outline-none"
      >
        {children}
      </Radix.Content>
    </Radix.Root>
  );
}

export function MenuItem({
  icon: Icon,
  children,
  ...item
}: ComponentProps<typeof Radix.Item> & { icon: LucideIcon }): ReactElement {
  return (
    <Radix.Item
      className="flex min-h-10 cursor-pointer items-center gap-2.5 rounded-badge px-2.5 outline-none data-highlighted:bg-accent-tint pointer-coarse:min-h-11"
      {...item}
    >
      <Icon className="size-4 shrink-0 text-muted" />
      {children}
    </Radix.Item>
  );
}
