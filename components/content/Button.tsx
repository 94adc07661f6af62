import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {Icon, type IconName} from 'components/core/Icon';
import {Touchable, type TouchableProps} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {RADIUS, SPACING, useColors, type ColorPair, type Colors} from 'theme';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'style' | 'aria-label' | 'accessibilityHint'
> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

function getButtonColors(variant: ButtonVariant, colors: Colors): ColorPair & {border: string} {
  switch (variant) {
    case 'primary':
      return {background: colors.primary, foreground: colors.onPrimary, border: 'transparent'};
    case 'secondary':
      return {background: colors.card, foreground: colors.primary, border: colors.primary};
    case 'plain':
      return {background: 'transparent', foreground: colors.primary, border: 'transparent'};
    case 'destructive':
      return {background: colors.card, foreground: colors.error, border: colors.error};
  }
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {background, foreground, border} = getButtonColors(variant, colors);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.button, {backgroundColor: background, borderColor: border}, style]}
      pressedStyle={variant === 'primary' ? {backgroundColor: colors.primaryPressed} : undefined}
      {...props}>
      {isBusy ? <ActivityIndicator color={foreground} /> : icon && <Icon name={icon} color={foreground} />}
      <Text variant="bodyBold" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
