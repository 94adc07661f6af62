import type {QueryKey} from '@tanstack/react-query';

import {userSchema} from '@hail/common/schemas/accounts';
import {locationSchema, type Location, type LocationList} from '@hail/common/schemas/locations';
import {alertPreferencesSchema} from '@hail/common/schemas/preferences';
import {noContentSchema, type SendRequest} from 'network/apiClient';
import type {AppData} from 'network/appData';
import {hasErrorCode} from 'network/errors';
import {QUERY_KEYS} from 'network/queryKeys';
import {isCurrentSession, saveUserChange} from 'network/session';
import type {Edit} from 'stores/editStore';
import {sortLocations} from './applyEdits';

function upsertLocation(locations: Location[], saved: Location): Location[] {
  return locations.some(({id}) => id === saved.id)
    ? locations.map(location => (location.id === saved.id ? saved : location))
    : [...locations, saved];
}

function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/** Sends `edit` and stores its result on the phone, so that removing it from the queue changes nothing on screen. */
export async function sendEdit(appData: AppData, sessionToken: string, edit: Edit): Promise<void> {
  const {queryClient, cache, stopController} = appData;
  const sendRequest: SendRequest = request =>
    appData.sendRequest({...request, sessionToken, signal: stopController.signal});

  async function updateCache<Data>(queryKey: QueryKey, update: (data?: Data) => Data | undefined): Promise<void> {
    if (isCurrentSession(appData, sessionToken)) {
      // A response in flight may predate the edit. An edit refreshes no weather, so `updatedAt` stays.
      void queryClient.cancelQueries({queryKey});
      queryClient.setQueryData<Data>(queryKey, update, {updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt});
      await cache.saveNow();
    }
  }

  function updateLocations(update: (locations: Location[]) => Location[]): Promise<void> {
    return updateCache<LocationList>(QUERY_KEYS.locations, list => list && {locations: update(list.locations)});
  }

  switch (edit.kind) {
    case 'createLocation': {
      const body = edit.location;
      const saved = await sendRequest({method: 'POST', path: '/locations', body, schema: locationSchema});
      return updateLocations(locations => upsertLocation(locations, saved));
    }
    case 'updateLocation': {
      const {id, ...body} = edit.location;
      const saved = await sendRequest({method: 'PATCH', path: `/locations/${id}`, body, schema: locationSchema});
      return updateLocations(locations => upsertLocation(locations, saved));
    }
    case 'deleteLocation': {
      const path = `/locations/${edit.locationId}`;
      await sendRequest({method: 'DELETE', path, schema: noContentSchema}).catch(ignoreNotFound);
      return updateLocations(locations => locations.filter(({id}) => id !== edit.locationId));
    }
    case 'reorderLocations': {
      const {locationIds} = edit;
      await sendRequest({method: 'PUT', path: '/location-order', body: {locationIds}, schema: noContentSchema});
      return updateLocations(locations => sortLocations(locations, locationIds));
    }
    case 'updatePreferences': {
      const path = '/alert-preferences';
      const preferences = await sendRequest({method: 'PATCH', path, body: edit.update, schema: alertPreferencesSchema});
      return updateCache(QUERY_KEYS.alertPreferences, () => preferences);
    }
    case 'updateSettings': {
      const user = await sendRequest({method: 'PATCH', path: '/me', body: edit.update, schema: userSchema});
      return saveUserChange(appData, sessionToken, user);
    }
  }
}
