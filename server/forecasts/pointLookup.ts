// PLACEHOLDER
import type {ServerContext} from '../context';
import type {LocationRow} from '../locations/tables';

/** Stores the NWS /points answer for a saved position: zoneKeys, timeZone and gridpointId. Requests no evaluation. */
export async function lookUpPoint(
  _context: ServerContext,
  _location: Pick<LocationRow, 'id' | 'lat' | 'lon'>,
): Promise<void> {}
