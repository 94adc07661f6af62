import {AxiosError, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';

import {ERROR_STATUS_BY_CODE, type ErrorCode} from '@hail/common/schemas/errors';
import {
  ENTITLED_ROUTES,
  FakeApiError,
  PUBLIC_ROUTES,
  SIGNED_IN_ROUTES,
  throwApiError,
  type FakeApiState,
  type FakeRequest,
  type FakeRouteHandler,
} from './fakeApiRoutes';

const ID_SEGMENT_PATTERN = /(?<=^\/(?:locations|alerts|devices)\/)[^/]+/;

type FakeResponse = Pick<AxiosResponse<string>, 'status' | 'data'>;

function parseRequest({method = '', url = '', ...config}: InternalAxiosRequestConfig<string>): FakeRequest {
  const encodedId = ID_SEGMENT_PATTERN.exec(url)?.[0];
  return {
    route: `${method.toUpperCase()} ${url.replace(ID_SEGMENT_PATTERN, ':id')}`,
    id: encodedId && decodeURIComponent(encodedId),
    query: config.params,
    body: config.data && JSON.parse(config.data),
    sessionToken: config.headers.get('Authorization', /^Bearer (.+)$/)?.[1],
  };
}

/** An in-memory server behind an axios adapter, so that screen tests run the app's real request code. */
export class FakeApi {
  /** With `lostResponse` the request has its effect and the app receives no response. */
  fault: 'unreachable' | 'hang' | 'serverError' | 'captivePortal' | 'lostResponse' | null = null;
  /** The requests that have arrived, oldest first. */
  readonly requests: FakeRequest[] = [];

  private readonly handlers = {...PUBLIC_ROUTES, ...SIGNED_IN_ROUTES, ...ENTITLED_ROUTES};

  constructor(readonly state: FakeApiState) {}

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Replaces the handler of `route`. A handler that returns a promise delays the response. */
  respond(route: string, handler: FakeRouteHandler): void {
    this.handlers[route] = handler;
  }

  refuse(route: string, code: ErrorCode): void {
    this.respond(route, () => throwApiError(code));
  }

  readonly adapter = async (config: InternalAxiosRequestConfig<string>): Promise<AxiosResponse> => {
    const response = {...(await this.transmitRequest(config)), statusText: '', headers: {}, config};
    if (config.validateStatus?.(response.status) === false) {
      throw new AxiosError(`Request failed with status code ${response.status}`);
    }
    return response;
  };

  private async transmitRequest(config: InternalAxiosRequestConfig<string>): Promise<FakeResponse> {
    switch (this.fault) {
      case null:
        return this.handleRequest(parseRequest(config));
      case 'serverError':
        return {status: 500, data: JSON.stringify({code: 'internal_error', message: 'Internal server error'})};
      case 'captivePortal':
        return {status: 200, data: '<html><body>Accept the terms to use this network.</body></html>'};
      case 'hang':
        await new Promise(resolve => setTimeout(resolve, config.timeout));
        throw new AxiosError(`timeout of ${config.timeout}ms exceeded`);
      case 'lostResponse':
        await this.handleRequest(parseRequest(config));
        throw new AxiosError('Network Error');
      case 'unreachable':
        throw new AxiosError('Network Error');
    }
  }

  private async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    try {
      this.enforceAccess(request);
      const handler = this.handlers[request.route] ?? throwApiError('not_found');
      const body = await handler(request, this.state);
      return body === undefined ? {status: 204, data: ''} : {status: 200, data: JSON.stringify(body)};
    } catch (error) {
      const code = error instanceof FakeApiError ? error.code : 'invalid_input';
      return {status: ERROR_STATUS_BY_CODE[code], data: JSON.stringify({code, message: String(error)})};
    }
  }

  private enforceAccess({route, sessionToken}: FakeRequest): void {
    if (!(route in PUBLIC_ROUTES) && sessionToken !== this.state.sessionToken) {
      throwApiError('unauthenticated');
    }
    if (route in ENTITLED_ROUTES && this.state.user.entitlement === 'none') {
      throwApiError('entitlement_required');
    }
  }
}
