import type {Severity} from '@hail/common/schemas/alerts';
import type {HailRisk} from '@hail/common/schemas/hail';

/** A fill and the colour of the text and icons on it. */
export interface ColorPair {
  background: string;
  foreground: string;
}

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export interface Colors {
  background: string;
  card: string;
  text: string;
  secondaryText: string;
  placeholderText: string;
  border: string;
  /** The outline of an input and the track of a switch that is off; 3:1 against `card`. */
  control: string;
  primary: string;
  primaryPressed: string;
  onPrimary: string;
  error: string;
  tone: Record<Tone, ColorPair>;
  /** `unknown` is for stale, offline and not yet monitored data. */
  hailRisk: Record<HailRisk | 'unknown', ColorPair>;
  severity: Record<Severity, ColorPair>;
}

/** Colours that are the same in the light and the dark theme. */
export const FIXED_COLORS = {
  navy: '#152E57',
  onNavy: '#FFFFFF',
  secondaryOnNavy: '#C9DBF5',
  mapOverlay: 'rgba(13, 21, 34, 0.82)',
  onMapOverlay: '#FFFFFF',
  scrim: 'rgba(5, 10, 20, 0.6)',
  switchThumb: '#FFFFFF',
} as const;

export const ILLUSTRATION_COLORS = {
  navy: '#0A1730',
  deepBlue: '#2F5A9E',
  blue: '#1C7FEA',
  skyBlue: '#69B1FF',
  paleBlue: '#B3D4FB',
  white: '#FFFFFF',
} as const;

const MAGENTA: ColorPair = {background: '#9E1068', foreground: '#FFFFFF'};
const RED: ColorPair = {background: '#CF1322', foreground: '#FFFFFF'};
const AMBER: ColorPair = {background: '#FAAD14', foreground: '#262626'};
const SLATE: ColorPair = {background: '#667085', foreground: '#FFFFFF'};
const SEVERITY_COLORS = {Extreme: MAGENTA, Severe: RED, Moderate: AMBER, Minor: SLATE, Unknown: SLATE};

const LIGHT_TONES: Colors['tone'] = {
  info: {background: '#E3F0FF', foreground: '#0B4A99'},
  success: {background: '#DFF3E3', foreground: '#17602B'},
  warning: {background: '#FFF3D1', foreground: '#6B4400'},
  error: {background: '#FFE7E5', foreground: '#A3101C'},
  neutral: {background: '#E6E9F0', foreground: '#3F4654'},
};

const DARK_TONES: Colors['tone'] = {
  info: {background: '#15325B', foreground: '#BAD9FF'},
  success: {background: '#163B26', foreground: '#B5EBC3'},
  warning: {background: '#43320C', foreground: '#FFDF8F'},
  error: {background: '#4B1A20', foreground: '#FFC2BD'},
  neutral: {background: '#27344D', foreground: '#D5DBE6'},
};

export const LIGHT_COLORS: Colors = {
  background: '#F6F8FC',
  card: '#FFFFFF',
  text: '#262626',
  secondaryText: '#4D4D4D',
  placeholderText: '#6B7280',
  border: '#D6D3D1',
  control: '#858C99',
  primary: '#096DD9',
  primaryPressed: '#0050B3',
  onPrimary: '#FFFFFF',
  error: '#CF1322',
  tone: LIGHT_TONES,
  hailRisk: {imminent: RED, possible: AMBER, none: LIGHT_TONES.success, unknown: LIGHT_TONES.neutral},
  severity: SEVERITY_COLORS,
};

export const DARK_COLORS: Colors = {
  background: '#0D1522',
  card: '#18233A',
  text: '#F2F4F8',
  secondaryText: '#B9C2D0',
  placeholderText: '#94A0B4',
  border: '#34425C',
  control: '#6B7A96',
  primary: '#69B1FF',
  primaryPressed: '#91CAFF',
  onPrimary: '#0D1522',
  error: '#FF8F87',
  tone: DARK_TONES,
  hailRisk: {imminent: RED, possible: AMBER, none: DARK_TONES.success, unknown: DARK_TONES.neutral},
  severity: SEVERITY_COLORS,
};
