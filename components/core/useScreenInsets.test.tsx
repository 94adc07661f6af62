import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderShownContext} from '@react-navigation/elements';
import {renderHook} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {useScreenInsets} from './useScreenInsets';

const DEVICE_INSETS = {top: 47, bottom: 34, left: 10, right: 20};

function getScreenInsets({hasHeader = false, tabBarHeight}) {
  const wrapper = ({children}) => (
    <SafeAreaInsetsContext value={DEVICE_INSETS}>
      <HeaderShownContext value={hasHeader}>
        <BottomTabBarHeightContext value={tabBarHeight}>{children}</BottomTabBarHeightContext>
      </HeaderShownContext>
    </SafeAreaInsetsContext>
  );
  return renderHook(useScreenInsets, {wrapper}).result.current;
}

test('omits only the top inset under a header', () => {
  expect(getScreenInsets({hasHeader: true})).toEqual({...DEVICE_INSETS, top: 0});
});

test('omits only the bottom inset above the tab bar', () => {
  expect(getScreenInsets({tabBarHeight: 83})).toEqual({...DEVICE_INSETS, bottom: 0});
});
