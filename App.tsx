import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {AppErrorBoundary} from 'components/content/AppErrorBoundary';
import {ToastHost} from 'components/content/toast';
import {RootNavigator} from 'components/screens/navigation/RootNavigator';
import {AppDataProvider} from 'network/AppDataProvider';
import type {Services} from 'services/types';
import {FONT_SOURCES} from 'theme';

export function App({services}: {services: Services}): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app starts with the system font.
  const canRenderText = areFontsLoaded || fontError !== null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <AppErrorBoundary>
          <AppDataProvider services={services}>
            {canRenderText && <RootNavigator onReady={SplashScreen.hide} />}
          </AppDataProvider>
        </AppErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
