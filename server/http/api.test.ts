import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {MAX_REQUEST_BODY_BYTES} from '@hail/common/limits';
import {publishAlerts} from '@hail/dev/testing/alertSteps';
import {test} from '@hail/dev/testing/serverTest';

const METRICS_TOKEN = 'operator-token-for-tests';

function postText(server, body, contentType = 'application/json') {
  return server.api.inject({method: 'POST', url: '/auth/link', headers: {'content-type': contentType}, body});
}

test.for([
  ['malformed JSON', '{"email":', 'application/json'],
  ['a missing body', '', 'application/json'],
  ['a form body', 'email=a', 'application/x-www-form-urlencoded'],
])('returns 400 invalid_input for %s', async ([, body, contentType], {server}) => {
  const response = await postText(server, body, contentType);

  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_input']);
});

test.for([
  ['DELETE', '/me'],
  ['POST', '/auth/sign-out'],
])('accepts %s %s with a JSON content type and no body', async ([method, url], {server}) => {
  const {sessionToken} = await server.createAccount();
  const headers = {authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json'};

  expect((await server.api.inject({method, url, headers})).statusCode).toBe(204);
});

test('returns 413 for a body over MAX_REQUEST_BODY_BYTES', async ({server}) => {
  const response = await postText(server, JSON.stringify({email: 'a'.repeat(MAX_REQUEST_BODY_BYTES)}));

  expect([response.statusCode, response.json().code]).toEqual([413, 'body_too_large']);
});

test.for([
  ['/unknown', 'not_found'],
  ['/alerts/%E0%A4%A', 'invalid_input'],
])('GET %s returns code %s', async ([url, code], {server}) => {
  expect((await server.api.inject(url)).json()).toEqual({code, message: expect.any(String)});
});

test('generates the OpenAPI document from the route schemas', async ({server}) => {
  const document = (await server.api.inject('/openapi.json')).json();

  expect(document.paths['/locations'].post.requestBody.content['application/json'].schema.required).toContain('name');
});

test('GET /health returns 200 with the age of a stale source', async ({server}) => {
  await publishAlerts(server);
  server.clock.advance(30 * MINUTE_MS);

  const response = await server.api.inject('/health');

  expect(response.statusCode).toBe(200);
  expect(response.json().sources).toContainEqual({name: 'alerts', ageSeconds: 1800, isStale: true});
});

test('GET /health returns 503 without a database', async ({server}) => {
  await server.context.database.destroy();

  expect((await server.api.inject('/health')).statusCode).toBe(503);
});

test('GET /metrics reports a stale source', async ({startServer}) => {
  const server = await startServer({environment: {METRICS_TOKEN}});
  await publishAlerts(server);
  server.clock.advance(30 * MINUTE_MS);

  const response = await server.api.inject({url: '/metrics', headers: {authorization: `Bearer ${METRICS_TOKEN}`}});

  expect(response.body).toContain('hail_source_stale{source="alerts"} 1');
});
