import {z} from 'zod';

import {areaGeometrySchema, percentSchema, positionSchema, timestampSchema} from './primitives';

export const hailRiskSchema = z.enum(['none', 'possible', 'imminent']);
export type HailRisk = z.infer<typeof hailRiskSchema>;

/** The evidence behind a Possible or Imminent risk. It no longer holds after `endsAt`. */
export const hailReasonSchema = z.discriminatedUnion('source', [
  z.object({
    source: z.literal('storm'),
    probability: percentSchema,
    arrivalAt: timestampSchema,
    sizeIn: z.number().nullable(),
    endsAt: timestampSchema,
  }),
  z.object({source: z.literal('alert'), event: z.string(), sizeIn: z.number().nullable(), endsAt: timestampSchema}),
  z.object({source: z.literal('outlook'), probability: percentSchema, windowHours: z.int(), endsAt: timestampSchema}),
]);
export type HailReason = z.infer<typeof hailReasonSchema>;

export const stormSchema = z.object({
  id: z.string(),
  center: positionSchema,
  outline: areaGeometrySchema,
  /** The area that the storm is projected to sweep. */
  projectedPath: areaGeometrySchema,
  hailProb: percentSchema,
  sizeIn: z.number().nullable(),
});
export type Storm = z.infer<typeof stormSchema>;

/** Response of `GET /storms`. The times are null when no storm file is current. */
export const stormListSchema = z.object({
  storms: z.array(stormSchema),
  validAt: timestampSchema.nullable(),
  endsAt: timestampSchema.nullable(),
  isStale: z.boolean(),
});
export type StormList = z.infer<typeof stormListSchema>;

/** Response of `GET /hail-outlook`, which returns 404 until the first image has been fetched. */
export const hailOutlookSchema = z.object({
  imageUrl: z.string(),
  issuedAt: timestampSchema,
  fetchedAt: timestampSchema,
  isStale: z.boolean(),
});
export type HailOutlook = z.infer<typeof hailOutlookSchema>;
