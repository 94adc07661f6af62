import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Svg, {Circle, Ellipse} from 'react-native-svg';

import {APP_NAME} from '@hail/common/appIdentity';
import {Cloud, CoveredCar, Hailstone} from 'components/content/illustrations/shapes';
import {Text} from 'components/text/Text';
import {FIXED_COLORS, ILLUSTRATION_COLORS, SPACING} from 'theme';

const {deepBlue, skyBlue, white} = ILLUSTRATION_COLORS;
const RADAR_RING_RADII = [70, 110, 150];
const HAILSTONES = [
  {x: 92, y: 150, scale: 1},
  {x: 136, y: 158, scale: 1.3},
  {x: 180, y: 150, scale: 1},
  {x: 222, y: 160, scale: 1.3},
  {x: 62, y: 194, scale: 1.3},
  {x: 250, y: 202, scale: 1},
  {x: 274, y: 134, scale: 0.8},
];

/** The app's name above a drawing of hail that falls on a covered car. */
export function WelcomeHero({style}: Pick<ViewProps, 'style'>): ReactElement {
  return (
    <SafeAreaView edges={['left']} style={[styles.hero, style]}>
      <Text variant="heading" role="heading" align="center" color={FIXED_COLORS.onNavy} style={styles.name}>
        {APP_NAME}
      </Text>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 320 300" style={StyleSheet.absoluteFill}>
          {RADAR_RING_RADII.map(radius => (
            <Circle key={radius} cx={160} cy={150} r={radius} fill={skyBlue} opacity={0.06} />
          ))}
          <Cloud x={14} y={56} scale={0.75} fill={deepBlue} />
          <Cloud x={200} y={42} scale={0.9} fill={deepBlue} />
          <Cloud x={73} y={22} scale={1.45} fill={white} />
          {HAILSTONES.map(hailstone => (
            <Hailstone key={hailstone.x} {...hailstone} />
          ))}
          <Ellipse cx={160} cy={262} rx={112} ry={7} fill={deepBlue} />
          <CoveredCar x={72} y={192} scale={1.1} />
        </Svg>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  hero: {backgroundColor: FIXED_COLORS.navy},
  name: {marginTop: SPACING.lg, marginHorizontal: SPACING.lg},
  drawing: {flexGrow: 1, minHeight: 110, margin: SPACING.md},
});
