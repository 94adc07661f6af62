import type {JSONColumnType} from 'kysely';

import type {TrackedStorm} from './stormTracking';

export interface StormTables {
  /** Holds only the newest ProbSevere file; its storms carry their own tracks. */
  stormFiles: {validAt: Date; storms: JSONColumnType<TrackedStorm[]>};
}
