import {expect, test} from 'vitest';

import {listBundleViolations} from './bundleRules';

test('accepts a 6 MB bundle of app and package sources', () => {
  const sourcePaths = ['/index.ts', '/common/units.ts', '/node_modules/expo/dev/index.js'];
  expect(listBundleViolations({byteCount: 6_000_000, sourcePaths})).toEqual([]);
});

test.for(['/dev/app/map/FakeMap.tsx', '/server/settings.ts'])('reports the source %s', sourcePath => {
  expect(listBundleViolations({byteCount: 1, sourcePaths: ['/index.ts', sourcePath]})).toEqual([
    `contains ${sourcePath}`,
  ]);
});

test('reports a source map without the production entry', () => {
  expect(listBundleViolations({byteCount: 1, sourcePaths: []})).toEqual(['does not contain /index.ts']);
});

test('reports a bundle above 6 MB', () => {
  expect(listBundleViolations({byteCount: 6_000_001, sourcePaths: ['/index.ts']})).toEqual([
    'has 6000001 bytes; expected at most 6000000',
  ]);
});
