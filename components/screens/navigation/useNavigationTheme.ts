import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useColorScheme} from 'react-native';

import {FONTS, useColors} from 'theme';

// Each family holds one weight. With another `fontWeight`, Android falls back to the system font.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: {fontFamily: FONTS.regular, fontWeight: 'normal'},
  medium: {fontFamily: FONTS.bold, fontWeight: 'normal'},
  bold: {fontFamily: FONTS.bold, fontWeight: 'normal'},
  heavy: {fontFamily: FONTS.black, fontWeight: 'normal'},
};

export const HEADER_TITLE_STYLE = {fontFamily: FONTS.black, fontSize: 20};

export function useNavigationTheme(): Theme {
  const dark = useColorScheme() === 'dark';
  const colors = useColors();
  return useMemo(
    () => ({dark, colors: {...colors, notification: colors.error}, fonts: NAVIGATION_FONTS}),
    [dark, colors],
  );
}
