import {LRUCache} from 'lru-cache';
import pLimit from 'p-limit';

import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {fetchRadarImage, type RadarImageRequest} from '../noaa/radarWms';
import {findFrameScan, FRAME_REGION, isScanRetained} from './frameTimes';
import {loadFrameTimes, loadScanTimes} from './radarStore';
import {computeMercatorBox, listTileRegions, type TileCoordinates} from './tileGeometry';

interface Tile extends TileCoordinates {
  timeMs: number;
}

interface TileCache {
  /** Returns a PNG, or throws an ApiError. Concurrent calls for one tile share one NOAA request. */
  getImage: (tile: Tile) => Promise<Buffer>;
}

const MAX_CACHE_BYTES = 48 * 1024 * 1024;
/** Counted per entry beside the image, which has only a few hundred bytes in clear weather. */
const ENTRY_OVERHEAD_BYTES = 1024;
const MAX_CONCURRENT_REQUESTS = 16;
/** Beyond this, a request would wait longer than a map waits for its tile. */
const MAX_QUEUED_REQUESTS = 1000;

/** A transparent 256-pixel PNG, for a tile outside all radar regions. */
const EMPTY_TILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEUAAACnej3aAAAAAXRSTlMAQObYZgAAAB9JREFUeNrtwQENAAAAwqD3T20ON6AAAAAAAAAAAL4NIQAAAWDknZcAAAAASUVORK5CYII=',
  'base64',
);

function createUnlistedFrameError({timeMs}: Tile): ApiError {
  return new ApiError('not_found', `No radar frame has the time ${timeMs}; see GET /radar/frames`);
}

/** Returns null for a tile outside all regions. Throws where NOAA would draw a missing scan as clear weather. */
async function planImageRequest({database, getNow}: ServerContext, tile: Tile): Promise<RadarImageRequest | null> {
  // The newest scan is a frame, and a phone's list can be two scans behind.
  const newestScanTimes = (await loadScanTimes(database, FRAME_REGION)).slice(-3);
  const frameTime = [...(await loadFrameTimes(database)), ...newestScanTimes].find(
    time => time.getTime() === tile.timeMs,
  );
  if (frameTime === undefined) {
    throw createUnlistedFrameError(tile);
  }
  const regions = listTileRegions(tile);
  if (regions.length === 0) {
    return null;
  }
  const scanTimes = await Promise.all(
    regions.map(async region => findFrameScan(await loadScanTimes(database, region), frameTime, getNow())),
  );
  const time = scanTimes.findLast(scanTime => scanTime !== undefined);
  if (time === undefined) {
    throw new ApiError('unavailable', `NOAA has no scan of ${regions.join(', ')} near ${frameTime.toISOString()}`);
  }
  // One region's outage must not hide the storms of another region in the same tile.
  const availableRegions = regions.filter((_region, index) => scanTimes[index] !== undefined);
  return {regions: availableRegions, time, mercatorBox: computeMercatorBox(tile)};
}

export function createTileCache(context: ServerContext, maxCacheBytes = MAX_CACHE_BYTES): TileCache {
  const limitRequests = pLimit(MAX_CONCURRENT_REQUESTS);

  async function fetchImage(tile: Tile): Promise<Buffer> {
    const request = await planImageRequest(context, tile);
    if (request === null) {
      return EMPTY_TILE;
    }
    if (limitRequests.pendingCount >= MAX_QUEUED_REQUESTS) {
      throw new ApiError('unavailable', `${MAX_QUEUED_REQUESTS} radar tiles are already waiting for NOAA`);
    }
    try {
      return await limitRequests(() => fetchRadarImage(context.noaa.radar, request));
    } catch (error) {
      context.logger.warn({err: error}, 'Radar tile request failed');
      throw new ApiError('unavailable', 'NOAA did not return the radar tile');
    }
  }

  const images = new LRUCache<string, Buffer, Tile>({
    maxSize: maxCacheBytes,
    sizeCalculation: image => image.length + ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleImage, {context: tile}) => fetchImage(tile),
  });

  return {
    getImage: async tile => {
      if (!isScanRetained(new Date(tile.timeMs), context.getNow())) {
        throw createUnlistedFrameError(tile);
      }
      return images.forceFetch([tile.timeMs, tile.z, tile.x, tile.y].join('/'), {context: tile});
    },
  };
}
