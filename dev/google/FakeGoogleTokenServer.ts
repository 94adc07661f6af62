import {generateKeyPairSync, randomUUID} from 'node:crypto';

import Fastify from 'fastify';
import {jwtVerify} from 'jose';
import {z} from 'zod';

import type {ServiceAccount} from '@hail/server/google/serviceAccount';

export const FAKE_GOOGLE_PROJECT_ID = 'hail-alert-test';
const CLIENT_EMAIL = 'server@hail-alert-test.example';
const TOKEN_LIFETIME_SECONDS = 3600;

// Generating an RSA key takes about 100 ms, so all instances share one.
const keyPair = generateKeyPairSync('rsa', {modulusLength: 2048});

const tokenRequestSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});

/** Google's OAuth token endpoint for one service account, on loopback. It verifies the signed assertion. */
export class FakeGoogleTokenServer {
  /** The valid access tokens. Clear it to revoke them. */
  readonly scopeByToken = new Map<string, string>();
  state: 'available' | 'unavailable' | 'hanging' = 'available';
  private readonly app = Fastify({forceCloseConnections: true});

  /** Returns the content of a key file whose `token_uri` is this server. */
  async start(): Promise<ServiceAccount> {
    this.app.addContentTypeParser('application/x-www-form-urlencoded', {parseAs: 'string'}, (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(String(body)))),
    );
    this.app.setErrorHandler((error: Error, _request, reply) =>
      reply.code(400).send({error: 'invalid_grant', error_description: error.message}),
    );
    this.app.post('/token', async ({body}, reply) => {
      switch (this.state) {
        case 'available':
          return {access_token: await this.issueToken(body), expires_in: TOKEN_LIFETIME_SECONDS, token_type: 'Bearer'};
        case 'unavailable':
          return reply.code(503).send({error: 'temporarily_unavailable'});
        case 'hanging':
          return reply.hijack();
      }
    });
    const url = await this.app.listen({host: '127.0.0.1', port: 0});
    return {
      project_id: FAKE_GOOGLE_PROJECT_ID,
      client_email: CLIENT_EMAIL,
      private_key: keyPair.privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
      token_uri: `${url}/token`,
    };
  }

  stop(): Promise<void> {
    return this.app.close();
  }

  isAuthorized(authorizationHeader: string | undefined, scope: string): boolean {
    const [scheme, token = ''] = authorizationHeader?.split(' ') ?? [];
    return scheme === 'Bearer' && this.scopeByToken.get(token) === scope;
  }

  private async issueToken(body: unknown): Promise<string> {
    const {payload} = await jwtVerify<{scope: string}>(tokenRequestSchema.parse(body).assertion, keyPair.publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: 'https://oauth2.googleapis.com/token',
      requiredClaims: ['scope', 'iat', 'exp'],
    });
    const token = randomUUID();
    this.scopeByToken.set(token, payload.scope);
    return token;
  }
}
