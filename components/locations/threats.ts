import {isShelterEvent} from '@hail/common/alertCatalog';
import {formatArrival, formatHailSize, getShelterAdvice, SHELTER_ADVICE} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import type {Severity} from '@hail/common/schemas/alerts';
import {compareBySeverity, compareWarnings} from 'components/alerts/alertOrder';
import {hasArrivalPassed} from 'components/alerts/hailReasonText';
import {summarizeNames} from 'utils/summarizeNames';
import type {ActiveAlert, LocationStatus} from './locationStatus';

/** A headline at the top of Home, where it is visible even when the card of its location is not. */
export interface Threat {
  title: string;
  /** Whole sentences, most important first. */
  details: string[];
  severity: Severity;
  target: {alertId: string} | {locationId: string};
}

interface WarnedLocation {
  status: LocationStatus;
  warning: ActiveAlert;
}

/** Returns the time by which hail can fall: at once under an alert, and last for an outlook. */
function getHailStartMs({reason}: LocationStatus): number {
  if (reason?.source === 'storm') {
    return Date.parse(reason.arrivalAt);
  }
  return reason?.source === 'alert' ? 0 : Number.MAX_SAFE_INTEGER;
}

function getHailSizeIn({reason}: LocationStatus): number | null {
  return reason === null || reason.source === 'outlook' ? null : reason.sizeIn;
}

function describeHailSize(status: LocationStatus, units: Units): string | null {
  const sizeIn = getHailSizeIn(status);
  return sizeIn ? `Hail up to ${formatHailSize(sizeIn, units)}.` : null;
}

function describeOtherLocations(statuses: LocationStatus[]): string | null {
  return statuses.length > 0 ? `Also affects ${summarizeNames(statuses.map(({name}) => name))}.` : null;
}

function isRiskFromWarning({reason, warning}: LocationStatus): boolean {
  return reason?.source === 'alert' && reason.event === warning?.event;
}

/** True when the headline of `warned` already states the hail risk of `status`. */
function isStatedByWarning(status: LocationStatus, warned: WarnedLocation): boolean {
  return (
    [status, warned.status].every(isRiskFromWarning) &&
    status.warning?.id === warned.warning.id &&
    getHailSizeIn(status) === getHailSizeIn(warned.status)
  );
}

function buildWarningThreat({status, warning}: WarnedLocation, statuses: LocationStatus[], units: Units): Threat {
  const {id, event, severity} = warning;
  const others = statuses.filter(other => other !== status && other.alerts.some(alert => alert.event === event));
  const details = [
    getShelterAdvice([event]),
    isRiskFromWarning(status) ? describeHailSize(status, units) : null,
    describeOtherLocations(others),
  ];
  return {
    title: `${event} at ${status.name}`,
    details: details.filter(sentence => sentence !== null),
    severity,
    target: {alertId: id},
  };
}

function buildHailTitle({name, risk, reason}: LocationStatus, now: Date): string {
  if (risk === 'possible') {
    return `Hail is possible at ${name}`;
  }
  if (reason?.source !== 'storm') {
    return `Hail may reach ${name} soon`;
  }
  return hasArrivalPassed(reason.arrivalAt, now)
    ? `Hail may have reached ${name}`
    : `Hail may reach ${name} ${formatArrival(reason.arrivalAt, now)}`;
}

function needsShelter({advice, alerts}: LocationStatus): boolean {
  return advice === SHELTER_ADVICE || alerts.some(({event}) => isShelterEvent(event));
}

function findHailThreat(statuses: LocationStatus[], units: Units, now: Date): Threat | undefined {
  const highestRisk = statuses.some(({risk}) => risk === 'imminent') ? 'imminent' : 'possible';
  const [first, ...others] = statuses
    .filter(({risk}) => risk === highestRisk)
    .sort((a, b) => getHailStartMs(a) - getHailStartMs(b));
  if (first === undefined) {
    return undefined;
  }
  const details = [
    describeHailSize(first, units),
    // The user can be at any of the locations, so one that needs shelter decides the advice.
    [first, ...others].some(needsShelter) ? SHELTER_ADVICE : first.advice,
    describeOtherLocations(others),
  ];
  return {
    title: buildHailTitle(first, now),
    details: details.filter(sentence => sentence !== null),
    severity: highestRisk === 'imminent' ? 'Severe' : 'Moderate',
    target: {locationId: first.id},
  };
}

/** Returns the most urgent warning, and the most urgent hail risk that it does not state, in order of urgency. */
export function listThreats(statuses: LocationStatus[], units: Units, now: Date): Threat[] {
  const [warned] = statuses
    .flatMap(status => (status.warning ? {status, warning: status.warning} : []))
    .sort((a, b) => compareWarnings(a.warning, b.warning));
  const warningThreat = warned && buildWarningThreat(warned, statuses, units);
  const otherStatuses = warned ? statuses.filter(status => !isStatedByWarning(status, warned)) : statuses;
  const hailThreat = findHailThreat(otherStatuses, units, now);
  const isWarningFirst = warned !== undefined && isShelterEvent(warned.warning.event);
  return (isWarningFirst ? [warningThreat, hailThreat] : [hailThreat, warningThreat])
    .filter(threat => threat !== undefined)
    .sort(compareBySeverity);
}
