import {
  ownerClaimRequestSchema,
  ownerClaimResponseSchema,
  userSchema,
  userUpdateSchema,
} from '@hail/common/schemas/accounts';
import type {ServerContext} from '../context';
import type {Api} from '../http/types';
import {registerAppLinkRoutes} from './appLinkRoutes';
import {registerLegalPages} from './legalPages';
import {limitOwnerCodeGuesses} from './ownerCodeGuesses';
import {claimOwnerCode} from './ownerCodes';
import {registerSignInRoutes} from './signInRoutes';
import {deleteUser, loadUser, updateUser} from './users';

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  registerSignInRoutes(api, context);
  registerAppLinkRoutes(api, context);
  registerLegalPages(api, context);

  api.get('/me', {config: {access: 'signedIn'}, schema: {response: {200: userSchema}}}, ({session}) =>
    loadUser(context, session.user.id),
  );

  api.patch(
    '/me',
    {config: {access: 'signedIn'}, schema: {body: userUpdateSchema, response: {200: userSchema}}},
    async ({session, body}) => {
      await updateUser(context.database, session.user.id, body);
      return loadUser(context, session.user.id);
    },
  );

  api.delete('/me', {config: {access: 'signedIn'}}, async ({session}, reply) => {
    await deleteUser(context.database, session.user.id);
    return reply.status(204).send();
  });

  api.post(
    '/owner/claim',
    {config: {access: 'signedIn'}, schema: {body: ownerClaimRequestSchema, response: {200: ownerClaimResponseSchema}}},
    async ({session, body, ip}) => {
      await limitOwnerCodeGuesses(context, session.user.id, ip, body);
      await claimOwnerCode(context, session.user.id, body);
      return {entitlement: 'owner' as const};
    },
  );
}
