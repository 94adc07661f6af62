import type {AxiosInstance} from 'axios';

import {SECOND_MS} from '@hail/common/durations';
import {createHttpClient} from '../httpClient';
import type {Settings} from '../settings';

/** The time limit of a request, retries included. It ends before the next 30-second poll. */
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** The limit of a decompressed body. The largest recorded national alert feed has 4.2 MB. */
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;

/** One client per NOAA origin. A request can lower `timeout` and `maxContentLength`. */
export type NoaaClients = Record<'nws' | 'spc' | 'probSevere' | 'radar', AxiosInstance>;

export function createNoaaClients(settings: Settings, stopSignal: AbortSignal): NoaaClients {
  function createClient(baseURL: string, accept: string): AxiosInstance {
    return createHttpClient({
      baseURL,
      headers: {'User-Agent': settings.NWS_USER_AGENT, Accept: accept},
      timeout: REQUEST_TIMEOUT_MS,
      maxContentLength: MAX_RESPONSE_BYTES,
      signal: stopSignal,
    });
  }
  return {
    nws: createClient(settings.NWS_BASE_URL, 'application/geo+json'),
    spc: createClient(settings.SPC_BASE_URL, '*/*'),
    probSevere: createClient(settings.PROBSEVERE_BASE_URL, '*/*'),
    radar: createClient(settings.RADAR_BASE_URL, '*/*'),
  };
}
