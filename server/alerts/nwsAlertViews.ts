import {sql, type SelectQueryBuilder} from 'kysely';

import {getEventTypeCode} from '@hail/common/alertCatalog';
import {ALERT_RETENTION_MS} from '@hail/common/durations';
import type {Alert} from '@hail/common/schemas/alerts';
import type {Database} from '../database/connection';
import type {Schema} from '../database/schema';
import {formatBox, unwrapLongitude} from '../geometry/area';
import {groupBy} from '../groupBy';
import type {SavedLocation} from '../locations/locationStore';
import type {UserWeather} from '../locations/userWeather';
import {compareMessages, createAlertIndex} from './alertIndex';
import {MESSAGE_SUMMARY_COLUMNS, type MessageSummary} from './messageStore';
import type {AlertMessageRow} from './tables';

const DETAIL_COLUMNS = ['headline', 'description', 'instruction', 'removedAt'] as const;

type DetailedMessage = MessageSummary & Pick<AlertMessageRow, (typeof DETAIL_COLUMNS)[number]>;

interface Match {
  message: DetailedMessage;
  location: SavedLocation;
  isActive: boolean;
}

function listZoneKeys({assessments}: UserWeather): string[] {
  return [...new Set(assessments.flatMap(({location}) => location.zoneKeys))];
}

/** Reduces each message's `zoneKeys` to those among `userZoneKeys`, because a watch can have hundreds. */
function selectMessages(
  database: Database,
  userZoneKeys: string[],
): SelectQueryBuilder<Schema, 'alertMessages', DetailedMessage> {
  const sharedZoneKeys = sql<string[]>`
    ARRAY(SELECT key FROM unnest(zone_keys) AS key WHERE key = ANY(${userZoneKeys}))
  `;
  return database
    .selectFrom('alertMessages')
    .select(MESSAGE_SUMMARY_COLUMNS.filter(column => column !== 'zoneKeys'))
    .select([...DETAIL_COLUMNS, sharedZoneKeys.as('zoneKeys')]);
}

/** Pairs `messages` with the user's locations that they cover: active pairs first, then newest first. */
function matchMessages(messages: DetailedMessage[], {assessments}: UserWeather): Match[] {
  const index = createAlertIndex(messages.filter(message => message.action !== 'cancel'));
  return assessments
    .flatMap(({location, alerts}) =>
      index
        .findCoveringMessages(location)
        .map(message => ({message, location, isActive: alerts.some(({id}) => id === message.id)})),
    )
    .sort((a, b) => Number(b.isActive) - Number(a.isActive) || compareMessages(a.message, b.message));
}

function isRetained({endsAt, removedAt}: DetailedMessage, now: Date): boolean {
  return Math.min(endsAt.getTime(), removedAt?.getTime() ?? Infinity) > now.getTime() - ALERT_RETENTION_MS;
}

/** Builds the view of one event from the match whose text is shown and all of the event's matches. */
function buildAlert({message, location, isActive}: Match, eventMatches: Match[]): Alert {
  const affectedMatches = eventMatches.filter(match => (isActive ? match.isActive : match.message === message));
  return {
    id: message.id,
    messageIds: [...new Set(eventMatches.map(match => match.message.id))],
    typeCode: getEventTypeCode(message.event),
    event: message.event,
    headline: message.headline,
    description: message.description,
    instruction: message.instruction,
    severity: message.severity,
    urgency: message.urgency,
    sentAt: message.sentAt.toISOString(),
    onset: message.startsAt.toISOString(),
    expires: message.endsAt.toISOString(),
    isActive,
    maxHailSizeIn: message.maxHailSizeIn,
    source: 'nws',
    hailReason: null,
    locationIds: affectedMatches.map(match => match.location.id),
    timeZone: location.timeZone,
    geometry: message.geometry,
  };
}

/** Returns one alert per event that covers one of the user's locations, or did within the last 48 hours. */
export async function listNwsAlerts(database: Database, userWeather: UserWeather): Promise<Alert[]> {
  const userZoneKeys = listZoneKeys(userWeather);
  const zoneCondition = sql<boolean>`zone_keys && ${userZoneKeys}`;
  const boundsConditions = userWeather.assessments.map(
    ({location: {lat, lon}}) =>
      sql<boolean>`bounds && ${formatBox([unwrapLongitude(lon), lat, unwrapLongitude(lon), lat])}`,
  );
  const candidates = await selectMessages(database, userZoneKeys)
    .where(builder => builder.or([zoneCondition, ...boundsConditions]))
    .execute();

  return [...groupBy(matchMessages(candidates, userWeather), match => match.message.eventKey).values()]
    .filter(([shownMatch]) => isRetained(shownMatch.message, userWeather.now))
    .map(eventMatches => buildAlert(eventMatches[0], eventMatches));
}

/** Returns the current text of the event of message `id`, for the locations that this message covered. */
export async function findNwsAlert(
  database: Database,
  userWeather: UserWeather,
  id: string,
): Promise<Alert | undefined> {
  const eventKey = database.selectFrom('alertMessages').select('eventKey').where('id', '=', id);
  const messages = await selectMessages(database, listZoneKeys(userWeather)).where('eventKey', '=', eventKey).execute();
  const matches = matchMessages(messages, userWeather);

  // The segments of one event have different texts. An active segment is preferred to an ended one.
  const requestedLocations = matches.filter(match => match.message.id === id).map(match => match.location);
  const shownMatch =
    matches.find(({location, isActive}) => isActive && requestedLocations.includes(location)) ?? matches[0];
  return shownMatch && isRetained(shownMatch.message, userWeather.now) ? buildAlert(shownMatch, matches) : undefined;
}
