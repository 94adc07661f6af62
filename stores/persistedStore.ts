import type {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStorage} from 'services/types';
import {logger} from 'utils/logger';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Changes the state at once, and resolves when the change is on disk. */
  saveState: (change: Partial<State>) => Promise<void>;
}

function parseState<State>(key: string, text: string | null, schema: z.ZodType<State>): State {
  try {
    return schema.parse(JSON.parse(text ?? '{}'));
  } catch {
    logger.warn(`The stored value of "${key}" is invalid; using the defaults`);
    return schema.parse({});
  }
}

/**
 * Each field of `schema` needs a default. Rejects when `storage` cannot be read: zustand's `persist` middleware would
 * start from the defaults instead, and overwrite the stored state with the next change.
 */
export async function openPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<PersistedStore<State>> {
  const storedState = parseState(key, await storage.getItem(key), schema);
  const {setState, ...store} = createStore(() => storedState);
  return {
    ...store,
    saveState: change => {
      setState(change);
      return storage.setItem(key, JSON.stringify(store.getState()));
    },
  };
}
