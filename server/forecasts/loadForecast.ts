import {SECOND_MS} from '@hail/common/durations';
import type {Forecast} from '@hail/common/schemas/forecasts';
import type {ServerContext} from '../context';
import {findStormThreats} from '../hail/storms/stormThreat';
import type {SavedLocation} from '../locations/locationStore';
import {isStale} from '../noaa/sourceStatus';
import {getEpochHour} from './epochHours';
import {buildDailyRows, buildHourlyRow, buildHourlyRows} from './forecastRows';
import {loadGridpoint, type GridpointRow} from './gridpointStore';
import {hasGridpoint, type GriddedPosition} from './pointLookup';
import {refreshGridpoint} from './refreshGridpoint';
import {selectConditions} from './selectConditions';

/** The longest time that a request waits for NWS. The refresh continues after it. */
const REFRESH_WAIT_MS = 4 * SECOND_MS;

/** Starts a refresh when one is due, and waits for it only when the stored forecast is missing or stale. */
async function loadRefreshedGridpoint(
  context: ServerContext,
  position: GriddedPosition,
): Promise<GridpointRow | undefined> {
  const {database, backgroundTasks, getNow} = context;
  const stored = await loadGridpoint(database, position.gridpointId);
  if (stored !== undefined && stored.refreshDueAt > getNow()) {
    return stored;
  }
  const refresh = refreshGridpoint(context, position);
  backgroundTasks.start('refresh-gridpoint', () => refresh);
  if (stored !== undefined && !isStale(stored.fetchedAt, getNow())) {
    return stored;
  }
  await Promise.race([refresh, backgroundTasks.sleep(REFRESH_WAIT_MS)]);
  return loadGridpoint(database, position.gridpointId);
}

export async function loadForecast(context: ServerContext, location: SavedLocation): Promise<Forecast> {
  const {timeZone} = location;
  const gridpoint = hasGridpoint(location) ? await loadRefreshedGridpoint(context, location) : undefined;
  if (gridpoint === undefined) {
    // Zones without a gridpoint mean that the /points lookup succeeded and that NWS has no forecast grid there.
    const isOutsideGrid = !hasGridpoint(location) && location.zoneKeys.length > 0;
    return {hourly: [], daily: [], conditions: null, timeZone, fetchedAt: null, isStale: !isOutsideGrid};
  }

  const {outlook, storms} = await context.weather.getSnapshot();
  const now = context.getNow();
  const sources = {position: location, gridpoint, outlook, stormThreats: findStormThreats(storms, location, now)};
  const {fetchedAt, observation} = gridpoint;
  return {
    hourly: fetchedAt === null ? [] : buildHourlyRows(sources, now),
    daily: fetchedAt === null ? [] : buildDailyRows(sources, timeZone ?? 'UTC', now),
    conditions: selectConditions(observation, buildHourlyRow(sources, getEpochHour(now)), now),
    timeZone,
    fetchedAt: fetchedAt?.toISOString() ?? null,
    isStale: isStale(fetchedAt, now),
  };
}
