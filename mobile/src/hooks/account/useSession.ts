import { useStore } from 'zustand';
import type { Session, SessionState } from '../../data/account/session';
import { useAppData } from '../useAppData';

export function useSession(): SessionState & Pick<Session, 'signIn' | 'signOut'> {
  const { store, signIn, signOut } = useAppData().session;
  return { ...useStore(store), signIn, signOut };
}
