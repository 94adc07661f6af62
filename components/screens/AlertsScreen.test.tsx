import {screen} from '@testing-library/react-native';

import {MINUTE_MS} from '@hail/common/durations';
import {buildAlert, buildLocation} from 'dev/app/testing/builders';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, getTestTime, runAndSettle} from 'dev/app/testing/time';
import {buildStormRisk} from 'dev/app/testing/weatherBuilders';
import {LIGHT_COLORS} from 'theme/colors';
import {AlertsScreen} from './AlertsScreen';

function createPhone(alerts = []) {
  return createTestPhone({locations: [buildLocation()], alerts});
}

function renderAlerts(phone) {
  return renderScreen(phone, AlertsScreen, {name: 'Alerts'});
}

describe('row', () => {
  test('reads as one sentence', async () => {
    await renderAlerts(createPhone([buildAlert()]));

    expect(
      screen.getByLabelText('Tornado Warning, Extreme, Home, Until 3:40 PM CDT, Issued 2:55 PM CDT.'),
    ).toBeOnTheScreen();
  });

  test('has the colour of its severity', async () => {
    await renderAlerts(createPhone([buildAlert({severity: 'Moderate'})]));

    expect(screen.getByTestId('severity-bar')).toHaveStyle({
      backgroundColor: LIGHT_COLORS.severity.Moderate.background,
    });
  });

  test('opens Alert Detail', async () => {
    const {getCurrentRoute} = await renderAlerts(createPhone([buildAlert({id: 'alert-1'})]));

    await pressControls(/^Tornado Warning/);

    expect(getCurrentRoute()).toMatchObject({name: 'AlertDetail', params: {alertId: 'alert-1'}});
  });

  test('ends at its expiry while offline', async () => {
    const phone = createPhone([buildAlert({expires: getTestTime(1)})]);
    await renderAlerts(phone);
    await runAndSettle(() => phone.services.connectivity.set(false));

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('No longer in effect')).toBeOnTheScreen();
  });
});

test('shows the time of the cached list while offline', async () => {
  const phone = createPhone([buildAlert()]);
  await renderAlerts(phone);

  await runAndSettle(() => phone.services.connectivity.set(false));

  expect(screen.getByLabelText(/^Last updated 3:00 PM. You’re offline/)).toBeOnTheScreen();
});

describe('empty list', () => {
  test('is an all-clear when it is current', async () => {
    await renderAlerts(createPhone());

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  test('is no all-clear while offline', async () => {
    const phone = createPhone();
    await renderAlerts(phone);

    await runAndSettle(() => phone.services.connectivity.set(false));

    expect(screen.getByText('Can’t check for alerts')).toBeOnTheScreen();
  });

  test('is no all-clear when the NWS data is stale', async () => {
    const phone = createPhone();
    phone.api.respond('GET /alerts', () => ({alerts: [], fetchedAt: getTestTime(-45), isStale: true}));

    await renderAlerts(phone);

    expect(screen.getByText('Can’t check for alerts')).toBeOnTheScreen();
  });

  test('is no all-clear when a location has a hail risk', async () => {
    await renderAlerts(createTestPhone({locations: [buildLocation(buildStormRisk(25))]}));

    expect(screen.getByText('Hail may reach Home in about 25 min')).toBeOnTheScreen();
  });

  test('leads to Add Location when the account has no locations', async () => {
    const {getCurrentRoute} = await renderAlerts(createTestPhone());

    await pressControls('Add location');

    expect(getCurrentRoute().name).toBe('LocationEditor');
  });
});

test.each([
  ['hang', 'Loading your alerts…'],
  ['unreachable', 'You’re offline'],
])('without a cache, the fault "%s" shows "%s"', async (fault, expectedText) => {
  const phone = createPhone();
  phone.api.fault = fault;

  await renderAlerts(phone);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
