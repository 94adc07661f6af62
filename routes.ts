import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {SignInIntent} from 'stores/sessionStore';

export type TabParamList = {
  Home: undefined;
  Alerts: undefined;
  /** The map frames the alert's area or the location, if one is given. */
  Radar: {alertId?: string; locationId?: string} | undefined;
  Outlook: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: {intent: SignInIntent};
  Paywall: undefined;
  OwnerVerification: undefined;
  /** The Outlook tab's screen, for visitors. */
  HailOutlook: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LocationDetail: {locationId: string};
  /** Adds a location when there are no parameters. */
  LocationEditor: {locationId: string} | undefined;
  AlertDetail: {alertId: string};
  AlertSettings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootStackParamList>
>;

/** The type argument of `useNavigation` in a component that is not a screen. */
export type RootNavigation = RootScreenProps<keyof RootStackParamList>['navigation'];
