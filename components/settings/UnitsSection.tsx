import type {ReactElement} from 'react';

import type {User} from '@hail/common/schemas/accounts';
import {VStack} from 'components/core/Stack';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {SectionTitle} from 'components/text/SectionTitle';
import {useUpdateSettings} from 'hooks/useUpdateSettings';

const UNITS_OPTIONS = [
  {value: 'imperial', label: '°F, mph'},
  {value: 'metric', label: '°C, km/h'},
] as const;

export function UnitsSection({user}: {user: User}): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <VStack gap="sm">
      <SectionTitle>Units</SectionTitle>
      <SegmentedControl
        label="Units"
        options={UNITS_OPTIONS}
        value={user.units}
        onChange={units => updateSettings({units})}
      />
    </VStack>
  );
}
