import type {Database} from '../../database/connection';
import {createStormIndex, type StormIndex, type TrackedStormFile} from './stormThreat';

export async function loadStormFile(database: Database): Promise<TrackedStormFile | null> {
  const file = await database
    .selectFrom('stormFiles')
    .select(['validAt', 'storms'])
    .orderBy('validAt', 'desc')
    .executeTakeFirst();
  return file ?? null;
}

export async function loadStormIndex(database: Database): Promise<StormIndex> {
  return createStormIndex(await loadStormFile(database));
}

export async function replaceStormFile(transaction: Database, {validAt, storms}: TrackedStormFile): Promise<void> {
  await transaction
    .insertInto('stormFiles')
    .values({validAt, storms: JSON.stringify(storms)})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await transaction.deleteFrom('stormFiles').where('validAt', '<', validAt).execute();
}
