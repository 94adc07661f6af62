export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Age of the last successful fetch at which data is marked stale. */
export const STALE_AFTER_MS = 30 * MINUTE_MS;
/** Time for which an ended alert stays in the recent list. */
export const ALERT_RETENTION_MS = 48 * HOUR_MS;
/** Age of the hail outlook's issue time at which it is no longer shown. */
export const OUTLOOK_MAX_AGE_MS = 24 * HOUR_MS;
/** A hail probability that reaches the user's threshold within this many hours makes the risk Imminent. */
export const IMMINENT_WINDOW_HOURS = 2;
/** Like IMMINENT_WINDOW_HOURS, for the risk Possible. */
export const POSSIBLE_WINDOW_HOURS = 12;
