import {useLocations} from 'hooks/useLocations';
import {useNow} from 'hooks/useNow';
import type {Resource} from 'hooks/useResource';
import {useTimeZone} from 'hooks/useTimeZone';
import {useUnits} from 'hooks/useUnits';
import type {SavedLocation} from 'network/edits/applyEdits';
import {computeFreshness, isCurrent, type Freshness} from 'utils/freshness';
import {computeLocationStatus, type LocationStatus} from './locationStatus';

interface LocationStatuses {
  resource: Resource<SavedLocation[]>;
  statuses: LocationStatus[];
  freshness: Freshness;
}

/** Returns the status of every location, or only of the one with `locationId`. */
export function useLocationStatuses(locationId?: string): LocationStatuses {
  const resource = useLocations();
  const context = {
    now: useNow(),
    units: useUnits(),
    deviceTimeZone: useTimeZone(),
    isResponseCurrent: isCurrent(computeFreshness(resource)),
  };
  const locations = resource.data?.filter(({id}) => locationId === undefined || id === locationId) ?? [];
  const staleLocation = locations
    .filter(location => location.isMonitored)
    .find(({staleSources}) => staleSources.length > 0);
  return {
    resource,
    statuses: locations.map(location => computeLocationStatus(location, context)),
    freshness: computeFreshness(resource, staleLocation && {isStale: true, fetchedAt: staleLocation.lastCheckedAt}),
  };
}
