import {isAxiosError} from 'axios';
import {addHours} from 'date-fns';
import pLimit from 'p-limit';

import type {ServerContext} from '../context';
import {ensureOutlookCell} from '../hail/outlook/outlookCells';
import type {LocationRow} from '../locations/tables';
import {requestUserEvaluation} from '../monitoring/evaluationQueue';
import {lookUpPoint} from './pointLookup';

const LOOKUPS_PER_RUN = 500;
const CONCURRENCY = 8;
/** The retry delay for a position that NWS says it does not cover. */
const INVALID_POINT_RETRY_HOURS = 1;

type DueLocation = Pick<LocationRow, 'id' | 'userId' | 'lat' | 'lon'>;

/** Moves the lookup to the end of the queue, so that positions that always fail block no other. */
async function postponeLookup(context: ServerContext, {id, lat, lon}: DueLocation, error: unknown): Promise<void> {
  const isInvalidPoint = isAxiosError(error) && error.status === 404;
  await context.database
    .updateTable('locations')
    .set({pointLookupDueAt: addHours(context.getNow(), isInvalidPoint ? INVALID_POINT_RETRY_HOURS : 0)})
    .where(builder => builder.and({id, lat, lon}))
    .execute();
}

async function retryLookup(context: ServerContext, location: DueLocation): Promise<void> {
  try {
    await lookUpPoint(context, location);
    await ensureOutlookCell(context, location);
    await requestUserEvaluation(context.database, location.userId);
  } catch (error) {
    context.logger.warn({err: error, locationId: location.id}, 'NWS point lookup failed');
    await postponeLookup(context, location, error);
  }
}

/** Looks up the positions that were saved while NWS was down, and those whose gridpoint returned 404. */
export async function retryPointLookups(context: ServerContext): Promise<void> {
  const locations = await context.database
    .selectFrom('locations')
    .select(['id', 'userId', 'lat', 'lon'])
    .where('pointLookupDueAt', '<=', context.getNow())
    .orderBy('pointLookupDueAt')
    .limit(LOOKUPS_PER_RUN)
    .execute();
  await pLimit(CONCURRENCY).map(locations, location => retryLookup(context, location));
}
