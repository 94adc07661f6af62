import {useServices} from './useServices';

/** Returns `timeZone`, or the device's time zone when there is none. */
export function useTimeZone(timeZone?: string | null): string {
  const {locale} = useServices();
  return timeZone ?? locale.getTimeZone();
}
