import {logger} from 'utils/logger';
import {UnreachableError} from './errors';

/** Work that must reach the server eventually. Its runs never overlap. */
export class SyncTask {
  private currentRun = Promise.resolve();
  private nextRun: Promise<void> | undefined;
  private retryAtMs = Infinity;

  constructor(
    private readonly name: string,
    private readonly performWork: () => Promise<void>,
    private readonly minRetryDelayMs = 0,
  ) {}

  /** Resolves after a run that starts after this call, whether or not that run succeeds. */
  run(): Promise<void> {
    this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = undefined;
      this.currentRun = this.attemptWork();
      return this.currentRun;
    });
    return this.nextRun;
  }

  /** Runs again if the last run failed at least `minRetryDelayMs` ago. */
  retryIfDue(): void {
    if (Date.now() >= this.retryAtMs) {
      void this.run();
    }
  }

  private async attemptWork(): Promise<void> {
    this.retryAtMs = Infinity;
    try {
      await this.performWork();
    } catch (error) {
      this.retryAtMs = Date.now() + this.minRetryDelayMs;
      if (!(error instanceof UnreachableError)) {
        logger.warn(`${this.name} failed:`, error);
      }
    }
  }
}
