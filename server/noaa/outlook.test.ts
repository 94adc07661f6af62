import {expect, test} from 'vitest';

import {buildOutlookFeature} from '@hail/dev/noaa/outlookResponse';
import {buildSquare, NORMAN} from '@hail/dev/testing/positions';
import {parseOutlook} from './outlook';

const TIMES = {
  issuedAt: new Date('2027-05-20T19:48:00Z'),
  validAt: new Date('2027-05-20T20:00:00Z'),
  expiresAt: new Date('2027-05-21T12:00:00Z'),
};
const SQUARE = buildSquare(NORMAN);
const AREA_FEATURE = buildOutlookFeature(TIMES, '0.15', SQUARE);

const parseFeatures = (features, day = 1) => parseOutlook({features}, day, TIMES.issuedAt);

test('returns the times in UTC and the probability in percent', () => {
  expect(parseFeatures([AREA_FEATURE])).toEqual({
    ...TIMES,
    kind: 'hail',
    isPredictable: true,
    areas: [{probability: 15, geometry: SQUARE}],
  });
});

test.each(['CIG1', 'CIG2', 'SIGN'])('skips the intensity area %s', label => {
  expect(parseFeatures([AREA_FEATURE, buildOutlookFeature(TIMES, label, SQUARE)]).areas).toHaveLength(1);
});

test.each([
  {label: '', isPredictable: true},
  {label: 'Less Than 5% All Areas', isPredictable: true},
  {label: 'Potential Too Low', isPredictable: true},
  {label: 'Predictability Too Low', isPredictable: false},
])('returns no areas and isPredictable $isPredictable for the label $label', ({label, isPredictable}) => {
  expect(parseFeatures([buildOutlookFeature(TIMES, label)], 4)).toMatchObject({areas: [], isPredictable});
});

test('rejects an area with an unknown label', () => {
  expect(() => parseFeatures([buildOutlookFeature(TIMES, '45%', SQUARE)])).toThrow('LABEL "45%"');
});

test('rejects the whole file when one area is malformed', () => {
  const malformedFeature = buildOutlookFeature(TIMES, '0.45', {type: 'Polygon', coordinates: [[]]});

  expect(() => parseFeatures([AREA_FEATURE, malformedFeature])).toThrow('coordinates');
});

test('rejects an area with a vertex outside North America', () => {
  const geometry = {type: 'Polygon', coordinates: [SQUARE.coordinates[0].with(2, [0, 0])]};

  expect(() => parseFeatures([buildOutlookFeature(TIMES, '0.45', geometry)])).toThrow('North America');
});

test('rejects an expired file', () => {
  expect(() => parseOutlook({features: [AREA_FEATURE]}, 1, TIMES.expiresAt)).toThrow('expired');
});

test('rejects a period that is longer than two days', () => {
  const feature = buildOutlookFeature({...TIMES, expiresAt: new Date('2028-05-21T12:00:00Z')}, '0.45', SQUARE);

  expect(() => parseFeatures([feature])).toThrow('invalid period');
});
