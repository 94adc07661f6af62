import {z} from 'zod';

import {ALERT_TYPES, isAlertTypeCode} from '../alertCatalog';

export const hailSensitivitySchema = z.enum(['low', 'medium', 'high']);
export type HailSensitivity = z.infer<typeof hailSensitivitySchema>;

/** The lowest hail probability, in percent, that raises the risk at each sensitivity. */
export const HAIL_THRESHOLD_BY_SENSITIVITY: Record<HailSensitivity, number> = {low: 60, medium: 40, high: 25};

export const alertPreferencesSchema = z.object({
  enabledTypeCodes: z.array(z.string()),
  earlyHailEnabled: z.boolean(),
  hailSensitivity: hailSensitivitySchema,
});
export type AlertPreferences = z.infer<typeof alertPreferencesSchema>;

const typeCodeListSchema = z
  .array(z.string().refine(isAlertTypeCode, 'Unknown alert type code'))
  .max(ALERT_TYPES.length);

/** `enabledTypeCodes` replaces the set; `enableTypeCodes` and `disableTypeCodes` change only the listed types. */
export const alertPreferencesUpdateSchema = alertPreferencesSchema
  .extend({
    enabledTypeCodes: typeCodeListSchema,
    enableTypeCodes: typeCodeListSchema,
    disableTypeCodes: typeCodeListSchema,
  })
  .partial()
  .strict();
export type AlertPreferencesUpdate = z.infer<typeof alertPreferencesUpdateSchema>;
