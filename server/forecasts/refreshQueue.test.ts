import {setImmediate} from 'node:timers/promises';

import {expect, test, vi} from 'vitest';

import {RefreshQueue} from './refreshQueue';

function startRefreshes(count, refresh) {
  const queue = new RefreshQueue();
  return Array.from({length: count}, (_, index) => queue.runRefresh(`key-${index}`, refresh));
}

test('runs concurrent refreshes of one key once', async () => {
  const queue = new RefreshQueue();
  const refresh = vi.fn();

  await Promise.all([queue.runRefresh('key', refresh), queue.runRefresh('key', refresh)]);

  expect(refresh).toHaveBeenCalledOnce();
});

test('accepts a key again after its refresh has failed', async () => {
  const queue = new RefreshQueue();
  const refresh = vi.fn().mockRejectedValueOnce(new Error('Connection lost'));
  await expect(queue.runRefresh('key', refresh)).rejects.toThrow('Connection lost');

  await queue.runRefresh('key', refresh);

  expect(refresh).toHaveBeenCalledTimes(2);
});

test('runs at most 16 refreshes at a time', async () => {
  const refresh = vi.fn(() => new Promise(() => undefined));

  startRefreshes(20, refresh);
  await setImmediate();

  expect(refresh).toHaveBeenCalledTimes(16);
});

test('drops the refreshes beyond 256 unfinished ones', async () => {
  const refresh = vi.fn();

  await Promise.all(startRefreshes(300, refresh));

  expect(refresh).toHaveBeenCalledTimes(256);
});
