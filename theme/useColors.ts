import {useColorScheme} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

/** Returns the colours for the system's light or dark appearance. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
