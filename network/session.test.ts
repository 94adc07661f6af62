import {MINUTE_MS} from '@hail/common/durations';
import {buildLocation, buildUser} from 'dev/app/testing/builders';
import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, getTestTime, runAndSettle} from 'dev/app/testing/time';
import {useAccessLevel} from 'hooks/useAccessLevel';
import {useDeleteAccount} from 'hooks/useDeleteAccount';
import {useSignInState} from 'hooks/useSignInState';
import {useSignOut} from 'hooks/useSignOut';
import {useUpdateSettings} from 'hooks/useUpdateSettings';

function useSessionHooks() {
  return {
    ...useSignInState(),
    accessLevel: useAccessLevel(),
    signOut: useSignOut().mutate,
    deleteAccount: useDeleteAccount(),
    updateSettings: useUpdateSettings(),
  };
}

function launchApp(options) {
  return launchDataLayer(createTestPhone({locations: [buildLocation({name: 'Farm'})], ...options}), useSessionHooks);
}

function listStoredAccountValues({services, api}) {
  const storedText = [...services.storage.items.values(), ...services.secureStorage.items.values()].join();
  return ['Farm', api.state.user.id, api.state.user.email].filter(value => storedText.includes(value));
}

test('sign-out removes the cache, the queued edits and the user from storage', async () => {
  const app = await launchApp();
  await app.setConnected(false);
  await runAndSettle(() => app.getHooks().updateSettings({units: 'metric'}));
  await advanceTime(MINUTE_MS);
  expect(listStoredAccountValues(app)).toHaveLength(3);
  await runAndSettle(app.getHooks().signOut);
  expect(listStoredAccountValues(app)).toEqual([]);
});

test('a delayed cache write stores nothing after sign-out', async () => {
  const app = await launchApp();
  await runAndSettle(app.getHooks().signOut);
  await advanceTime(MINUTE_MS);
  expect(listStoredAccountValues(app)).toEqual([]);
});

test('an offline sign-out takes effect at once and unregisters from push', async () => {
  const app = await launchApp();
  await app.setConnected(false);
  await runAndSettle(app.getHooks().signOut);
  expect([app.getHooks().accessLevel, app.services.push.isRegistered]).toEqual(['signedOut', false]);
});

test('an offline sign-out reaches the server once, even after a restart', async () => {
  const app = await launchApp();
  await app.setConnected(false);
  await runAndSettle(app.getHooks().signOut);
  await app.restart();
  await app.setConnected(true);
  await app.restart();
  expect(app.api.listRequests('POST /auth/sign-out')).toMatchObject([{sessionToken: app.api.state.sessionToken}]);
});

test('a 401 ends the session and reports it as expired', async () => {
  const app = await launchApp();
  app.api.state.sessionToken = 'another-token';
  await advanceTime(MINUTE_MS);
  expect(app.getHooks()).toMatchObject({accessLevel: 'signedOut', hasSessionExpired: true});
});

test('a 403 refreshes the entitlement', async () => {
  const app = await launchApp();
  app.api.state.user = buildUser({entitlement: 'none'});
  await advanceTime(MINUTE_MS);
  expect(app.getHooks().accessLevel).toBe('signedIn');
});

test('an offline subscriber stays entitled past the last known expiry', async () => {
  const app = await launchApp({user: buildUser({entitlementExpiresAt: getTestTime(1)})});
  await app.setConnected(false);
  await advanceTime(2 * MINUTE_MS);
  await app.restart();
  expect(app.getHooks().accessLevel).toBe('entitled');
});

test('account deletion signs out without reporting an expired session', async () => {
  const app = await launchApp();
  app.api.respond('DELETE /me', (_, state) => void (state.sessionToken = 'another-token'));
  await runAndSettle(app.getHooks().deleteAccount.mutate);
  expect(app.getHooks()).toMatchObject({accessLevel: 'signedOut', hasSessionExpired: false});
});

test('a failed account deletion keeps the session', async () => {
  const app = await launchApp();
  app.api.fault = 'captivePortal';
  await runAndSettle(app.getHooks().deleteAccount.mutate);
  expect(app.getHooks()).toMatchObject({accessLevel: 'entitled', deleteAccount: {isError: true}});
});
