import {AndroidImportance, getNotificationChannelAsync, setNotificationChannelAsync} from 'expo-notifications';

import {NOTIFICATION_CHANNEL_IDS} from '@hail/common/appIdentity';

/** Android ignores a change to the importance or sound of an existing channel; such a change needs a new id. */
export async function createNotificationChannels(): Promise<void> {
  await Promise.all([
    setNotificationChannelAsync(NOTIFICATION_CHANNEL_IDS.warnings, {
      name: 'Warnings and imminent hail',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    }),
    setNotificationChannelAsync(NOTIFICATION_CHANNEL_IDS.advisories, {
      name: 'Watches, advisories and possible hail',
      importance: AndroidImportance.DEFAULT,
    }),
    setNotificationChannelAsync(NOTIFICATION_CHANNEL_IDS.quiet, {
      name: 'Updates and quiet hours',
      importance: AndroidImportance.LOW,
      sound: null,
    }),
  ]);
}

export async function isWarningChannelBlocked(): Promise<boolean> {
  const channel = await getNotificationChannelAsync(NOTIFICATION_CHANNEL_IDS.warnings);
  return channel?.importance === AndroidImportance.NONE;
}
