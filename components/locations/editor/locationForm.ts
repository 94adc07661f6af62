import {z} from 'zod';

import {MAX_LOCATION_NAME_LENGTH} from '@hail/common/limits';
import {locationNameSchema} from '@hail/common/schemas/locations';
import {positionSchema} from '@hail/common/schemas/primitives';

export const locationFormSchema = z.object({
  name: locationNameSchema,
  position: positionSchema.nullable().pipe(z.object(positionSchema.shape, 'Choose a spot first')),
});

/** Returns the part of a search result's `label` before the state, shortened to a valid name. */
export function suggestLocationName(label: string): string {
  return [...label.replace(/, [A-Z]{2}\b.*/, '')].slice(0, MAX_LOCATION_NAME_LENGTH).join('');
}
