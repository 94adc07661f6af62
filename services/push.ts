import * as Notifications from 'expo-notifications';

import {deviceRegistrationSchema, pushDataSchema, type PushData} from '@hail/common/schemas/devices';
import {createNotificationChannels, isWarningChannelSilent} from './notificationChannels';
import type {PushPermission, PushService, PushTap, PushToken} from './types';

const pushTokenSchema = deviceRegistrationSchema.pick({platform: true, pushToken: true});

function parsePushData({request}: Notifications.Notification): PushData {
  return pushDataSchema.safeParse(request.content.data).data ?? {};
}

function parseTap({notification}: Notifications.NotificationResponse): PushTap {
  const {alertId} = parsePushData(notification);
  // The identifier is the collapse id, which all pushes of one event share.
  return {alertId, tapId: [notification.request.identifier, notification.date, alertId].join('|')};
}

async function getPermission(): Promise<PushPermission> {
  const {granted, status, canAskAgain, ios} = await Notifications.getPermissionsAsync();
  if (!granted) {
    // Android reports the status `denied` even before the first prompt.
    return canAskAgain ? 'undetermined' : 'denied';
  }
  // On Android 13 and later, `granted` covers only the runtime permission; `status` also covers the app's switch.
  const isEnabled = status === Notifications.PermissionStatus.GRANTED;
  const isSilent = ios?.allowsSound === false || (await isWarningChannelSilent());
  return isEnabled && !isSilent ? 'granted' : 'denied';
}

/** Android 13 and later shows the prompt only once a channel exists. */
async function requestPermission(): Promise<void> {
  await createNotificationChannels();
  await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}});
}

async function requestToken(): Promise<PushToken> {
  await createNotificationChannels();
  const token = await Notifications.getDevicePushTokenAsync();
  return pushTokenSchema.parse({platform: token.type, pushToken: String(token.data)});
}

async function unregister(): Promise<void> {
  await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
}

export function createPushService(): PushService {
  // Without a handler nothing is shown in the foreground. A push that has no sound stays silent.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false}),
  });

  return {
    getPermission,
    requestPermission,
    requestToken,
    unregister,
    onTokenChange: listener => {
      // The event also follows each `requestToken`, which `listener` calls; reporting every event would loop.
      let previousToken: unknown;
      const subscription = Notifications.addPushTokenListener(token => {
        const hasChanged = previousToken !== undefined && token.data !== previousToken;
        previousToken = token.data;
        if (hasChanged) {
          listener();
        }
      });
      return () => subscription.remove();
    },
    onReceive: listener => {
      const subscription = Notifications.addNotificationReceivedListener(push => listener(parsePushData(push)));
      return () => subscription.remove();
    },
    onTap: listener => {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        if (response !== null) {
          Notifications.clearLastNotificationResponse();
          listener(parseTap(response));
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
