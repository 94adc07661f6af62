import {sql} from 'kysely';
import {expect} from 'vitest';

import {callEveryRoute, createRouteResources} from '@hail/dev/access/callRoutes';
import {PERSONAL_INPUT} from '@hail/dev/access/routeTable';
import {extractSignInToken} from '@hail/dev/mail/signInToken';
import {test} from '@hail/dev/stores/storeTest';
import {DENVER, MOORE, NORMAN} from '@hail/dev/testing/positions';

/** Truncated to two decimals, so that a coordinate of any greater precision matches. */
const COORDINATES = [DENVER, MOORE, NORMAN].flatMap(Object.values).map(degrees => degrees.toFixed(4).slice(0, -2));

function listLoggedPersonalValues(server, {account, urlByPath}) {
  const log = server.logLines.join('');
  return [
    ...Object.values(PERSONAL_INPUT),
    ...COORDINATES,
    ...server.mailer.sentMails.map(extractSignInToken),
    ...server.pushSender.attempts.map(push => push.token),
    account.email,
    account.sessionToken,
    urlByPath['/radar/tiles/:timeMs/:z/:x/:y.png'],
    // Part of the location names and the search query, in any URL encoding.
    'Private',
  ].filter(value => log.includes(value));
}

async function runRoutesAndJobs(server, resources) {
  await callEveryRoute(server, resources, resources.account);
  await server.runCycle();
  await server.context.backgroundTasks.waitUntilIdle();
}

test('logs no personal value for any route', async ({server}) => {
  const resources = await createRouteResources(server);

  await runRoutesAndJobs(server, resources);

  expect(server.logLines.join('')).toContain('"route":"/auth/open"');
  expect(listLoggedPersonalValues(server, resources)).toEqual([]);
});

test('logs no personal value when NOAA, mail, push and the stores fail', async ({server, stores}) => {
  server.pushSender.nextResults.push({status: 'failed', reason: 'InternalServerError'});
  const resources = await createRouteResources(server);
  server.noaa.overrides.set('/', {status: 403, body: JSON.stringify(DENVER)});
  server.mailer.isFailing = true;
  stores.nextResponses.push({status: 403, body: PERSONAL_INPUT}, {status: 200, body: PERSONAL_INPUT});

  await runRoutesAndJobs(server, resources);

  expect(server.logLines.join('')).toContain('Store request failed');
  expect(listLoggedPersonalValues(server, resources)).toEqual([]);
});

test('logs no personal value for a malformed request', async ({server}) => {
  const {token} = PERSONAL_INPUT;
  const headers = {'content-type': 'application/json'};

  await server.api.inject({method: 'POST', url: '/auth/verify', headers, body: `{"token": ${token}`});
  await server.api.inject(`/auth/unknown?token=${token}`);
  await server.api.inject(`/auth/%zz?token=${token}`);

  expect(server.logLines.join('')).toContain('"statusCode":404');
  expect(server.logLines.join('')).not.toContain(token);
});

test('omits the row that PostgreSQL quotes in an error', async ({server}) => {
  const {database} = server.context;
  const {email} = PERSONAL_INPUT;

  await sql`ALTER TABLE sign_in_tokens ADD CONSTRAINT reject_all CHECK (false)`.execute(database);
  await server.api.inject({method: 'POST', url: '/auth/link', body: {email}});
  await sql`ALTER TABLE sign_in_tokens DROP CONSTRAINT reject_all`.execute(database);

  expect(server.logLines.join('')).toContain('reject_all');
  expect(server.logLines.join('')).not.toContain(email);
});
