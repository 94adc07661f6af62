import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useCallback, type ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {RootScreenProps, TabParamList} from 'routes';
import {Icon} from 'components/core/Icon';
import {useNotificationTap} from 'hooks/useNotificationTap';
import {useOrientation} from 'hooks/useOrientation';
import {useColors} from 'theme';
import {AlertsScreen} from '../AlertsScreen';
import {HailOutlookScreen} from '../HailOutlookScreen';
import {HomeScreen} from '../HomeScreen';
import {RadarScreen} from '../RadarScreen';
import {SettingsScreen} from '../SettingsScreen';
import {HEADER_TITLE_STYLE} from './useNavigationTheme';

const Tab = createBottomTabNavigator<TabParamList>();

// The default heights clip a 12-point label in portrait, and are under the minimum target size in landscape.
const TAB_BAR_HEIGHT_BY_ORIENTATION = {portrait: 56, landscape: 46};
const ICON_BY_TAB = {Home: 'home', Alerts: 'warning', Radar: 'radio', Outlook: 'map', Settings: 'settings'} as const;

export function TabNavigator({navigation}: RootScreenProps<'Tabs'>): ReactElement {
  const colors = useColors();
  const tabBarHeight = TAB_BAR_HEIGHT_BY_ORIENTATION[useOrientation()] + useSafeAreaInsets().bottom;
  const openAlert = useCallback((alertId: string) => navigation.navigate('AlertDetail', {alertId}), [navigation]);
  useNotificationTap(openAlert);

  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerTitleStyle: HEADER_TITLE_STYLE,
        tabBarStyle: {height: tabBarHeight},
        tabBarAllowFontScaling: false,
        tabBarLabel: route.name,
        tabBarLabelStyle: {fontSize: 12},
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarIcon: ({focused, color, size}) => {
          const icon = ICON_BY_TAB[route.name];
          return <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />;
        },
      })}>
      <Tab.Screen name="Home" component={HomeScreen} options={{title: 'Hail Alert'}} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Radar" component={RadarScreen} />
      <Tab.Screen name="Outlook" component={HailOutlookScreen} options={{title: 'Hail Outlook'}} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
