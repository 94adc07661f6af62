import {memo, type ReactElement} from 'react';
import {Circle, G, Text} from 'react-native-svg';

import {removeOverlaps} from 'components/map/removeOverlaps';
import towns from './data/towns.json';
import {projectItems, type Viewport} from './viewport';

/** Most populous first, so that the larger of two adjacent towns gets the label. */
const TOWNS = towns.map(({name, ...position}) => ({name, position}));
const LABEL_SIZE = {width: 90, height: 40};

export const TownLabels = memo(function TownLabels({
  viewport,
  isOnImagery,
}: {
  viewport: Viewport;
  isOnImagery: boolean;
}): ReactElement {
  const [textColor, haloColor] = isOnImagery ? ['#FFFFFF', '#1A2416'] : ['#454A54', '#FFFFFF'];
  return (
    <G>
      {removeOverlaps(projectItems(viewport, TOWNS), LABEL_SIZE).map(({name, position, x, y}) => {
        const textProps = {x, y: y + 15, fontFamily: 'sans-serif', fontSize: 11, textAnchor: 'middle'} as const;
        return (
          <G key={`${position.lat},${position.lon}`} fill={textColor}>
            <Circle cx={x} cy={y} r={2.5} stroke={haloColor} />
            <Text {...textProps} stroke={haloColor} strokeWidth={2.5} strokeLinejoin="round">
              {name}
            </Text>
            <Text {...textProps}>{name}</Text>
          </G>
        );
      })}
    </G>
  );
});
