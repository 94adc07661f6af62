import type {PushData} from '@hail/common/schemas/devices';

export interface PushOptions {
  /** A push replaces the displayed notification that has the same id. At most 64 bytes. */
  collapseId: string;
  /** The push service discards the push when it cannot be delivered by this time. */
  expiresAt: Date;
  /** True for warnings and Imminent hail. */
  isTimeSensitive: boolean;
}

export type PushResult =
  | {status: 'sent'}
  /** A temporary failure. `retryAfterMs` is the service's Retry-After delay. */
  | {status: 'failed'; reason: string; retryAfterMs?: number}
  /** A failure that a retry cannot fix. The token may be valid, since a configuration error looks the same. */
  | {status: 'rejected'; reason: string}
  /** The token is no longer valid. APNs states since when. */
  | {status: 'unregistered'; unregisteredAt?: Date};

export interface PushSender {
  /** Never rejects, and resolves within 10 seconds, which is shorter than the outbox lease. */
  send(
    token: string,
    title: string,
    body: string,
    data: PushData,
    sound: boolean,
    options: PushOptions,
  ): Promise<PushResult>;
  close(): Promise<void>;
}
