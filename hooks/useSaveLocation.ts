import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {locationCreateSchema, type LocationCreate} from '@hail/common/schemas/locations';
import {submitEdit} from 'network/edits/submitEdit';
import {useAppData} from './useAppData';

/** A draft without an `id` is a new location. */
type LocationDraft = Omit<LocationCreate, 'id'> & {id?: string};

/** Succeeds when the location is saved or queued, and fails, with nothing saved, when the server refuses it. */
export function useSaveLocation(): UseMutationResult<void, Error, LocationDraft> {
  const appData = useAppData();
  return useMutation({
    mutationFn: draft =>
      submitEdit(appData, {
        kind: draft.id === undefined ? 'createLocation' : 'updateLocation',
        location: locationCreateSchema.parse({...draft, id: draft.id ?? appData.services.generateId()}),
      }),
  });
}
