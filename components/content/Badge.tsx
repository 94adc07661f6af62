import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {RADIUS, SPACING, type ColorPair} from 'theme';

interface BadgeProps {
  label: string;
  colors: ColorPair;
  icon?: IconName;
}

export function Badge({label, colors, icon}: BadgeProps): ReactElement {
  return (
    <HStack gap="xs" style={[styles.badge, {backgroundColor: colors.background}]}>
      {icon && <Icon name={icon} size={16} color={colors.foreground} />}
      <Text variant="smallBold" color={colors.foreground}>
        {label}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
