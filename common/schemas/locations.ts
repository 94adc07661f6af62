import {z} from 'zod';

import {MAX_GEOCODE_QUERY_LENGTH, MAX_LOCATION_COUNT, MAX_LOCATION_NAME_LENGTH} from '../limits';
import {alertSchema} from './alerts';
import {conditionsSchema} from './forecasts';
import {hailReasonSchema, hailRiskSchema} from './hail';
import {positionSchema, timestampSchema, uuidSchema} from './primitives';

export const locationNameSchema = z
  .string()
  .overwrite(name => name.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(1, 'Enter a name')
  .refine(name => [...name].length <= MAX_LOCATION_NAME_LENGTH, `Use ${MAX_LOCATION_NAME_LENGTH} characters or fewer`)
  .refine(name => !/[\p{Cc}\p{Cs}]/u.test(name), 'Remove the unprintable characters');

export const locationCreateSchema = positionSchema.extend({id: uuidSchema, name: locationNameSchema});
export type LocationCreate = z.infer<typeof locationCreateSchema>;

export const locationUpdateSchema = positionSchema
  .extend({name: locationNameSchema})
  .partial()
  .strict()
  .refine(({lat, lon}) => (lat === undefined) === (lon === undefined), 'Expected lat and lon together');
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;

export const locationOrderSchema = z.object({locationIds: z.array(uuidSchema).max(MAX_LOCATION_COUNT)});

export const riskSourceSchema = z.enum(['alerts', 'storms', 'outlook']);
export type RiskSource = z.infer<typeof riskSourceSchema>;

export const locationSchema = positionSchema.extend({
  id: z.string(),
  name: z.string(),
  sortOrder: z.int(),
  createdAt: timestampSchema,
  nwsZone: z.string().nullable(),
  timeZone: z.string().nullable(),
  hailRisk: hailRiskSchema,
  /** Null exactly when `hailRisk` is `none`. */
  hailReason: hailReasonSchema.nullable(),
  /** False outside the contiguous US, where the risk comes from NWS alerts alone. */
  hasHailForecast: z.boolean(),
  activeAlertCount: z.int(),
  /** One entry per active NWS event, enabled or not, most urgent first. */
  activeAlerts: z.array(alertSchema.pick({id: true, event: true, severity: true, expires: true})),
  conditions: conditionsSchema.nullable(),
  /** The last successful NWS alert poll. */
  lastCheckedAt: timestampSchema.nullable(),
  /** The sources of this location's risk that have had no successful fetch for 30 minutes. */
  staleSources: z.array(riskSourceSchema),
});
export type Location = z.infer<typeof locationSchema>;

export const locationListSchema = z.object({locations: z.array(locationSchema)});
export type LocationList = z.infer<typeof locationListSchema>;

export const geocodeQuerySchema = z.object({query: z.string().trim().min(1).max(MAX_GEOCODE_QUERY_LENGTH)});
export const geocodeResultSchema = positionSchema.extend({label: z.string()});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
export const geocodeResponseSchema = z.object({results: z.array(geocodeResultSchema)});
