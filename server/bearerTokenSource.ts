/** Caches the short-lived token that authorizes requests to a service. */
export interface BearerTokenSource {
  getToken(): Promise<string>;
  /** Discards `token` after the service refused it. Has no effect when the token was already replaced. */
  invalidateToken(token: string): void;
}
