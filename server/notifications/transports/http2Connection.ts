import {connect, constants, type ClientHttp2Session, type IncomingHttpHeaders} from 'node:http2';

import {MINUTE_MS, SECOND_MS} from '@hail/common/durations';

/** Hours can pass between alerts. Pings keep NAT mappings alive, and detect a dead connection before a push does. */
const PING_INTERVAL_MS = MINUTE_MS;
const PING_TIMEOUT_MS = 10 * SECOND_MS;
/** Longer than the timeout of any request. */
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RESPONSE_LENGTH = 64 * 1024;

export interface Http2Request {
  path: string;
  headers: Record<string, string>;
  body: string;
}

export interface Http2Response {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

/** The server guarantees that it did not process the request (RFC 9113, section 8.7), so a resend is safe. */
export class RefusedStreamError extends Error {}

export class Http2Connection {
  activeRequestCount = 0;
  private readonly session: ClientHttp2Session;
  private readonly socketController = new AbortController();
  private lastProcessedStreamId = Infinity;

  constructor(origin: string) {
    // APNs allows one stream until it has seen a valid token. Node queues the requests beyond the server's limit.
    const options = {peerMaxConcurrentStreams: 1, signal: this.socketController.signal};
    this.session = connect(origin, options);
    // Each request has a timer that keeps the process alive; an idle connection must not.
    this.session.unref();
    // A session error is also emitted on each of its streams, where it is reported.
    this.session.on('error', () => {});
    this.session.on('goaway', (_errorCode, lastStreamId: number) => (this.lastProcessedStreamId = lastStreamId));
    const pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS).unref();
    this.session.on('close', () => clearInterval(pingTimer));
  }

  get isOpen(): boolean {
    return !this.session.closed && !this.session.destroyed;
  }

  /** Rejects when no response status arrives. A timeout also closes the connection, which may be dead. */
  post({path, headers, body}: Http2Request, timeoutMs: number): Promise<Http2Response> {
    return new Promise((resolve, reject) => {
      const stream = this.session.request({':method': 'POST', ':path': path, ...headers});
      this.activeRequestCount++;
      let responseHeaders: IncomingHttpHeaders | undefined;
      let responseBody = '';
      let streamError: Error | undefined;

      const settleRequest = (): void => {
        if (responseHeaders !== undefined) {
          resolve({status: Number(responseHeaders[':status']), headers: responseHeaders, body: responseBody});
        } else if (
          stream.rstCode === constants.NGHTTP2_REFUSED_STREAM ||
          (stream.id ?? 0) > this.lastProcessedStreamId
        ) {
          reject(new RefusedStreamError('The server refused the stream'));
        } else {
          reject(streamError ?? new Error('The stream closed before the response'));
        }
      };
      const timer = setTimeout(() => {
        streamError = new Error('The request timed out');
        // A stream does not emit 'close' while a write to a dead socket is pending.
        settleRequest();
        stream.destroy();
        this.close();
      }, timeoutMs);

      stream.on('response', receivedHeaders => (responseHeaders = receivedHeaders));
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        responseBody += chunk;
        if (responseBody.length > MAX_RESPONSE_LENGTH) {
          stream.destroy();
        }
      });
      stream.on('error', (error: Error) => (streamError = error));
      stream.on('close', () => {
        this.activeRequestCount--;
        clearTimeout(timer);
        settleRequest();
      });
      stream.end(body);
    });
  }

  /** Accepts no new request, and destroys the socket after the timeout of the active requests. */
  close(): void {
    this.session.close();
    setTimeout(() => this.socketController.abort(), DRAIN_TIMEOUT_MS).unref();
  }

  private sendPing(): void {
    if (this.isOpen) {
      const timer = setTimeout(() => this.close(), PING_TIMEOUT_MS).unref();
      this.session.ping(() => clearTimeout(timer));
    }
  }
}
