import {randomUUID} from 'node:crypto';

import type {EarlyHailAlertRow} from '../alerts/tables';
import {groupBy} from '../groupBy';
import {compareByArrival, type HailAssessment} from '../hail/hailRisk';
import type {PlannedPush} from '../notifications/enqueuePushes';
import {PRIORITY, type Priority} from '../notifications/priority';
import type {AssessedLocation} from './assessUser';
import type {DeliveryHistory} from './deliveryHistory';
import {findOutlookEventToUpdate, isRepeatSuppressed} from './hailNotificationRules';
import type {MonitoredUser} from './monitoredUsers';

interface DueNotification extends HailAssessment {
  locationId: string;
  /** Set when the notification updates an earlier one. */
  eventKey?: string;
}

function findDueNotification(
  {id, hail, hailState}: AssessedLocation,
  history: DeliveryHistory,
  now: Date,
): DueNotification | null {
  if (hail === null) {
    return null;
  }
  const hailDeliveries = history.listHailDeliveries(id);
  if (hailState?.isRisePending && !isRepeatSuppressed(hail, hailDeliveries, now)) {
    return {...hail, locationId: id};
  }
  const eventKey = findOutlookEventToUpdate(hail, hailDeliveries);
  return eventKey === undefined ? null : {...hail, locationId: id, eventKey};
}

/** Locations with the same key are named in one alert. */
function getGroupKey({risk, reason, eventKey}: DueNotification): string {
  return [risk, reason.source === 'alert' ? reason.event : reason.source, eventKey].join();
}

export function planEarlyHailAlerts(
  user: MonitoredUser,
  locations: AssessedLocation[],
  history: DeliveryHistory,
  now: Date,
): EarlyHailAlertRow[] {
  if (!user.earlyHailEnabled) {
    return [];
  }
  const dueNotifications = locations
    .map(location => findDueNotification(location, history, now))
    .filter(notification => notification !== null)
    .sort((a, b) => compareByArrival(a.reason, b.reason));
  return [...groupBy(dueNotifications, getGroupKey).values()].map(group => {
    const id = randomUUID();
    const [{risk, reason, eventKey = id}] = group;
    return {
      id,
      eventKey,
      userId: user.id,
      risk,
      reason,
      locationIds: group.map(({locationId}) => locationId),
      createdAt: now,
    };
  });
}

function getEarlyHailPriority({risk, reason}: EarlyHailAlertRow): Priority {
  if (risk === 'possible') {
    return PRIORITY.normal;
  }
  return reason.source === 'outlook' ? PRIORITY.high : PRIORITY.storm;
}

export function planEarlyHailPushes(user: MonitoredUser, alert: EarlyHailAlertRow): PlannedPush[] {
  return user.devices.map(({id: deviceId, platform}) => ({
    kind: 'earlyHail',
    userId: user.id,
    deviceId,
    platform,
    alertId: alert.id,
    eventKey: alert.eventKey,
    priority: getEarlyHailPriority(alert),
    deliveries: alert.locationIds.map(locationId => ({
      locationId,
      hailRisk: alert.risk,
      hailSource: alert.reason.source,
    })),
    otherLocationIds: [],
  }));
}
