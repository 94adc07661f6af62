export {FIXED_COLORS, ILLUSTRATION_COLORS, type ColorPair, type Colors, type Tone} from './colors';
export * from './dimensions';
export * from './typography';
export {useColors} from './useColors';
