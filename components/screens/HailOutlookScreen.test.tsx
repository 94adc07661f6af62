import {fireEvent, screen} from '@testing-library/react-native';

import {MINUTE_MS} from '@hail/common/durations';
import {buildHailOutlook} from 'dev/app/testing/builders';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, getTestTime, runAndSettle} from 'dev/app/testing/time';
import {HailOutlookScreen} from './HailOutlookScreen';

const renderOutlook = phone => renderScreen(phone, HailOutlookScreen, {name: 'Outlook'});
const queryImage = () => screen.queryByLabelText(/^Map of today’s chance of hail/);
const failImage = () => runAndSettle(() => fireEvent(queryImage(), 'error', {nativeEvent: {error: 'HTTP 503'}}));

test('shows the image and its issue time to a signed-out visitor', async () => {
  const phone = createTestPhone({isSignedIn: false});

  await renderOutlook(phone);

  expect(queryImage().props.source).toEqual([{uri: phone.api.state.hailOutlook.imageUrl}]);
  expect(screen.getByText(/^Issued 11:30 AM/)).toBeOnTheScreen();
});

test('refreshes after 30 minutes and not before', async () => {
  const phone = createTestPhone({isSignedIn: false});
  await renderOutlook(phone);

  await advanceTime(29 * MINUTE_MS);
  expect(phone.api.listRequests('GET /hail-outlook')).toHaveLength(1);
  await advanceTime(MINUTE_MS);

  expect(phone.api.listRequests('GET /hail-outlook')).toHaveLength(2);
});

test('refreshes when the screen is opened again', async () => {
  const phone = createTestPhone();
  const {navigation} = await renderOutlook(phone);
  await runAndSettle(() => navigation.navigate('Settings'));
  phone.api.state.hailOutlook = buildHailOutlook({issuedAt: getTestTime(0)});

  await runAndSettle(() => navigation.goBack());

  expect(screen.getByText(/^Issued 3:00 PM/)).toBeOnTheScreen();
});

test('replaces the image with "Forecast unavailable" once the outlook is over 24 hours old', async () => {
  await renderOutlook(createTestPhone({hailOutlook: buildHailOutlook({issuedAt: getTestTime(-24 * 60)})}));
  expect(queryImage()).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
  expect(queryImage()).toBeNull();
});

test('shows "Forecast unavailable" when the server has no outlook', async () => {
  await renderOutlook(createTestPhone({hailOutlook: null}));

  expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
});

test('marks a stale outlook with the time of its last fetch', async () => {
  await renderOutlook(createTestPhone({hailOutlook: buildHailOutlook({isStale: true, fetchedAt: getTestTime(-45)})}));

  expect(screen.getByText('Last updated 2:15 PM')).toBeOnTheScreen();
});

test('replaces the image with the offline placeholder when the connection drops', async () => {
  const phone = createTestPhone();
  await renderOutlook(phone);

  await runAndSettle(() => phone.services.connectivity.set(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(queryImage()).toBeNull();
});

test('loads a failed image again after "Try again"', async () => {
  await renderOutlook(createTestPhone());
  await failImage();
  await advanceTime(1000);
  expect(screen.getByText('Couldn’t load the hail outlook')).toBeOnTheScreen();

  await runAndSettle(() => fireEvent.press(screen.getByRole('button', {name: 'Try again'})));

  expect(queryImage()).toBeOnTheScreen();
});
