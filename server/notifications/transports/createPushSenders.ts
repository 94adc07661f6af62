import {z} from 'zod';

import type {Platform} from '@hail/common/schemas/devices';
import {parseEnvironment, StartupError, type Environment} from '../../environment';
import {createGoogleTokenSource, serviceAccountFileSchema} from '../../google/serviceAccount';
import {appleKeyFileSchema} from '../../keyFiles';
import {originSchema} from '../../settings';
import {createApnsProtocol} from './apnsProtocol';
import {createApnsTokenSource} from './apnsTokenSource';
import {createFcmProtocol, FCM_SCOPE} from './fcmProtocol';
import {createHttp2PushSender} from './http2PushSender';
import type {PushSender} from './pushSender';

const apnsSchema = z.object({
  APNS_BASE_URL: originSchema.default('https://api.push.apple.com'),
  APNS_TEAM_ID: z.string('expected the Apple developer team id').regex(/^[\w-]+$/),
  APNS_KEY_ID: z.string('expected the id of the APNs signing key').regex(/^[\w-]+$/),
  APNS_PRIVATE_KEY_FILE: appleKeyFileSchema,
  APNS_TOPIC: z.string("expected the app's bundle identifier").regex(/^[\w.-]+$/),
});

const fcmSchema = z.object({
  FCM_BASE_URL: originSchema.default('https://fcm.googleapis.com'),
  GOOGLE_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
});

function isAnyVariableSet(schema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(schema.shape).some(name => environment[name]?.trim());
}

function createApnsSender(environment: Environment): PushSender {
  const settings = parseEnvironment(apnsSchema, environment);
  return createHttp2PushSender(
    settings.APNS_BASE_URL,
    createApnsProtocol(settings.APNS_TOPIC),
    createApnsTokenSource(settings.APNS_TEAM_ID, settings.APNS_KEY_ID, settings.APNS_PRIVATE_KEY_FILE),
  );
}

function createFcmSender(environment: Environment): PushSender {
  const {FCM_BASE_URL, GOOGLE_SERVICE_ACCOUNT_FILE: account} = parseEnvironment(fcmSchema, environment);
  return createHttp2PushSender(
    FCM_BASE_URL,
    createFcmProtocol(account.project_id),
    createGoogleTokenSource(account, FCM_SCOPE),
  );
}

/** Creates a sender for each platform that has any of its variables set. Throws a StartupError when none has. */
export function createPushSenders(environment: Environment): Partial<Record<Platform, PushSender>> {
  const hasApns = isAnyVariableSet(apnsSchema, environment);
  const hasFcm = isAnyVariableSet(fcmSchema, environment);
  if (!hasApns && !hasFcm) {
    throw new StartupError(
      'No push platform is configured; set APNS_TEAM_ID, APNS_KEY_ID, APNS_PRIVATE_KEY_FILE and APNS_TOPIC for iOS, ' +
        'or GOOGLE_SERVICE_ACCOUNT_FILE for Android',
    );
  }
  return {
    ...(hasApns && {ios: createApnsSender(environment)}),
    ...(hasFcm && {android: createFcmSender(environment)}),
  };
}
