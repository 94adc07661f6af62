import type {JSONColumnType} from 'kysely';

import type {RadarTables} from '../../radar/tables';
import type {TrackedStorm} from './stormTracking';

export interface StormTables extends RadarTables {
  /** Holds only the newest ProbSevere file; its storms carry their own tracks. */
  stormFiles: {validAt: Date; storms: JSONColumnType<TrackedStorm[]>};
}
