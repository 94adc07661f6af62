import {isWarningEvent} from '@hail/common/alertCatalog';
import {MINUTE_MS} from '@hail/common/durations';
import {hasActiveEntitlement} from '@hail/common/entitlement';
import type {MessageSummary} from '../alerts/messageStore';
import {listThreatenedLocations, selectHailAdvice, type NamedAssessment} from '../hail/threatenedLocations';
import {assessLocation} from '../monitoring/assessLocation';
import type {WeatherSnapshot} from '../monitoring/weatherCache';
import {buildAlertText} from './alertText';
import type {ClaimedPush, PushLocation, Recipient} from './claimPushes';
import {buildEarlyHailText} from './earlyHailText';
import {isWithinQuietHours} from './quietHours';
import type {NotificationText} from './text';

const TEST_PUSH_LIFETIME_MS = 5 * MINUTE_MS;

export interface NotificationContent extends NotificationText {
  hasSound: boolean;
  isTimeSensitive: boolean;
  expiresAt: Date;
}

interface ContentInput {
  push: ClaimedPush;
  recipient: Recipient;
  /** The current weather at each of the push's locations. */
  assessments: NamedAssessment[];
  isUpdate: boolean;
  now: Date;
}

function hasThreatGrown(alert: MessageSummary, {previousSend}: PushLocation): boolean {
  return (
    previousSend !== null &&
    ((alert.maxHailSizeIn ?? 0) > previousSend.maxHailSizeIn || alert.damageLevel > previousSend.damageLevel)
  );
}

function buildNwsContent({push, recipient, assessments, isUpdate, now}: ContentInput): NotificationContent | null {
  const alertPerLocation = assessments.map(({alerts}) => alerts.find(({id}) => id === push.alertId));
  const [alert] = alertPerLocation;
  if (alert === undefined || alertPerLocation.includes(undefined)) {
    return null;
  }
  const threatenedLocations = listThreatenedLocations(assessments);
  const {title, body} = buildAlertText(
    {
      alert,
      locationNames: push.locations.map(location => location.name),
      otherLocationNames: push.otherLocationNames,
      hailAdvice: threatenedLocations && selectHailAdvice(threatenedLocations, now),
      units: recipient.units,
      locationTimeZone: push.locations[0]?.timeZone ?? recipient.timeZone,
      deviceTimeZone: recipient.timeZone,
    },
    now,
  );
  const isUrgentUpdate =
    alert.event === 'Tornado Warning' ||
    push.hailRisk !== null ||
    push.locations.some(location => hasThreatGrown(alert, location));
  return {
    title,
    body,
    hasSound: !isUpdate || isUrgentUpdate,
    isTimeSensitive: isWarningEvent(alert.event),
    expiresAt: alert.endsAt,
  };
}

function buildEarlyHailContent({push, recipient, assessments, now}: ContentInput): NotificationContent | null {
  const locations = listThreatenedLocations(assessments);
  if (locations === null || assessments.some(({hail}) => hail?.risk !== push.hailRisk)) {
    return null;
  }
  return {
    ...buildEarlyHailText(locations, recipient.units, now),
    hasSound: true,
    isTimeSensitive: push.hailRisk === 'imminent',
    expiresAt: new Date(Math.max(...locations.map(({reason}) => Date.parse(reason.endsAt)))),
  };
}

function buildTestContent({now}: ContentInput): NotificationContent {
  return {
    title: 'Test alert',
    body: 'Notifications are working. A real warning will look and sound like this.',
    hasSound: true,
    isTimeSensitive: true,
    expiresAt: new Date(now.getTime() + TEST_PUSH_LIFETIME_MS),
  };
}

const CONTENT_BUILDER_BY_KIND = {nws: buildNwsContent, earlyHail: buildEarlyHailContent, test: buildTestContent};

/**
 * Builds a push from the weather at the time of sending. Returns null when the push is obsolete: since it was queued,
 * its alert or risk has ended at one of its locations, or its recipient should no longer get it.
 */
export function buildNotificationContent(
  push: ClaimedPush,
  recipient: Recipient,
  weather: WeatherSnapshot,
  now: Date,
): NotificationContent | null {
  if (!recipient.isEnabled || !hasActiveEntitlement(recipient, now)) {
    return null;
  }
  const assessments = push.locations.map(location => ({
    location,
    ...assessLocation(weather, location, recipient.hailSensitivity, now),
  }));
  const isUpdate = push.kind !== 'test' && push.locations.every(location => location.previousSend !== null);
  const content = CONTENT_BUILDER_BY_KIND[push.kind]({push, recipient, assessments, isUpdate, now});
  if (content === null) {
    return null;
  }
  const isSilenced = !content.isTimeSensitive && isWithinQuietHours(recipient, recipient.timeZone, now);
  return {
    ...content,
    title: isUpdate ? `Updated: ${content.title}` : content.title,
    hasSound: content.hasSound && !isSilenced,
  };
}
