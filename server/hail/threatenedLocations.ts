import {isShelterEvent} from '@hail/common/alertCatalog';
import {getHailAdvice, type HailSituation} from '@hail/common/hailText';
import type {LocationAssessment} from '../monitoring/assessLocation';
import {compareByArrival} from './hailRisk';

export interface NamedAssessment extends LocationAssessment {
  location: {name: string};
}

export interface ThreatenedLocation extends HailSituation {
  name: string;
}

/** Earliest arrival first. */
export type ThreatenedLocations = [ThreatenedLocation, ...ThreatenedLocation[]];

/** Returns the locations that have a hail risk, or null when none has. */
export function listThreatenedLocations(assessments: NamedAssessment[]): ThreatenedLocations | null {
  const [first, ...others] = assessments
    .map(
      ({location, alerts, hail}) =>
        hail && {
          name: location.name,
          risk: hail.risk,
          reason: hail.reason,
          isInsideWarning: alerts.some(({event}) => isShelterEvent(event)),
        },
    )
    .filter(location => location !== null)
    .sort((a, b) => compareByArrival(a.reason, b.reason));
  return first === undefined ? null : [first, ...others];
}

/** Returns the advice for the first location, or the advice to stay indoors when any location is inside a warning. */
export function selectHailAdvice(locations: ThreatenedLocations, now: Date): string {
  return getHailAdvice({...locations[0], isInsideWarning: locations.some(location => location.isInsideWarning)}, now);
}
