import type {IncomingHttpHeaders} from 'node:http2';

import {z} from 'zod';

import type {PushData} from '@hail/common/schemas/devices';

export const MAX_PAYLOAD_BYTES = 4096;

export interface ParsedPush {
  token: string;
  title: string;
  body: string;
  data: PushData;
  collapseId: string;
  hasSound: boolean;
}

export interface PushRequest {
  headers: IncomingHttpHeaders;
  body: string;
}

export interface PushResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

/** The behavior that is particular to APNs or FCM. */
export interface PushEndpoint {
  maxConcurrentStreams: number;
  successBody?: string;
  validateRequest(request: PushRequest): ParsedPush | PushResponse | Promise<ParsedPush | PushResponse>;
}

/** Parses a JSON text, to be piped into the schema of its value. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
});
