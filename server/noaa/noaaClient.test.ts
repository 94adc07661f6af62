import {once} from 'node:events';
import {createServer} from 'node:http';

import {expect, onTestFinished, test} from 'vitest';

import {createNoaaClients} from './noaaClient';

async function startOrigin(handleRequest) {
  const requests = [];
  const origin = createServer((request, response) => {
    requests.push(request);
    handleRequest(response, requests.length);
  }).listen(0, '127.0.0.1');
  await once(origin, 'listening');
  onTestFinished(() => origin.close().closeAllConnections());
  const url = `http://127.0.0.1:${origin.address().port}`;
  const {nws} = createNoaaClients({NWS_BASE_URL: url, NWS_USER_AGENT: 'hail.example'}, new AbortController().signal);
  return {client: nws, requests, url};
}

test('sends NWS_USER_AGENT', async () => {
  const {client, requests} = await startOrigin(response => response.end());
  await client.get('/');
  expect(requests[0].headers['user-agent']).toBe('hail.example');
});

test('retries a 500 twice', async () => {
  const {client} = await startOrigin((response, requestCount) =>
    response.writeHead(requestCount < 3 ? 500 : 200).end(),
  );
  expect((await client.get('/')).status).toBe(200);
});

test('does not retry when Retry-After exceeds the timeout', async () => {
  const {client, requests} = await startOrigin(response => response.writeHead(429, {'retry-after': '120'}).end());
  await expect(client.get('/')).rejects.toThrow('429');
  expect(requests).toHaveLength(1);
});

test('times out on a body that never ends', async () => {
  const {client} = await startOrigin(response => response.write('{'));
  await expect(client.get('/', {timeout: 100})).rejects.toThrow('timeout');
});

test('rejects a body over 32 MB', async () => {
  const {client} = await startOrigin(response => response.writeHead(200, {'content-length': 40_000_000}).write('{'));
  await expect(client.get('/')).rejects.toThrow('maxContentLength');
});

test('does not follow a redirect to another origin', async () => {
  const otherOrigin = await startOrigin(response => response.end());
  const {client} = await startOrigin(response => response.writeHead(302, {location: otherOrigin.url}).end());
  await expect(client.get('/')).rejects.toThrow('302');
  expect(otherOrigin.requests).toEqual([]);
});

test('does not send an absolute URL to another origin', async () => {
  const otherOrigin = await startOrigin(response => response.end());
  const {client} = await startOrigin(response => response.end());
  await client.get(otherOrigin.url);
  expect(otherOrigin.requests).toEqual([]);
});
