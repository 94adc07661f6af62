import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'components/core/Touchable';
import {FIXED_COLORS, RADIUS, SPACING} from 'theme';
import {MapOverlay, MapOverlayText} from './MapOverlay';
import type {MapStyle} from './types';

const OPTIONS: {mapStyle: MapStyle; label: string}[] = [
  {mapStyle: 'standard', label: 'Standard'},
  {mapStyle: 'satellite', label: 'Satellite'},
  {mapStyle: 'hybrid', label: 'Hybrid'},
];

export function MapStyleToggle({
  value,
  onChange,
}: {
  value: MapStyle;
  onChange: (value: MapStyle) => void;
}): ReactElement {
  return (
    <MapOverlay role="radiogroup" aria-label="Map style" style={styles.group}>
      {OPTIONS.map(({mapStyle, label}) => (
        <Touchable
          key={mapStyle}
          role="radio"
          aria-checked={mapStyle === value}
          style={styles.option}
          onPress={() => onChange(mapStyle)}>
          <MapOverlayText
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.label, mapStyle === value && styles.selectedLabel]}>
            {label}
          </MapOverlayText>
        </Touchable>
      ))}
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  group: {flexShrink: 1, paddingHorizontal: SPACING.xs},
  option: {flexShrink: 1},
  label: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill, overflow: 'hidden'},
  selectedLabel: {backgroundColor: FIXED_COLORS.onMapOverlay, color: FIXED_COLORS.navy},
});
