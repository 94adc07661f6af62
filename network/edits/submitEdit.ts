import {SECOND_MS} from '@hail/common/durations';
import type {AppData} from 'network/appData';
import {StorageError} from 'network/errors';
import {requireSession} from 'network/session';
import type {Edit} from 'stores/editStore';
import {logFailure} from 'utils/logger';
import {undoEdit} from './undoEdit';

/** Time for which a form waits for the server's response before it leaves its edit to the queue. */
export const SUBMIT_TIMEOUT_MS = 4 * SECOND_MS;

/** Applies `edit` at once, and resolves after one attempt to send it. A refusal is stored with its explanation. */
export async function enqueueEdit(appData: AppData, edit: Edit, id = appData.services.generateId()): Promise<void> {
  const {editStore, tasks} = appData;
  const entry = {id, userId: requireSession(appData).user.id, edit};
  try {
    await editStore.saveState({queue: [...editStore.getState().queue, entry]});
  } catch (cause) {
    const error = new StorageError(`Writing the ${edit.kind} edit failed`, {cause});
    logFailure('Undoing the edit', undoEdit(appData, entry, error));
  }
  await tasks.replayEdits.run();
}

/** Like `enqueueEdit`, but resolves after `SUBMIT_TIMEOUT_MS` at the latest, and rejects with an earlier refusal. */
export function submitEdit(appData: AppData, edit: Edit): Promise<void> {
  const id = appData.services.generateId();
  return new Promise<void>((resolve, reject) => {
    appData.refusalListeners.set(id, reject);
    setTimeout(resolve, SUBMIT_TIMEOUT_MS);
    enqueueEdit(appData, edit, id).then(resolve, reject);
  }).finally(() => appData.refusalListeners.delete(id));
}
