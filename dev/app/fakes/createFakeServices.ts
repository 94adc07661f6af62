import type {Orientation, Services} from 'services/types';
import {FakeBillingService} from './FakeBillingService';
import {FakeLinkService} from './FakeLinkService';
import {FakeLocaleService} from './FakeLocaleService';
import {FakeObservable} from './FakeObservable';
import {FakePositionService} from './FakePositionService';
import {FakePushService} from './FakePushService';
import {FakeStorage} from './FakeStorage';
import {generateFakeId} from './generateFakeId';

export interface FakeServices extends Omit<Services, 'MapView' | 'TimePicker'> {
  push: FakePushService;
  billing: FakeBillingService;
  storage: FakeStorage;
  secureStorage: FakeStorage;
  position: FakePositionService;
  connectivity: FakeObservable<boolean>;
  foreground: FakeObservable<boolean>;
  orientation: FakeObservable<Orientation>;
  links: FakeLinkService;
  locale: FakeLocaleService;
}

/** Returns in-memory fakes of the services that are not components. They also run in plain Node. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    apiUrl: 'https://hail.example',
    push: new FakePushService(),
    billing: new FakeBillingService(),
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    position: new FakePositionService(),
    connectivity: new FakeObservable(true),
    foreground: new FakeObservable(true),
    orientation: new FakeObservable<Orientation>('portrait'),
    links: new FakeLinkService(),
    locale: new FakeLocaleService(),
    generateId: generateFakeId,
    ...overrides,
  };
}
