import type {EarlyHailAlertRow} from '../alerts/tables';
import {insertRows} from '../database/bulkInsert';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {enqueuePushes, type PlannedPush} from '../notifications/enqueuePushes';
import {assessUser, type AssessedLocation} from './assessUser';
import {loadDeliveryHistory} from './deliveryHistory';
import {loadMonitoredUsers} from './monitoredUsers';
import {planAlertPushes} from './planAlertPushes';
import {planEarlyHailAlerts, planEarlyHailPushes} from './planEarlyHail';
import type {WeatherSnapshot} from './weatherCache';

/** Returns the locations for which one of `pushes` is the early-hail notification. */
function collectAnnouncedLocationIds(pushes: PlannedPush[]): Set<string> {
  const deliveries = pushes.flatMap(push => push.deliveries);
  return new Set(deliveries.filter(({hailRisk}) => hailRisk !== null).map(({locationId}) => locationId));
}

/** Writes the states that changed. A rise that one of `pushes` announces is no longer pending. */
async function saveHailStates(
  transaction: Database,
  locations: AssessedLocation[],
  pushes: PlannedPush[],
): Promise<void> {
  const announcedIds = collectAnnouncedLocationIds(pushes);
  const changedLocations = locations.filter(
    ({id, hailState, previousHailState}) => hailState !== previousHailState || announcedIds.has(id),
  );
  const outdatedIds = changedLocations.filter(location => location.previousHailState !== null).map(({id}) => id);
  const rows = changedLocations.flatMap(({id, hailState}) =>
    hailState
      ? [{locationId: id, risk: hailState.risk, isRisePending: hailState.isRisePending && !announcedIds.has(id)}]
      : [],
  );
  await transaction.deleteFrom('hailStates').where(isAnyOf('locationId', outdatedIds)).execute();
  await insertRows(transaction, 'hailStates', rows);
}

/** Queues every push that is due to `userIds` under `weather`. `transaction` must hold `lockUsers`. */
export async function evaluateUsers(
  transaction: Database,
  userIds: string[],
  weather: WeatherSnapshot,
  now: Date,
): Promise<void> {
  const users = await loadMonitoredUsers(transaction, userIds, now);
  const assessments = users.map(user => ({user, locations: assessUser(weather, user, now)}));
  const allLocations = assessments.flatMap(({locations}) => locations);
  const history = await loadDeliveryHistory(transaction, allLocations);

  const pushes: PlannedPush[] = [];
  const earlyHailAlerts: EarlyHailAlertRow[] = [];
  for (const {user, locations} of assessments) {
    const alertPushes = planAlertPushes(user, locations, history);
    pushes.push(...alertPushes);
    const announcedIds = collectAnnouncedLocationIds(alertPushes);
    const unannouncedLocations = locations.filter(({id}) => !announcedIds.has(id));
    for (const alert of planEarlyHailAlerts(user, unannouncedLocations, history, now)) {
      earlyHailAlerts.push(alert);
      pushes.push(...planEarlyHailPushes(user, alert));
    }
  }

  await insertRows(transaction, 'earlyHailAlerts', earlyHailAlerts);
  await enqueuePushes(transaction, pushes, now);
  await saveHailStates(transaction, allLocations, pushes);
}
