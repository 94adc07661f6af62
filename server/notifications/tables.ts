import type {Generated, Insertable, Selectable} from 'kysely';

import type {DeviceRegistration, Platform} from '@hail/common/schemas/devices';
import type {HailReason} from '@hail/common/schemas/hail';
import type {RaisedHailRisk} from '../hail/hailRisk';
import type {Priority} from './priority';

interface DeviceTable extends DeviceRegistration {
  id: Generated<number>;
  userId: string;
  sessionId: string;
  /** The id that the app generated and sends in `PUT /devices/:id`. */
  installationId: string;
  registeredAt: Date;
}

/** The record that one alert was queued for one location and device. Its primary key prevents a duplicate. */
interface DeliveryTable {
  locationId: string;
  alertId: string;
  deviceId: number;
  userId: string;
  eventKey: string;
  status: Generated<'queued' | 'sent' | 'failed'>;
  /** Set when the delivery counts as the location's early-hail notification of this level. */
  hailRisk: RaisedHailRisk | null;
  hailSource: HailReason['source'] | null;
  createdAt: Date;
  sentAt: Date | null;
}
export type DeliveryRow = Selectable<DeliveryTable>;
export type NewDelivery = Insertable<DeliveryTable>;

/** One push that has yet to be sent. It carries the deliveries of `locationIds`, and is deleted with their result. */
interface PendingPushTable {
  id: Generated<number>;
  kind: 'nws' | 'earlyHail' | 'test';
  deviceId: number;
  platform: Platform;
  alertId: string;
  eventKey: string;
  locationIds: string[];
  /** Other locations under the same event. The push replaces their notification, so it names them too. */
  otherLocationIds: string[];
  hailRisk: RaisedHailRisk | null;
  priority: Priority;
  failureCount: Generated<number>;
  /** The push cannot be claimed before this time: the end of a lease or of the retry delay. */
  availableAt: Date;
}
export type PendingPushRow = Selectable<PendingPushTable>;
export type NewPendingPush = Insertable<PendingPushTable>;

export interface NotificationTables {
  devices: DeviceTable;
  deliveries: DeliveryTable;
  pendingPushes: PendingPushTable;
}
