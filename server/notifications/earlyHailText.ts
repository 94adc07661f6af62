import {describeHailReason, formatArrival, formatHailSize} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import {selectHailAdvice, type ThreatenedLocation, type ThreatenedLocations} from '../hail/threatenedLocations';
import {formatNameList, joinSentences, type NotificationText} from './text';

/** Example: "Hail may reach Home in about 25 min", "Up to golf ball size (1.75 in). Cover your vehicle now." */
export function buildEarlyHailText(locations: ThreatenedLocations, units: Units, now: Date): NotificationText {
  const [first, ...others] = locations;
  const {risk, reason} = first;
  const advice = selectHailAdvice(locations, now);

  if (reason.source !== 'storm') {
    const names = formatNameList(locations.map(location => location.name));
    return {
      title: risk === 'imminent' ? `Hail may reach ${names} soon` : `Hail is possible at ${names}`,
      body: `${describeHailReason(reason, units, now)}. ${advice}`,
    };
  }

  function describeArrival(location: ThreatenedLocation): string {
    return `${location.name} ${location.reason.source === 'storm' ? formatArrival(location.reason.arrivalAt, now) : 'soon'}`;
  }
  return {
    title: `Hail may reach ${describeArrival(first)}`,
    body: joinSentences([
      reason.sizeIn === null ? null : `Up to ${formatHailSize(reason.sizeIn, units)}.`,
      advice,
      others.length > 0 ? `It may also reach ${formatNameList(others.map(describeArrival))}.` : null,
    ]),
  };
}
