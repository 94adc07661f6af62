import {max, min} from 'date-fns';

import {MINUTE_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';
import type {ScheduledJob} from '../jobs/scheduler';
import {fetchScanTimes, RADAR_REGIONS, type RadarRegion} from '../noaa/radarWms';
import {updateSourceStatus} from '../noaa/sourceStatus';
import {FRAME_REGION, selectFrameTimes} from './frameTimes';
import {loadFrameTimes, loadScanTimes, replaceFrameTimes, replaceScanTimes} from './radarStore';

/** Throws for a list, typically from a lagging cache, that is older than the stored one. */
async function fetchCurrentScanTimes({database, noaa, getNow}: ServerContext, region: RadarRegion): Promise<Date[]> {
  const scanTimes = (await fetchScanTimes(noaa.radar, region)).filter(time => time <= getNow());
  const newestTime = scanTimes.at(-1);
  const storedTimes = await loadScanTimes(database, region);
  if (newestTime === undefined || storedTimes.some(time => time > newestTime)) {
    throw new Error(`The radar capabilities of ${region} list no current scan`);
  }
  return scanTimes;
}

async function pollOuterRegion(context: ServerContext, region: RadarRegion): Promise<void> {
  try {
    await replaceScanTimes(context.database, region, await fetchCurrentScanTimes(context, region));
  } catch (error) {
    context.logger.warn({err: error, region}, 'Radar region poll failed');
  }
}

export async function pollRadar(context: ServerContext): Promise<void> {
  const {database, getNow} = context;
  // These come first, so that a new frame has the scans of every region from its first tile on.
  const outerRegions = RADAR_REGIONS.filter(region => region !== FRAME_REGION);
  await Promise.all(outerRegions.map(region => pollOuterRegion(context, region)));

  const scanTimes = await fetchCurrentScanTimes(context, FRAME_REGION);
  await database.transaction().execute(async transaction => {
    await replaceScanTimes(transaction, FRAME_REGION, scanTimes);
    await replaceFrameTimes(transaction, selectFrameTimes(await loadFrameTimes(transaction), scanTimes));
    // The success dates from the newest scan, so a list that stops growing makes the source stale.
    await updateSourceStatus(transaction, 'radar', {lastSuccessAt: min([max(scanTimes), getNow()])});
  });
}

export const RADAR_JOBS: ScheduledJob[] = [{name: 'poll-radar', intervalMs: MINUTE_MS, run: pollRadar}];
