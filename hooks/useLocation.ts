import type {SavedLocation} from 'network/edits/applyEdits';
import {useLocations} from './useLocations';

export function useLocation(locationId: string | undefined): SavedLocation | undefined {
  return useLocations().data?.find(location => location.id === locationId);
}
