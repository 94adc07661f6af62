import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import type {RootStackParamList, TabParamList} from 'routes';
import {renderWithData} from './renderWithData';
import type {TestPhone} from './testPhone';

type RouteName = keyof RootStackParamList | keyof TabParamList | 'Previous';

const ROUTE_NAMES: RouteName[] = [
  'Previous',
  'Welcome',
  'SignIn',
  'Paywall',
  'OwnerVerification',
  'HailOutlook',
  'Tabs',
  'Home',
  'Alerts',
  'Radar',
  'Outlook',
  'Settings',
  'LocationDetail',
  'LocationEditor',
  'AlertDetail',
  'AlertSettings',
];

const Stack = createNativeStackNavigator();

function EmptyScreen(): null {
  return null;
}

interface RenderedScreen {
  getCurrentRoute: () => Route<string> | undefined;
  navigation: ReturnType<typeof createNavigationContainerRef<ParamListBase>>;
}

/** Renders one screen above the route `Previous`, in a stack in which every other screen is empty. */
export async function renderScreen(
  phone: TestPhone,
  Screen: ComponentType,
  route: {name: RouteName; params?: object},
): Promise<RenderedScreen> {
  const navigation = createNavigationContainerRef<ParamListBase>();
  await renderWithData(
    phone,
    <GestureHandlerRootView>
      <NavigationContainer ref={navigation} initialState={{index: 1, routes: [{name: 'Previous'}, route]}}>
        <Stack.Navigator>
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} component={name === route.name ? Screen : EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  return {getCurrentRoute: () => navigation.getCurrentRoute(), navigation};
}
