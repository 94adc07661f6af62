import {memo, useId, type ReactElement} from 'react';
import {Circle, Defs, G, Path, Pattern, Rect} from 'react-native-svg';

import type {MapStyle} from 'components/map/types';
import {buildOutlinePath, COUNTY_OUTLINES, FOREIGN_OUTLINES, STATE_OUTLINES} from './outlines';
import {getZoom, type Viewport} from './viewport';

const MIN_COUNTY_ZOOM = 5;
const PATTERN_SIZE = 120;
const COLORS_BY_STYLE = {
  standard: {water: '#B5D5EE', stateBorder: '#8E8CA3', countyBorder: '#DAD5C8'},
  satellite: {water: '#0B2238', stateBorder: 'none', countyBorder: 'none'},
  hybrid: {water: '#0B2238', stateBorder: '#FFFFFF', countyBorder: '#FFFFFF40'},
};

/** Water, land and borders. A pattern of farm fields replaces satellite imagery. */
export const BaseMap = memo(function BaseMap({
  viewport,
  mapStyle,
}: {
  viewport: Viewport;
  mapStyle: MapStyle;
}): ReactElement {
  const patternId = useId();
  const colors = COLORS_BY_STYLE[mapStyle];
  const statePath = buildOutlinePath(viewport, STATE_OUTLINES);
  const landFill = mapStyle === 'standard' ? '#F3F0E7' : `url(#${patternId})`;

  return (
    <G>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={-viewport.left % PATTERN_SIZE}
          y={-viewport.top % PATTERN_SIZE}
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}>
          <Rect width={PATTERN_SIZE} height={PATTERN_SIZE} fill="#3E5133" />
          <Path d="M0 0h45v30H0zM75 45h45v30H75zM30 90h30v30H30z" fill="#4C5638" />
          <Path d="M45 15h30v45H45zM0 60h30v45H0zM90 90h30v30H90z" fill="#37492E" />
          <Circle cx={98} cy={22} r={14} fill="#435B35" />
          <Circle cx={60} cy={75} r={13} fill="#555A3D" />
        </Pattern>
      </Defs>
      <Rect width={viewport.width} height={viewport.height} fill={colors.water} />
      <Path d={buildOutlinePath(viewport, FOREIGN_OUTLINES)} fill={landFill} stroke={colors.countyBorder} />
      <Path d={statePath} fill={landFill} />
      {getZoom(viewport) >= MIN_COUNTY_ZOOM && (
        <Path d={buildOutlinePath(viewport, COUNTY_OUTLINES)} fill="none" stroke={colors.countyBorder} />
      )}
      <Path d={statePath} fill="none" stroke={colors.stateBorder} strokeLinejoin="round" />
    </G>
  );
});
