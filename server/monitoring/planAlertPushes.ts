import type {MessageSummary} from '../alerts/messageStore';
import {groupBy} from '../groupBy';
import type {PlannedDelivery, PlannedPush} from '../notifications/enqueuePushes';
import {getAlertPriority} from '../notifications/priority';
import type {AssessedLocation} from './assessUser';
import type {DeliveryHistory} from './deliveryHistory';
import type {MonitoredUser} from './monitoredUsers';

/** An alert that raises the location's hail risk also counts as the early-hail notification of that level. */
function planDelivery(
  user: MonitoredUser,
  {id, hail, hailState}: AssessedLocation,
  alert: MessageSummary,
): PlannedDelivery {
  if (user.earlyHailEnabled && hailState?.isRisePending && hail?.risk === alert.hailRisk) {
    return {locationId: id, hailRisk: hail.risk, hailSource: 'alert'};
  }
  return {locationId: id, hailRisk: null, hailSource: null};
}

/** Returns one push per NWS message and device, for the user's locations that have no delivery of that message yet. */
export function planAlertPushes(
  user: MonitoredUser,
  locations: AssessedLocation[],
  history: DeliveryHistory,
): PlannedPush[] {
  const matches = locations.flatMap(location => location.notifiableAlerts.map(alert => ({location, alert})));
  return user.devices.flatMap(({id: deviceId, platform}) => {
    const newMatches = matches.filter(({location, alert}) => !history.hasDelivery(location.id, alert.id, deviceId));
    return [...groupBy(newMatches, match => match.alert)].map(([alert, group]): PlannedPush => {
      const newLocations = group.map(match => match.location);
      const eventLocations = locations.filter(({alerts}) => alerts.some(({eventKey}) => eventKey === alert.eventKey));
      return {
        kind: 'nws',
        userId: user.id,
        deviceId,
        platform,
        alertId: alert.id,
        eventKey: alert.eventKey,
        priority: getAlertPriority(alert),
        deliveries: newLocations.map(location => planDelivery(user, location, alert)),
        otherLocationIds: eventLocations.filter(location => !newLocations.includes(location)).map(({id}) => id),
      };
    });
  });
}
