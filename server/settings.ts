import {z} from 'zod';

export const originSchema = z
  .url({protocol: /^https?$/, error: 'expected an http:// or https:// URL'})
  .overwrite(url => url.replace(/\/+$/, ''));

const INTERVAL_MESSAGE = 'expected a whole number of seconds from 1 to 3600';
const pollIntervalSchema = z.coerce.number(INTERVAL_MESSAGE).int().min(1).max(3600).default(30);

const commaSeparatedListSchema = z.string().transform(list => list.split(',').map(item => item.trim()));

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected SHA-256 fingerprints as 32 hexadecimal pairs joined by colons');

/** The environment variables that routes and jobs read. Each adapter declares its own. */
export const settingsSchema = z.object({
  PUBLIC_URL: originSchema,
  NWS_USER_AGENT: z.string('expected the app name and a contact address, in ASCII').regex(/^[ -~]+$/),
  NWS_BASE_URL: originSchema.default('https://api.weather.gov'),
  SPC_BASE_URL: originSchema.default('https://www.spc.noaa.gov'),
  PROBSEVERE_BASE_URL: originSchema.default('https://mrms.ncep.noaa.gov'),
  RADAR_BASE_URL: originSchema.default('https://opengeo.ncep.noaa.gov'),
  ALERT_POLL_INTERVAL_SECONDS: pollIntervalSchema,
  STORM_POLL_INTERVAL_SECONDS: pollIntervalSchema,
  TRUSTED_PROXIES: commaSeparatedListSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges')))
    .default([]),
  METRICS_TOKEN: z.string().min(16, 'expected at least 16 characters').optional(),
  /** The Apple developer team, which also identifies the app in apple-app-site-association. */
  APNS_TEAM_ID: z.string().optional(),
  /** The certificates that sign the Android app, for assetlinks.json. */
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema.pipe(z.array(fingerprintSchema)).optional(),
  /** The contact address on the terms and privacy pages. */
  SUPPORT_EMAIL: z.email('expected an e-mail address').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
