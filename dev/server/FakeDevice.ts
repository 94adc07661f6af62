import type {PushSender} from '@hail/server/notifications/transports/pushSender';
import type {DeviceEvent, DeviceSettings, DeviceUpdate} from '../control/schemas';

/** The server's half of the simulated phone. The dev app polls it and passes each update to its fake services. */
export class FakeDevice {
  readonly settings: DeviceSettings = {
    isOffline: false,
    isPushPermissionDenied: false,
    isPositionPermissionDenied: false,
    billingOutcome: 'succeed',
  };
  private readonly pendingEvents: DeviceEvent[] = [];

  /** An event that is queued while the app is closed reaches it at its next start. */
  enqueueEvent(event: DeviceEvent): void {
    this.pendingEvents.push(event);
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    Object.assign(this.settings, changes);
    if (changes.isPushPermissionDenied !== undefined) {
      this.enqueueEvent({type: 'resume'});
    }
  }

  dequeueUpdate(): DeviceUpdate {
    return {settings: this.settings, events: this.pendingEvents.splice(0)};
  }

  /** Returns a sender that calls `sender` and delivers each accepted push to this device. */
  wrapPushSender(sender: PushSender): PushSender {
    return {
      send: async (token, title, body, data, sound, options) => {
        const result = await sender.send(token, title, body, data, sound, options);
        if (result.status === 'sent') {
          this.enqueueEvent({type: 'push', data});
        }
        return result;
      },
      close: () => sender.close(),
    };
  }
}
