import type {AxiosInstance} from 'axios';

import {SECOND_MS} from '@hail/common/durations';
import {createHttpClient} from '../httpClient';

export function createStoreHttpClient(baseURL: string): AxiosInstance {
  return createHttpClient({baseURL, timeout: 8 * SECOND_MS, maxContentLength: 1024 * 1024});
}
