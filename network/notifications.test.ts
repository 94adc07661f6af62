import {buildLocation} from 'dev/app/testing/builders';
import {VALID_SIGN_IN_URL} from 'dev/app/testing/fakeApiRoutes';
import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, runAndSettle} from 'dev/app/testing/time';
import {NORMAN} from 'dev/testing/positions';
import {useNotificationTap} from 'hooks/useNotificationTap';
import {usePushPermission} from 'hooks/usePushPermission';
import {useSaveLocation} from 'hooks/useSaveLocation';
import {RETRY_INTERVAL_MS} from './queryClient';

const openAlert = jest.fn();

function useNotificationHooks() {
  useNotificationTap(openAlert);
  return {...usePushPermission(), saveLocation: useSaveLocation().mutate};
}

function launchApp({push, ...options} = {}) {
  const phone = createTestPhone(options);
  Object.assign(phone.services.push, push);
  return launchDataLayer(phone, useNotificationHooks);
}

function listRegistrations({api}) {
  return api.listRequests('PUT /devices/:id').map(({body}) => body);
}

function returnToForeground({services}) {
  return runAndSettle(() => [false, true].forEach(isForeground => services.foreground.set(isForeground)));
}

describe('permission', () => {
  test('is requested when the first location is saved, and not before', async () => {
    const app = await launchApp({push: {permission: 'undetermined'}});
    expect(app.services.push.promptCount).toBe(0);
    await runAndSettle(() => app.getHooks().saveLocation({name: 'Home', ...NORMAN}));
    expect([app.services.push.promptCount, app.getHooks().permission]).toEqual([1, 'granted']);
  });

  test('is requested when an account with locations signs in on a new phone', async () => {
    const app = await launchApp({isSignedIn: false, locations: [buildLocation()], push: {permission: 'undetermined'}});
    await runAndSettle(() => app.services.links.receive(VALID_SIGN_IN_URL));
    expect(app.services.push.promptCount).toBe(1);
  });

  test('counts as denied after a declined prompt that the system would show again', async () => {
    const push = {permission: 'undetermined', promptAnswer: 'undetermined'};
    const app = await launchApp({locations: [buildLocation()], push});
    await returnToForeground(app);
    expect([app.services.push.promptCount, app.getHooks().permission]).toEqual([1, 'denied']);
  });

  test('is read again on foreground', async () => {
    const app = await launchApp({push: {permission: 'denied'}});
    app.services.push.permission = 'granted';
    await returnToForeground(app);
    expect(app.getHooks().permission).toBe('granted');
  });

  test('is enabled in the system settings after a denial', async () => {
    const app = await launchApp({push: {permission: 'denied'}});
    app.getHooks().enableNotifications();
    expect(app.services.links.systemSettingsOpenCount).toBe(1);
  });
});

describe('device registration', () => {
  test('is repeated at each launch under the same id', async () => {
    const app = await launchApp();
    await app.restart();
    const [first, second] = app.api.listRequests('PUT /devices/:id');
    expect(first.body).toEqual({...app.services.push.token, timeZone: 'America/Chicago'});
    expect(second).toEqual(first);
  });

  test.each(['granted', 'denied'])('waits until the prompt is answered with %s', async promptAnswer => {
    const app = await launchApp({push: {permission: 'undetermined', promptAnswer}});
    expect(listRegistrations(app)).toHaveLength(0);
    await runAndSettle(app.getHooks().enableNotifications);
    expect(listRegistrations(app)).toHaveLength(1);
  });

  test('follows a rotated token', async () => {
    const app = await launchApp();
    await runAndSettle(() => app.services.push.rotateToken());
    expect(listRegistrations(app).at(-1)).toMatchObject(app.services.push.token);
  });

  test('follows a change of time zone on foreground', async () => {
    const app = await launchApp();
    app.services.locale.timeZone = 'America/Denver';
    await returnToForeground(app);
    expect(listRegistrations(app).at(-1).timeZone).toBe('America/Denver');
  });

  test('is retried after a failure until it succeeds', async () => {
    const phone = createTestPhone();
    phone.api.fault = 'serverError';
    await launchDataLayer(phone, useNotificationHooks);
    phone.api.fault = null;
    await advanceTime(3 * RETRY_INTERVAL_MS);
    expect(listRegistrations(phone)).toHaveLength(1);
  });
});

describe('tap', () => {
  test('opens its alert from a cold start, and not again after a restart', async () => {
    const app = await launchApp();
    await app.restart(() => app.services.push.tap({alertId: 'alert-1'}));
    await app.restart();
    expect(openAlert.mock.calls).toEqual([['alert-1']]);
  });

  test('opens the same alert for each of two notifications', async () => {
    const app = await launchApp();
    await runAndSettle(() => app.services.push.tap({alertId: 'alert-1'}));
    await runAndSettle(() => app.services.push.tap({alertId: 'alert-1'}));
    expect(openAlert).toHaveBeenCalledTimes(2);
  });

  test('opens nothing for a test notification', async () => {
    const app = await launchApp();
    await runAndSettle(() => app.services.push.tap({}));
    expect(openAlert).not.toHaveBeenCalled();
  });
});
