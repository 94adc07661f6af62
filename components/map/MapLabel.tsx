import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from 'components/core/Icon';
import {FIXED_COLORS, FONTS, SPACING} from 'theme';
import {MapOverlay, MapOverlayText} from './MapOverlay';

/** The one-line caption of a marker. */
export function MapLabel({text, icon}: {text: string; icon?: IconName}): ReactElement {
  return (
    <MapOverlay gap="xs" style={styles.label}>
      {icon && <Icon name={icon} size={13} color={FIXED_COLORS.onMapOverlay} />}
      <MapOverlayText variant="caption" numberOfLines={1} style={styles.text}>
        {text}
      </MapOverlayText>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: 190, paddingHorizontal: SPACING.sm, paddingVertical: 2},
  text: {fontFamily: FONTS.bold},
});
