import {formatInTimeZone} from 'date-fns-tz';

import type {User} from '@hail/common/schemas/accounts';

/** Compares wall-clock times in `timeZone`. The start is included and the end is not; equal times mean no quiet hours. */
export function isWithinQuietHours(
  {quietStart, quietEnd}: Pick<User, 'quietStart' | 'quietEnd'>,
  timeZone: string,
  now: Date,
): boolean {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  const time = formatInTimeZone(now, timeZone, 'HH:mm');
  const spansMidnight = quietStart > quietEnd;
  return spansMidnight ? time >= quietStart || time < quietEnd : time >= quietStart && time < quietEnd;
}
