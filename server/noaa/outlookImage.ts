import type {AxiosInstance} from 'axios';
import {formatInTimeZone} from 'date-fns-tz';

import type {Outlook} from './outlook';

/** The UTC start times of the five scheduled day 1 outlooks, which name their images. */
const SCHEDULED_TIMES = ['0100', '1200', '1300', '1630', '2000'];
/** A real image has about 370 kB. */
const MAX_IMAGE_BYTES = 4 * 1024 * 1024;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_END_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');

/** An amended outlook starts between two scheduled times and is looked for under the earlier one. */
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
  if (png.indexOf(PNG_SIGNATURE) !== 0 || !png.includes(PNG_END_CHUNK)) {
    throw new Error(`${path} is not a complete PNG file`);
  }
  const modifiedAtMs = Date.parse(String(headers['last-modified']));
  if (Number.isNaN(modifiedAtMs)) {
    throw new Error(`${path} has no readable Last-Modified header`);
  }
  return modifiedAtMs >= issuedAt.getTime() ? png : null;
}
