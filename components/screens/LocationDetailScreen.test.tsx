import {screen} from '@testing-library/react-native';

import {buildForecast, buildId, buildLocation} from 'dev/app/testing/builders';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderApp} from 'dev/app/testing/renderApp';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, getTestTime, runAndSettle} from 'dev/app/testing/time';
import {buildActiveAlert, buildStormRisk} from 'dev/app/testing/weatherBuilders';
import {LocationDetailScreen} from './LocationDetailScreen';

const LOCATION_ID = buildId(1);
const {hourly: HOURS} = buildForecast();

/** The default forecast has one hour, which renders much faster than 48. */
async function renderDetail({location = {}, forecast = {hourly: HOURS.slice(0, 1)}} = {}) {
  const phone = createTestPhone({locations: [buildLocation(location)], forecast: buildForecast(forecast)});
  const route = {name: 'LocationDetail', params: {locationId: LOCATION_ID}};
  const {getCurrentRoute} = await renderScreen(phone, LocationDetailScreen, route);
  const rotatePhone = orientation => runAndSettle(() => phone.services.orientation.set(orientation));
  return {getCurrentRoute, rotatePhone};
}

function countRows() {
  return {hourly: screen.queryAllByTestId('hourly-row').length, daily: screen.queryAllByTestId('daily-row').length};
}

describe('range', () => {
  test('acceptance check 7: replaces 48 hourly rows with 7 daily rows in landscape', async () => {
    const {rotatePhone} = await renderDetail({forecast: {hourly: HOURS}});
    expect(countRows()).toEqual({hourly: 48, daily: 0});

    await rotatePhone('landscape');

    expect(countRows()).toEqual({hourly: 0, daily: 7});
  });

  test('shows the daily rows in portrait after "7 days"', async () => {
    await renderDetail();

    await pressControls('7 days');

    expect(countRows()).toEqual({hourly: 0, daily: 7});
  });

  test('discards the selected range at a rotation', async () => {
    const {rotatePhone} = await renderDetail();
    await pressControls('7 days');

    await rotatePhone('landscape');
    await rotatePhone('portrait');

    expect(countRows()).toEqual({hourly: 1, daily: 0});
  });
});

describe('rows', () => {
  test('an hourly row shows temperature, precipitation, wind and hail', async () => {
    await renderDetail({forecast: {hourly: [{...HOURS[0], hailProb: 15}]}});

    expect(screen.getByTestId('hourly-row')).toHaveTextContent(/Now75°F20%.*SW11 mph15%/);
  });

  test('an hourly row shows a dash for each null value', async () => {
    const hour = {time: getTestTime(0), tempC: null, precipProb: null, windMs: null, windDeg: null, hailProb: null};

    await renderDetail({forecast: {hourly: [hour]}});

    expect(screen.getByTestId('hourly-row')).toHaveTextContent('Now————');
  });

  test.each([
    [39, 0, 'low-hail-chance'],
    [40, 1, 'imminent-hail-chance'],
    [40, 2, 'possible-hail-chance'],
  ])('at Medium, a hailProb of %i in hour %i has the icon %s', async (hailProb, hourIndex, expectedTestId) => {
    await renderDetail({forecast: {hourly: [{...HOURS[hourIndex], hailProb}]}});

    expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
  });

  test('a daily row shows high, low, precipitation, wind and hail', async () => {
    await renderDetail();

    await pressControls('7 days');

    expect(screen.getByLabelText(/^Thursday May 20/)).toHaveTextContent('Today86°F59°F20%11 mph0%');
  });

  test('a daily row words an anySevere probability as such', async () => {
    await renderDetail();

    await pressControls('7 days');

    expect(screen.getByLabelText(/^Saturday May 22, 0% chance of any severe weather/)).toHaveTextContent(/0%\*$/);
  });
});

test('shows the arrival, size and advice of a storm', async () => {
  await renderDetail({location: buildStormRisk(25)});

  expect(screen.getByText('Storm arriving in about 25 min, hail up to golf ball size (1.75 in)')).toBeOnTheScreen();
  expect(screen.getByText('Cover your vehicle now.')).toBeOnTheScreen();
});

test.each([
  ['Radar', {name: 'Tabs', params: {screen: 'Radar', params: {locationId: LOCATION_ID}}}],
  ['Edit location', {name: 'LocationEditor', params: {locationId: LOCATION_ID}}],
  ['Flood Watch, Until 3:40 PM CDT', {name: 'AlertDetail', params: {alertId: 'Flood Watch'}}],
])('navigates on "%s"', async (label, expectedRoute) => {
  const {getCurrentRoute} = await renderDetail({location: {activeAlerts: [buildActiveAlert('Flood Watch')]}});

  await pressControls(label);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

describe('data that is not current', () => {
  test('acceptance check 11: shows the cached forecast with its time after a cold start in airplane mode', async () => {
    const phone = createTestPhone({locations: [buildLocation()]});
    await renderApp(phone);
    await advanceTime(1000);
    screen.unmount();
    phone.services.connectivity.set(false);
    jest.setSystemTime(new Date(getTestTime(150)));
    await renderApp(phone);

    await pressControls(/^Home, hail risk/);

    expect(screen.getByText('Last updated 3:00 PM')).toBeOnTheScreen();
    expect(countRows().hourly).toBe(46);
  });

  test('dates a stale forecast by fetchedAt', async () => {
    await renderDetail({forecast: {hourly: [HOURS[0]], isStale: true, fetchedAt: getTestTime(-45)}});

    expect(screen.getByLabelText(/^Last updated 2:15 PM. Weather data is delayed/)).toBeOnTheScreen();
  });

  test('keeps the hail summary when there is no forecast', async () => {
    await renderDetail({
      location: buildStormRisk(25),
      forecast: {hourly: [], daily: [], fetchedAt: null, isStale: true},
    });

    expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Imminent')).toBeOnTheScreen();
  });

  test('reports a location that was deleted', async () => {
    await renderDetail({location: {id: buildId(2)}});

    expect(screen.getByText('Location deleted')).toBeOnTheScreen();
  });
});
