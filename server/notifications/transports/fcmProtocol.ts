import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {z} from 'zod';

import {NOTIFICATION_CHANNEL_IDS} from '@hail/common/appIdentity';
import {DAY_MS, SECOND_MS} from '@hail/common/durations';
import type {Http2Response} from './http2Connection';
import {buildFailureResult, parseErrorBody, type PushMessage, type PushProtocol} from './pushProtocol';
import type {PushResult} from './pushSender';

export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** FCM refuses a longer time to live. */
const MAX_TTL_SECONDS = (28 * DAY_MS) / SECOND_MS;

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({'@type': z.string(), errorCode: z.string().optional()})).default([]),
  }),
});

/** On Android, the channel decides the sound and the importance. */
function selectChannelId({hasSound, isTimeSensitive}: PushMessage): string {
  if (!hasSound) {
    return NOTIFICATION_CHANNEL_IDS.quiet;
  }
  return isTimeSensitive ? NOTIFICATION_CHANNEL_IDS.warnings : NOTIFICATION_CHANNEL_IDS.advisories;
}

function buildPayload(message: PushMessage): object {
  const {token, title, body, data, collapseId, expiresAt} = message;
  const ttlSeconds = Math.min(Math.max(differenceInSeconds(expiresAt, Date.now()), 0), MAX_TTL_SECONDS);
  return {
    message: {
      token,
      notification: {title, body},
      // expo-notifications parses data.body as the notification's data, and reads data.tag in the foreground.
      data: {body: JSON.stringify(data), tag: collapseId},
      android: {
        // Only a high-priority message is delivered during Doze.
        priority: 'high',
        ttl: `${ttlSeconds}s`,
        notification: {channel_id: selectChannelId(message), tag: collapseId},
      },
    },
  };
}

function parseResponse(response: Http2Response): PushResult {
  if (response.status === 200) {
    return {status: 'sent'};
  }
  const error = parseErrorBody(errorBodySchema, response)?.error;
  const errorCode = error?.details.find(detail => detail['@type'].endsWith('FcmError'))?.errorCode ?? error?.status;
  // A wrong project id also gives status 404, so only the error code shows that the token is invalid.
  return errorCode === 'UNREGISTERED' ? {status: 'unregistered'} : buildFailureResult(response, errorCode);
}

export function createFcmProtocol(projectId: string): PushProtocol {
  return {
    maxRequestsPerConnection: 100,
    buildRequest: (message, bearerToken) => ({
      path: `/v1/projects/${projectId}/messages:send`,
      headers: {authorization: `Bearer ${bearerToken}`, 'content-type': 'application/json'},
      body: JSON.stringify(buildPayload(message)),
    }),
    isBearerTokenExpired: ({status}) => status === 401,
    parseResponse,
  };
}
