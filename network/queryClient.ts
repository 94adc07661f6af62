import {QueryClient, type QueryState} from '@tanstack/react-query';

import {MINUTE_MS, SECOND_MS} from '@hail/common/durations';

export const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Returns a `refetchInterval` that polls every `intervalMs`, and every `RETRY_INTERVAL_MS` after a failure. */
export function createRefetchInterval(intervalMs: number): (query: {state: Pick<QueryState, 'status'>}) => number {
  return query => (query.state.status === 'error' ? RETRY_INTERVAL_MS : intervalMs);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With `always`, a request without a network fails like any other unreachable request, instead of pausing.
      // `startAppData` refetches on foreground and on reconnect.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        refetchInterval: createRefetchInterval(MINUTE_MS),
      },
      mutations: {networkMode: 'always'},
    },
  });
}
