import {screen} from '@testing-library/react-native';

import {buildAlert, buildId, buildLocation} from 'dev/app/testing/builders';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {runAndSettle} from 'dev/app/testing/time';
import {buildStormReason} from 'dev/app/testing/weatherBuilders';
import {AlertDetailScreen} from './AlertDetailScreen';

const ALERT_ID = 'alert-1';

async function renderAlert(overrides) {
  const phone = createTestPhone({locations: [buildLocation()], alerts: [buildAlert({id: ALERT_ID, ...overrides})]});
  const route = {name: 'AlertDetail', params: {alertId: ALERT_ID}};
  return {phone, ...(await renderScreen(phone, AlertDetailScreen, route))};
}

test('acceptance check 4: shows the event, headline, full description and instructions', async () => {
  await renderAlert();

  for (const expectedText of [
    'Tornado Warning',
    'Tornado Warning issued May 20 at 2:55PM CDT by NWS Norman OK',
    'At 255 PM CDT, a severe thunderstorm was located near Norman, moving northeast at 30 mph.',
    'Move to an interior room on the lowest floor of a sturdy building.',
  ]) {
    // The default normalizer would hide a hard line break.
    expect(screen.getByText(expectedText, {normalizer: text => text})).toBeOnTheScreen();
  }
});

test('shows severity, urgency, and onset and expiry in the time zone of the location', async () => {
  await renderAlert({timeZone: 'America/Denver'});

  for (const label of ['Severity: Extreme', 'Urgency: Immediate', 'Started: 1:55 PM MDT', 'Expires: 2:40 PM MDT']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('names the hail size', async () => {
  await renderAlert({maxHailSizeIn: 2.75});

  expect(screen.getByText('Hail up to baseball size (2.75 in)')).toBeOnTheScreen();
});

test('names no hail when maxHailSizeIn is 0', async () => {
  await renderAlert({maxHailSizeIn: 0});

  expect(screen.queryByText(/Hail up to/)).toBeNull();
});

test('labels an early-hail alert as an estimate', async () => {
  await renderAlert({source: 'earlyHail', event: 'Hail Imminent', hailReason: buildStormReason(25)});

  expect(screen.getByText('Our estimate, not an official warning')).toBeOnTheScreen();
});

test('does not present a cancelled alert as current', async () => {
  await renderAlert({isActive: false});

  expect(screen.getByText('No longer in effect')).toBeOnTheScreen();
  expect(screen.queryByText('What to do')).toBeNull();
  expect(screen.queryByText('Expires')).toBeNull();
});

test.each([
  ['Show on radar', {name: 'Tabs', params: {screen: 'Radar', params: {alertId: ALERT_ID}}}],
  ['Home', {name: 'LocationDetail', params: {locationId: buildId(1)}}],
])('navigates on "%s"', async (label, expectedRoute) => {
  const {getCurrentRoute} = await renderAlert();

  await pressControls(label);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('keeps the alert, with its time, while offline', async () => {
  const {phone} = await renderAlert();

  await runAndSettle(() => phone.services.connectivity.set(false));

  expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 3:00 PM')).toBeOnTheScreen();
});

test('explains an unknown alert id', async () => {
  await renderAlert({id: 'other-alert'});

  expect(screen.getByText('Alert no longer available')).toBeOnTheScreen();
});
