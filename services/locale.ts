import {getCalendars, getLocales} from 'expo-localization';

import type {LocaleService} from './types';

export const locale: LocaleService = {
  getUnits: () => (getLocales()[0].temperatureUnit === 'celsius' ? 'metric' : 'imperial'),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
