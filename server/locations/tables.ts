import type {Generated, Selectable} from 'kysely';

interface LocationTable {
  id: string;
  userId: string;
  name: string;
  lat: number;
  lon: number;
  sortOrder: number;
  createdAt: Date;
  /** The keys (noaa/zoneKeys.ts) of the zones that contain the position; empty until the /points lookup succeeds. */
  zoneKeys: Generated<string[]>;
  timeZone: string | null;
  /** The NWS forecast grid cell, such as `TOP/32,81`. */
  gridpointId: string | null;
  /** When the next NWS /points lookup is due; null when its response is stored. */
  pointLookupDueAt: Date | null;
}
export type LocationRow = Selectable<LocationTable>;

export interface LocationTables {
  locations: LocationTable;
}
