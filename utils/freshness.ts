/** How far the data on a screen can be trusted. */
export interface Freshness {
  updatedAt: Date | null;
  isOffline: boolean;
  isStale: boolean;
}

interface ResponseAge {
  updatedAt: Date | null;
  isOffline: boolean;
  isOutdated: boolean;
}

interface SourceAge {
  fetchedAt: string | null;
  isStale: boolean;
}

/** Combines the age of our server's `response` with the age of the NOAA `source` behind it. */
export function computeFreshness(response: ResponseAge, source?: SourceAge): Freshness {
  return {
    updatedAt: source?.isStale && source.fetchedAt !== null ? new Date(source.fetchedAt) : response.updatedAt,
    isOffline: response.isOffline,
    isStale: response.isOutdated || source?.isStale === true,
  };
}

/** Returns the worse of the two in each field. */
export function mergeFreshness(first: Freshness, second: Freshness): Freshness {
  const isSecondOlder = first.updatedAt === null || (second.updatedAt !== null && second.updatedAt < first.updatedAt);
  return {
    updatedAt: isSecondOlder ? second.updatedAt : first.updatedAt,
    isOffline: first.isOffline || second.isOffline,
    isStale: first.isStale || second.isStale,
  };
}

/** Only current data may be presented as the absence of a hazard. */
export function isCurrent({isOffline, isStale}: Freshness): boolean {
  return !isOffline && !isStale;
}
