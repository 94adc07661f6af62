import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import type {RootStackParamList} from 'routes';
import {useAccessLevel} from 'hooks/useAccessLevel';
import {useUser} from 'hooks/useUser';
import {AlertDetailScreen} from '../AlertDetailScreen';
import {AlertSettingsScreen} from '../AlertSettingsScreen';
import {HailOutlookScreen} from '../HailOutlookScreen';
import {LocationDetailScreen} from '../LocationDetailScreen';
import {LocationEditorScreen} from '../LocationEditorScreen';
import {OwnerVerificationScreen} from '../OwnerVerificationScreen';
import {PaywallScreen} from '../PaywallScreen';
import {SignInScreen} from '../SignInScreen';
import {WelcomeScreen} from '../WelcomeScreen';
import {TabNavigator} from './TabNavigator';
import {HEADER_TITLE_STYLE, useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Registers only the screens of the current access level. When the level changes, its first screen opens. */
export function RootNavigator({onReady}: {onReady: () => void}): ReactElement {
  const accessLevel = useAccessLevel();
  const entitlement = useUser()?.entitlement;
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      <Stack.Navigator
        screenOptions={{
          headerTitleStyle: HEADER_TITLE_STYLE,
          headerBackButtonDisplayMode: 'minimal',
          animation: isMotionReduced ? 'fade' : 'default',
        }}>
        {accessLevel === 'signedOut' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} options={{headerShown: false}} />
            <Stack.Screen name="SignIn" component={SignInScreen} options={{title: 'Sign In'}} />
          </>
        )}
        {accessLevel === 'signedIn' && (
          <Stack.Screen name="Paywall" component={PaywallScreen} options={{title: 'Choose a Plan'}} />
        )}
        {accessLevel === 'entitled' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{title: 'Hail Alert', headerShown: false}} />
            <Stack.Screen name="LocationDetail" component={LocationDetailScreen} options={{title: 'Location'}} />
            <Stack.Screen
              name="LocationEditor"
              component={LocationEditorScreen}
              options={({route}) => ({title: route.params ? 'Edit Location' : 'Add Location'})}
            />
            <Stack.Screen name="AlertDetail" component={AlertDetailScreen} options={{title: 'Alert'}} />
            <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} options={{title: 'Alert Settings'}} />
          </>
        )}
        {/* Each of these belongs to two levels. The key closes it at sign-in or a change of entitlement. */}
        <Stack.Group navigationKey={entitlement ?? accessLevel}>
          {accessLevel !== 'entitled' && (
            <Stack.Screen name="HailOutlook" component={HailOutlookScreen} options={{title: 'Hail Outlook'}} />
          )}
          {accessLevel !== 'signedOut' && (
            <Stack.Screen
              name="OwnerVerification"
              component={OwnerVerificationScreen}
              options={{title: 'Owner Verification'}}
            />
          )}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
