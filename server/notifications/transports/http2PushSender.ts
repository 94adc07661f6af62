import {SECOND_MS} from '@hail/common/durations';
import type {BearerTokenSource} from '../../bearerTokenSource';
import {Http2Pool} from './http2Pool';
import type {PushMessage, PushProtocol} from './pushProtocol';
import type {PushResult, PushSender} from './pushSender';

export const SEND_TIMEOUT_MS = 9 * SECOND_MS;
/** The time that renewing a token can take. With less time left, the outbox retries the push. */
const TOKEN_RENEWAL_MS = 5 * SECOND_MS;

export function createHttp2PushSender(
  origin: string,
  protocol: PushProtocol,
  tokenSource: BearerTokenSource,
): PushSender {
  const pool = new Http2Pool(origin, protocol.maxRequestsPerConnection);

  async function sendMessage(message: PushMessage): Promise<PushResult> {
    const deadline = performance.now() + SEND_TIMEOUT_MS;
    const bearerToken = await tokenSource.getToken();
    let response = await pool.post(protocol.buildRequest(message, bearerToken), deadline);
    if (protocol.isBearerTokenExpired(response)) {
      tokenSource.invalidateToken(bearerToken);
      if (deadline - performance.now() < TOKEN_RENEWAL_MS) {
        return {status: 'failed', reason: 'The bearer token expired'};
      }
      response = await pool.post(protocol.buildRequest(message, await tokenSource.getToken()), deadline);
    }
    return protocol.parseResponse(response);
  }

  return {
    send: (token, title, body, data, sound, options) =>
      sendMessage({token, title, body, data, hasSound: sound, ...options}).catch((error: Error) => ({
        status: 'failed',
        reason: error.message,
      })),
    close: () => Promise.resolve(pool.close()),
  };
}
