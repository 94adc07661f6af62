import {useEffect, useReducer, type ReactElement} from 'react';

import {App} from 'App';
import {pollDeviceUpdates} from './deviceUpdates';
import type {PreviewServices} from './previewServices';

/** The production app on fake services that follow the control page. */
export function PreviewApp({services}: {services: PreviewServices}): ReactElement {
  const [restartCount, restartApp] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    void pollDeviceUpdates(services, restartApp, controller.signal);
    return () => controller.abort();
  }, [services]);

  return <App key={restartCount} services={services} />;
}
