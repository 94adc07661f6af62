import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useState, type ReactNode} from 'react';

import {AppDataContext} from 'hooks/useAppData';
import type {Services} from 'services/types';
import {openAppData, type AppData} from './appData';
import {BackgroundSync} from './BackgroundSync';
import {startAppData} from './startAppData';

interface AppDataProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the stored state has been read. Throws to the error boundary if it cannot be read. */
export function AppDataProvider({services, children}: AppDataProviderProps): ReactNode {
  const [appData, setAppData] = useState<AppData>();
  const [openError, setOpenError] = useState<Error>();

  useEffect(() => {
    openAppData(services).then(setAppData, setOpenError);
  }, [services]);
  // A layout effect runs before the effects in which the children start their first requests.
  useLayoutEffect(() => appData && startAppData(appData), [appData]);

  if (openError !== undefined) {
    throw openError;
  }
  if (appData === undefined) {
    return null;
  }
  return (
    <AppDataContext value={appData}>
      <QueryClientProvider client={appData.queryClient}>
        <BackgroundSync />
        {children}
      </QueryClientProvider>
    </AppDataContext>
  );
}
