import {z} from 'zod';

import type {KeyValueStorage} from 'services/types';
import {openPersistedStore, type PersistedStore} from './persistedStore';

/** Persisted because Android can report the tap that launched the app again after a process restart. */
const tapStateSchema = z.object({lastTapId: z.string().nullable().default(null)});

export type TapStore = PersistedStore<z.infer<typeof tapStateSchema>>;

export function openTapStore(storage: KeyValueStorage): Promise<TapStore> {
  return openPersistedStore(storage, 'notificationTap', tapStateSchema);
}
