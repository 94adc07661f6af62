import {expect, test} from 'vitest';

import {buildAlertFeature} from '@hail/dev/noaa/alertFeature';
import {buildSquare} from '@hail/dev/testing/positions';
import {parseAlertMessage} from './alertMessage';

const NOW = new Date('2027-05-20T20:00:00Z');

function parseMessage(options) {
  return parseAlertMessage(buildAlertFeature(NOW, options));
}

test.each([
  ['Severe Thunderstorm Warning', {maxHailSize: ['1.75']}, 1.75, 'imminent'],
  ['Severe Thunderstorm Warning', {maxHailSize: ['0.75']}, 0.75, 'imminent'],
  ['Severe Thunderstorm Warning', {maxHailSize: ['Up to .75']}, null, 'possible'],
  ['Severe Thunderstorm Warning', {hailThreat: ['RADAR INDICATED']}, null, 'possible'],
  ['Severe Thunderstorm Warning', {maxHailSize: ['0.00'], hailThreat: ['RADAR INDICATED']}, 0, 'none'],
  ['Tornado Warning', {maxHailSize: ['1.50']}, 1.5, 'imminent'],
  ['Tornado Warning', {}, null, 'none'],
  ['Special Weather Statement', {maxHailSize: ['0.50']}, 0.5, 'possible'],
  ['Special Weather Statement', {maxHailSize: ['0.25']}, 0.25, 'none'],
  ['Severe Thunderstorm Watch', {}, null, 'possible'],
  ['Tornado Watch', {}, null, 'possible'],
])('parses a %s with %j as size %s and risk %s', (event, parameters, maxHailSizeIn, hailRisk) => {
  expect(parseMessage({event, parameters})).toMatchObject({maxHailSizeIn, hailRisk});
});

test.each([
  ['NEW', 'issue'],
  ['COR', 'issue'],
  ['EXP', 'expire'],
  ['CAN', 'cancel'],
  ['UPG', 'cancel'],
])('maps VTEC action %s to %s', (vtecAction, expected) => {
  const parameters = {VTEC: [`/O.${vtecAction}.KOUN.TO.W.0001.000000T0000Z-270520T2045Z/`]};
  expect(parseMessage({messageType: 'Alert', parameters}).action).toBe(expected);
});

test('starts at effective when onset is null', () => {
  expect(parseMessage({onset: null, effective: '2027-05-20T15:05:00-05:00'}).startsAt).toEqual(
    new Date('2027-05-20T20:05:00Z'),
  );
});

test('ends at ends although expires is earlier', () => {
  expect(parseMessage({ends: '2027-05-22T00:00:00Z'}).endsAt).toEqual(new Date('2027-05-22T00:00:00Z'));
});

test('ends at expires when ends is null', () => {
  expect(parseMessage({ends: null}).endsAt).toEqual(new Date('2027-05-20T20:45:00Z'));
});

test('parses a null description as an empty string', () => {
  expect(parseMessage({description: null}).description).toBe('');
});

test('reads ids from expiredReferences', () => {
  const parameters = {expiredReferences: ['nws,first,2027-05-20T10:00:00-05:00 nws,second,2027-05-20T11:00:00-05:00']};
  expect(parseMessage({parameters}).referencedIds).toEqual(['first', 'second']);
});

test.each(['Test', 'Exercise', 'System', 'Draft'])('ignores status %s', status => {
  expect(parseMessage({status})).toBeNull();
});

test.each([
  {lat: 352, lon: -97},
  {lat: 35, lon: -974},
])('rejects a polygon around %j', position => {
  expect(parseMessage({geometry: buildSquare(position)})).toBeNull();
});
