import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import {randomUUID} from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import {createElement} from 'react';
import {z} from 'zod';

import {App} from 'App';
import {NativeTimePicker} from 'components/form/NativeTimePicker';
import {createMapboxMap} from 'components/map/createMapboxMap';
import {loadStoreBillingModule} from 'modules/store-billing';
import {createBillingService} from 'services/billing';
import {createConnectivityService} from 'services/connectivity';
import {foreground} from 'services/foreground';
import {links} from 'services/links';
import {locale} from 'services/locale';
import {orientation} from 'services/orientation';
import {position} from 'services/position';
import {createPushService} from 'services/push';
import {secureStorage} from 'services/secureStorage';
import type {Services} from 'services/types';

const {apiUrl, mapboxToken} = z
  .object({apiUrl: z.string(), mapboxToken: z.string()})
  .parse(Constants.expoConfig?.extra);

const services: Services = {
  apiUrl,
  push: createPushService(),
  billing: createBillingService(loadStoreBillingModule()),
  storage: AsyncStorage,
  secureStorage,
  position,
  connectivity: createConnectivityService(foreground),
  foreground,
  orientation,
  links,
  locale,
  generateId: randomUUID,
  TimePicker: NativeTimePicker,
  MapView: createMapboxMap(mapboxToken),
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, {services}));
