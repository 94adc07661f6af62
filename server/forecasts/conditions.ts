// PLACEHOLDER
import type {Conditions} from '@hail/common/schemas/forecasts';
import type {ServerContext} from '../context';
import type {LocationRow} from '../locations/tables';

/** Returns stored conditions by location id without waiting for NOAA, and refreshes outdated ones in the background. */
export async function getCachedConditions(
  _context: ServerContext,
  _locations: Pick<LocationRow, 'id' | 'lat' | 'lon' | 'gridpointId'>[],
): Promise<Map<string, Conditions>> {
  return new Map();
}
