import {applyPreferencesUpdate} from '@hail/common/alertPreferences';
import type {User} from '@hail/common/schemas/accounts';
import type {Location, LocationCreate} from '@hail/common/schemas/locations';
import type {AlertPreferences} from '@hail/common/schemas/preferences';
import type {Edit} from 'stores/editStore';

/** A location whose position the server does not have yet is not monitored, and so has no weather. */
export type SavedLocation = (Location & {isMonitored: true}) | (LocationCreate & {isMonitored: false});

export function isLocationEdit({kind}: Edit): boolean {
  return kind !== 'updatePreferences' && kind !== 'updateSettings';
}

/** As on the server: `orderedIds` come first, unknown ids are ignored, and the other locations keep their order. */
export function sortLocations<Item extends {id: string}>(locations: Item[], orderedIds: string[]): Item[] {
  return [
    ...orderedIds.flatMap(id => locations.filter(location => location.id === id)),
    ...locations.filter(location => !orderedIds.includes(location.id)),
  ];
}

function updateLocation(location: SavedLocation, update: LocationCreate): SavedLocation {
  const hasMoved = update.lat !== location.lat || update.lon !== location.lon;
  return hasMoved ? {...update, isMonitored: false} : {...location, name: update.name};
}

function applyLocationEdit(locations: SavedLocation[], edit: Edit): SavedLocation[] {
  switch (edit.kind) {
    case 'createLocation':
      // The server already has the location when only its response was lost.
      return locations.some(({id}) => id === edit.location.id)
        ? locations
        : [...locations, {...edit.location, isMonitored: false}];
    case 'updateLocation':
      return locations.map(location =>
        location.id === edit.location.id ? updateLocation(location, edit.location) : location,
      );
    case 'deleteLocation':
      return locations.filter(({id}) => id !== edit.locationId);
    case 'reorderLocations':
      return sortLocations(locations, edit.locationIds);
    default:
      return locations;
  }
}

export function applyLocationEdits(locations: Location[], edits: Edit[]): SavedLocation[] {
  const monitoredLocations = locations.map((location): SavedLocation => ({...location, isMonitored: true}));
  return edits.reduce(applyLocationEdit, monitoredLocations);
}

export function applyPreferenceEdits(preferences: AlertPreferences, edits: Edit[]): AlertPreferences {
  return edits
    .filter(edit => edit.kind === 'updatePreferences')
    .reduce((result, {update}) => applyPreferencesUpdate(result, update), preferences);
}

export function applySettingsEdits(user: User, edits: Edit[]): User {
  return edits
    .filter(edit => edit.kind === 'updateSettings')
    .reduce((result, {update}) => ({...result, ...update}), user);
}
