import {timingSafeEqual} from 'node:crypto';

import type {FastifyRequest} from 'fastify';

import {hasActiveEntitlement} from '@hail/common/entitlement';
import {hashSecret} from '../accounts/secrets';
import {findSession, type Session} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {ApiError} from './errors';

export type AccessLevel = 'public' | 'signedIn' | 'entitled' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The default is `entitled`. */
    access?: AccessLevel;
  }
  interface FastifyRequest {
    /** Set on routes whose access level is `signedIn` or `entitled`. */
    session: Session;
  }
}

function isOperatorToken({settings}: ServerContext, token: string): boolean {
  return settings.METRICS_TOKEN !== undefined && timingSafeEqual(hashSecret(token), hashSecret(settings.METRICS_TOKEN));
}

/** Throws unless the request's bearer token satisfies its route's access level. */
export async function enforceAccess(context: ServerContext, request: FastifyRequest): Promise<void> {
  const {access = 'entitled'} = request.routeOptions.config;
  if (access === 'public' || request.is404) {
    return;
  }
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  if (access === 'operator') {
    if (!isOperatorToken(context, token)) {
      throw new ApiError('unauthenticated', 'Expected METRICS_TOKEN as the bearer token');
    }
    return;
  }
  const session = await findSession(context, token);
  if (session === undefined) {
    throw new ApiError('unauthenticated', 'Expected a valid session token in the Authorization header');
  }
  if (access === 'entitled' && !hasActiveEntitlement(session.user, context.getNow())) {
    throw new ApiError('entitlement_required', 'This route requires a subscription or an approved owner claim');
  }
  request.session = session;
}
