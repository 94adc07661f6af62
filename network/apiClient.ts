import axios, {type AxiosResponse} from 'axios';
import {z} from 'zod';

import {SECOND_MS} from '@hail/common/durations';
import {errorResponseSchema} from '@hail/common/schemas/errors';
import {RefusalError, UnreachableError} from './errors';

export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

/** The `schema` of a request whose response is a 204. */
export const noContentSchema = z.void();

interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: object;
  /** The schema of a successful response's body. */
  schema: z.ZodType<Result>;
  /** Defaults to the token of the current session. */
  sessionToken?: string;
  signal?: AbortSignal;
}

/** Rejects with `RefusalError` or `UnreachableError`. */
export type SendRequest = <Result>(request: ApiRequest<Result>) => Promise<Result>;

interface ApiClientOptions {
  apiUrl: string;
  isConnected: () => boolean;
  getSessionToken: () => string | undefined;
  onRefusal: (error: RefusalError, sessionToken: string | undefined) => void;
}

export function createApiClient({apiUrl, isConnected, getSessionToken, onRefusal}: ApiClientOptions): SendRequest {
  const http = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: status => status < 500});

  return async ({method, path, query, body, schema, sessionToken = getSessionToken(), signal}) => {
    if (!isConnected()) {
      throw new UnreachableError(`${method} ${path} was not sent: no network connection`);
    }
    const headers = sessionToken === undefined ? {} : {Authorization: `Bearer ${sessionToken}`};
    let response: AxiosResponse<unknown>;
    try {
      // axios labels a POST without a body as a form, which the server refuses.
      const data = method === 'POST' ? (body ?? {}) : body;
      response = await http.request({method, url: path, params: query, data, headers, signal});
    } catch (error) {
      // The axios error is not kept as the cause, because it holds the session token.
      throw new UnreachableError(`${method} ${path} failed: ${String(error)}`);
    }

    const parseBody = <Body>(bodySchema: z.ZodType<Body>): Body => {
      const result = bodySchema.safeParse(response.status === 204 ? undefined : response.data);
      if (!result.success) {
        throw new UnreachableError(`${method} ${path} returned ${response.status} with an unexpected body`);
      }
      return result.data;
    };
    if (response.status >= 400) {
      const refusal = new RefusalError(parseBody(errorResponseSchema));
      onRefusal(refusal, sessionToken);
      throw refusal;
    }
    return parseBody(schema);
  };
}
