import {z} from 'zod';

/** The HTTP status of each API error code. */
export const ERROR_STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_token: 400,
  invalid_purchase: 400,
  unauthenticated: 401,
  entitlement_required: 403,
  not_found: 404,
  owner_code_not_recognised: 404,
  owner_code_limit_reached: 409,
  location_limit_reached: 409,
  purchase_belongs_to_another_account: 409,
  no_registered_device: 409,
  body_too_large: 413,
  outside_coverage: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** `code` is an open set, so that an installed app accepts a code that a later server adds. */
export const errorResponseSchema = z.object({code: z.string(), message: z.string()});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
