import {getUnixTime} from 'date-fns/getUnixTime';
import {z} from 'zod';

import type {Http2Response} from './http2Connection';
import {buildFailureResult, parseErrorBody, type PushMessage, type PushProtocol} from './pushProtocol';
import type {PushResult} from './pushSender';

const errorBodySchema = z.object({reason: z.string(), timestamp: z.coerce.date().optional()});

function selectInterruptionLevel({isTimeSensitive, hasSound}: PushMessage): string {
  if (isTimeSensitive) {
    return 'time-sensitive';
  }
  return hasSound ? 'active' : 'passive';
}

function buildPayload(message: PushMessage): object {
  return {
    aps: {
      alert: {title: message.title, body: message.body},
      sound: message.hasSound ? 'default' : undefined,
      'interruption-level': selectInterruptionLevel(message),
    },
    // expo-notifications exposes only this key as the notification's data.
    body: message.data,
  };
}

function parseResponse(response: Http2Response): PushResult {
  if (response.status === 200) {
    return {status: 'sent'};
  }
  const error = parseErrorBody(errorBodySchema, response);
  if (response.status === 410) {
    return {status: 'unregistered', unregisteredAt: error?.timestamp};
  }
  // IdleTimeout has status 400, but concerns the connection and not the push.
  return error?.reason === 'IdleTimeout'
    ? {status: 'failed', reason: error.reason}
    : buildFailureResult(response, error?.reason);
}

/** `topic` is the app's bundle identifier. */
export function createApnsProtocol(topic: string): PushProtocol {
  return {
    maxRequestsPerConnection: 250,
    buildRequest: (message, bearerToken) => ({
      path: `/3/device/${encodeURIComponent(message.token)}`,
      headers: {
        authorization: `bearer ${bearerToken}`,
        'apns-topic': topic,
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-expiration': String(getUnixTime(message.expiresAt)),
        'apns-collapse-id': message.collapseId,
      },
      body: JSON.stringify(buildPayload(message)),
    }),
    isBearerTokenExpired: response =>
      response.status === 403 && parseErrorBody(errorBodySchema, response)?.reason === 'ExpiredProviderToken',
    parseResponse,
  };
}
