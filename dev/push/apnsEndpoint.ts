import type {KeyObject} from 'node:crypto';

import {jwtVerify} from 'jose';
import {z} from 'zod';

import {APP_BUNDLE_ID} from '@hail/common/appIdentity';
import {HOUR_MS, SECOND_MS} from '@hail/common/durations';
import {pushDataSchema} from '@hail/common/schemas/devices';
import {
  jsonTextSchema,
  MAX_PAYLOAD_BYTES,
  type ParsedPush,
  type PushEndpoint,
  type PushRequest,
  type PushResponse,
} from './pushEndpoint';

export const FAKE_APNS_TEAM_ID = 'TESTTEAM01';
export const FAKE_APNS_KEY_ID = 'TESTKEY001';

const headersSchema = z.object({
  ':method': z.literal('POST', 'MethodNotAllowed'),
  ':path': z.string('BadDeviceToken').regex(/^\/3\/device\/[\da-f]+$/i),
  'apns-topic': z.literal(APP_BUNDLE_ID, 'DeviceTokenNotForTopic'),
  'apns-push-type': z.literal('alert', 'InvalidPushType'),
  'apns-priority': z.enum(['5', '10'], 'BadPriority'),
  'apns-expiration': z.string('BadExpirationDate').regex(/^\d{1,10}$/),
  'apns-collapse-id': z.string('BadCollapseId').min(1).max(64),
});

const payloadSchema = jsonTextSchema.pipe(
  z.object({
    aps: z.strictObject({
      alert: z.object({title: z.string().min(1), body: z.string().min(1)}),
      sound: z.literal('default').optional(),
      'interruption-level': z.enum(['passive', 'active', 'time-sensitive']),
    }),
    body: pushDataSchema,
  }),
);

/** `timestamp` is in epoch milliseconds and accompanies status 410. */
export function buildApnsError(status: number, reason: string, timestamp?: number): PushResponse {
  return {status, body: JSON.stringify({reason, timestamp})};
}

/** Returns the epoch milliseconds at which the provider token expires, or null when it is invalid. */
async function verifyProviderToken(authorization: string, publicKey: KeyObject): Promise<number | null> {
  const [, token = ''] = /^bearer (.+)$/.exec(authorization) ?? [];
  const options = {algorithms: ['ES256'], issuer: FAKE_APNS_TEAM_ID, requiredClaims: ['iat']};
  const result = await jwtVerify<{iat: number}>(token, publicKey, options).catch(() => null);
  return result?.protectedHeader.kid === FAKE_APNS_KEY_ID ? result.payload.iat * SECOND_MS + HOUR_MS : null;
}

function parsePush(request: PushRequest): ParsedPush | PushResponse {
  const headers = headersSchema.safeParse(request.headers);
  if (!headers.success) {
    return buildApnsError(400, headers.error.issues.map(issue => issue.message).join());
  }
  if (Buffer.byteLength(request.body) > MAX_PAYLOAD_BYTES) {
    return buildApnsError(413, 'PayloadTooLarge');
  }
  const payload = payloadSchema.safeParse(request.body);
  if (!payload.success) {
    return buildApnsError(400, z.prettifyError(payload.error));
  }
  const {aps, body: data} = payload.data;
  return {
    token: headers.data[':path'].slice('/3/device/'.length),
    title: aps.alert.title,
    body: aps.alert.body,
    data,
    collapseId: headers.data['apns-collapse-id'],
    hasSound: aps.sound !== undefined,
  };
}

/** Validates requests as APNs does, and also requires the headers and payload keys on which the app depends. */
export function createApnsEndpoint(publicKey: KeyObject): PushEndpoint {
  // Verifying a signature costs more than the rest of a request, so each token is verified once.
  const expiryByAuthorization = new Map<string, Promise<number | null>>();
  return {
    maxConcurrentStreams: 1000,
    async validateRequest(request) {
      const {authorization = ''} = request.headers;
      const expiry = expiryByAuthorization.get(authorization) ?? verifyProviderToken(authorization, publicKey);
      expiryByAuthorization.set(authorization, expiry);
      const expiresAtMs = await expiry;
      if (expiresAtMs === null) {
        return buildApnsError(403, 'InvalidProviderToken');
      }
      return expiresAtMs < Date.now() ? buildApnsError(403, 'ExpiredProviderToken') : parsePush(request);
    },
  };
}
