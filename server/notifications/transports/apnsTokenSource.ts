import type {KeyObject} from 'node:crypto';

import {SignJWT} from 'jose';

import {MINUTE_MS} from '@hail/common/durations';
import type {BearerTokenSource} from '../../bearerTokenSource';

/** APNs refuses a token older than 60 minutes, and renewals less than 20 minutes apart. */
const TOKEN_LIFETIME_MS = 45 * MINUTE_MS;

export function createApnsTokenSource(teamId: string, keyId: string, privateKey: KeyObject): BearerTokenSource {
  let tokenPromise: Promise<string> | undefined;
  let currentToken: string | undefined;
  let expiresAtMs = 0;

  async function signToken(): Promise<string> {
    currentToken = await new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(teamId)
      .setIssuedAt()
      .sign(privateKey);
    return currentToken;
  }

  return {
    getToken() {
      if (tokenPromise === undefined || Date.now() >= expiresAtMs) {
        expiresAtMs = Date.now() + TOKEN_LIFETIME_MS;
        tokenPromise = signToken();
      }
      return tokenPromise;
    },
    invalidateToken(token) {
      if (token === currentToken) {
        currentToken = undefined;
        tokenPromise = undefined;
      }
    },
  };
}
