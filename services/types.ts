import type {ComponentType} from 'react';

import type {Units} from '@hail/common/schemas/accounts';
import type {PlanId, PurchaseRequest} from '@hail/common/schemas/billing';
import type {DeviceRegistration, PushData} from '@hail/common/schemas/devices';
import type {Position} from '@hail/common/schemas/primitives';
import type {MapViewProps} from 'components/map/types';

export type Unsubscribe = () => void;

export interface Observable<Value> {
  /** Calls `listener` with the current value, as soon as it is known, and with each change. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `undetermined`: the system prompt can still be shown. `denied`: a warning would be hidden or have no sound. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type PushToken = Pick<DeviceRegistration, 'platform' | 'pushToken'>;

export interface PushTap extends PushData {
  /** Equal in all reports of one tap; the system can report a tap more than once. */
  tapId: string;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt and resolves when the user has answered it. */
  requestPermission(): Promise<void>;
  /** Can stay pending for as long as the phone is offline. */
  requestToken(): Promise<PushToken>;
  /** Removes the displayed notifications, and stops new ones until the next `requestToken`. */
  unregister(): Promise<void>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports the pushes that arrive while the app is in the foreground. */
  onReceive(listener: (data: PushData) => void): Unsubscribe;
  /** Also reports the tap that launched the app. */
  onTap(listener: (tap: PushTap) => void): Unsubscribe;
}

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the store account's currency. */
  displayPrice: string;
}

export interface StorePurchase extends PurchaseRequest {
  /** False until our server has recorded the purchase. */
  isFinished: boolean;
}

export type PurchaseResult = {status: 'purchased'; purchase: StorePurchase} | {status: 'cancelled' | 'pending'};

/** Every method rejects with `BillingError` when the store is unavailable. */
export interface BillingService {
  manageSubscriptionUrl: string;
  getPlans(): Promise<Plan[]>;
  /** The store attaches `accountId` to the purchase, and reports it to our server. */
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after a synchronization for which the store can ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Returns the store account's current and unfinished purchases. Only our server turns them into access. */
  getEntitlement(): Promise<StorePurchase[]>;
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports a change made outside `purchase`, such as the approval of a pending purchase. */
  onPurchasesChange(listener: () => void): Unsubscribe;
}

export type PositionResult = {status: 'found'; position: Position} | {status: 'denied' | 'unavailable'};

export interface PositionService {
  /** Asks for the location permission if necessary. Never rejects. */
  getPosition(): Promise<PositionResult>;
}

export interface LinkService {
  /** Also reports the URL that launched the app. */
  onUrl(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

export interface LocaleService {
  getUnits(): Units;
  /** Returns an IANA name such as America/Chicago. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export type Orientation = 'portrait' | 'landscape';

export interface TimePickerProps {
  /** The accessibility label. */
  label: string;
  /** HH:mm, as is the argument of `onChange`. */
  value: string;
  onChange: (value: string) => void;
}

/** Everything that the app needs from the phone. An entry point builds it and passes it to `App`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  push: PushService;
  billing: BillingService;
  storage: KeyValueStorage;
  /** Encrypted, and left out of backups. */
  secureStorage: KeyValueStorage;
  position: PositionService;
  /** False while the phone has no network connection. */
  connectivity: Observable<boolean>;
  /** True while the app is on screen. */
  foreground: Observable<boolean>;
  orientation: Observable<Orientation>;
  links: LinkService;
  locale: LocaleService;
  /** Returns a random UUID. */
  generateId: () => string;
  TimePicker: ComponentType<TimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
