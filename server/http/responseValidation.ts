/**
 * Route options for a large response, whose validation would take a large share of the request's time. The schema
 * still types and documents the response but removes no extra property, so the handler must list each one.
 */
export const WITHOUT_RESPONSE_VALIDATION = {serializerCompiler: (): ((body: unknown) => string) => JSON.stringify};
