import {z} from 'zod';

import type {OwnerClaimRequest} from '@hail/common/schemas/accounts';
import {pushDataSchema, type PushData} from '@hail/common/schemas/devices';

export const testLoginSchema = z.enum(['owner', 'subscriber', 'visitor']);
export type TestLogin = z.infer<typeof testLoginSchema>;

export const scenarioSchema = z.enum([
  'calm',
  'tornadoWarning',
  'hailWarning',
  'thunderstormWatch',
  'hailForecast',
  'approachingStorm',
]);
export type Scenario = z.infer<typeof scenarioSchema>;

export const serverFaultsSchema = z.object({
  isNoaaDown: z.boolean(),
  isMailFailing: z.boolean(),
  isNextPushFailing: z.boolean(),
});
export type ServerFaults = z.infer<typeof serverFaultsSchema>;

export const deviceSettingsSchema = z.object({
  isOffline: z.boolean(),
  isPushPermissionDenied: z.boolean(),
  isPositionPermissionDenied: z.boolean(),
  billingOutcome: z.enum(['succeed', 'cancel', 'pending', 'fail', 'unreachable']),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const deviceEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.enum(['push', 'tap']), data: pushDataSchema}),
  // `reinstall` erases the app's storage and launches the app with `url`.
  z.object({type: z.enum(['link', 'reinstall']), url: z.url()}),
  // The app returns to the foreground, where it refreshes its data and permissions.
  z.object({type: z.literal('resume')}),
]);
export type DeviceEvent = z.infer<typeof deviceEventSchema>;

export interface DeviceUpdate {
  settings: DeviceSettings;
  /** The events since the previous update, oldest first. */
  events: DeviceEvent[];
}

/** What the control page shows. Lists are oldest first. */
export interface ControlState {
  /** The address for the page's frame; null when the app runs on a phone. */
  previewUrl: string | null;
  isLive: boolean;
  ownerCode: OwnerClaimRequest;
  scenario: Scenario;
  faults: ServerFaults;
  device: DeviceSettings;
  mails: {to: string; subject: string; text: string; html: string}[];
  pushes: {title: string; body: string; data: PushData; sound: boolean; result: {status: string}}[];
}
