import {setMaxListeners} from 'node:events';
import {setTimeout} from 'node:timers/promises';

import type {Logger} from '../logger';

/** Tracks work that no request awaits, so that its errors are logged and a shutdown can wait for it. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<void>>();
  private readonly stopController = new AbortController();
  /** Aborted when the process begins to shut down. */
  readonly stopSignal: AbortSignal = this.stopController.signal;

  constructor(private readonly logger: Logger) {
    setMaxListeners(Infinity, this.stopSignal);
  }

  start(name: string, runTask: () => Promise<unknown>): void {
    const task: Promise<void> = runTask()
      .catch((error: unknown) => this.logger.error({err: error, task: name}, 'Background task failed'))
      .then(() => void this.runningTasks.delete(task));
    this.runningTasks.add(task);
  }

  /** Resolves after `delayMs`, or as soon as the process begins to shut down. */
  async sleep(delayMs: number): Promise<void> {
    await setTimeout(delayMs, undefined, {signal: this.stopSignal}).catch(() => undefined);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) {
      await Promise.all(this.runningTasks);
    }
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    await this.waitUntilIdle();
  }
}
