// Each weight is imported by subpath: the package's index would bundle all ten font files.
import {Lato_400Regular} from '@expo-google-fonts/lato/400Regular';
import {Lato_700Bold} from '@expo-google-fonts/lato/700Bold';
import {Lato_900Black} from '@expo-google-fonts/lato/900Black';
import type {TextStyle} from 'react-native';

export const FONT_SOURCES = {Lato_400Regular, Lato_700Bold, Lato_900Black};
export const FONTS = {regular: 'Lato_400Regular', bold: 'Lato_700Bold', black: 'Lato_900Black'} as const;

export const TEXT_STYLES = {
  display: {fontFamily: FONTS.black, fontSize: 32, lineHeight: 38},
  title: {fontFamily: FONTS.black, fontSize: 28, lineHeight: 34},
  heading: {fontFamily: FONTS.black, fontSize: 20, lineHeight: 26},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23},
  bodyBold: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23},
  small: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  smallBold: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20},
  overline: {fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.6, textTransform: 'uppercase'},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
