import type {PushData} from '@hail/common/schemas/devices';
import type {PushOptions, PushResult, PushSender} from '@hail/server/notifications/transports/pushSender';

export interface RecordedPush extends PushOptions {
  token: string;
  title: string;
  body: string;
  data: PushData;
  sound: boolean;
  result: PushResult;
}

export class FakePushSender implements PushSender {
  /** Every call of `send`, oldest first. */
  readonly attempts: RecordedPush[] = [];
  /** The results of the next sends. A send succeeds when this list is empty. */
  readonly nextResults: PushResult[] = [];

  get sentPushes(): RecordedPush[] {
    return this.attempts.filter(push => push.result.status === 'sent');
  }

  send(
    token: string,
    title: string,
    body: string,
    data: PushData,
    sound: boolean,
    options: PushOptions,
  ): Promise<PushResult> {
    const result = this.nextResults.shift() ?? {status: 'sent'};
    this.attempts.push({token, title, body, data, sound, ...options, result});
    return Promise.resolve(result);
  }

  close(): Promise<void> {
    return Promise.resolve();
  }
}
