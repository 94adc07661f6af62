import {isShelterEvent} from './alertCatalog';
import {MINUTE_MS} from './durations';
import type {Units} from './schemas/accounts';
import type {HailReason, HailRisk} from './schemas/hail';
import {formatHailDiameter} from './units';

/** The objects of the NWS hail size chart, by diameter in inches, largest first. */
const HAIL_SIZE_NAMES: [minSizeIn: number, name: string][] = [
  [4.5, 'grapefruit'],
  [4, 'softball'],
  [2.75, 'baseball'],
  [2.5, 'tennis ball'],
  [2, 'egg'],
  [1.75, 'golf ball'],
  [1.5, 'ping pong ball'],
  [1.25, 'half dollar'],
  [1, 'quarter'],
  [0.88, 'nickel'],
  [0.75, 'penny'],
  [0.5, 'marble'],
];

/** With this little time before a storm arrives, going outside to cover a vehicle is unsafe. */
const SHELTER_WITHIN_MS = 10 * MINUTE_MS;

export const SHELTER_ADVICE = 'Stay indoors, away from windows.';
const TORNADO_ADVICE = 'Take shelter now. Stay indoors on the lowest floor, away from windows.';

/** Returns the strongest advice that the NWS `events` call for, or null when none of them needs shelter. */
export function getShelterAdvice(events: string[]): string | null {
  if (events.includes('Tornado Warning')) {
    return TORNADO_ADVICE;
  }
  return events.some(isShelterEvent) ? SHELTER_ADVICE : null;
}

export function getHailSizeName(sizeIn: number): string {
  return HAIL_SIZE_NAMES.find(([minSizeIn]) => sizeIn >= minSizeIn)?.[1] ?? 'pea';
}

/** Example: "golf ball size (1.75 in)". */
export function formatHailSize(sizeIn: number, units: Units): string {
  return `${getHailSizeName(sizeIn)} size (${formatHailDiameter(sizeIn, units)})`;
}

/** Returns "now" or "in about 25 min". Above 10 minutes the value is rounded to a multiple of 5. */
export function formatArrival(arrivalAt: string, now: Date): string {
  const minutes = Math.round((Date.parse(arrivalAt) - now.getTime()) / MINUTE_MS);
  if (minutes < 1) {
    return 'now';
  }
  return `in about ${minutes > 10 ? Math.round(minutes / 5) * 5 : minutes} min`;
}

/** The distance within which an SPC outlook counts hail. */
export function formatOutlookRadius(units: Units): string {
  return units === 'imperial' ? '25 miles' : '40 km';
}

/** Returns one sentence, without a final period, that names the source of a risk. */
export function describeHailReason(reason: HailReason, units: Units, now: Date): string {
  switch (reason.source) {
    case 'storm': {
      const arrival = `Storm arriving ${formatArrival(reason.arrivalAt, now)}`;
      return reason.sizeIn === null ? arrival : `${arrival}, hail up to ${formatHailSize(reason.sizeIn, units)}`;
    }
    case 'alert':
      return reason.sizeIn === null
        ? `${reason.event} in effect`
        : `${reason.event}, hail up to ${formatHailSize(reason.sizeIn, units)}`;
    case 'outlook':
      return `Outlook: ${reason.probability}% chance of hail within ${formatOutlookRadius(units)} in the next ${reason.windowHours} hours`;
  }
}

export interface HailSituation {
  risk: HailRisk;
  reason: HailReason;
  /** True when an active alert at the location satisfies `isShelterEvent`. */
  isInsideWarning: boolean;
}

export function getHailAdvice({risk, reason, isInsideWarning}: HailSituation, now: Date): string {
  const isArrivingSoon = reason.source === 'storm' && Date.parse(reason.arrivalAt) - now.getTime() <= SHELTER_WITHIN_MS;
  if (isInsideWarning || isArrivingSoon) {
    return SHELTER_ADVICE;
  }
  return risk === 'imminent' ? 'Cover your vehicle now.' : 'Be ready to cover your vehicle.';
}
