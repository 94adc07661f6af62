import {MINUTE_MS} from '@hail/common/durations';

/** Returns "Just now", "40 min ago", "1 hr ago" or "1 hr 50 min ago". */
export function formatFrameAge(frameTime: string, now: Date): string {
  const ageMinutes = Math.floor((now.getTime() - Date.parse(frameTime)) / MINUTE_MS);
  if (ageMinutes < 1) {
    return 'Just now';
  }
  const hours = Math.floor(ageMinutes / 60);
  const minutes = ageMinutes % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`, 'ago'].filter(Boolean).join(' ');
}
