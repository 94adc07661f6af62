import {z} from 'zod';

import {userUpdateSchema} from '@hail/common/schemas/accounts';
import {locationCreateSchema} from '@hail/common/schemas/locations';
import {alertPreferencesUpdateSchema} from '@hail/common/schemas/preferences';
import type {KeyValueStorage} from 'services/types';
import {openPersistedStore, type PersistedStore} from './persistedStore';

/** Each edit states a result, not a difference, so sending it twice has the effect of sending it once. */
const editSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('createLocation'), location: locationCreateSchema}),
  z.object({kind: z.literal('updateLocation'), location: locationCreateSchema}),
  z.object({kind: z.literal('deleteLocation'), locationId: z.string()}),
  z.object({kind: z.literal('reorderLocations'), locationIds: z.array(z.string())}),
  z.object({kind: z.literal('updatePreferences'), update: alertPreferencesUpdateSchema}),
  z.object({kind: z.literal('updateSettings'), update: userUpdateSchema}),
]);
export type Edit = z.infer<typeof editSchema>;

const queuedEditSchema = z.object({id: z.string(), userId: z.string(), edit: editSchema});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

/** `id` is the id of the refused edit; `message` is shown to the user. */
const editRefusalSchema = z.object({id: z.string(), userId: z.string(), message: z.string()});
export type EditRefusal = z.infer<typeof editRefusalSchema>;

const editStateSchema = z.object({
  /** Oldest first. An entry that does not parse is dropped alone. */
  queue: z
    .array(queuedEditSchema.nullable().catch(null))
    .transform(entries => entries.filter(entry => entry !== null))
    .default([]),
  refusals: z.array(editRefusalSchema).catch([]),
});
type EditState = z.infer<typeof editStateSchema>;

export type EditStore = PersistedStore<EditState>;

export function openEditStore(storage: KeyValueStorage): Promise<EditStore> {
  return openPersistedStore(storage, 'edits', editStateSchema);
}

export function selectEdits({queue}: EditState, userId: string | undefined): Edit[] {
  return queue.filter(entry => entry.userId === userId).map(entry => entry.edit);
}

export function dismissEditRefusal(store: EditStore, id: string): Promise<void> {
  return store.saveState({refusals: store.getState().refusals.filter(refusal => refusal.id !== id)});
}

export function deleteAccountEdits(store: EditStore, userId: string): Promise<void> {
  const {queue, refusals} = store.getState();
  return store.saveState({
    queue: queue.filter(entry => entry.userId !== userId),
    refusals: refusals.filter(refusal => refusal.userId !== userId),
  });
}
