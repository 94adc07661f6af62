import fc from 'fast-check';
import {expect, test} from 'vitest';

import {buildRadarCapabilities} from '@hail/dev/noaa/FakeRadar';
import {parseScanTimes} from './radarWms';

const SCAN_TIMES = [new Date('2027-05-20T19:55:53Z'), new Date('2027-05-20T19:58:10Z')];
const CAPABILITIES = buildRadarCapabilities(SCAN_TIMES);

test('returns the listed scan times, oldest first', () => {
  expect(parseScanTimes(buildRadarCapabilities(SCAN_TIMES.toReversed()))).toEqual(SCAN_TIMES);
});

test.each([
  ['an empty time list', buildRadarCapabilities([])],
  ['a service exception', '<ServiceExceptionReport><ServiceException/></ServiceExceptionReport>'],
  ['an HTML page', '<html><body>Maintenance</body></html>'],
  ['a document truncated after its first time', CAPABILITIES.slice(0, CAPABILITIES.indexOf(','))],
])('throws for %s', (_description, xml) => {
  expect(() => parseScanTimes(xml)).toThrow();
});

test('rejects a mutated document or returns valid dates', () => {
  function parseInputOrSkipCase(xml) {
    try {
      return parseScanTimes(xml);
    } catch {
      return fc.pre(false);
    }
  }
  fc.assert(
    fc.property(fc.nat(CAPABILITIES.length), fc.nat(10), fc.string(), (start, deleteCount, insertion) => {
      const scanTimes = parseInputOrSkipCase(
        CAPABILITIES.slice(0, start) + insertion + CAPABILITIES.slice(start + deleteCount),
      );

      expect(Math.max(...scanTimes)).toBeGreaterThan(0);
    }),
    {seed: 1, numRuns: 300},
  );
});
