import { useState } from 'react';
import type { Account } from '../../data/account/account';
import { useAppData } from '../useAppData';

/** The account that a signed-in screen opened with. It stays while the screen leaves at sign-out. */
export function useAccount(): Account {
  const [account] = useState(useAppData().session.store.getState().account);
  if (!account) throw new Error('useAccount is for the screens behind sign-in.');
  return account;
}
