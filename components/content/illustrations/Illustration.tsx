import type {ReactElement} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {ILLUSTRATION_COLORS, useColors} from 'theme';
import {Cloud, CoveredCar, MapPin} from './shapes';

const {deepBlue, blue, skyBlue, paleBlue, white} = ILLUSTRATION_COLORS;
const WIDTH = 240;
const HEIGHT = 180;

const DRAWINGS = {
  location: (
    <>
      <Cloud x={14} y={44} scale={0.55} fill={paleBlue} />
      <Cloud x={166} y={26} scale={0.48} fill={skyBlue} />
      <MapPin x={96} y={22} />
      <CoveredCar x={56} y={100} scale={0.8} />
    </>
  ),
  clearSky: (
    <>
      <Circle cx={142} cy={72} r={27} fill={blue} />
      <Path d="M142 33V23M170 44L177 37M181 72H191M114 44L107 37M170 100L177 107" stroke={blue} strokeWidth={6} />
      <Cloud x={42} y={72} fill={paleBlue} />
    </>
  ),
  offline: (
    <>
      <Cloud x={146} y={34} scale={0.6} fill={paleBlue} />
      <Cloud x={42} y={44} scale={1.3} fill={deepBlue} />
      <Path d="M91 91Q116 69 141 91M102 103Q116 91 130 103" stroke={skyBlue} strokeWidth={6} />
      <Circle cx={116} cy={114} r={4.5} fill={skyBlue} />
      <Path d="M95 70L138 118" stroke={white} strokeWidth={5} />
    </>
  ),
  error: (
    <>
      <Cloud x={20} y={36} scale={0.6} fill={paleBlue} />
      <Cloud x={46} y={44} scale={1.3} fill={deepBlue} />
      <Path d="M118 72V98" stroke={white} strokeWidth={9} />
      <Circle cx={118} cy={114} r={5.5} fill={white} />
    </>
  ),
  search: (
    <>
      <Cloud x={36} y={42} scale={1.15} fill={paleBlue} />
      <Path d="M164 122L186 144" stroke={deepBlue} strokeWidth={12} />
      <Circle cx={142} cy={100} r={29} fill={white} stroke={deepBlue} strokeWidth={9} />
      <Path d="M126 98Q128 86 140 84" stroke={skyBlue} strokeWidth={4} />
    </>
  ),
  mail: (
    <>
      <Cloud x={150} y={24} scale={0.58} fill={paleBlue} />
      <Rect x={62} y={54} width={122} height={82} rx={10} fill={blue} />
      <Path d="M74 67L123 104L172 67" stroke={white} strokeWidth={6} />
      <Path d="M26 78H48M14 96H48M32 114H48" stroke={skyBlue} strokeWidth={6} />
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({name, height}: {name: IllustrationName; height: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={86} fill={colors.tone.info.background} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {DRAWINGS[name]}
      </G>
    </Svg>
  );
}
