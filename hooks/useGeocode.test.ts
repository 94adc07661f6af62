import {useState} from 'react';

import {MAX_GEOCODE_QUERY_LENGTH} from '@hail/common/limits';
import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, runAndSettle} from 'dev/app/testing/time';
import {NORMAN} from 'dev/testing/positions';
import {useGeocode} from './useGeocode';

async function launchSearch() {
  const phone = createTestPhone({geocodeResults: [{label: 'Norman, OK', ...NORMAN}]});
  const app = await launchDataLayer(phone, function useHooks() {
    const [text, setText] = useState('');
    return {...useGeocode(text), setText};
  });
  async function typeText(text, pauseMs = 1000) {
    await runAndSettle(() => app.getHooks().setText(text));
    await advanceTime(pauseMs);
  }
  return {...app, typeText, listQueries: () => app.api.listRequests('GET /geocode').map(({query}) => query.query)};
}

test('sends one request when typing pauses', async () => {
  const search = await launchSearch();
  await search.typeText('Nor', 100);
  await search.typeText(' Norman ');
  expect(search.listQueries()).toEqual(['Norman']);
});

test('is loading, not empty, until the first results arrive', async () => {
  const search = await launchSearch();
  await search.typeText('Nor', 100);
  expect(search.getHooks().status).toBe('loading');
});

test('has no results once the text is blank', async () => {
  const search = await launchSearch();
  await search.typeText('Norman');
  await search.typeText(' ', 0);
  expect(search.getHooks().data).toEqual([]);
});

test('truncates the query to MAX_GEOCODE_QUERY_LENGTH', async () => {
  const search = await launchSearch();
  await search.typeText('a'.repeat(MAX_GEOCODE_QUERY_LENGTH + 1));
  expect(search.listQueries()[0]).toHaveLength(MAX_GEOCODE_QUERY_LENGTH);
});
