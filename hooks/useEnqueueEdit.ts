import {useCallback} from 'react';

import {enqueueEdit} from 'network/edits/submitEdit';
import type {Edit} from 'stores/editStore';
import {logFailure} from 'utils/logger';
import {useAppData} from './useAppData';

export function useEnqueueEdit(): (edit: Edit) => void {
  const appData = useAppData();
  return useCallback(edit => logFailure(`The ${edit.kind} edit`, enqueueEdit(appData, edit)), [appData]);
}
