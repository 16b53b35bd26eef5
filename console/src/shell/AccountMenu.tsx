import { CONSOLE_PATH, consoleApi } from '@hitohi/core/contract/console';
import { CircleUserRound, Languages, LogOut, Scale } from 'lucide-react';
import { DropdownMenu } from 'radix-ui';
import type { ReactElement } from 'react';
import { Menu, MenuItem } from '../components/Menu';
import { useToast } from '../components/Toasts';
import { call } from '../data/api';
import { useCoordinator } from '../data/session';
import { useOtherLanguage } from './useOtherLanguage';
import { useWords } from './wording';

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

  const trigger = (
    <button
      aria-label={t('account')}
      className="grid size-11 shrink-0 place-items-center rounded-pill text-muted -outline-offset-2 hover:text-text"
    >
      <CircleUserRound className="size-5.5" />
    </button>
  );
  return (
    <Menu trigger={trigger}>
      <DropdownMenu.Label className="px-2.5 py-2">
        <p className="truncate font-bold">{name}</p>
        <p className="truncate text-caption text-muted">{email}</p>
      </DropdownMenu.Label>
      <DropdownMenu.Separator className="my-1 border-t" />
      <MenuItem icon={Languages} lang={otherLanguage.tag} onSelect={otherLanguage.choose}>
        {otherLanguage.name}
      </MenuItem>
      {/* Only a build has the file. */}
      {import.meta.env.PROD && (
        <MenuItem icon={Scale} onSelect={() => window.open(`${CONSOLE_PATH}/licences.txt`)}>
          {t('licences')}
        </MenuItem>
      )}
      <MenuItem icon={LogOut} onSelect={signOut}>
        {t('signOut')}
      </MenuItem>
    </Menu>
  );
}
