import {createHash} from 'node:crypto';

import {OUTLOOK_MAX_AGE_MS} from '@hail/common/durations';
import type {ServerContext} from '../../context';
import {fetchOutlook} from '../../noaa/outlook';
import {fetchOutlookImage} from '../../noaa/outlookImage';

/** Stores the day 1 hail image under its outlook's issue time. Earlier images stay for a day, for URLs that apps hold. */
export async function pollOutlookImage({database, noaa, getNow}: ServerContext): Promise<void> {
  const outlook = await fetchOutlook(noaa.spc, 1, getNow());
  const png = await fetchOutlookImage(noaa.spc, outlook);
  if (png === null) {
    return;
  }
  const image = {png, digest: createHash('sha256').update(png).digest('hex'), fetchedAt: getNow()};
  await database
    .insertInto('outlookImages')
    .values({issuedAt: outlook.issuedAt, ...image})
    .onConflict(conflict => conflict.column('issuedAt').doUpdateSet(image))
    .execute();
  await database
    .deleteFrom('outlookImages')
    .where('fetchedAt', '<', new Date(image.fetchedAt.getTime() - OUTLOOK_MAX_AGE_MS))
    .execute();
}
