import type {LinkService, Unsubscribe} from 'services/types';
import {FakeEvent} from './FakeEvent';

export class FakeLinkService implements LinkService {
  /** The URL that launches the app. */
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  private readonly urlEvent = new FakeEvent<string>();

  onUrl(listener: (url: string) => void): Unsubscribe {
    if (this.initialUrl !== null) {
      listener(this.initialUrl);
    }
    return this.urlEvent.subscribe(listener);
  }

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
    return Promise.resolve();
  }

  /** Delivers `url` to the running app. */
  receive(url: string): void {
    this.urlEvent.emit(url);
  }
}
