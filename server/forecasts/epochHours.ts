import {HOUR_MS} from '@hail/common/durations';

// Forecast hours are numbered from the Unix epoch. Every US time zone is a whole number of hours from UTC.

/** The hours from `firstHour` up to, but not including, `endHour`. */
export interface HourRange {
  firstHour: number;
  endHour: number;
}

/** Returns the hour that contains `time`. */
export function getEpochHour(time: Date): number {
  return Math.floor(time.getTime() / HOUR_MS);
}

export function formatEpochHour(hour: number): string {
  return new Date(hour * HOUR_MS).toISOString();
}

export function getOverlappedHours(startsAt: Date, endsAt: Date): HourRange {
  return {firstHour: getEpochHour(startsAt), endHour: Math.ceil(endsAt.getTime() / HOUR_MS)};
}

export function includesHour({firstHour, endHour}: HourRange, hour: number): boolean {
  return hour >= firstHour && hour < endHour;
}
