import {insertRows} from '../../database/bulkInsert';
import type {Database} from '../../database/connection';
import {convertBoundsToRing, type Bounds} from '../../geometry/area';
import {requestAreaEvaluation} from '../../monitoring/evaluationQueue';
import type {Outlook} from '../../noaa/outlook';
import {incrementSourceVersion} from '../../noaa/sourceStatus';
import {PRIORITY} from '../../notifications/priority';
import {createOutlookPeriod} from './outlookPeriods';
import type {OutlookIndex} from './outlookWindows';

export function loadOutlooks(database: Database): Promise<Outlook[]> {
  return database.selectFrom('outlooks').selectAll().orderBy('expiresAt').execute();
}

export async function loadOutlookIndex(database: Database): Promise<OutlookIndex> {
  // In this order, an outlook that is published between the two queries cannot appear without its cells.
  const outlooks = await loadOutlooks(database);
  const cells = await database.selectFrom('outlookCells').selectAll().execute();
  return {
    periods: outlooks.map(createOutlookPeriod),
    cellByKey: new Map(cells.map(({key, forecast, fetchedAt}) => [key, {...forecast, fetchedAt}])),
  };
}

export async function replaceOutlooks(transaction: Database, outlooks: Outlook[]): Promise<void> {
  await transaction.deleteFrom('outlooks').execute();
  await insertRows(transaction, 'outlooks', outlooks);
}

/** Call in the transaction that changes outlooks or cells. `bounds` cover the positions whose risk can have changed. */
export async function publishOutlookChange(transaction: Database, bounds: Bounds[]): Promise<void> {
  await incrementSourceVersion(transaction, 'outlook');
  if (bounds.length > 0) {
    await requestAreaEvaluation(transaction, {rings: bounds.map(convertBoundsToRing)}, PRIORITY.normal);
  }
}
