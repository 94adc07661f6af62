import {z} from 'zod';

import {userSchema} from '@hail/common/schemas/accounts';
import type {KeyValueStorage} from 'services/types';
import {openPersistedStore, type PersistedStore} from './persistedStore';

/** The user is kept here and not in the query cache, so that the app opens signed in even without a cache. */
const sessionSchema = z.object({token: z.string(), deviceId: z.string(), user: userSchema});
export type Session = z.infer<typeof sessionSchema>;

/** The button on Welcome with which the sign-in began. */
const signInIntentSchema = z.enum(['signIn', 'subscribe', 'verifyOwner']);
export type SignInIntent = z.infer<typeof signInIntentSchema>;

const sessionStateSchema = z.object({
  session: sessionSchema.nullable().default(null),
  /** The tokens of sessions that have ended on the phone and not yet on the server. */
  signedOutTokens: z.array(z.string()).default([]),
  /** The `deviceId` of the last session whose push token the server accepted. */
  registeredDeviceId: z.string().nullable().default(null),
  /** True when the server, not the user, ended the last session. */
  hasSessionExpired: z.boolean().default(false),
  signInIntent: signInIntentSchema.default('signIn'),
});

export type SessionStore = PersistedStore<z.infer<typeof sessionStateSchema>>;

export const SESSION_STORAGE_KEY = 'session';

export function openSessionStore(secureStorage: KeyValueStorage): Promise<SessionStore> {
  return openPersistedStore(secureStorage, SESSION_STORAGE_KEY, sessionStateSchema);
}
