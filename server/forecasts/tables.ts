import type {Generated} from 'kysely';

import type {GridpointForecast} from '../noaa/gridpoint';
import type {Observation} from '../noaa/observation';

/** The series are empty until the first successful fetch. */
type ForecastColumns = {[Column in keyof GridpointForecast]: Generated<GridpointForecast[Column]>};

interface GridpointTable extends ForecastColumns {
  /** Such as `TOP/32,81`. */
  id: string;
  /** The first read after this time starts a refresh. */
  refreshDueAt: Date;
  /** The last successful fetch of the forecast. */
  fetchedAt: Date | null;
  /** Nearest first. */
  stationIds: Generated<string[]>;
  stationIdsDueAt: Date;
  /** From the nearest station that had a usable one at the last refresh. */
  observation: Observation | null;
}

export interface ForecastTables {
  gridpoints: GridpointTable;
  stations: {id: string; refreshDueAt: Date; observation: Observation | null};
}
