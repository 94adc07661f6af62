import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {RADAR_COLORS} from '@hail/common/schemas/radar';
import {HStack, VStack} from 'components/core/Stack';
import {MapOverlay, MapOverlayText} from 'components/map/MapOverlay';
import {FIXED_COLORS, RADIUS, SPACING} from 'theme';
import type {RadarArea} from './radarAreas';

/** The bands start at 10, 30, 40 and 55 dBZ. */
const INTENSITY_BANDS = [
  {label: 'Light rain', colorNames: 'blue to light green', colors: RADAR_COLORS.slice(0, 4)},
  {label: 'Moderate', colorNames: 'dark green', colors: RADAR_COLORS.slice(4, 6)},
  {label: 'Heavy', colorNames: 'yellow to red', colors: RADAR_COLORS.slice(6, 9)},
  {
    label: 'Hail possible',
    colorNames: 'dark red, white or purple',
    colors: RADAR_COLORS.slice(9),
  },
];

/** Explains the radar's colors and each kind of area among `areas`. */
export const RadarLegend = memo(function RadarLegend({areas}: {areas: RadarArea[]}): ReactElement {
  const areasByLabel = new Map(areas.map(area => [area.label, area]));
  return (
    <MapOverlay style={styles.legend}>
      <VStack flex={1} gap="xs">
        <HStack wrap gap="xs">
          {INTENSITY_BANDS.map(({label, colorNames, colors}) => (
            <VStack key={label} accessible aria-label={`${label}: ${colorNames}`} style={styles.band}>
              <HStack style={styles.colorBar}>
                {colors.map(color => (
                  <View key={color} style={[styles.swatch, {backgroundColor: color}]} />
                ))}
              </HStack>
              <MapOverlayText variant="caption" align="center">
                {label}
              </MapOverlayText>
            </VStack>
          ))}
        </HStack>
        {areas.length > 0 && (
          <HStack wrap justify="center" style={styles.areaEntries}>
            {[...areasByLabel.values()].map(area => (
              <AreaEntry key={area.label} area={area} />
            ))}
          </HStack>
        )}
      </VStack>
    </MapOverlay>
  );
});

function AreaEntry({area: {label, color, isDashed}}: {area: RadarArea}): ReactElement {
  const endpoints = {x1: 3, y1: 3, x2: 21, y2: 3};
  return (
    <HStack gap="xs" style={styles.areaEntry}>
      <Svg width={24} height={6}>
        <Line {...endpoints} stroke={FIXED_COLORS.onMapOverlay} strokeWidth={6} strokeLinecap="round" />
        <Line {...endpoints} stroke={color} strokeWidth={3} strokeDasharray={isDashed ? '4 3' : undefined} />
      </Svg>
      <MapOverlayText variant="caption">{label}</MapOverlayText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexGrow: 1,
    flexBasis: 270,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  band: {flexGrow: 1, gap: 2},
  colorBar: {borderRadius: RADIUS.pill, overflow: 'hidden'},
  swatch: {flex: 1, height: 8},
  areaEntries: {columnGap: SPACING.md},
  areaEntry: {flexShrink: 1},
});
