import {expect, test} from 'vitest';

import {ALERT_TYPES, DEFAULT_TYPE_CODES, getEventTypeCode, getHailTypeCodes, isWarningEvent} from './alertCatalog';

test('has more than 100 distinct type codes', () => {
  expect(new Set(ALERT_TYPES.map(type => type.code)).size).toBe(ALERT_TYPES.length);
  expect(ALERT_TYPES.length).toBeGreaterThan(100);
});

test('has 20 defaults', () => {
  expect(DEFAULT_TYPE_CODES).toHaveLength(20);
});

test('has a default in each of the 6 categories', () => {
  expect(new Set(ALERT_TYPES.filter(type => type.isDefault).map(type => type.category)).size).toBe(6);
});

test('maps an unlisted event to other-emergency', () => {
  expect(getEventTypeCode('Gas pipeline')).toBe('other-emergency');
});

test.each([
  [null, ['hail-any-size']],
  [0.25, ['hail-any-size']],
  [0.5, ['hail-any-size', 'hail-marble']],
  [1.75, ['hail-any-size', 'hail-marble', 'hail-quarter', 'hail-golf-ball']],
])('derives the hail types of size %s', (sizeIn, expected) => {
  expect(getHailTypeCodes(sizeIn)).toEqual(expected);
});

test.each([
  ['Freeze Warning', true],
  ['Evacuation Immediate', true],
  ['Civil Emergency Message', true],
  ['Gas pipeline', true],
  ['Tornado Watch', false],
  ['Special Weather Statement', false],
])('isWarningEvent(%s) is %s', (event, expected) => {
  expect(isWarningEvent(event)).toBe(expected);
});
