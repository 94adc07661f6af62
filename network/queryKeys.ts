/** The keys, or key prefixes, of the queries that code outside their own hook refers to. */
export const QUERY_KEYS = {
  user: ['user'],
  locations: ['locations'],
  alerts: ['alerts'],
  alertPreferences: ['alertPreferences'],
  forecast: ['forecast'],
} as const;
