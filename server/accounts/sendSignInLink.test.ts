import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {test} from '@hail/dev/testing/serverTest';

const EMAIL = 'user@example.com';

function requestLink(server, email, options = {}) {
  return server.api.inject({method: 'POST', url: '/auth/link', body: {email}, ...options});
}

function requestLinks(server, count, buildEmail, buildOptions = () => ({})) {
  return Promise.all(
    Array.from({length: count}, (_, index) => requestLink(server, buildEmail(index), buildOptions(index))),
  );
}

function buildForwardedRequest(forwardedFor) {
  return {headers: {'x-forwarded-for': forwardedFor}};
}

test('mails 5 links to one address across server processes and client addresses', async ({startServer}) => {
  const servers = [await startServer(), await startServer()];
  const buildOptions = index => ({remoteAddress: `203.0.113.${index}`});

  await Promise.all(servers.map(server => requestLinks(server, 8, () => EMAIL, buildOptions)));

  expect(servers.flatMap(server => server.mailer.sentMails)).toHaveLength(5);
});

test('returns 429 with the seconds until the window ends', async ({server}) => {
  await requestLinks(server, 5, () => EMAIL);
  server.clock.advance(5 * MINUTE_MS);

  expect(await requestLink(server, EMAIL)).toMatchObject({statusCode: 429, headers: {'retry-after': '600'}});
});

test('mails 30 links to the subaddresses of one inbox', async ({server}) => {
  await requestLinks(server, 32, index => `user+${index}@example.com`);

  expect(server.mailer.sentMails).toHaveLength(30);
});

test('does not count a link that the mail server refused against its recipient', async ({server}) => {
  server.mailer.isFailing = true;
  await requestLinks(server, 5, () => EMAIL);
  server.mailer.isFailing = false;

  expect((await requestLink(server, EMAIL)).statusCode).toBe(204);
});

test('mails 300 links for one client whatever X-Forwarded-For it sends', async ({server}) => {
  const buildOptions = index => buildForwardedRequest(`198.51.100.${index % 256}`);

  await requestLinks(server, 302, index => `user${index}@example.com`, buildOptions);

  expect(server.mailer.sentMails).toHaveLength(300);
});

test('limits the client address that a trusted proxy appends to X-Forwarded-For', async ({startServer}) => {
  const server = await startServer({environment: {TRUSTED_PROXIES: '127.0.0.1'}});
  const limitedRequest = buildForwardedRequest('203.0.113.1');
  await requestLinks(
    server,
    300,
    index => `user${index}@example.com`,
    () => limitedRequest,
  );

  expect((await requestLink(server, EMAIL, buildForwardedRequest('192.0.2.1, 203.0.113.1'))).statusCode).toBe(429);
  expect((await requestLink(server, EMAIL, buildForwardedRequest('203.0.113.2'))).statusCode).toBe(204);
});
