import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';

import {SECOND_MS} from '@hail/common/durations';
import {Icon} from 'components/core/Icon';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {RADIUS, SPACING, useColors} from 'theme';

/** Displays `message` for a few seconds and has the screen reader speak it. */
export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({type, text1}: ToastConfigParams<unknown>): ReactElement {
  const colors = useColors();
  return (
    <HStack gap="md" style={[styles.toast, {backgroundColor: colors.text}]}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color={colors.card} />
      <Text variant="smallBold" color={colors.card}>
        {text1}
      </Text>
    </HStack>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastContent {...params} />,
  error: params => <ToastContent {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} visibilityTime={5 * SECOND_MS} />;
}

const styles = StyleSheet.create({
  toast: {width: '92%', maxWidth: 420, padding: SPACING.lg, borderRadius: RADIUS.card},
});
