import {pairs, range} from 'd3-array';

import type {Position, Ring} from '@hail/common/schemas/primitives';
import {
  computeConvexHull,
  computeOffsetKm,
  lengthenVector,
  rotateVector,
  translatePosition,
  type Vector,
} from '../../geometry/plane';
import {computeHailProbability, type ProjectionParameters} from './stormProbability';
import {estimateVelocityKmPerMinute, type TrackedStorm} from './stormTracking';

/** ProbSevere's forecast period: a file ends this long after its valid time. */
export const MAX_LEAD_MINUTES = 60;
/** Keeps passage times finite for a stationary storm. */
const MIN_KM_PER_MINUTE = 0.001;

/** A storm's footprint (its outline plus a margin), moving in a straight line at a constant speed. */
export interface StormPath {
  storm: TrackedStorm;
  parameters: ProjectionParameters;
  /** Counterclockwise from east. */
  headingRadians: number;
  speedKmPerMinute: number;
  /** In km from the storm's centre, with `x` along the heading. */
  footprintEdges: [start: Vector, end: Vector][];
}

/** When a footprint covers a position, counted from the storm's observation. A negative time precedes it. */
interface Passage {
  arrivalMinutes: number;
  departureMinutes: number;
}

export function projectStormPath(storm: TrackedStorm, parameters: ProjectionParameters): StormPath {
  const velocity = estimateVelocityKmPerMinute(storm);
  const headingRadians = Math.atan2(velocity.y, velocity.x);
  const outline = storm.outline.map(([lon, lat]) =>
    rotateVector(computeOffsetKm(storm.center, {lat, lon}), -headingRadians),
  );
  const expandedOutline = outline.map(vertex => lengthenVector(vertex, parameters.marginKm));
  return {
    storm,
    parameters,
    headingRadians,
    speedKmPerMinute: Math.max(MIN_KM_PER_MINUTE, Math.hypot(velocity.x, velocity.y)),
    // Expanding from the centre uncovers the inner edge of a curved storm, so the footprint has both outlines.
    footprintEdges: [...pairs(outline), ...pairs(expandedOutline)],
  };
}

/** Returns null when the footprint passes to one side of `position`. */
export function findPassage(path: StormPath, position: Position): Passage | null {
  const {x, y} = rotateVector(computeOffsetKm(path.storm.center, position), -path.headingRadians);
  // The part of the footprint that passes over the position is its chord at the same y, from the first edge to the last.
  const chordEnds = path.footprintEdges
    .filter(([start, end]) => start.y > y !== end.y > y)
    .map(([start, end]) => start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
  if (chordEnds.length === 0) {
    return null;
  }
  return {
    arrivalMinutes: (x - Math.max(...chordEnds)) / path.speedKmPerMinute,
    departureMinutes: (x - Math.min(...chordEnds)) / path.speedKmPerMinute,
  };
}

/** Returns the area that holds every position with a hail probability of at least `minProbability`, or null. */
export function computeSweptArea(path: StormPath, minProbability: number): Ring | null {
  const {storm, parameters, headingRadians, speedKmPerMinute, footprintEdges} = path;
  const durationMinutes =
    range(MAX_LEAD_MINUTES).find(minutes => computeHailProbability(storm, minutes, parameters) < minProbability) ??
    MAX_LEAD_MINUTES;
  if (durationMinutes === 0) {
    return null;
  }
  const positions = footprintEdges
    .flatMap(([vertex]) => [vertex, {x: vertex.x + speedKmPerMinute * durationMinutes, y: vertex.y}])
    .map(vertex => translatePosition(storm.center, rotateVector(vertex, headingRadians)));
  return computeConvexHull(positions.map(({lat, lon}) => [lon, lat]));
}
