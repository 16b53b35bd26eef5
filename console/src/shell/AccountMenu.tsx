import { CONSOLE_PATH, consoleApi } from '@hitohi/core/contract/console';
import { CircleUserRound, Languages, LogOut } from 'lucide-react';
import { DropdownMenu as Menu } from 'radix-ui';
import type { ReactElement } from 'react';
import { useToast } from '../components/Toasts';
import { call } from '../data/api';
import { useCoordinator } from '../data/session';
import { useOtherLanguage } from './useOtherLanguage';
import { useWords } from './wording';

const ITEM =
  'flex min-h-10 cursor-pointer items-center gap-2.5 rounded-badge px-2.5 outline-none data-highlighted:bg-accent-tint pointer-coarse:min-h-11';

export function AccountMenu(): ReactElement {
  const t = useWords();
  const toast = useToast();
  const { name, email } = useCoordinator();
  const otherLanguage = useOtherLanguage();

  function signOut(): void {
    call(consoleApi.signOut, {}).then(
      // A fresh page holds nothing of the coordinator who left.
      () => location.assign(CONSOLE_PATH),
      (error: Error) => toast(error.message, 'failure'),
    );
  }

  return (
    <Menu.Root modal={false}>
      <Menu.Trigger
        aria-label={t('account')}
        className="grid size-11 shrink-0 place-items-center rounded-pill text-muted -outline-offset-2 hover:text-text"
      >
        <CircleUserRound className="size-5.5" />
      </Menu.Trigger>
      <Menu.Content
        align="end"
        collisionPadding={8}
        className="w-64 rounded-card border bg-page p-1.5 outline-none"
      >
        <Menu.Label className="px-2.5 py-2">
          <p className="truncate font-bold">{name}</p>
          <p className="truncate text-caption text-muted">{email}</p>
        </Menu.Label>
        <Menu.Separator className="my-1 border-t" />
        <Menu.Item lang={otherLanguage.tag} className={ITEM} onSelect={otherLanguage.choose}>
          <Languages className="size-4 text-muted" />
          {otherLanguage.name}
        </Menu.Item>
        <Menu.Item className={ITEM} onSelect={signOut}>
          <LogOut className="size-4 text-muted" />
          {t('signOut')}
        </Menu.Item>
      </Menu.Content>
    </Menu.Root>
  );
}
