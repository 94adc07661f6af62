import type {ReactElement} from 'react';
import {Circle, G, Line, Path, Rect} from 'react-native-svg';

import {ILLUSTRATION_COLORS} from 'theme';

const {navy, deepBlue, blue, skyBlue, white} = ILLUSTRATION_COLORS;

/** The position of a shape's top left corner, and its scale. */
interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
}

function formatTransform({x, y, scale = 1}: ShapeProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** 120 by 66 at scale 1. */
export function Cloud({fill, ...position}: ShapeProps & {fill: string}): ReactElement {
  return (
    <G transform={formatTransform(position)} fill={fill}>
      <Rect y={28} width={120} height={38} rx={19} />
      <Circle cx={50} cy={29} r={29} />
      <Circle cx={84} cy={34} r={20} />
    </G>
  );
}

/** Centred on `x`, `y`, with a trail toward the upper right. */
export function Hailstone(position: ShapeProps): ReactElement {
  return (
    <G transform={formatTransform(position)} stroke={skyBlue}>
      <Line x1={3.6} y1={-9} x2={7.6} y2={-19} strokeWidth={2.5} strokeLinecap="round" />
      <Circle r={5} fill={white} strokeWidth={1.5} />
    </G>
  );
}

/** A car under a quilted cover; 160 by 64 at scale 1. */
export function CoveredCar(position: ShapeProps): ReactElement {
  return (
    <G transform={formatTransform(position)}>
      {[36, 124].map(wheelX => (
        <Circle key={wheelX} cx={wheelX} cy={51} r={9} fill={white} stroke={navy} strokeWidth={8} />
      ))}
      <Path
        d="M5 48Q0 48 0 42V33Q0 24 11 22L24 20Q38 0 56 0H86Q100 0 118 19L145 24Q160 27 160 38V42Q160 48 155 48Z"
        fill={blue}
      />
      <Path
        d="M30 19Q26 32 27 44M57 5Q52 24 53 44M84 5Q88 24 87 44M113 20Q118 32 117 44M140 28Q143 36 142 44"
        fill="none"
        stroke={skyBlue}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect x={-2} y={43} width={164} height={7} rx={3.5} fill={skyBlue} />
    </G>
  );
}

/** 48 by 66 at scale 1. */
export function MapPin(position: ShapeProps): ReactElement {
  return (
    <G transform={formatTransform(position)}>
      <Path d="M24 66C10 48 0 38 0 24A24 24 0 0 1 48 24C48 38 38 48 24 66Z" fill={deepBlue} />
      <Circle cx={24} cy={24} r={10} fill={white} />
    </G>
  );
}
