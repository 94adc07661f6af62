import {Http2Connection, RefusedStreamError, type Http2Request, type Http2Response} from './http2Connection';

const MAX_ATTEMPT_COUNT = 5;

/** HTTP/2 connections to one origin. It opens one whenever all others are closed or full. */
export class Http2Pool {
  private connections: Http2Connection[] = [];

  constructor(
    private readonly origin: string,
    private readonly maxRequestsPerConnection: number,
  ) {}

  /** Resends only a request that the server did not process. `deadline` is a value of `performance.now()`. */
  async post(request: Http2Request, deadline: number): Promise<Http2Response> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await this.selectConnection().post(request, Math.ceil(deadline - performance.now()));
      } catch (error) {
        if (
          !(error instanceof RefusedStreamError) ||
          attemptCount === MAX_ATTEMPT_COUNT ||
          performance.now() >= deadline
        ) {
          throw error;
        }
      }
    }
  }

  close(): void {
    this.connections.forEach(connection => connection.close());
  }

  private selectConnection(): Http2Connection {
    let connection = this.connections.find(
      ({activeRequestCount, isOpen}) => activeRequestCount < this.maxRequestsPerConnection && isOpen,
    );
    if (connection === undefined) {
      connection = new Http2Connection(this.origin);
      this.connections = [...this.connections.filter(({isOpen}) => isOpen), connection];
    }
    return connection;
  }
}
