import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getHailSizeName} from '@hail/common/hailText';
import type {Storm} from '@hail/common/schemas/hail';
import {MapLabel} from 'components/map/MapLabel';
import {SPACING} from 'theme';

export function StormLabel({storm: {hailProb, sizeIn}}: {storm: Storm}): ReactElement {
  const sizeName = sizeIn ? getHailSizeName(sizeIn) : undefined;
  const description = `Storm with a ${hailProb}% chance of hail`;
  return (
    <View
      accessible
      role="img"
      aria-label={sizeName ? `${description}, up to ${sizeName} size` : description}
      style={{paddingTop: SPACING.xs}}>
      <MapLabel icon="thunderstorm" text={sizeName ? `Hail ${hailProb}% · ${sizeName}` : `Hail ${hailProb}%`} />
    </View>
  );
}
