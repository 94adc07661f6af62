import {addMinutes} from 'date-fns';

import type {RadarFrameList} from '@hail/common/schemas/radar';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {isStale, loadSourceStatuses} from '../noaa/sourceStatus';
import {appendNewestScan, findFrameScan, FRAME_REGION, isScanRetained} from './frameTimes';
import {loadFrameTimes, loadScanTimes} from './radarStore';
import {listRegions} from './tileGeometry';

/** The tiles of a listed frame stay available at least this long, which outlasts the app's refresh of the list. */
const LIST_VALIDITY_MINUTES = 2;

/** True when a location of the user lies in a region that has no scan for `frameTime`. */
async function isUserRegionMissing(database: Database, userId: string, frameTime: Date, now: Date): Promise<boolean> {
  const positions = await database
    .selectFrom('locations')
    .select(['lat', 'lon'])
    .where('userId', '=', userId)
    .execute();
  const topmostRegions = new Set(positions.flatMap(position => listRegions(position, position).slice(-1)));
  const scanTimeLists = await Promise.all([...topmostRegions].map(region => loadScanTimes(database, region)));
  return scanTimeLists.some(scanTimes => findFrameScan(scanTimes, frameTime, now) === undefined);
}

export async function listFrames({database, settings, getNow}: ServerContext, userId: string): Promise<RadarFrameList> {
  const [storedTimes, scanTimes, sources] = await Promise.all([
    loadFrameTimes(database),
    loadScanTimes(database, FRAME_REGION),
    loadSourceStatuses(database),
  ]);
  const now = getNow();
  const frameTimes = appendNewestScan(storedTimes, scanTimes).filter(time =>
    isScanRetained(time, addMinutes(now, LIST_VALIDITY_MINUTES)),
  );
  const newestTime = frameTimes.at(-1);
  return {
    frames: frameTimes.map(time => ({
      time: time.toISOString(),
      tileUrlTemplate: `${settings.PUBLIC_URL}/radar/tiles/${time.getTime()}/{z}/{x}/{y}.png`,
    })),
    isStale:
      newestTime === undefined ||
      isStale(sources.radar.lastSuccessAt, now) ||
      (await isUserRegionMissing(database, userId, newestTime, now)),
  };
}
