import type {AppData} from 'network/appData';
import {hasErrorCode, RefusalError} from 'network/errors';
import {QUERY_KEYS} from 'network/queryKeys';
import {requireSession} from 'network/session';
import type {QueuedEdit} from 'stores/editStore';
import {isLocationEdit} from './applyEdits';
import {sendEdit} from './sendEdit';
import {undoEdit} from './undoEdit';

/** False for a refusal of the sender rather than of the edit, which can succeed later. */
function isFinalRefusal(error: unknown): error is RefusalError {
  return (
    error instanceof RefusalError && !hasErrorCode(error, 'unauthenticated', 'entitlement_required', 'rate_limited')
  );
}

function findNextEdit({sessionStore, editStore}: AppData): QueuedEdit | undefined {
  const user = sessionStore.getState().session?.user;
  return user?.entitlement === 'none' ? undefined : editStore.getState().queue.find(({userId}) => userId === user?.id);
}

async function replayEdit(appData: AppData, entry: QueuedEdit): Promise<void> {
  const {editStore} = appData;
  try {
    await sendEdit(appData, requireSession(appData).token, entry.edit);
    await editStore.saveState({queue: editStore.getState().queue.filter(({id}) => id !== entry.id)});
  } catch (error) {
    if (!isFinalRefusal(error)) {
      throw error;
    }
    await undoEdit(appData, entry, error);
  }
}

/** Sends the signed-in account's edits in order. Rejects at the first one that must be tried again. */
export async function replayEdits(appData: AppData): Promise<void> {
  let hasLocationEdit = false;
  for (let entry = findNextEdit(appData); entry !== undefined; entry = findNextEdit(appData)) {
    await replayEdit(appData, entry);
    hasLocationEdit ||= isLocationEdit(entry.edit);
  }
  if (hasLocationEdit) {
    void appData.queryClient.invalidateQueries({queryKey: QUERY_KEYS.locations});
    void appData.queryClient.invalidateQueries({queryKey: QUERY_KEYS.alerts});
  }
}
