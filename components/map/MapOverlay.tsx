import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {Icon, type IconName} from 'components/core/Icon';
import {HStack, type StackProps} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text, type TextProps} from 'components/text/Text';
import {FIXED_COLORS, MIN_TARGET_SIZE, SPACING} from 'theme';

/** Above this multiple of the system's text size, the overlays would leave no map visible on a small phone. */
export const MAX_OVERLAY_FONT_SCALE = 1.4;

/** A translucent dark pill over a map. */
export function MapOverlay({style, ...props}: StackProps): ReactElement {
  return <HStack style={[styles.overlay, style]} {...props} />;
}

export function MapOverlayText(props: TextProps): ReactElement {
  return (
    <Text
      variant="smallBold"
      color={FIXED_COLORS.onMapOverlay}
      maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
      {...props}
    />
  );
}

interface MapOverlayButtonProps {
  icon: IconName;
  label: string;
  /** Otherwise only screen readers get `label`. */
  isLabelVisible?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function MapOverlayButton({icon, label, isLabelVisible, isBusy, onPress}: MapOverlayButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} style={[styles.overlay, styles.button]} onPress={onPress}>
      {isBusy ? (
        <ActivityIndicator color={FIXED_COLORS.onMapOverlay} />
      ) : (
        <Icon name={icon} color={FIXED_COLORS.onMapOverlay} />
      )}
      {isLabelVisible && <MapOverlayText>{label}</MapOverlayText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: {borderRadius: MIN_TARGET_SIZE / 2, backgroundColor: FIXED_COLORS.mapOverlay},
  button: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md},
});
