import type {ReactElement} from 'react';

import {Badge} from 'components/content/Badge';
import type {IconName} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useColors, type ColorPair, type Colors} from 'theme';
import type {LocationStatus} from './locationStatus';

export const BADGE_BY_RISK: Record<LocationStatus['risk'], {label: string; icon: IconName}> = {
  none: {label: 'None', icon: 'checkmark-circle'},
  possible: {label: 'Possible', icon: 'alert-circle'},
  imminent: {label: 'Imminent', icon: 'warning'},
  unknown: {label: 'Unknown', icon: 'help-circle'},
  unmonitored: {label: 'Not monitored yet', icon: 'cloud-offline'},
};

/** Under a warning, the green and the check mark of None would read as an all-clear. */
function isNoneUnderWarning({risk, warning}: LocationStatus): boolean {
  return risk === 'none' && warning !== undefined;
}

export function getRiskColors(status: LocationStatus, colors: Colors): ColorPair {
  return colors.hailRisk[status.risk === 'unmonitored' || isNoneUnderWarning(status) ? 'unknown' : status.risk];
}

export function HailRiskBadge({status}: {status: LocationStatus}): ReactElement {
  const colors = getRiskColors(status, useColors());
  const {label, icon} = BADGE_BY_RISK[status.risk];
  return (
    <HStack gap="sm" wrap style={{flexShrink: 1}}>
      {status.risk !== 'unmonitored' && (
        <Text variant="overline" isSecondary>
          Hail risk
        </Text>
      )}
      <Badge label={label} icon={isNoneUnderWarning(status) ? undefined : icon} colors={colors} />
    </HStack>
  );
}
