// PLACEHOLDER
import type {Position} from '@hail/common/schemas/primitives';

export interface StormIndex {
  /** 60 minutes after the storm file's validTime; null when no file is stored. */
  endsAt: Date | null;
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

export function createStormIndex(_file: null): StormIndex {
  return {endsAt: null};
}

/** Returns the threats to `position` that have not ended at `now`, earliest arrival first. */
export function findStormThreats(_index: StormIndex, _position: Position, _now: Date): StormThreat[] {
  return [];
}
