import * as Notifications from 'expo-notifications';

import {createPushService} from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6},
  PermissionStatus: {GRANTED: 'granted'},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const {AndroidImportance} = Notifications;
const listener = jest.fn();

function buildNotification(data, date = 1000) {
  return {date, request: {identifier: 'collapse-id', content: {data}}};
}

test.each([
  [{granted: true, status: 'granted', ios: {allowsSound: true}}, 'granted'],
  [{granted: true, status: 'granted', ios: {allowsSound: false}}, 'denied'],
  [{granted: true, status: 'denied', canAskAgain: true}, 'denied'],
  [{granted: false, status: 'denied', canAskAgain: true}, 'undetermined'],
  [{granted: false, status: 'denied', canAskAgain: false}, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await createPushService().getPermission()).toBe(expected);
});

test.each([
  ['NONE', 'denied'],
  ['LOW', 'denied'],
  ['DEFAULT', 'granted'],
])('maps a warnings channel of importance %s to %s', async (importance, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({granted: true, status: 'granted'});
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({importance: AndroidImportance[importance]});
  expect(await createPushService().getPermission()).toBe(expected);
});

test('creates the three channels before the prompt', async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelsAtPrompt = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  });
  await createPushService().requestPermission();
  expect(channelsAtPrompt).toMatchObject({
    warnings: {importance: AndroidImportance.HIGH},
    advisories: {importance: AndroidImportance.DEFAULT},
    quiet: {importance: AndroidImportance.LOW, sound: null},
  });
});

test('creates the channels with the token, for Android versions without a prompt', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({type: 'android', data: 'fcm:token'});
  expect(await createPushService().requestToken()).toEqual({platform: 'android', pushToken: 'fcm:token'});
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(3);
});

test('shows a push, with its sound, in the foreground', async () => {
  createPushService();
  const [{handleNotification}] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({shouldShowBanner: true, shouldPlaySound: true});
});

test('reports a token event only when the token has changed', () => {
  createPushService().onTokenChange(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
  ['a', 'a', 'b', 'b'].forEach(data => emitToken({data}));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a received push whose data is missing', () => {
  createPushService().onReceive(listener);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](buildNotification(null));
  expect(listener).toHaveBeenCalledWith({});
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({notification: buildNotification({alertId: 'a'})});
  createPushService().onTap(listener);
  expect(listener.mock.calls).toMatchObject([[{alertId: 'a'}]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('gives one tapId to repeated reports and another to a later push with the same collapse id', () => {
  createPushService().onTap(listener);
  const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  [1000, 1000, 2000].forEach(date => emitTap({notification: buildNotification({alertId: 'a'}, date)}));
  const [first, repeated, later] = listener.mock.calls.map(([{tapId}]) => tapId);
  expect(repeated).toBe(first);
  expect(later).not.toBe(first);
});

test('removes the displayed notifications when it unregisters', async () => {
  await createPushService().unregister();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
