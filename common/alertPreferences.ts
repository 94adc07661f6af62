import {ALERT_TYPES, DEFAULT_TYPE_CODES} from './alertCatalog';
import type {AlertPreferences, AlertPreferencesUpdate} from './schemas/preferences';

export const DEFAULT_ALERT_PREFERENCES: AlertPreferences = {
  enabledTypeCodes: DEFAULT_TYPE_CODES,
  earlyHailEnabled: true,
  hailSensitivity: 'medium',
};

/** Returns `preferences` with `update` applied. The type codes are unique and in catalog order. */
export function applyPreferencesUpdate(
  preferences: AlertPreferences,
  update: AlertPreferencesUpdate,
): AlertPreferences {
  const enabledCodes = new Set(update.enabledTypeCodes ?? preferences.enabledTypeCodes);
  update.enableTypeCodes?.forEach(code => enabledCodes.add(code));
  update.disableTypeCodes?.forEach(code => enabledCodes.delete(code));
  return {
    enabledTypeCodes: ALERT_TYPES.map(type => type.code).filter(code => enabledCodes.has(code)),
    earlyHailEnabled: update.earlyHailEnabled ?? preferences.earlyHailEnabled,
    hailSensitivity: update.hailSensitivity ?? preferences.hailSensitivity,
  };
}
