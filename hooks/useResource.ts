import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {useStore} from 'zustand';

import {STALE_AFTER_MS} from '@hail/common/durations';
import {hasErrorCode, UnreachableError} from 'network/errors';
import {useAppData} from './useAppData';

type ResourceContent<Data> =
  {status: 'ready'; data: Data} | {status: 'loading' | 'offline' | 'notFound' | 'error'; data: undefined};

/** Server data as a screen needs it. After a failed refresh the previous data stays `ready`. */
export type Resource<Data> = ResourceContent<Data> & {
  /** The time of the server's last response. */
  updatedAt: Date | null;
  /** True without a network, and after a request that got no usable response. */
  isOffline: boolean;
  /** True when `updatedAt` is at least `STALE_AFTER_MS` old. */
  isOutdated: boolean;
  /** Never rejects. */
  refresh: () => Promise<void>;
};

function getContent<Data>(data: Data | undefined, error: Error | null, isOffline: boolean): ResourceContent<Data> {
  if (hasErrorCode(error, 'not_found')) {
    return {status: 'notFound', data: undefined};
  }
  if (data !== undefined) {
    return {status: 'ready', data};
  }
  if (isOffline) {
    return {status: 'offline', data: undefined};
  }
  return {status: error === null ? 'loading' : 'error', data: undefined};
}

export function useResource<Response, Data = Response>(
  options: UseQueryOptions<Response, Error, Data>,
): Resource<Data> {
  const {runtimeStore} = useAppData();
  const {data, dataUpdatedAt, error, refetch} = useQuery(options);
  const updatedAt = useMemo(() => (dataUpdatedAt === 0 ? null : new Date(dataUpdatedAt)), [dataUpdatedAt]);
  const isConnected = useStore(runtimeStore, state => state.isConnected);
  const isOutdated = useStore(
    runtimeStore,
    ({now}) => updatedAt !== null && now.getTime() - updatedAt.getTime() >= STALE_AFTER_MS,
  );
  const isOffline = !isConnected || error instanceof UnreachableError;
  const refresh = useCallback(async () => void (await refetch()), [refetch]);

  return {...getContent(data, error, isOffline), updatedAt, isOffline, isOutdated, refresh};
}
