import {z} from 'zod';

import {hailReasonSchema} from './hail';
import {areaGeometrySchema, timestampSchema} from './primitives';

export const MAX_ALERT_ID_LENGTH = 300;

export const severitySchema = z.enum(['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown']);
export type Severity = z.infer<typeof severitySchema>;

/** One event as a user sees it: the text of its newest message that covers one of the user's locations. */
export const alertSchema = z.object({
  id: z.string(),
  /** The ids of all of the event's messages, so that the id in any push finds this alert in a cached list. */
  messageIds: z.array(z.string()),
  typeCode: z.string(),
  event: z.string(),
  headline: z.string(),
  /** Hard-wrapped as NWS sends it, like `instruction`; empty when the message has none. */
  description: z.string(),
  instruction: z.string().nullable(),
  severity: severitySchema,
  urgency: z.string(),
  sentAt: timestampSchema,
  onset: timestampSchema,
  /** The end of the hazard: NWS `ends`, else `expires`. */
  expires: timestampSchema,
  /** False once the alert has expired, was cancelled or no longer covers any of the user's locations. */
  isActive: z.boolean(),
  maxHailSizeIn: z.number().nullable(),
  source: z.enum(['nws', 'earlyHail']),
  /** The evidence behind an `earlyHail` alert; null for `nws`. */
  hailReason: hailReasonSchema.nullable(),
  locationIds: z.array(z.string()),
  /** The time zone of the first affected location. */
  timeZone: z.string().nullable(),
  geometry: areaGeometrySchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** Response of `GET /alerts`, newest first. `fetchedAt` is the last successful NWS poll. */
export const alertListSchema = z.object({
  alerts: z.array(alertSchema),
  fetchedAt: timestampSchema.nullable(),
  isStale: z.boolean(),
});
export type AlertList = z.infer<typeof alertListSchema>;
