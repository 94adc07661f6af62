import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {MAX_REQUEST_BODY_BYTES} from '@hail/common/limits';
import {ERROR_STATUS_BY_CODE, type ErrorCode} from '@hail/common/schemas/errors';

/** Thrown by a route to respond with `{code, message}` and the status of `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

function convertToApiError(error: FastifyError): ApiError {
  if (error.statusCode === 413) {
    return new ApiError('body_too_large', `The request body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`);
  }
  // Fastify's own client errors: schema validation, malformed JSON or URL, unsupported content type.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_input', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function sendErrorResponse(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const {code, message, headers} = error instanceof ApiError ? error : convertToApiError(error);
  if (code === 'internal_error') {
    request.log.error({err: error, route: request.routeOptions.url}, 'Request failed');
  }
  void reply
    .status(ERROR_STATUS_BY_CODE[code])
    .headers({...headers, 'cache-control': 'no-store'})
    .type('application/json')
    .send({code, message});
}
