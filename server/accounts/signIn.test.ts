import {describe, expect} from 'vitest';

import {DAY_MS, MINUTE_MS} from '@hail/common/durations';
import {listTablesContaining} from '@hail/dev/database/searchTables';
import {extractSignInToken} from '@hail/dev/mail/signInToken';
import {buildNormanAlert, createMonitoredAccount, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';
import {test} from '@hail/dev/testing/serverTest';
import {TestAccount} from '@hail/dev/testing/TestAccount';
import {generateToken} from './secrets';

const EMAIL = 'user@example.com';

function requestLink(server, email = EMAIL) {
  return server.api.inject({method: 'POST', url: '/auth/link', body: {email}});
}

async function requestToken(server, email = EMAIL) {
  await requestLink(server, email);
  return extractSignInToken(server.mailer.sentMails.at(-1));
}

function verifyToken(server, token, units) {
  return server.api.inject({method: 'POST', url: '/auth/verify', body: {token, units}});
}

async function signIn(server, {email = EMAIL, units} = {}) {
  const response = await verifyToken(server, await requestToken(server, email), units);
  return new TestAccount(server.api, undefined, email, response.json().sessionToken);
}

describe('POST /auth/link', () => {
  test('mails a link with a 32-byte token in the text and HTML parts', async ({server}) => {
    const token = await requestToken(server);

    const linkUrl = `https://hail.example/auth/open?token=${token}`;
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(server.mailer.sentMails).toMatchObject([
      {to: EMAIL, text: expect.stringContaining(linkUrl), html: expect.stringContaining(`href="${linkUrl}"`)},
    ]);
  });

  test('returns 204 whether or not the account exists', async ({server}) => {
    const account = await server.createAccount();

    const responses = [await requestLink(server, account.email), await requestLink(server, 'new@example.com')];

    expect(responses.map(response => response.statusCode)).toEqual([204, 204]);
  });

  test.for([
    ['no domain', 'user'],
    ['two addresses', 'a@example.com,b@example.com'],
    ['a line break', 'a@example.com\r\nBcc: b@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
  ])('returns 400 for an e-mail with %s', async ([, email], {server}) => {
    expect((await requestLink(server, email)).statusCode).toBe(400);
  });

  test('returns 503 when the mail server fails', async ({server}) => {
    server.mailer.isFailing = true;

    expect((await requestLink(server)).statusCode).toBe(503);
  });

  test('stores the address of an unused link only until the purge after its expiry', async ({server}) => {
    await requestLink(server);
    server.clock.advance(15 * MINUTE_MS);

    await server.runCycle();

    expect(await listTablesContaining(server.context.database, [EMAIL])).toEqual([]);
  });
});

describe('GET /auth/open', () => {
  test('returns a page that links to the app with the token', async ({server}) => {
    const token = await requestToken(server);

    const response = await server.api.inject(`/auth/open?token=${token}&utm_source=mail`);

    expect(response.headers['content-type']).toContain('text/html');
    expect(response.body).toContain(`href="hailalert://auth/open?token=${token}"`);
  });

  test('does not consume the token', async ({server}) => {
    const token = await requestToken(server);

    await server.api.inject(`/auth/open?token=${token}`);

    expect((await verifyToken(server, token)).statusCode).toBe(200);
  });

  test('forbids caching and referrers', async ({server}) => {
    const {headers} = await server.api.inject(`/auth/open?token=${generateToken()}`);

    expect(headers).toMatchObject({'cache-control': 'no-store', 'referrer-policy': 'no-referrer'});
  });

  test.for(['', '?token=truncated', '?token=%22%3E%3Cscript%3E'])(
    'returns the incomplete-link page for the query "%s"',
    async (query, {server}) => {
      const response = await server.api.inject(`/auth/open${query}`);

      expect(response).toMatchObject({statusCode: 400, body: expect.stringContaining('This link is incomplete')});
    },
  );
});

describe('POST /auth/verify', () => {
  test('creates an account without an entitlement', async ({server}) => {
    const account = await signIn(server);

    expect(await account.fetchJson('GET', '/me')).toEqual({
      id: expect.any(String),
      email: EMAIL,
      entitlement: 'none',
      entitlementExpiresAt: null,
      units: 'imperial',
      quietStart: null,
      quietEnd: null,
    });
  });

  test('creates an account with 20 alert types and early hail at medium', async ({server}) => {
    await signIn(server);

    const user = await server.context.database.selectFrom('users').selectAll().executeTakeFirst();
    expect(user).toMatchObject({enabledTypeCodes: {length: 20}, earlyHailEnabled: true, hailSensitivity: 'medium'});
  });

  test('signs in to the same account whatever the letter case and surrounding spaces', async ({server}) => {
    const {userId} = await server.createAccount({email: EMAIL});

    const account = await signIn(server, {email: ' User@Example.COM '});

    expect(await account.fetchJson('GET', '/me')).toMatchObject({id: userId, entitlement: 'owner'});
  });

  test('applies the units of the first sign-in only', async ({server}) => {
    await signIn(server, {units: 'metric'});

    const account = await signIn(server, {units: 'imperial'});

    expect(await account.fetchJson('GET', '/me')).toMatchObject({units: 'metric'});
  });

  test('accepts a token once among concurrent requests', async ({server}) => {
    const token = await requestToken(server);

    const responses = await Promise.all(Array.from({length: 4}, () => verifyToken(server, token)));

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 400, 400, 400]);
  });

  test.for([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 400],
  ])('for a token that is %i ms old, returns %i', async ([ageMs, statusCode], {server}) => {
    const token = await requestToken(server);
    server.clock.advance(ageMs);

    expect((await verifyToken(server, token)).statusCode).toBe(statusCode);
  });

  test('accepts an earlier link after another was requested', async ({server}) => {
    const earlierToken = await requestToken(server);
    await requestLink(server);

    expect((await verifyToken(server, earlierToken)).statusCode).toBe(200);
  });

  test('returns invalid_token for an unknown token', async ({server}) => {
    expect((await verifyToken(server, generateToken())).json()).toMatchObject({code: 'invalid_token'});
  });

  test('stores neither a sign-in token nor a session token', async ({server}) => {
    const tokens = [(await signIn(server)).sessionToken, await requestToken(server)];

    expect(await listTablesContaining(server.context.database, tokens)).toEqual([]);
  });
});

describe('sessions', () => {
  test('accepts a session that was unused for a year', async ({server}) => {
    const account = await signIn(server);
    server.clock.advance(365 * DAY_MS);

    expect((await account.sendRequest('GET', '/me')).statusCode).toBe(200);
  });

  test('sign-out ends only the calling session', async ({server}) => {
    const [endedSession, otherSession] = [await signIn(server), await signIn(server)];

    await endedSession.fetchJson('POST', '/auth/sign-out');

    expect((await endedSession.sendRequest('GET', '/me')).statusCode).toBe(401);
    expect((await otherSession.sendRequest('GET', '/me')).statusCode).toBe(200);
  });

  test('sign-out stops the pushes to the device of the session', async ({server}) => {
    const account = await createMonitoredAccount(server);

    await account.fetchJson('POST', '/auth/sign-out');
    await publishAlerts(server, buildNormanAlert(server));

    expect(listPushTitles(server)).toEqual([]);
  });
});
