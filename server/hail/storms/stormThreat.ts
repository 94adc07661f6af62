import {MINUTE_MS} from '@hail/common/durations';
import {HAIL_THRESHOLD_BY_SENSITIVITY} from '@hail/common/schemas/preferences';
import type {Position, Ring} from '@hail/common/schemas/primitives';
import {computeBounds, type Bounds} from '../../geometry/area';
import {createSpatialIndex, type SpatialIndex} from '../../geometry/spatialIndex';
import {computeSweptArea, findPassage, MAX_LEAD_MINUTES, projectStormPath, type StormPath} from './stormPath';
import {computeHailProbability, PROJECTION_PARAMETERS} from './stormProbability';
import type {TrackedStorm} from './stormTracking';

export interface TrackedStormFile {
  validAt: Date;
  storms: TrackedStorm[];
}

export interface SweptArea {
  path: StormPath;
  ring: Ring;
  bounds: Bounds;
}

export interface StormIndex {
  /** The times are null when no file is stored. */
  validAt: Date | null;
  endsAt: Date | null;
  /** Where each storm gives any hail probability. */
  threatAreas: SpatialIndex<SweptArea>;
  /** Where each storm raises the hail risk at the highest sensitivity. */
  riskAreas: SweptArea[];
}

export interface StormThreat {
  /** A whole percentage. */
  probability: number;
  /** In the past when the storm is already over the position. */
  arrivalAt: Date;
  /** When the storm has passed the position, or its file ends. */
  endsAt: Date;
  sizeIn: number | null;
}

function addLead(validAt: Date, leadMinutes: number): Date {
  return new Date(validAt.getTime() + leadMinutes * MINUTE_MS);
}

/** Rounds MESH to the quarter inches of the NWS hail size chart: upward, because the size is shown as "up to". */
export function estimateHailSizeIn({meshIn}: TrackedStorm): number | null {
  return meshIn === null ? null : Math.ceil(meshIn * 4) / 4;
}

function listSweptAreas(paths: StormPath[], minProbability: number): SweptArea[] {
  return paths.flatMap(path => {
    const ring = computeSweptArea(path, minProbability);
    return ring ? [{path, ring, bounds: computeBounds(ring)}] : [];
  });
}

export function createStormIndex(file: TrackedStormFile | null, parameters = PROJECTION_PARAMETERS): StormIndex {
  const paths = (file?.storms ?? [])
    .filter(storm => computeHailProbability(storm, 0, parameters) > 0)
    .map(storm => projectStormPath(storm, parameters));
  return {
    validAt: file && file.validAt,
    endsAt: file && addLead(file.validAt, MAX_LEAD_MINUTES),
    threatAreas: createSpatialIndex(listSweptAreas(paths, 1), area => area.bounds),
    riskAreas: listSweptAreas(paths, HAIL_THRESHOLD_BY_SENSITIVITY.high),
  };
}

function findThreat(path: StormPath, position: Position, validAt: Date): StormThreat | null {
  const passage = findPassage(path, position);
  if (passage === null || passage.departureMinutes < 0 || passage.arrivalMinutes >= MAX_LEAD_MINUTES) {
    return null;
  }
  const leadMinutes = Math.max(0, passage.arrivalMinutes);
  return {
    probability: computeHailProbability(path.storm, leadMinutes, path.parameters),
    arrivalAt: addLead(validAt, leadMinutes),
    endsAt: addLead(validAt, Math.min(passage.departureMinutes, MAX_LEAD_MINUTES)),
    sizeIn: estimateHailSizeIn(path.storm),
  };
}

/** Returns the threats to `position` that have not ended at `now`, earliest arrival first. */
export function findStormThreats({validAt, threatAreas}: StormIndex, position: Position, now: Date): StormThreat[] {
  if (validAt === null) {
    return [];
  }
  const threats: StormThreat[] = [];
  for (const {path} of threatAreas.findCandidates(position)) {
    const threat = findThreat(path, position, validAt);
    if (threat !== null && threat.probability > 0 && threat.endsAt.getTime() > now.getTime()) {
      threats.push(threat);
    }
  }
  return threats.sort((a, b) => a.arrivalAt.getTime() - b.arrivalAt.getTime());
}
