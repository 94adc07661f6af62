import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {instantSchema, parseAlertMessage, textSchema, type ParsedAlertMessage} from './alertMessage';

export interface AlertFeed {
  updatedAt: Date;
  /** The messages with status Actual, each id once. */
  messages: ParsedAlertMessage[];
  /** One entry per feature that could not be parsed; an empty string when its id is unreadable too. */
  malformedIds: string[];
}

// The national feed is never empty, so an empty one is a fault of the service.
const feedSchema = z.object({updated: instantSchema, features: z.array(z.unknown()).min(1)});
const notActualSchema = z.object({properties: z.object({status: z.enum(['Exercise', 'System', 'Test', 'Draft'])})});
const identifiedSchema = z.object({properties: z.object({id: textSchema})});

/** Parses an /alerts/active body. Throws when it is truncated or empty, or when every feature is malformed. */
function parseAlertFeed(body: unknown): AlertFeed {
  const {updated, features} = feedSchema.parse(body);
  const messageById = new Map<string, ParsedAlertMessage>();
  const malformedIds: string[] = [];
  for (const feature of features) {
    const message = parseAlertMessage(feature);
    if (message !== null) {
      messageById.set(message.id, message);
    } else if (!notActualSchema.safeParse(feature).success) {
      malformedIds.push(identifiedSchema.safeParse(feature).data?.properties.id ?? '');
    }
  }
  if (messageById.size === 0 && malformedIds.length > 0) {
    throw new Error(`All ${malformedIds.length} actual features of the alert feed are malformed`);
  }
  return {updatedAt: updated, messages: [...messageById.values()], malformedIds};
}

export async function fetchAlertFeed(nws: AxiosInstance): Promise<AlertFeed> {
  const {data} = await nws.get<unknown>('/alerts/active');
  return parseAlertFeed(data);
}
