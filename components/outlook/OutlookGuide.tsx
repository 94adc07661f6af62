import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatHailSize, formatOutlookRadius} from '@hail/common/hailText';
import {formatHailDiameter} from '@hail/common/units';
import {Card} from 'components/content/Card';
import {HStack, VStack} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useUnits} from 'hooks/useUnits';
import {SPACING} from 'theme';

/** The probability areas of SPC's hail outlook image, in its colors. */
const PROBABILITY_BANDS = [
  {percent: 5, colorName: 'brown', fill: '#C5A392', stroke: '#8B4726'},
  {percent: 15, colorName: 'yellow', fill: '#FFEB7F', stroke: '#FF9600'},
  {percent: 30, colorName: 'red', fill: '#FF7F7F', stroke: '#FF0000'},
  {percent: 45, colorName: 'pink', fill: '#FF7FFF', stroke: '#FF00FF'},
  {percent: 60, colorName: 'purple', fill: '#C895F6', stroke: '#912CEE'},
];

export function OutlookGuide(): ReactElement {
  const units = useUnits();
  const distance = formatOutlookRadius(units);
  return (
    <Card>
      <Text variant="bodyBold" role="heading">
        How to read it
      </Text>
      <Text>
        Colors show the chance of large hail ({formatHailDiameter(1, units)} or more) within {distance} of any spot.
      </Text>
      <HStack wrap gap="xs" style={styles.bands}>
        {PROBABILITY_BANDS.map(({percent, colorName, fill, stroke}) => (
          <VStack key={percent} accessible aria-label={`${percent}%: ${colorName}`} gap="xs" style={styles.band}>
            <View style={[styles.swatch, {backgroundColor: fill, borderColor: stroke}]} />
            <Text variant="smallBold" align="center">
              {percent}%
            </Text>
          </VStack>
        ))}
      </HStack>
      <Text variant="small" isSecondary>
        Black stripes mark where hail could be larger than {formatHailSize(2, units)}. With no color, the chance is
        under 5%. The map doesn’t cover Alaska, Hawaii or the territories.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bands: {marginVertical: SPACING.xs},
  band: {flexGrow: 1, minWidth: 40},
  swatch: {height: 16, borderRadius: 4, borderWidth: 1.5},
});
