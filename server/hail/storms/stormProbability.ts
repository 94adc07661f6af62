import type {StormObservation} from '../../noaa/probSevereFile';

/** The values that the backtest decides; see docs/storm-tracking.md. */
export interface ProjectionParameters {
  /** Added around the outline, for growth and position error. */
  marginKm: number;
  /** The lead at which confidence in the projected position reaches zero. */
  zeroConfidenceLeadMinutes: number;
  /** The assumed weakening of a storm, so that one with larger hail is projected further. */
  meshDecayInPerMinute: number;
  /** The MESH at and below which no hail is expected at the ground. */
  minMeshIn: number;
}

export const PROJECTION_PARAMETERS: ProjectionParameters = {
  marginKm: 2,
  zeroConfidenceLeadMinutes: 90,
  meshDecayInPerMinute: 0.015,
  minMeshIn: 0.4,
};

/** The hail size that ProbSevere's probability refers to. */
export const SEVERE_HAIL_SIZE_IN = 1;

/**
 * Returns the whole percent probability of hail at a position that `storm` reaches `leadMinutes` after it was
 * observed. It never exceeds the storm's own probability and never rises with the lead.
 */
export function computeHailProbability(
  {hailProb, meshIn}: Pick<StormObservation, 'hailProb' | 'meshIn'>,
  leadMinutes: number,
  {zeroConfidenceLeadMinutes, meshDecayInPerMinute, minMeshIn}: ProjectionParameters,
): number {
  const leadFactor = 1 - computeRamp(leadMinutes, 0, zeroConfidenceLeadMinutes);
  const sizeFactor =
    meshIn === null ? 1 : computeRamp(meshIn - meshDecayInPerMinute * leadMinutes, minMeshIn, SEVERE_HAIL_SIZE_IN);
  return Math.round(hailProb * leadFactor * sizeFactor);
}

/** Rises linearly from 0 at `start` to 1 at `end`, and is constant outside them. */
function computeRamp(value: number, start: number, end: number): number {
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}
