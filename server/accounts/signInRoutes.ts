import {z} from 'zod';

import {signInLinkRequestSchema, verifyRequestSchema, verifyResponseSchema} from '@hail/common/schemas/accounts';
import type {ServerContext} from '../context';
import type {Api} from '../http/types';
import {HTML_CONTENT_TYPE} from './htmlLayout';
import {TOKEN_PATTERN} from './secrets';
import {sendSignInLink} from './sendSignInLink';
import {deleteSession} from './sessions';
import {redeemSignInToken} from './signIn';
import {renderIncompleteLinkPage, renderOpenAppPage} from './signInPages';

const linkQuerySchema = z.object({token: z.string().regex(TOKEN_PATTERN)});

export function registerSignInRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/auth/link',
    {config: {access: 'public'}, schema: {body: signInLinkRequestSchema}},
    async ({body, ip}, reply) => {
      await sendSignInLink(context, body.email, ip);
      return reply.status(204).send();
    },
  );

  // Mail scanners open links, so this route does not consume the token.
  api.get(
    '/auth/open',
    {config: {access: 'public'}, schema: {querystring: linkQuerySchema}, attachValidation: true},
    ({query, validationError}, reply) => {
      reply.type(HTML_CONTENT_TYPE);
      return validationError === undefined
        ? reply.send(renderOpenAppPage(query.token))
        : reply.status(400).send(renderIncompleteLinkPage());
    },
  );

  api.post(
    '/auth/verify',
    {config: {access: 'public'}, schema: {body: verifyRequestSchema, response: {200: verifyResponseSchema}}},
    async ({body}) => ({sessionToken: await redeemSignInToken(context, body.token, body.units)}),
  );

  api.post('/auth/sign-out', {config: {access: 'signedIn'}}, async ({session}, reply) => {
    await deleteSession(context.database, session.id);
    return reply.status(204).send();
  });
}
