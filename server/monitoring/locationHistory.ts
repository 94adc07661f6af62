import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';

// Call these in a transaction that holds `lockUsers`.

/** Restarts the hail risk and the 3-hour rule of a location that moved. Its NWS alerts are not sent again. */
export async function resetHailHistory(transaction: Database, locationId: string): Promise<void> {
  await transaction.deleteFrom('hailStates').where('locationId', '=', locationId).execute();
  await transaction
    .updateTable('deliveries')
    .set({hailRisk: null, hailSource: null})
    .where('locationId', '=', locationId)
    .execute();
}

/** Deletes the rows that refer to `locationIds` without a foreign key. The push worker discards their pending pushes. */
export async function deleteLocationHistory(transaction: Database, locationIds: string[]): Promise<void> {
  await transaction.deleteFrom('hailStates').where(isAnyOf('locationId', locationIds)).execute();
  await transaction.deleteFrom('deliveries').where(isAnyOf('locationId', locationIds)).execute();
}
