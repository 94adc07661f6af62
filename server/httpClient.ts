import axios, {type AxiosInstance, type CreateAxiosDefaults} from 'axios';
import axiosRetry, {exponentialDelay} from 'axios-retry';

interface HttpClientOptions extends CreateAxiosDefaults {
  baseURL: string;
  /** The time limit of a request in milliseconds, retries included. */
  timeout: number;
  /** The size limit of a decompressed body in bytes. */
  maxContentLength: number;
}

/** Returns a client that is confined to `baseURL` and retries idempotent requests. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    ...options,
    // The timeout of the fetch adapter covers the whole response; that of the http adapter ends with the headers.
    adapter: 'fetch',
    // Neither a link in a response nor a redirect can lead to another origin.
    allowAbsoluteUrls: false,
    fetchOptions: {redirect: 'manual'},
  });
  // exponentialDelay honours Retry-After. A retry that would start after the timeout is not made.
  axiosRetry(client, {retries: 2, retryDelay: exponentialDelay});
  return client;
}
