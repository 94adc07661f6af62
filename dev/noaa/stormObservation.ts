import {addMinutes} from 'date-fns';

import type {Position} from '@hail/common/schemas/primitives';
import {translatePosition} from '@hail/server/geometry/plane';
import type {ProbSevereFile, StormObservation} from '@hail/server/noaa/probSevereFile';
import {NORMAN} from '../testing/positions';

// Parsed ProbSevere data for tests of the pure storm rules, in round kilometers and minutes.

export function getStormTime(elapsedMinutes: number): Date {
  return addMinutes('2027-05-20T20:00:00Z', elapsedMinutes);
}

export function getOffsetPosition(eastKm: number, northKm = 0): Position {
  return translatePosition(NORMAN, {x: eastKm, y: northKm});
}

/** A 10 km square, centred on `getOffsetPosition(eastKm)`, whose published motion is 1 km a minute eastward. */
export function buildStormObservation({
  eastKm = 0,
  ...overrides
}: Partial<StormObservation> & {eastKm?: number} = {}): StormObservation {
  const {lon: west, lat: south} = getOffsetPosition(eastKm - 5, -5);
  const {lon: east, lat: north} = getOffsetPosition(eastKm + 5, 5);
  return {
    id: '1',
    outline: [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
    hailProb: 90,
    meshIn: 2,
    publishedMotionMetersPerSecond: {x: 1000 / 60, y: 0},
    ...overrides,
  };
}

export function buildParsedStormFile(elapsedMinutes: number, ...storms: StormObservation[]): ProbSevereFile {
  const validAt = getStormTime(elapsedMinutes);
  return {validAt, producedAt: validAt, storms, malformedCount: 0};
}
