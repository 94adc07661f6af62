import {logger} from 'utils/logger';
import {UnreachableError} from './errors';

/** Work that must reach the server eventually. Its runs never overlap. */
export class SyncTask {
  private currentRun = Promise.resolve();
  private nextRun: Promise<void> | undefined;
  private hasFailed = false;

  constructor(
    private readonly name: string,
    private readonly performWork: () => Promise<void>,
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

  retryIfFailed(): void {
    if (this.hasFailed) {
      void this.run();
    }
  }

  private async attemptWork(): Promise<void> {
    this.hasFailed = false;
    try {
      await this.performWork();
    } catch (error) {
      this.hasFailed = true;
      if (!(error instanceof UnreachableError)) {
        logger.warn(`${this.name} failed:`, error);
      }
    }
  }
}
