import { useStore } from 'zustand';
import { useAppData } from './useAppData';

export function useOnline(): boolean {
  return useStore(useAppData().connectivity, ({ online }) => online);
}
