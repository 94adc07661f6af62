import {memo, type ReactElement} from 'react';

import {HAIL_ALERT_TYPES, type AlertType} from '@hail/common/alertCatalog';
import type {Units} from '@hail/common/schemas/accounts';
import {formatHailDiameter} from '@hail/common/units';
import {SwitchRow} from 'components/form/SwitchRow';
import {useAlertPreference} from 'hooks/useAlertPreference';
import {useUpdateAlertPreferences} from 'hooks/useUpdateAlertPreferences';

/** Subscribes to its own type alone, so a toggle or a keystroke in the search field renders no other row. */
export const AlertTypeRow = memo(function AlertTypeRow({type, units}: {type: AlertType; units: Units}): ReactElement {
  const isEnabled = useAlertPreference(({enabledTypeCodes}) => enabledTypeCodes.includes(type.code));
  const updatePreferences = useUpdateAlertPreferences();
  const minSizeIn = HAIL_ALERT_TYPES.find(({code}) => code === type.code)?.minSizeIn;
  return (
    <SwitchRow
      title={type.name}
      subtitle={minSizeIn ? `${formatHailDiameter(minSizeIn, units)} or more` : undefined}
      value={isEnabled}
      onChange={value => updatePreferences(value ? {enableTypeCodes: [type.code]} : {disableTypeCodes: [type.code]})}
    />
  );
});
