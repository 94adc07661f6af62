import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';

import {HAIL_THRESHOLD_BY_SENSITIVITY} from '@hail/common/schemas/preferences';
import {HStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useAlertPreference} from 'hooks/useAlertPreference';
import {RADIUS, SPACING, useColors} from 'theme';
import {MISSING_VALUE} from './measurementText';

type Level = 'zero' | 'low' | 'possible' | 'imminent';

const HAILSTONE_CENTERS_BY_LEVEL: Record<Level, number[]> = {
  zero: [],
  low: [8],
  possible: [5, 11],
  imminent: [3, 8, 13],
};

function getLevel(percent: number, imminentPercent: number, threshold: number): Level {
  if (percent === 0) {
    return 'zero';
  }
  if (percent < threshold) {
    return 'low';
  }
  return imminentPercent < threshold ? 'possible' : 'imminent';
}

function HailIcon({level, color}: {level: Level; color: string}): ReactElement {
  return (
    <Svg width={16} height={16} viewBox="0 0 16 16" fill={color}>
      <Circle cx={7.5} cy={4.5} r={4} />
      <Rect x={0.5} y={4} width={15} height={6} rx={3} />
      {HAILSTONE_CENTERS_BY_LEVEL[level].map(centerX => (
        <Circle key={centerX} cx={centerX} cy={13.5} r={1.8} />
      ))}
    </Svg>
  );
}

interface HailChanceProps {
  percent: number | null;
  /** The probability for the part of the row that lies in the Imminent window. */
  imminentPercent: number;
  /** Adds the asterisk of the table's footnote. */
  isAnySevere?: boolean;
}

/** A hail probability, in the colors of the risk badge once it reaches the user's sensitivity threshold. */
export function HailChance({percent, imminentPercent, isAnySevere = false}: HailChanceProps): ReactElement {
  const colors = useColors();
  const threshold = useAlertPreference(({hailSensitivity}) => HAIL_THRESHOLD_BY_SENSITIVITY[hailSensitivity]);
  if (percent === null) {
    return (
      <Text variant="small" style={styles.pill}>
        {MISSING_VALUE}
      </Text>
    );
  }
  const level = getLevel(percent, imminentPercent, threshold);
  const {background, foreground} = {
    zero: {background: colors.card, foreground: colors.secondaryText},
    low: colors.tone.warning,
    possible: colors.hailRisk.possible,
    imminent: colors.hailRisk.imminent,
  }[level];
  return (
    <HStack testID={`${level}-hail-chance`} style={[styles.pill, {backgroundColor: background}]}>
      <HailIcon level={level} color={level === 'zero' ? colors.border : foreground} />
      <Text variant={level === 'zero' ? 'small' : 'smallBold'} color={foreground}>
        {`${percent}%${isAnySevere ? '*' : ''}`}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  pill: {gap: 3, borderRadius: RADIUS.control, paddingHorizontal: SPACING.xs, paddingVertical: 2},
});
