import {DAY_MS, HOUR_MS, SECOND_MS} from '@hail/common/durations';
import {buildAlert, buildId, buildLocations} from 'dev/app/testing/builders';
import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {renderDataHook} from 'dev/app/testing/renderWithData';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, runAndSettle, TEST_NOW} from 'dev/app/testing/time';
import {DENVER} from 'dev/testing/positions';
import {useAccessLevel} from 'hooks/useAccessLevel';
import {useAlert} from 'hooks/useAlert';
import {useDeleteLocation} from 'hooks/useDeleteLocation';
import {useForecast} from 'hooks/useForecast';
import {useLocations} from 'hooks/useLocations';
import {useSaveLocation} from 'hooks/useSaveLocation';
import {CACHE_STORAGE_KEY} from './persistedCache';

/** Launches online with no screen open, and then again in airplane mode with `useHooks`. */
async function launchInAirplaneMode(useHooks, whileStopped) {
  const alerts = [buildAlert({id: 'update', messageIds: ['original', 'update']})];
  const phone = createTestPhone({locations: buildLocations(3), alerts});
  const {unmount} = await renderDataHook(phone, () => null);
  unmount();
  await advanceTime(2 * SECOND_MS);
  phone.services.connectivity.set(false);
  whileStopped?.(phone.services.storage.items);
  return launchDataLayer(phone, useHooks);
}

test('restores the locations with the time of their fetch', async () => {
  const app = await launchInAirplaneMode(useLocations);
  expect(app.getHooks()).toMatchObject({data: buildLocations(3), updatedAt: TEST_NOW, isOffline: true});
});

test('acceptance check 11: restores the forecast of a location that was never opened', async () => {
  const app = await launchInAirplaneMode(function useHooks() {
    return useForecast(buildId(3));
  });
  expect(app.getHooks()).toMatchObject({data: app.api.state.forecast, updatedAt: TEST_NOW, isOffline: true});
});

test('finds a cached alert by the id of an earlier message', async () => {
  const app = await launchInAirplaneMode(function useHooks() {
    return useAlert('original');
  });
  expect(app.getHooks()).toMatchObject({data: {id: 'update'}, updatedAt: TEST_NOW});
});

test('provides cached data while the first request hangs', async () => {
  const app = await launchDataLayer(createTestPhone({locations: buildLocations(3)}), useLocations);
  await app.restart(() => (app.api.fault = 'hang'));
  expect(app.getHooks()).toMatchObject({status: 'ready', data: buildLocations(3), isOffline: false});
});

test('keeps the cache through failed refreshes and another restart', async () => {
  const app = await launchInAirplaneMode(useLocations);
  await advanceTime(HOUR_MS);
  await app.restart();
  expect(app.getHooks()).toMatchObject({data: buildLocations(3), updatedAt: TEST_NOW});
});

test('restores a cache that is days old as outdated', async () => {
  const app = await launchInAirplaneMode(useLocations, () => jest.setSystemTime(Date.now() + 3 * DAY_MS));
  expect(app.getHooks()).toMatchObject({status: 'ready', isOutdated: true});
});

test('drops a cached query whose data does not match its schema', async () => {
  const app = await launchInAirplaneMode(useLocations, items =>
    items.set(CACHE_STORAGE_KEY, items.get(CACHE_STORAGE_KEY).replaceAll('"hailRisk"', '"risk"')),
  );
  expect(app.getHooks().status).toBe('offline');
});

test('drops an unreadable cache and keeps the session and the queued edits', async () => {
  // TanStack Query reports the parse error on the console.
  const consoleSpies = ['error', 'warn'].map(method => jest.spyOn(console, method).mockImplementation());
  const app = await launchInAirplaneMode(function useHooks() {
    return {accessLevel: useAccessLevel(), deleteLocation: useDeleteLocation()};
  });
  await runAndSettle(() => app.getHooks().deleteLocation(buildId(1)));
  await app.restart(() => app.services.storage.items.set(CACHE_STORAGE_KEY, '{"clientSt'));
  consoleSpies.forEach(spy => spy.mockRestore());

  expect(app.getHooks().accessLevel).toBe('entitled');
  await app.setConnected(true);
  expect(app.api.state.locations).toHaveLength(2);
});

test('has no forecast for a location that was moved offline', async () => {
  const app = await launchInAirplaneMode(function useHooks() {
    return {forecast: useForecast(buildId(1)), saveLocation: useSaveLocation()};
  });
  await runAndSettle(() => app.getHooks().saveLocation.mutate({id: buildId(1), name: 'Home', ...DENVER}));
  expect(app.getHooks().forecast.data).toBeUndefined();
});
