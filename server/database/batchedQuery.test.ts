import {expect, test, vi} from 'vitest';

import {createBatchedQuery} from './batchedQuery';

const DATABASE = {};

function createQuery() {
  const loadRows = vi.fn(async (_database, keys) => keys.map(key => ({key})));
  return {loadRows, loadKey: createBatchedQuery(loadRows, row => row.key)};
}

test('resolves concurrent calls with their own rows from one query', async () => {
  const {loadRows, loadKey} = createQuery();

  const results = await Promise.all([loadKey(DATABASE, 'a'), loadKey(DATABASE, 'b')]);

  expect(results).toEqual([[{key: 'a'}], [{key: 'b'}]]);
  expect(loadRows).toHaveBeenCalledOnce();
});

test('queries again for a key that was loaded before', async () => {
  const {loadRows, loadKey} = createQuery();
  await loadKey(DATABASE, 'a');

  await loadKey(DATABASE, 'a');

  expect(loadRows).toHaveBeenCalledTimes(2);
});
