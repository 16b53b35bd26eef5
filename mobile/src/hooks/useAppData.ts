import { createContext, use } from 'react';
import type { AppData } from '../data/appData';

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  const data = use(AppDataContext);
  if (!data) throw new Error('useAppData needs a DataProvider above it.');
  return data;
}
