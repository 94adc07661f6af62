import {z} from 'zod';

import {NOTIFICATION_CHANNEL_IDS} from '@hail/common/appIdentity';
import {pushDataSchema} from '@hail/common/schemas/devices';
import {FAKE_GOOGLE_PROJECT_ID, type FakeGoogleTokenServer} from '../google/FakeGoogleTokenServer';
import {
  jsonTextSchema,
  MAX_PAYLOAD_BYTES,
  type ParsedPush,
  type PushEndpoint,
  type PushRequest,
  type PushResponse,
} from './pushEndpoint';

const REQUIRED_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const SEND_PATH = `/v1/projects/${FAKE_GOOGLE_PROJECT_ID}/messages:send`;

const payloadSchema = jsonTextSchema.pipe(
  z.strictObject({
    message: z.strictObject({
      token: z.string().min(1),
      notification: z.strictObject({title: z.string().min(1), body: z.string().min(1)}),
      data: z.strictObject({body: jsonTextSchema.pipe(pushDataSchema), tag: z.string()}),
      android: z.strictObject({
        priority: z.enum(['normal', 'high']),
        ttl: z.string().regex(/^\d+s$/),
        notification: z.strictObject({channel_id: z.enum(NOTIFICATION_CHANNEL_IDS), tag: z.string().min(1)}),
      }),
    }),
  }),
);

/** An error of Google's API gateway, which has no FCM error code. */
function buildGatewayError(status: number, statusName: string): PushResponse {
  return {status, body: JSON.stringify({error: {code: status, status: statusName}})};
}

export function buildFcmError(status: number, errorCode: string, headers?: Record<string, string>): PushResponse {
  const details = [{'@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode}];
  return {status, headers, body: JSON.stringify({error: {code: status, details}})};
}

function parsePush({headers, body}: PushRequest): ParsedPush | PushResponse {
  if (headers[':method'] !== 'POST' || headers[':path'] !== SEND_PATH) {
    return buildGatewayError(404, 'NOT_FOUND');
  }
  const payload = payloadSchema.safeParse(body);
  if (
    !payload.success ||
    headers['content-type'] !== 'application/json' ||
    Buffer.byteLength(body) > MAX_PAYLOAD_BYTES
  ) {
    return buildFcmError(400, 'INVALID_ARGUMENT');
  }
  const {token, notification, data, android} = payload.data.message;
  return {
    token,
    ...notification,
    data: data.body,
    collapseId: android.notification.tag,
    hasSound: android.notification.channel_id !== NOTIFICATION_CHANNEL_IDS.quiet,
  };
}

/** Validates requests as FCM HTTP v1 does, and also requires the payload keys on which the app depends. */
export function createFcmEndpoint(tokenServer: FakeGoogleTokenServer): PushEndpoint {
  return {
    maxConcurrentStreams: 100,
    successBody: JSON.stringify({name: `projects/${FAKE_GOOGLE_PROJECT_ID}/messages/1`}),
    validateRequest: request =>
      tokenServer.isAuthorized(request.headers.authorization, REQUIRED_SCOPE)
        ? parsePush(request)
        : buildGatewayError(401, 'UNAUTHENTICATED'),
  };
}
