import {formatInTimeZone} from 'date-fns-tz';
import {LRUCache} from 'lru-cache';

import {HOUR_MS, MINUTE_MS} from '@hail/common/durations';
import {formatHailSize, getShelterAdvice} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import type {AlertMessage} from '../noaa/alertMessage';
import {formatNameList, joinSentences, type NotificationText} from './text';

/** A time further away than this is shown with its weekday. */
const WEEKDAY_AFTER_MS = 12 * HOUR_MS;
/** An alert that starts sooner than this is described as in effect. */
const START_TIME_AFTER_MS = 15 * MINUTE_MS;

interface AlertTextInput {
  alert: Pick<AlertMessage, 'event' | 'hailRisk' | 'maxHailSizeIn' | 'startsAt' | 'endsAt'>;
  locationNames: string[];
  otherLocationNames: string[];
  /** The advice for the hail risk at the locations; null when that risk is `none`. */
  hailAdvice: string | null;
  units: Units;
  locationTimeZone: string;
  deviceTimeZone: string;
}

// A fan-out formats the same few times for every recipient, and formatInTimeZone is slow.
const formattedTimes = new LRUCache<string, string, () => string>({
  max: 1000,
  memoMethod: (_key, _value, {context}) => context(),
});

function formatTime(time: Date, {locationTimeZone, deviceTimeZone}: AlertTextInput, now: Date): string {
  const weekdayPattern = time.getTime() - now.getTime() > WEEKDAY_AFTER_MS ? 'EEE ' : '';
  const zonePattern = locationTimeZone === deviceTimeZone ? '' : ' zzz';
  const pattern = `${weekdayPattern}h:mm a${zonePattern}`;
  return formattedTimes.memo(`${time.getTime()} ${locationTimeZone} ${pattern}`, {
    context: () => formatInTimeZone(time, locationTimeZone, pattern),
  });
}

function describePeriod(input: AlertTextInput, now: Date): string {
  const {startsAt, endsAt} = input.alert;
  const end = `until ${formatTime(endsAt, input, now)}`;
  return startsAt.getTime() - now.getTime() > START_TIME_AFTER_MS
    ? `from ${formatTime(startsAt, input, now)} ${end}`
    : end;
}

function describeHazard({alert, units}: AlertTextInput): string {
  if (alert.maxHailSizeIn !== null && alert.maxHailSizeIn > 0) {
    return `hail up to ${formatHailSize(alert.maxHailSizeIn, units)}`;
  }
  return alert.hailRisk === 'none' ? 'in effect' : 'hail is possible';
}

function selectAdvice({alert, hailAdvice}: AlertTextInput): string | null {
  return getShelterAdvice([alert.event]) ?? (alert.hailRisk === 'none' ? null : hailAdvice);
}

/** Example body: "Home: hail up to golf ball size (1.75 in) until 6:45 PM. Stay indoors, away from windows." */
export function buildAlertText(input: AlertTextInput, now: Date): NotificationText {
  const {alert, locationNames, otherLocationNames} = input;
  return {
    title: alert.event,
    body: joinSentences([
      `${formatNameList(locationNames)}: ${describeHazard(input)} ${describePeriod(input, now)}.`,
      selectAdvice(input),
      otherLocationNames.length > 0 ? `Also covers ${formatNameList(otherLocationNames)}.` : null,
    ]),
  };
}
