import {MINUTE_MS, SECOND_MS} from '@hail/common/durations';
import {buildLocation, buildLocations} from 'dev/app/testing/builders';
import {renderDataHook} from 'dev/app/testing/renderWithData';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, getTestTime, runAndSettle, TEST_NOW} from 'dev/app/testing/time';
import {REQUEST_TIMEOUT_MS} from 'network/apiClient';
import {RETRY_INTERVAL_MS} from 'network/queryClient';
import {useLocations} from './useLocations';

const FAULTS = ['unreachable', 'hang', 'serverError', 'captivePortal'];

/** Loads "Home", and then renames it to "Farm" on the server. */
async function renderOutdatedLocations() {
  const phone = createTestPhone({locations: [buildLocation()]});
  const {result} = await renderDataHook(phone, useLocations);
  phone.api.state.locations = [buildLocation({name: 'Farm'})];
  return {...phone, result};
}

test.each(FAULTS)('keeps the data and its time, and reports offline, after the fault %s', async fault => {
  const {api, result} = await renderOutdatedLocations();
  api.fault = fault;
  await advanceTime(MINUTE_MS + REQUEST_TIMEOUT_MS);
  expect(result.current).toMatchObject({status: 'ready', data: [{name: 'Home'}], isOffline: true, updatedAt: TEST_NOW});
});

test.each(FAULTS)('has the status offline without data after the fault %s', async fault => {
  const phone = createTestPhone();
  phone.api.fault = fault;
  const {result} = await renderDataHook(phone, useLocations);
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(result.current.status).toBe('offline');
});

test('is outdated 30 minutes after the last response', async () => {
  const {api, result} = await renderOutdatedLocations();
  api.fault = 'unreachable';
  await advanceTime(29 * MINUTE_MS);
  expect(result.current.isOutdated).toBe(false);
  await advanceTime(MINUTE_MS);
  expect(result.current.isOutdated).toBe(true);
});

test('recovers from a fault within the retry interval', async () => {
  const {api, result} = await renderOutdatedLocations();
  api.fault = 'serverError';
  await runAndSettle(result.current.refresh);
  api.fault = null;
  await advanceTime(RETRY_INTERVAL_MS);
  expect(result.current).toMatchObject({data: [{name: 'Farm'}], isOffline: false});
});

test.each(['foreground', 'connectivity'])('refetches when %s becomes true', async serviceName => {
  const {services, result} = await renderOutdatedLocations();
  await runAndSettle(() => services[serviceName].set(false));
  await runAndSettle(() => services[serviceName].set(true));
  expect(result.current.data).toMatchObject([{name: 'Farm'}]);
});

test('refetches when a push arrives', async () => {
  const {services, result} = await renderOutdatedLocations();
  await runAndSettle(() => services.push.receive({alertId: 'alert-1'}));
  expect(result.current.data).toMatchObject([{name: 'Farm'}]);
});

test('does not poll in the background', async () => {
  const {services, api} = await renderOutdatedLocations();
  await runAndSettle(() => services.foreground.set(false));
  await advanceTime(5 * MINUTE_MS);
  expect(api.listRequests('GET /locations')).toHaveLength(1);
});

test('refreshes 15 locations with one request', async () => {
  const phone = createTestPhone({locations: buildLocations(15)});
  const {result} = await renderDataHook(phone, useLocations);
  const previousRequestCount = phone.api.requests.length;
  await runAndSettle(result.current.refresh);
  expect(phone.api.requests.slice(previousRequestCount)).toMatchObject([{route: 'GET /locations'}]);
});

test.each([
  [0, 2],
  [2, 1],
])(
  'with a %i-minute-old location that has no conditions, makes %i requests in 5 s',
  async (ageMinutes, requestCount) => {
    const phone = createTestPhone({
      locations: [buildLocation({conditions: null, createdAt: getTestTime(-ageMinutes)})],
    });
    await renderDataHook(phone, useLocations);
    await advanceTime(5 * SECOND_MS);
    expect(phone.api.listRequests('GET /locations')).toHaveLength(requestCount);
  },
);
