import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatWindSpeed, getCompassPoint} from '@hail/common/units';
import {Icon} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useUnits} from 'hooks/useUnits';
import {SPACING, TEXT_STYLES, type TextVariant} from 'theme';
import {MISSING_VALUE, type Wind} from './measurementText';

/** The compass point names where the wind comes from, and the arrow points where it blows. */
export function WindReading({wind, variant = 'small'}: {wind: Wind; variant?: TextVariant}): ReactElement {
  const units = useUnits();
  const {windMs, windDeg} = wind;
  if (windMs === null) {
    return <Text variant={variant}>{MISSING_VALUE}</Text>;
  }
  return (
    <HStack wrap style={{columnGap: SPACING.xs, flexShrink: 1}}>
      {windDeg !== null && (
        <HStack style={{gap: 2}}>
          <View testID="wind-arrow" style={{transform: [{rotate: `${windDeg}deg`}]}}>
            <Icon name="arrow-down" size={TEXT_STYLES[variant].fontSize + 2} />
          </View>
          <Text variant={variant} isSecondary>
            {getCompassPoint(windDeg)}
          </Text>
        </HStack>
      )}
      <Text variant={variant}>{formatWindSpeed(windMs, units)}</Text>
    </HStack>
  );
}
