import type {ReactElement} from 'react';

import {HAIL_THRESHOLD_BY_SENSITIVITY, type HailSensitivity} from '@hail/common/schemas/preferences';
import {ListSection} from 'components/content/ListSection';
import {VStack} from 'components/core/Stack';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {SwitchRow} from 'components/form/SwitchRow';
import {Text} from 'components/text/Text';
import {useAlertPreference} from 'hooks/useAlertPreference';
import {useUpdateAlertPreferences} from 'hooks/useUpdateAlertPreferences';
import {SPACING} from 'theme';

const SENSITIVITY_OPTIONS = [
  {value: 'low', label: 'Low'},
  {value: 'medium', label: 'Medium'},
  {value: 'high', label: 'High'},
] as const;

const TRADE_OFF_BY_SENSITIVITY: Record<HailSensitivity, string> = {
  low: 'Fewer false alarms, but more hail is missed.',
  medium: 'Balances early notice and false alarms.',
  high: 'Earliest notice, but more false alarms.',
};

export function EarlyHailSection(): ReactElement {
  const isEnabled = useAlertPreference(preferences => preferences.earlyHailEnabled);
  const sensitivity = useAlertPreference(preferences => preferences.hailSensitivity);
  const updatePreferences = useUpdateAlertPreferences();
  return (
    <ListSection title="Before hail falls">
      <SwitchRow
        title="Early hail alerts"
        subtitle={isEnabled ? 'Notify me when hail is Possible or Imminent' : 'Off. Home still shows the hail risk.'}
        value={isEnabled}
        onChange={earlyHailEnabled => updatePreferences({earlyHailEnabled})}
      />
      <VStack gap="sm" style={{padding: SPACING.lg}}>
        <Text>Sensitivity</Text>
        <SegmentedControl
          label="Sensitivity"
          options={SENSITIVITY_OPTIONS}
          value={sensitivity}
          onChange={hailSensitivity => updatePreferences({hailSensitivity})}
        />
        <Text variant="small" isSecondary>
          Alerts at a hail chance of {HAIL_THRESHOLD_BY_SENSITIVITY[sensitivity]}% or more.{' '}
          {TRADE_OFF_BY_SENSITIVITY[sensitivity]}
        </Text>
      </VStack>
    </ListSection>
  );
}
