import {insertRows} from '../database/bulkInsert';
import type {Database} from '../database/connection';
import type {DeliveryRow, NewDelivery, NewPendingPush, PendingPushRow} from './tables';

export type PlannedDelivery = Pick<DeliveryRow, 'locationId' | 'hailRisk' | 'hailSource'>;

export interface PlannedPush extends Pick<
  PendingPushRow,
  'kind' | 'deviceId' | 'platform' | 'alertId' | 'eventKey' | 'priority' | 'otherLocationIds'
> {
  userId: string;
  deliveries: PlannedDelivery[];
}

/** Writes `pushes` and their deliveries to the outbox. They commit together with `transaction`. */
export async function enqueuePushes(transaction: Database, pushes: PlannedPush[], now: Date): Promise<void> {
  const deliveryRows = pushes.flatMap(({userId, deviceId, alertId, eventKey, deliveries}) =>
    deliveries.map(({locationId, hailRisk, hailSource}): NewDelivery => ({
      locationId,
      alertId,
      deviceId,
      userId,
      eventKey,
      hailRisk,
      hailSource,
      createdAt: now,
    })),
  );
  const pushRows = pushes.map(
    ({kind, deviceId, platform, alertId, eventKey, priority, otherLocationIds, deliveries}): NewPendingPush => ({
      kind,
      deviceId,
      platform,
      alertId,
      eventKey,
      priority,
      otherLocationIds,
      locationIds: deliveries.map(delivery => delivery.locationId),
      hailRisk: deliveries.find(delivery => delivery.hailRisk !== null)?.hailRisk ?? null,
      availableAt: now,
    }),
  );
  await insertRows(transaction, 'deliveries', deliveryRows);
  await insertRows(transaction, 'pendingPushes', pushRows);
}
