import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from 'components/core/Icon';
import {HStack, VStack} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {useAnnouncement} from 'components/core/useAnnouncement';
import {Text} from 'components/text/Text';
import {RADIUS, SPACING, useColors, type Tone} from 'theme';
import {IconButton} from './IconButton';

const ICON_BY_TONE: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  neutral: 'time-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole notice a button. */
  onPress?: () => void;
  /** Adds a close button. */
  onDismiss?: () => void;
}

/** An inline banner. Screen readers announce it on appearance when `tone` is `error`. */
export function Notice({tone, title, message, icon, onPress, onDismiss}: NoticeProps): ReactElement {
  const {background, foreground} = useColors().tone[tone];
  const label = message ? `${title}. ${message}` : title;
  useAnnouncement(tone === 'error' ? label : undefined);

  const content = (
    <HStack gap="md" style={styles.content}>
      <Icon name={icon ?? ICON_BY_TONE[tone]} color={foreground} />
      <VStack flex={1}>
        <Text variant="smallBold" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" color={foreground}>
            {message}
          </Text>
        )}
      </VStack>
      {onPress && <Icon name="chevron-forward" color={foreground} />}
    </HStack>
  );

  return (
    <HStack style={[styles.notice, {backgroundColor: background}]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} role={tone === 'error' ? 'alert' : undefined} style={styles.body}>
          {content}
        </View>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" size={20} color={foreground} onPress={onDismiss} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: RADIUS.card},
  body: {flex: 1},
  content: {padding: SPACING.md},
});
