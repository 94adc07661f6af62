import type {AppData} from 'network/appData';
import {describeError} from 'network/describeError';
import type {Edit, QueuedEdit} from 'stores/editStore';

function describeUndoneEdit(edit: Edit): string {
  switch (edit.kind) {
    case 'createLocation':
      return `“${edit.location.name}” was not saved`;
    case 'updateLocation':
      return `Your change to “${edit.location.name}” was not saved`;
    case 'deleteLocation':
      return 'A location was not deleted';
    case 'reorderLocations':
      return 'The new order of your locations was not saved';
    case 'updatePreferences':
      return 'A change to your alert settings was not saved';
    case 'updateSettings':
      return 'A change to your settings was not saved';
  }
}

/** True when `edit` changes the location that `undoneEdit` failed to create. */
function isDependentEdit(edit: Edit, undoneEdit: Edit): boolean {
  return (
    undoneEdit.kind === 'createLocation' &&
    edit.kind === 'updateLocation' &&
    edit.location.id === undoneEdit.location.id
  );
}

/** Removes an edit from the queue, and passes `error` to the edit's refusal listener or else stores an explanation. */
export async function undoEdit(
  {editStore, refusalListeners}: AppData,
  {id, userId, edit}: QueuedEdit,
  error: Error,
): Promise<void> {
  const {queue, refusals} = editStore.getState();
  if (!queue.some(entry => entry.id === id)) {
    return;
  }
  const listener = refusalListeners.get(id);
  listener?.(error);
  const refusal = {id, userId, message: `${describeUndoneEdit(edit)}: ${describeError(error)}`};
  await editStore.saveState({
    queue: queue.filter(entry => entry.id !== id && !isDependentEdit(entry.edit, edit)),
    refusals: listener === undefined ? [...refusals, refusal] : refusals,
  });
}
