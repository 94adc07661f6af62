import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {AppState} from 'react-native';

import type {DeviceEvent, DeviceSettings, DeviceUpdate} from 'dev/control/schemas';
import {NORMAN} from 'dev/testing/positions';
import type {PreviewServices} from './previewServices';

const POLL_INTERVAL_MS = 250;

function applySettings(services: PreviewServices, settings: DeviceSettings): void {
  services.connectivity.set(!settings.isOffline);
  services.push.permission = settings.isPushPermissionDenied ? 'denied' : 'granted';
  services.position.result = settings.isPositionPermissionDenied
    ? {status: 'denied'}
    : {status: 'found', position: NORMAN};
  services.billing.outcome = settings.isOffline ? 'unreachable' : settings.billingOutcome;
}

async function applyEvent(services: PreviewServices, event: DeviceEvent, restartApp: () => void): Promise<void> {
  switch (event.type) {
    case 'push':
      return services.push.receive(event.data);
    case 'tap':
      return services.push.tap(event.data);
    case 'link':
      return services.links.receive(event.url);
    case 'resume':
      services.foreground.set(false);
      return services.foreground.set(true);
    case 'reinstall':
      await AsyncStorage.clear();
      services.push.lastTap = undefined;
      services.links.initialUrl = event.url;
      return restartApp();
  }
}

/** Applies the control page's settings and events to `services` until `signal` is aborted. */
export async function pollDeviceUpdates(
  services: PreviewServices,
  restartApp: () => void,
  signal: AbortSignal,
): Promise<void> {
  const url = `${services.apiUrl}/dev/device/poll`;
  while (!signal.aborted) {
    const isForeground = AppState.currentState !== 'background';
    // Each event is delivered once, so a hidden browser tab must not poll. A poll fails while the server restarts.
    const response = isForeground && (await axios.post<DeviceUpdate>(url, {}).catch(() => null));
    if (response) {
      applySettings(services, response.data.settings);
      for (const event of response.data.events) {
        await applyEvent(services, event, restartApp);
      }
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
