import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderShownContext} from '@react-navigation/elements';
import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets, type EdgeInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH, SPACING} from 'theme';

/** Returns the safe area insets that neither the screen's header nor the tab bar already covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {...insets, top: hasHeader ? 0 : insets.top, bottom: hasTabBar ? 0 : insets.bottom};
}

type Padding = Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number>;

/** Returns the padding that centres scrolling content inside the safe area, for a `contentContainerStyle`. */
export function useContentPadding(): Padding {
  const insets = useScreenInsets();
  const margin = (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;
  return {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
    paddingLeft: Math.max(margin, insets.left + SPACING.lg),
    paddingRight: Math.max(margin, insets.right + SPACING.lg),
  };
}
