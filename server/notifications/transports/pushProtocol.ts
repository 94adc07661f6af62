import type {z} from 'zod';

import {HOUR_MS, SECOND_MS} from '@hail/common/durations';
import type {PushData} from '@hail/common/schemas/devices';
import type {Http2Request, Http2Response} from './http2Connection';
import type {PushOptions, PushResult} from './pushSender';

const MAX_RETRY_AFTER_MS = HOUR_MS;

export interface PushMessage extends PushOptions {
  token: string;
  title: string;
  body: string;
  data: PushData;
  hasSound: boolean;
}

/** What differs between push services: the format of their requests and responses. */
export interface PushProtocol {
  maxRequestsPerConnection: number;
  buildRequest(message: PushMessage, bearerToken: string): Http2Request;
  isBearerTokenExpired(response: Http2Response): boolean;
  parseResponse(response: Http2Response): PushResult;
}

/** Returns undefined for a body of another shape, such as a load balancer's HTML page. */
export function parseErrorBody<Body>(schema: z.ZodType<Body>, {body}: Http2Response): Body | undefined {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

/** Retry-After holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(header = ''): number | undefined {
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : undefined;
}

/** Classifies an error response as temporary or permanent by its status. */
export function buildFailureResult({status, headers}: Http2Response, errorCode = 'without an error code'): PushResult {
  const reason = `${status} ${errorCode}`;
  return status === 408 || status === 429 || status >= 500
    ? {status: 'failed', reason, retryAfterMs: parseRetryAfterMs(headers['retry-after'])}
    : {status: 'rejected', reason};
}
