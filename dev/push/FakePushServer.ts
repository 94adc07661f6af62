import {EventEmitter, once} from 'node:events';
import {
  constants,
  createSecureServer,
  createServer,
  type Http2Server,
  type ServerHttp2Session,
  type ServerHttp2Stream,
} from 'node:http2';
import type {AddressInfo, Socket} from 'node:net';

import type {ParsedPush, PushEndpoint, PushRequest, PushResponse} from './pushEndpoint';

export interface ReceivedPush extends ParsedPush {
  /** Epoch milliseconds at which the request had arrived. */
  receivedAtMs: number;
}

/** `hang` and `dropConnection` accept the push and lose its response. The others do not accept it. */
type ScriptedFailure = PushResponse | 'refuseStream' | 'hang' | 'dropConnection';

export interface TlsCredentials {
  key: string;
  cert: string;
}

/** An HTTP/2 push server on loopback. Emits `push` with each ReceivedPush, before it responds. */
export class FakePushServer extends EventEmitter<{push: [ReceivedPush]}> {
  /** The accepted pushes, oldest first. */
  readonly pushes: ReceivedPush[] = [];
  /** Consumed by the next valid requests, one each. */
  readonly nextFailures: ScriptedFailure[] = [];
  lastRequest: PushRequest | undefined;
  /** The delay between accepting a push and responding. */
  latencyMs = 0;
  /** The number of connections that were ever opened. */
  connectionCount = 0;

  private readonly server: Http2Server;
  private readonly sessions = new Set<ServerHttp2Session>();
  private readonly sockets = new Set<Socket>();
  private port = 0;

  /** Speaks cleartext HTTP/2 without `tlsCredentials`. */
  constructor(
    private readonly endpoint: PushEndpoint,
    private readonly tlsCredentials?: TlsCredentials,
  ) {
    super();
    const options = {settings: {maxConcurrentStreams: endpoint.maxConcurrentStreams}, maxSessionMemory: 100};
    this.server = tlsCredentials ? createSecureServer({...options, ...tlsCredentials}) : createServer(options);
    this.server.on('connection', (socket: Socket) => {
      this.connectionCount++;
      this.sockets.add(socket.on('close', () => this.sockets.delete(socket)));
    });
    this.server.on('session', session => this.sessions.add(session.on('close', () => this.sessions.delete(session))));
    this.server.on('stream', (stream, headers) => {
      let body = '';
      // A client that is killed or times out resets its streams.
      stream.on('error', () => {});
      stream.setEncoding('utf8').on('data', (chunk: string) => (body += chunk));
      stream.on('end', () => void this.handleRequest(stream, {headers, body}));
    });
  }

  get url(): string {
    return `${this.tlsCredentials ? 'https' : 'http'}://127.0.0.1:${this.port}`;
  }

  /** Listens on a free port, and after `stop` on the same port again. */
  async start(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    this.dropConnections();
    await new Promise(resolve => this.server.close(resolve));
  }

  /** Sends GOAWAY on each connection, and closes it after responding to its accepted requests. */
  sendGoaway(): void {
    this.sessions.forEach(session => session.close());
  }

  dropConnections(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  private async handleRequest(stream: ServerHttp2Stream, request: PushRequest): Promise<void> {
    const receivedAtMs = Date.now();
    this.lastRequest = request;
    const result = await this.endpoint.validateRequest(request);
    if ('status' in result) {
      return sendResponse(stream, result);
    }
    const failure = this.nextFailures.shift();
    if (typeof failure === 'object') {
      return sendResponse(stream, failure);
    }
    if (failure === 'refuseStream') {
      return stream.close(constants.NGHTTP2_REFUSED_STREAM);
    }

    const push = {...result, receivedAtMs};
    this.pushes.push(push);
    this.emit('push', push);
    if (failure === 'dropConnection') {
      this.dropConnections();
    } else if (failure !== 'hang') {
      setTimeout(() => sendResponse(stream, {status: 200, body: this.endpoint.successBody}), this.latencyMs);
    }
  }
}

function sendResponse(stream: ServerHttp2Stream, {status, headers, body}: PushResponse): void {
  if (!stream.closed && !stream.destroyed) {
    stream.respond({':status': status, ...headers}, {endStream: body === undefined});
    stream.end(body);
  }
}
