import type {AxiosInstance} from 'axios';
import {formatInTimeZone} from 'date-fns-tz';

import type {Outlook} from './outlook';
import {isCompletePng} from './png';

/** The UTC start times of the five scheduled day 1 outlooks, which name their images. */
const SCHEDULED_TIMES = ['0100', '1200', '1300', '1630', '2000'];
/** A real image has about 370 kB. */
const MAX_IMAGE_BYTES = 4 * 1024 * 1024;

/** An amended outlook starts between two scheduled times and uses the image name of the earlier one. */
export function getOutlookImagePath(validAt: Date): string {
  const validTime = formatInTimeZone(validAt, 'UTC', 'HHmm');
  const scheduledTime = SCHEDULED_TIMES.findLast(time => time <= validTime) ?? SCHEDULED_TIMES.at(-1);
  return `/products/outlook/day1probotlk_${scheduledTime}_hail.png`;
}

/**
 * Returns the hail image of the day 1 `outlook`, or null while SPC has yet to publish it. The path has no date, so for
 * some minutes after an issuance it still serves the previous day's image.
 */
export async function fetchOutlookImage(spc: AxiosInstance, {issuedAt, validAt}: Outlook): Promise<Buffer | null> {
  const path = getOutlookImagePath(validAt);
  const {data, headers} = await spc.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    maxContentLength: MAX_IMAGE_BYTES,
  });
  const png = Buffer.from(data);
  if (!isCompletePng(png)) {
    throw new Error(`${path} is not a complete PNG file`);
  }
  const modifiedAtMs = Date.parse(String(headers['last-modified']));
  if (Number.isNaN(modifiedAtMs)) {
    throw new Error(`${path} has no readable Last-Modified header`);
  }
  return modifiedAtMs >= issuedAt.getTime() ? png : null;
}
