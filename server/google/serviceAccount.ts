import {createPrivateKey} from 'node:crypto';

import {JWT} from 'google-auth-library';
import {z} from 'zod';

import {SECOND_MS} from '@hail/common/durations';
import type {BearerTokenSource} from '../bearerTokenSource';
import {createKeyFileSchema} from '../keyFiles';

const TOKEN_REQUEST_TIMEOUT_MS = 2 * SECOND_MS;

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().refine(pem => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
  token_uri: z.url().default('https://oauth2.googleapis.com/token'),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

/** The schema of GOOGLE_SERVICE_ACCOUNT_FILE and GOOGLE_PLAY_SERVICE_ACCOUNT_FILE. */
export const serviceAccountFileSchema = createKeyFileSchema('a Google service account key in JSON', text =>
  serviceAccountSchema.parse(JSON.parse(text)),
);

/** Returns a source of OAuth access tokens for `scope`. Its `getToken` settles within 4.5 seconds. */
export function createGoogleTokenSource(account: ServiceAccount, scope: string): BearerTokenSource {
  // GoogleAuth is not used because it probes the cloud metadata server.
  const createClient = (): JWT =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: [scope],
      transporterOptions: {
        timeout: TOKEN_REQUEST_TIMEOUT_MS,
        retryConfig: {retry: 1},
        // The library ignores the key file's token_uri.
        fetchImplementation: (_url, options) => fetch(account.token_uri, options),
      },
    });
  let client = createClient();
  return {
    async getToken() {
      const {token} = await client.getAccessToken();
      return z.string('The token response has no access_token').parse(token);
    },
    invalidateToken(token) {
      if (client.credentials.access_token === token) {
        client = createClient();
      }
    },
  };
}
