import type {DeviceRegistration} from '@hail/common/schemas/devices';
import type {PushTap} from 'services/types';
import {logFailure} from 'utils/logger';
import {noContentSchema} from './apiClient';
import type {AppData} from './appData';

/** Reads the permission from the system, and then registers the device. */
export async function refreshPushPermission({services, runtimeStore, tasks}: AppData): Promise<void> {
  const permission = await services.push.getPermission();
  // Android allows another prompt after the first denial; until the next launch that counts as denied.
  const isDeclined = permission === 'undetermined' && runtimeStore.getState().hasPromptedForPush;
  runtimeStore.setState({pushPermission: isDeclined ? 'denied' : permission});
  void tasks.registerDevice.run();
}

export async function promptForPushPermission(appData: AppData): Promise<void> {
  await appData.services.push.requestPermission();
  appData.runtimeStore.setState({hasPromptedForPush: true});
  await refreshPushPermission(appData);
}

/**
 * Waits for the answer to the permission prompt, because the server pushes the active alerts to a new device at once.
 * Registers after a denial too, so that pushes arrive as soon as the user allows them in the system settings.
 */
export async function registerDevice({services, sendRequest, sessionStore, runtimeStore}: AppData): Promise<void> {
  const {session} = sessionStore.getState();
  const {pushPermission, registrationPendingSince} = runtimeStore.getState();
  if (session === null || pushPermission === null || pushPermission === 'undetermined') {
    return;
  }
  runtimeStore.setState({registrationPendingSince: registrationPendingSince ?? new Date()});
  const body: DeviceRegistration = {...(await services.push.requestToken()), timeZone: services.locale.getTimeZone()};
  const path = `/devices/${session.deviceId}`;
  await sendRequest({method: 'PUT', path, body, schema: noContentSchema, sessionToken: session.token});
  runtimeStore.setState({registrationPendingSince: null});
  await sessionStore.saveState({registeredDeviceId: session.deviceId});
}

export function handleNotificationTap({tapStore, runtimeStore}: AppData, {tapId, alertId}: PushTap): void {
  if (alertId !== undefined && tapId !== tapStore.getState().lastTapId) {
    logFailure('Saving the notification tap', tapStore.saveState({lastTapId: tapId}));
    runtimeStore.setState({tappedAlertId: alertId});
  }
}
