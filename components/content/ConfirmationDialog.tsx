import type {ReactElement} from 'react';
import {Modal, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {FIXED_COLORS, SPACING} from 'theme';
import {Button} from './Button';
import {Card} from './Card';
import {Notice} from './Notice';

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True while the confirmed action runs. */
  isBusy?: boolean;
  /** Why the confirmed action failed. A toast would be hidden behind the modal. */
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Android's back button cancels. */
export function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const {
    isVisible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isBusy,
    errorMessage,
    onConfirm,
    onCancel,
  } = props;
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}>
      <ScrollView
        bounces={false}
        style={styles.scrim}
        contentContainerStyle={[styles.container, {paddingVertical: Math.max(insets.top, insets.bottom, SPACING.xl)}]}>
        <Card style={styles.dialog} onAccessibilityEscape={onCancel}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text isSecondary>{message}</Text>
          {errorMessage !== undefined && <Notice tone="error" title={errorMessage} />}
          <VStack gap="xs" style={styles.buttons}>
            <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
            <Button variant="plain" label={cancelLabel} disabled={isBusy} onPress={onCancel} />
          </VStack>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: FIXED_COLORS.scrim},
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl},
  dialog: {width: '100%', maxWidth: 400, padding: SPACING.xs},
  buttons: {marginTop: SPACING.sm},
});
