// PLACEHOLDER
import type {Position} from '@hail/common/schemas/primitives';

export interface OutlookIndex {}

/** The highest hourly hail probability of each window; null when it is unknown or below every threshold. */
export interface OutlookWindows {
  next2Hours: number | null;
  next12Hours: number | null;
}

export function computeOutlookWindows(_index: OutlookIndex, _position: Position, _now: Date): OutlookWindows {
  return {next2Hours: null, next12Hours: null};
}
