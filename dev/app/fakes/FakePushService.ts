import type {PushData} from '@hail/common/schemas/devices';
import type {PushPermission, PushService, PushTap, PushToken, Unsubscribe} from 'services/types';
import {FakeEvent} from './FakeEvent';
import {generateFakeId} from './generateFakeId';

export class FakePushService implements PushService {
  permission: PushPermission = 'granted';
  /** The permission after the prompt. */
  promptAnswer: PushPermission = 'granted';
  promptCount = 0;
  token: PushToken = {platform: 'ios', pushToken: generateFakeId()};
  isRegistered = false;
  lastTap: PushTap | undefined;

  private readonly tokenChangeEvent = new FakeEvent();
  private readonly receiveEvent = new FakeEvent<PushData>();
  private readonly tapEvent = new FakeEvent<PushTap>();

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return Promise.resolve();
  }

  requestToken(): Promise<PushToken> {
    this.isRegistered = true;
    return Promise.resolve(this.token);
  }

  unregister(): Promise<void> {
    this.isRegistered = false;
    return Promise.resolve();
  }

  onTokenChange(listener: () => void): Unsubscribe {
    return this.tokenChangeEvent.subscribe(listener);
  }

  onReceive(listener: (data: PushData) => void): Unsubscribe {
    return this.receiveEvent.subscribe(listener);
  }

  /** Reports the last tap to each new listener, as Android can after a process restart. */
  onTap(listener: (tap: PushTap) => void): Unsubscribe {
    if (this.lastTap !== undefined) {
      listener(this.lastTap);
    }
    return this.tapEvent.subscribe(listener);
  }

  rotateToken(): void {
    this.token = {...this.token, pushToken: generateFakeId()};
    this.tokenChangeEvent.emit();
  }

  receive(data: PushData): void {
    this.receiveEvent.emit(data);
  }

  tap(data: PushData): void {
    this.lastTap = {...data, tapId: generateFakeId()};
    this.tapEvent.emit(this.lastTap);
  }
}
