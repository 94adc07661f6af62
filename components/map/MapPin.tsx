import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {VStack} from 'components/core/Stack';
import {ILLUSTRATION_COLORS} from 'theme';
import {MapLabel} from './MapLabel';

/** A pin whose tip is the middle of its bottom edge. Screen readers always get its `name`. */
export function MapPin({name, isNameVisible}: {name?: string; isNameVisible?: boolean}): ReactElement {
  return (
    <VStack accessible role="img" aria-label={name === undefined ? 'Pin' : `Pin for ${name}`} align="center">
      {isNameVisible && name !== undefined && <MapLabel text={name} />}
      <Svg width={28} height={36} viewBox="0 0 28 36">
        <Path
          d="M14 35C10 28 2.5 22 2.5 14a11.5 11.5 0 0 1 23 0c0 8-7.5 14-11.5 21z"
          fill={ILLUSTRATION_COLORS.blue}
          stroke={ILLUSTRATION_COLORS.white}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={14} cy={14} r={4} fill={ILLUSTRATION_COLORS.white} />
      </Svg>
    </VStack>
  );
}
