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

/** True when the user has turned the channel off or set it to Silent. False on iOS, which has no channels. */
export async function isWarningChannelSilent(): Promise<boolean> {
  const channel = await getNotificationChannelAsync(NOTIFICATION_CHANNEL_IDS.warnings);
  return channel !== null && channel.importance < AndroidImportance.DEFAULT;
}
