import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {setTimeout} from 'node:timers/promises';

/** A TCP proxy that shows its clients a database restart without restarting the developer's PostgreSQL. */
export class DatabaseProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({noDelay: true}, socket => this.forwardConnection(socket));
  private isInterrupted = false;

  constructor(private readonly databaseUrl: string) {}

  /** Returns the DATABASE_URL that leads through the proxy. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1').unref(), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  /** Drops every connection and refuses new ones for `durationMs`. */
  async interrupt(durationMs: number): Promise<void> {
    this.isInterrupted = true;
    this.sockets.forEach(socket => socket.destroy());
    await setTimeout(durationMs);
    this.isInterrupted = false;
  }

  private forwardConnection(socket: Socket): void {
    if (this.isInterrupted) {
      socket.destroy();
      return;
    }
    const {hostname, port} = new URL(this.databaseUrl);
    this.sockets.add(socket);
    pipeline(socket, connect({host: hostname, port: Number(port || 5432), noDelay: true}), socket, () =>
      this.sockets.delete(socket),
    );
  }
}
