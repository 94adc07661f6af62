import {isShelterEvent} from '@hail/common/alertCatalog';
import {formatArrival, formatHailSize, SHELTER_ADVICE} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import {severitySchema, type Severity} from '@hail/common/schemas/alerts';
import {hasArrivalPassed} from 'components/alerts/hailReasonText';
import {formatCount} from 'utils/formatCount';
import type {ActiveAlert, LocationStatus} from './locationStatus';

/** A headline at the top of Home, where it is visible even when the card of its location is not. */
export interface Threat {
  title: string;
  /** Whole sentences, most important first. */
  details: string[];
  severity: Severity;
  target: {alertId: string} | {locationId: string};
}

function compareBySeverity(first: {severity: Severity}, second: {severity: Severity}): number {
  return severitySchema.options.indexOf(first.severity) - severitySchema.options.indexOf(second.severity);
}

/** NWS rates a heat or river flood warning as high as a thunderstorm warning, so the need for shelter ranks first. */
function compareWarnings(first: ActiveAlert, second: ActiveAlert): number {
  return Number(isShelterEvent(second.event)) - Number(isShelterEvent(first.event)) || compareBySeverity(first, second);
}

/** Returns the time by which hail can fall: at once under an alert, and last for an outlook. */
function getHailStartMs({reason}: LocationStatus): number {
  if (reason?.source === 'storm') {
    return Date.parse(reason.arrivalAt);
  }
  return reason?.source === 'alert' ? 0 : Number.MAX_SAFE_INTEGER;
}

function describeOtherLocations(names: string[]): string | null {
  if (names.length === 0) {
    return null;
  }
  return `Also affects ${names.length > 2 ? formatCount(names.length, 'other location') : names.join(' and ')}.`;
}

function findWarningThreat(statuses: LocationStatus[]): Threat | null {
  const [first, ...others] = statuses
    .flatMap(({name, warning}) => (warning ? {name, ...warning} : []))
    .sort(compareWarnings);
  if (first === undefined) {
    return null;
  }
  const otherNames = others.filter(({event}) => event === first.event).map(({name}) => name);
  const details = [isShelterEvent(first.event) ? SHELTER_ADVICE : null, describeOtherLocations(otherNames)];
  return {
    title: `${first.event} at ${first.name}`,
    details: details.filter(sentence => sentence !== null),
    severity: first.severity,
    target: {alertId: first.id},
  };
}

function buildHailTitle({name, risk, reason}: LocationStatus, now: Date): string {
  if (risk === 'possible') {
    return `Hail is possible at ${name}`;
  }
  return reason?.source === 'storm' && !hasArrivalPassed(reason.arrivalAt, now)
    ? `Hail may reach ${name} ${formatArrival(reason.arrivalAt, now)}`
    : `Hail is imminent at ${name}`;
}

function findHailThreat(statuses: LocationStatus[], units: Units, now: Date): Threat | null {
  const highestRisk = statuses.some(({risk}) => risk === 'imminent') ? 'imminent' : 'possible';
  const [first, ...others] = statuses
    .filter(({risk}) => risk === highestRisk)
    .sort((a, b) => getHailStartMs(a) - getHailStartMs(b));
  if (first === undefined) {
    return null;
  }
  const sizeIn = first.reason?.source === 'outlook' ? null : first.reason?.sizeIn;
  const details = [
    sizeIn ? `Up to ${formatHailSize(sizeIn, units)}.` : null,
    first.advice,
    describeOtherLocations(others.map(({name}) => name)),
  ];
  return {
    title: buildHailTitle(first, now),
    details: details.filter(sentence => sentence !== null),
    severity: highestRisk === 'imminent' ? 'Severe' : 'Moderate',
    target: {locationId: first.id},
  };
}

/** Returns the most urgent hail risk and the most urgent warning among `statuses`, the more severe one first. */
export function listThreats(statuses: LocationStatus[], units: Units, now: Date): Threat[] {
  return [findHailThreat(statuses, units, now), findWarningThreat(statuses)]
    .filter(threat => threat !== null)
    .sort(compareBySeverity);
}
