import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {Dimensions, Linking} from 'react-native';

import type {PurchaseRequest} from '@hail/common/schemas/billing';
import {showToast} from 'components/content/toast';
import {foreground} from 'services/foreground';
import {locale} from 'services/locale';
import type {Observable, Orientation, Services} from 'services/types';
import {createFakeServices, type FakeServices} from '../fakes/createFakeServices';
import {FakeBillingService, type FakeStoreAccount} from '../fakes/FakeBillingService';
import {FakeLinkService} from '../fakes/FakeLinkService';
import {FakeTimePicker} from '../fakes/FakeTimePicker';
import {FakeMap} from '../map/FakeMap';

export type PreviewServices = Services & Omit<FakeServices, 'storage' | 'secureStorage' | 'locale' | 'orientation'>;

class PreviewLinkService extends FakeLinkService {
  constructor(private readonly apiUrl: string) {
    super();
  }

  override async openUrl(url: string): Promise<void> {
    await Linking.openURL(url);
  }

  /** Simulates a user who allows notifications in the system settings and returns to the app. */
  override async openSystemSettings(): Promise<void> {
    await axios.post(`${this.apiUrl}/dev/device/settings`, {isPushPermissionDenied: false});
    showToast('success', 'Simulated system settings: notifications allowed');
  }
}

function createStoreAccount(apiUrl: string): FakeStoreAccount {
  const url = `${apiUrl}/dev/purchases`;
  return {
    createPurchase: async (planId, accountId) => (await axios.post<PurchaseRequest>(url, {planId, accountId})).data,
    listPurchases: async () => (await axios.get<PurchaseRequest[]>(url)).data,
  };
}

/** Follows the window's shape, because a browser's screen does not rotate with the control page's frame. */
const windowOrientation: Observable<Orientation> = {
  subscribe: listener => {
    function reportOrientation(): void {
      const {width, height} = Dimensions.get('window');
      listener(width > height ? 'landscape' : 'portrait');
    }
    reportOrientation();
    const subscription = Dimensions.addEventListener('change', reportOrientation);
    return () => subscription.remove();
  },
};

/** Returns fakes that work in a browser and on a phone, with storage that survives a reload. */
export function createPreviewServices(apiUrl: string): PreviewServices {
  const fakes = createFakeServices({
    apiUrl,
    billing: new FakeBillingService(createStoreAccount(apiUrl)),
    links: new PreviewLinkService(apiUrl),
  });
  // With a constant token the server sees one device, across reloads and accounts.
  fakes.push.token = {platform: 'ios', pushToken: 'preview-device'};
  foreground.subscribe(isForeground => fakes.foreground.set(isForeground));
  return {
    ...fakes,
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    locale,
    orientation: windowOrientation,
    MapView: FakeMap,
    TimePicker: FakeTimePicker,
  };
}
