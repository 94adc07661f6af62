import {closestTo, compareAsc, isEqual} from 'date-fns';

import {MINUTE_MS} from '@hail/common/durations';

/** The region whose scan times are the frame times. */
export const FRAME_REGION = 'conus';

/** Scans are about 2 minutes apart, so the first one at this distance from a frame is about 10 minutes from it. */
const MIN_FRAME_INTERVAL_MS = 9 * MINUTE_MS;
/** Half the interval between frames. */
const MAX_SCAN_OFFSET_MS = 5 * MINUTE_MS;
/** NOAA responds to a request for an older scan with a transparent image, which looks like clear weather. */
const SCAN_RETENTION_MS = 118 * MINUTE_MS;

function computeDistanceMs(a: Date, b: Date): number {
  return Math.abs(a.getTime() - b.getTime());
}

/**
 * Selects scans about 10 minutes apart, oldest first. A frame stays for as long as its scan is listed, so that its
 * tiles stay cached on phones, in a CDN and here.
 */
export function selectFrameTimes(previousFrameTimes: Date[], scanTimes: Date[]): Date[] {
  const frameTimes = scanTimes.filter(scanTime => previousFrameTimes.some(time => isEqual(time, scanTime)));
  // Without a frame to continue from, count back from the newest scan.
  for (const scanTime of frameTimes.length > 0 ? scanTimes : scanTimes.toReversed()) {
    if (frameTimes.every(time => computeDistanceMs(time, scanTime) >= MIN_FRAME_INTERVAL_MS)) {
      frameTimes.push(scanTime);
    }
  }
  return frameTimes.sort(compareAsc);
}

/** Ends the animation with the newest scan, which replaces a frame that is less than half a step before it. */
export function appendNewestScan(frameTimes: Date[], scanTimes: Date[]): Date[] {
  const newestTime = scanTimes.at(-1);
  if (newestTime === undefined) {
    return frameTimes;
  }
  return [...frameTimes.filter(time => newestTime.getTime() - time.getTime() >= MAX_SCAN_OFFSET_MS), newestTime];
}

export function isScanRetained(scanTime: Date, now: Date): boolean {
  return now.getTime() - scanTime.getTime() <= SCAN_RETENTION_MS;
}

/** Returns the scan of a region that corresponds to `frameTime`, if NOAA has one. */
export function findFrameScan(scanTimes: Date[], frameTime: Date, now: Date): Date | undefined {
  return closestTo(
    frameTime,
    scanTimes.filter(time => isScanRetained(time, now) && computeDistanceMs(time, frameTime) <= MAX_SCAN_OFFSET_MS),
  );
}
