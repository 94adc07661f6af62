import type {Database} from '../database/connection';
import type {RadarRegion} from '../noaa/radarWms';

export async function loadFrameTimes(database: Database): Promise<Date[]> {
  const rows = await database.selectFrom('radarFrames').select('time').orderBy('time').execute();
  return rows.map(row => row.time);
}

/** `frameTimes` must not be empty. */
export async function replaceFrameTimes(transaction: Database, frameTimes: Date[]): Promise<void> {
  await transaction
    .insertInto('radarFrames')
    .values(frameTimes.map(time => ({time})))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await transaction.deleteFrom('radarFrames').where('time', 'not in', frameTimes).execute();
}

export async function loadScanTimes(database: Database, region: RadarRegion): Promise<Date[]> {
  const row = await database
    .selectFrom('radarRegions')
    .select('scanTimes')
    .where('name', '=', region)
    .executeTakeFirst();
  return row?.scanTimes ?? [];
}

export async function replaceScanTimes(database: Database, region: RadarRegion, scanTimes: Date[]): Promise<void> {
  await database
    .insertInto('radarRegions')
    .values({name: region, scanTimes})
    .onConflict(conflict => conflict.column('name').doUpdateSet({scanTimes}))
    .execute();
}
