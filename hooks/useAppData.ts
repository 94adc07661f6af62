import {createContext, use} from 'react';

import type {AppData} from 'network/appData';

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (appData === null) {
    throw new Error('useAppData was called outside AppDataProvider');
  }
  return appData;
}
