import type {ReactElement} from 'react';

import type {User} from '@hail/common/schemas/accounts';
import {ListRow} from 'components/content/ListRow';
import {ListSection} from 'components/content/ListSection';
import {SwitchRow} from 'components/form/SwitchRow';
import {useServices} from 'hooks/useServices';
import {useUpdateSettings} from 'hooks/useUpdateSettings';
import {useColors} from 'theme';

const DEFAULT_QUIET_HOURS = {quietStart: '22:00', quietEnd: '07:00'};
const NO_QUIET_HOURS = {quietStart: null, quietEnd: null};

export function QuietHoursSection({user: {quietStart, quietEnd}}: {user: User}): ReactElement {
  const colors = useColors();
  const {TimePicker} = useServices();
  const updateSettings = useUpdateSettings();
  const isEnabled = quietStart !== null && quietEnd !== null;
  return (
    <ListSection title="Sound" footer="Warnings and Imminent hail are never silenced.">
      <SwitchRow
        icon="moon-outline"
        title="Quiet hours"
        subtitle="Less urgent alerts arrive silently"
        value={isEnabled}
        onChange={value => updateSettings(value ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
      />
      {isEnabled && (
        <ListRow
          title="From"
          accessory={
            <TimePicker
              label="Quiet hours start"
              value={quietStart}
              onChange={time => updateSettings({quietStart: time, quietEnd})}
            />
          }
        />
      )}
      {isEnabled && (
        <ListRow
          title="Until"
          accessory={
            <TimePicker
              label="Quiet hours end"
              value={quietEnd}
              onChange={time => updateSettings({quietStart, quietEnd: time})}
            />
          }
        />
      )}
      {isEnabled && quietStart === quietEnd && (
        <ListRow
          icon="alert-circle"
          color={colors.error}
          title="Choose two different times"
          subtitle="Until then, no alert is silenced."
        />
      )}
    </ListSection>
  );
}
