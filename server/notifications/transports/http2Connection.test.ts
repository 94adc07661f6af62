import {once} from 'node:events';
import {createServer} from 'node:net';

import {afterEach, beforeEach, expect, onTestFinished, test, vi} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {Http2Connection} from './http2Connection';

/** Connects to a TCP server that reads and never writes. */
async function connectToUnresponsiveServer() {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const connection = new Http2Connection(`http://127.0.0.1:${server.address().port}`);
  const [socket] = await once(server, 'connection');
  await once(socket.resume(), 'data');
  return connection;
}

beforeEach(() => vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval']}));
afterEach(() => vi.useRealTimers());

test('closes an idle connection that does not acknowledge a ping', async () => {
  const connection = await connectToUnresponsiveServer();
  expect(connection.isOpen).toBe(true);

  vi.advanceTimersByTime(2 * MINUTE_MS);

  expect(connection.isOpen).toBe(false);
});

test('times out a request when the server never completes the handshake', async () => {
  const connection = await connectToUnresponsiveServer();

  const response = connection.post({path: '/', headers: {}, body: '{}'}, 1000);
  vi.advanceTimersByTime(MINUTE_MS);

  await expect(response).rejects.toThrow('The request timed out');
});
