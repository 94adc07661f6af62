import type {Generated} from 'kysely';

import type {SourceName} from '../noaa/sourceStatus';

export interface JobTables {
  jobRuns: {name: string; intervalStartedAt: Date};
  dataSources: {
    name: SourceName;
    /** Incremented with each change of the source's stored data; processes key their caches by it. */
    version: Generated<number>;
    lastSuccessAt: Date | null;
    /** The update time that the last accepted response stated. */
    contentUpdatedAt: Date | null;
  };
}
