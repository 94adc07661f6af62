import {buildForecast} from 'dev/app/testing/builders';
import {getTestTime, TEST_NOW} from 'dev/app/testing/time';
import {buildForecastItems} from './forecastItems';

function listLabels(range, elapsedMinutes, timeZone = 'America/Chicago') {
  const now = new Date(getTestTime(elapsedMinutes));
  return buildForecastItems(buildForecast(), range, now, timeZone).map(({label}) => label);
}

test('labels hours in the given time zone', () => {
  expect(listLabels('hourly', 0, 'America/Denver').slice(0, 2)).toEqual(['Now', '3 PM']);
});

test('omits elapsed hours and keeps the current one', () => {
  expect(listLabels('hourly', 179).slice(0, 2)).toEqual(['Now', '6 PM']);
});

test('inserts a heading before midnight', () => {
  expect(listLabels('hourly', 0).slice(8, 11)).toEqual(['11 PM', 'Friday, May 21', '12 AM']);
});

test('omits elapsed days', () => {
  expect(listLabels('daily', 48 * 60)).toEqual(['Today', 'Sun', 'Mon', 'Tue', 'Wed']);
});

test('takes the current date from the given time zone', () => {
  expect(listLabels('daily', 0, 'Pacific/Guam').slice(0, 2)).toEqual(['Today', 'Sat']);
});

describe.each(['hourly', 'daily'])('%s rows with a hailProb of 67 in the current hour', range => {
  function buildFirstTwoItems() {
    const forecast = buildForecast();
    forecast.hourly[0].hailProb = 67;
    return buildForecastItems(forecast, range, TEST_NOW, 'America/Chicago').slice(0, 2);
  }

  test('raise the precipProb of the first row only', () => {
    expect(buildFirstTwoItems().map(({hour, day}) => (hour ?? day).precipProb)).toEqual([67, 20]);
  });

  test('have an imminentHailProb in the first row only', () => {
    expect(buildFirstTwoItems().map(({imminentHailProb}) => imminentHailProb)).toEqual([67, 0]);
  });
});
