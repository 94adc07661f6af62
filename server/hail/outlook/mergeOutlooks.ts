import {min} from 'date-fns';

import {groupBy} from '../../groupBy';
import type {Outlook} from '../../noaa/outlook';

/**
 * Returns the newest issuance of each period that has not ended, in order of time. Of two with the same issue time,
 * the earlier entry of `outlooks` wins.
 *
 * Periods are kept apart because from about 06:00 UTC the day 1 file holds the period that starts at 12:00, while the
 * night's outlook still applies. An update is issued some minutes before its own start, so it takes over the start of
 * the issuance that it replaces.
 */
export function mergeOutlooks(outlooks: Outlook[], now: Date): Outlook[] {
  const unexpired = outlooks.filter(outlook => outlook.expiresAt > now);
  return [...groupBy(unexpired, outlook => outlook.expiresAt.getTime()).values()]
    .map(issuances => ({
      ...issuances.reduce((newest, issuance) => (issuance.issuedAt > newest.issuedAt ? issuance : newest)),
      validAt: min(issuances.map(issuance => issuance.validAt)),
    }))
    .sort((a, b) => a.expiresAt.getTime() - b.expiresAt.getTime());
}

export function isSuperseded({expiresAt, issuedAt}: Outlook, others: Outlook[]): boolean {
  return others.some(other => other.expiresAt.getTime() === expiresAt.getTime() && other.issuedAt > issuedAt);
}
