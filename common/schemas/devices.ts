import {z} from 'zod';

export const platformSchema = z.enum(['ios', 'android']);
export type Platform = z.infer<typeof platformSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const deviceRegistrationSchema = z.object({
  platform: platformSchema,
  pushToken: z.string().regex(/^[\w:-][\w:.-]{0,1023}$/, 'Expected an APNs or FCM token of at most 1024 characters'),
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone such as America/Chicago'),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

/** The custom data of a push. A test notification has no `alertId`. */
export const pushDataSchema = z.object({alertId: z.string().optional()});
export type PushData = z.infer<typeof pushDataSchema>;
