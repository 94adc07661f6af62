import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {MAX_LOCATION_COUNT} from '@hail/common/limits';
import {Icon, type IconName} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {FIXED_COLORS, RADIUS, SPACING} from 'theme';

const BENEFITS: {icon: IconName; text: string}[] = [
  {icon: 'timer-outline', text: 'Early hail alerts with time and size'},
  {icon: 'warning-outline', text: 'Over 100 official alert types'},
  {icon: 'location-outline', text: `${MAX_LOCATION_COUNT} locations, watched day and night`},
  {icon: 'radio-outline', text: 'Animated radar and 7-day forecasts'},
];

export function BenefitList(): ReactElement {
  return (
    <VStack gap="md" style={styles.panel}>
      <Text variant="heading" role="heading" color={FIXED_COLORS.onNavy}>
        Stay ahead of the storm
      </Text>
      {BENEFITS.map(({icon, text}) => (
        <HStack key={icon} gap="md">
          <Icon name={icon} color={FIXED_COLORS.secondaryOnNavy} />
          <Text variant="small" color={FIXED_COLORS.onNavy}>
            {text}
          </Text>
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  panel: {backgroundColor: FIXED_COLORS.navy, borderRadius: RADIUS.card, padding: SPACING.lg},
});
