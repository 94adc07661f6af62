import {mean, median} from 'd3-array';
import {polygonCentroid} from 'd3-polygon';

import {MINUTE_MS} from '@hail/common/durations';
import type {Position} from '@hail/common/schemas/primitives';
import {
  computeConvexHull,
  computeOffsetKm,
  KM_PER_MINUTE_PER_METER_PER_SECOND,
  scaleVector,
  type Vector,
} from '../../geometry/plane';
import type {ProbSevereFile, StormObservation} from '../../noaa/probSevereFile';

interface TrackPoint extends Position {
  timeMs: number;
}

export interface TrackedStorm extends StormObservation {
  center: Position;
  /** The centres of the last `TRACK_DURATION_MS`, oldest first, ending with the current one. */
  track: TrackPoint[];
}

/** Half an hour, plus a minute because the files are not exactly 2 minutes apart. */
export const TRACK_DURATION_MS = 31 * MINUTE_MS;
/** In a shorter track, changes of the outline's shape outweigh its motion. */
const MIN_TRACK_POINT_COUNT = 4;
/** 40 m/s. A centre that moves faster has jumped, in a merger or a split. */
const MAX_TRACK_KM_PER_MINUTE = 2.4;

/** Returns the storms of `file`, each continuing the track of the previous storm with its id. */
export function trackStorms(
  previousStorms: TrackedStorm[],
  file: Pick<ProbSevereFile, 'validAt' | 'storms'>,
): TrackedStorm[] {
  const timeMs = file.validAt.getTime();
  const trackById = new Map(previousStorms.map(({id, track}) => [id, track]));
  return file.storms.map(storm => {
    // About 2 % of the outlines intersect themselves; the centroid of the hull is defined for those too.
    const [lon, lat] = polygonCentroid(computeConvexHull(storm.outline));
    const recentPoints = trackById.get(storm.id)?.filter(point => timeMs - point.timeMs <= TRACK_DURATION_MS) ?? [];
    return {...storm, center: {lat, lon}, track: [...recentPoints, {lat, lon, timeMs}]};
  });
}

/** Returns the median velocity over all pairs of points (the Theil-Sen estimator), which resists outliers. */
function estimateTrackVelocity(track: TrackPoint[]): Vector | null {
  if (track.length < MIN_TRACK_POINT_COUNT) {
    return null;
  }
  const velocities = track.flatMap((start, index) =>
    track
      .slice(index + 1)
      .map(end => scaleVector(computeOffsetKm(start, end), MINUTE_MS / (end.timeMs - start.timeMs))),
  );
  const velocity = {x: median(velocities, ({x}) => x) ?? 0, y: median(velocities, ({y}) => y) ?? 0};
  return Math.hypot(velocity.x, velocity.y) <= MAX_TRACK_KM_PER_MINUTE ? velocity : null;
}

/** Averages NOAA's motion, which tends to be too slow, with that of the track. With neither, the velocity is zero. */
export function estimateVelocityKmPerMinute({publishedMotionMetersPerSecond, track}: TrackedStorm): Vector {
  const estimates = [
    publishedMotionMetersPerSecond && scaleVector(publishedMotionMetersPerSecond, KM_PER_MINUTE_PER_METER_PER_SECOND),
    estimateTrackVelocity(track),
  ].filter(estimate => estimate !== null);
  return {x: mean(estimates, ({x}) => x) ?? 0, y: mean(estimates, ({y}) => y) ?? 0};
}
