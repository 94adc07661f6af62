import {getTestTime, TEST_NOW} from 'dev/app/testing/time';
import {computeFreshness, isCurrent, mergeFreshness} from './freshness';

const RESPONSE = {updatedAt: TEST_NOW, isOffline: false, isOutdated: false};

test.each([
  [true, RESPONSE, {fetchedAt: getTestTime(-1), isStale: false}],
  [false, {...RESPONSE, isOffline: true}, undefined],
  [false, {...RESPONSE, isOutdated: true}, undefined],
  [false, RESPONSE, {fetchedAt: null, isStale: true}],
])('isCurrent is %s for response %j and source %j', (expected, response, source) => {
  expect(isCurrent(computeFreshness(response, source))).toBe(expected);
});

test('computeFreshness takes updatedAt from a stale source', () => {
  const {updatedAt} = computeFreshness(RESPONSE, {fetchedAt: getTestTime(-45), isStale: true});

  expect(updatedAt).toEqual(new Date(getTestTime(-45)));
});

test('mergeFreshness returns the worse value of each field in either argument order', () => {
  const older = {updatedAt: new Date(getTestTime(-45)), isOffline: false, isStale: true};
  const newer = {updatedAt: TEST_NOW, isOffline: true, isStale: false};

  expect(mergeFreshness(older, newer)).toEqual({...older, isOffline: true});
  expect(mergeFreshness(newer, older)).toEqual({...older, isOffline: true});
});
