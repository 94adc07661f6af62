import {z} from 'zod';

import {subscriptionSchema} from './billing';
import {timestampSchema, uuidSchema} from './primitives';

export const entitlementSchema = z.enum(['none', 'subscriber', 'owner']);
export type Entitlement = z.infer<typeof entitlementSchema>;

export const unitsSchema = z.enum(['imperial', 'metric']);
export type Units = z.infer<typeof unitsSchema>;

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';
export const signInLinkRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254, EMAIL_MESSAGE).pipe(z.email(EMAIL_MESSAGE)),
});
export type SignInLinkRequest = z.infer<typeof signInLinkRequestSchema>;

export const verifyRequestSchema = z.object({
  token: z.string().trim().min(1).max(200),
  /** The device's default units; applied only when the sign-in creates the account. */
  units: unitsSchema.optional(),
});
export const verifyResponseSchema = z.object({sessionToken: z.string()});

/** Removes the differences that typing introduces: letter case, character width, spaces and dashes. */
function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200B\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
}

export const ownerClaimRequestSchema = z.object({
  serial: z
    .string()
    .overwrite(normalizeCode)
    .regex(/^[A-Z0-9]{8,16}$/, 'A serial has 8 to 16 letters or digits'),
  receiptCode: z
    .string()
    .overwrite(normalizeCode)
    .regex(/^[!-~]{1,64}$/, 'Enter the code on your receipt (up to 64 characters)'),
});
export type OwnerClaimRequest = z.infer<typeof ownerClaimRequestSchema>;
export const ownerClaimResponseSchema = z.object({entitlement: z.literal('owner')});

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

const userSettingsSchema = z.object({
  units: unitsSchema,
  quietStart: clockTimeSchema.nullable(),
  quietEnd: clockTimeSchema.nullable(),
});

export const userSchema = userSettingsSchema.extend({
  id: uuidSchema,
  email: z.string(),
  /** `none` once a subscription has lapsed; `entitlementExpiresAt` then keeps the time of the lapse. */
  entitlement: entitlementSchema,
  /** The end of access unless the store confirms a renewal; later than `subscription.periodEndsAt`. */
  entitlementExpiresAt: timestampSchema.nullable(),
  /** The active store subscription, which an owner can have too. */
  subscription: subscriptionSchema.optional(),
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = userSettingsSchema.partial().strict();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
