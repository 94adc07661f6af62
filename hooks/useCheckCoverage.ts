import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {Position} from '@hail/common/schemas/primitives';
import {noContentSchema} from 'network/apiClient';
import {useAppData} from './useAppData';

/** Fails with `outside_coverage` for a position that the server would refuse to save. */
export function useCheckCoverage(): UseMutationResult<void, Error, Position> {
  const {sendRequest} = useAppData();
  return useMutation({
    mutationFn: position =>
      sendRequest({method: 'POST', path: '/coverage-check', body: position, schema: noContentSchema}),
  });
}
