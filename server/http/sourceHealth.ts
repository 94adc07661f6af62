import {differenceInSeconds} from 'date-fns';
import {z} from 'zod';

import type {ServerDependencies} from '../context';
import {isStale, loadSourceStatuses, SOURCE_NAMES} from '../noaa/sourceStatus';

export const sourceHealthSchema = z.object({
  name: z.enum(SOURCE_NAMES),
  /** The time since the last successful fetch; null when there was none. */
  ageSeconds: z.number().nullable(),
  isStale: z.boolean(),
});
type SourceHealth = z.infer<typeof sourceHealthSchema>;

export async function listSourceHealth({database, getNow}: ServerDependencies): Promise<SourceHealth[]> {
  const statuses = await loadSourceStatuses(database);
  const now = getNow();
  return SOURCE_NAMES.map(name => {
    const {lastSuccessAt} = statuses[name];
    return {
      name,
      ageSeconds: lastSuccessAt && differenceInSeconds(now, lastSuccessAt),
      isStale: isStale(lastSuccessAt, now),
    };
  });
}
