import axios from 'axios';

import {DEFAULT_ALERT_PREFERENCES} from '@hail/common/alertPreferences';
import {createFakeServices, type FakeServices} from 'dev/app/fakes/createFakeServices';
import {FakeTimePicker} from 'dev/app/fakes/FakeTimePicker';
import {StubMap} from 'dev/app/map/StubMap';
import type {Services} from 'services/types';
import {SESSION_STORAGE_KEY, type Session} from 'stores/sessionStore';
import {buildForecast, buildHailOutlook, buildRadarFrames, buildUser} from './builders';
import {FakeApi} from './FakeApi';
import type {FakeApiState} from './fakeApiRoutes';

/** What outlives a launch of the app: the phone's services, with their storage, and the server. */
export interface TestPhone {
  services: FakeServices & Pick<Services, 'MapView' | 'TimePicker'>;
  api: FakeApi;
}

type TestPhoneOptions = Partial<FakeApiState> & {isSignedIn?: boolean};

/** The default is a signed-in subscriber without locations. Directs all axios requests to the new phone's API. */
export function createTestPhone({isSignedIn = true, ...state}: TestPhoneOptions = {}): TestPhone {
  const api = new FakeApi({
    sessionToken: 'session-token',
    user: buildUser(),
    locations: [],
    alerts: [],
    preferences: DEFAULT_ALERT_PREFERENCES,
    forecast: buildForecast(),
    radarFrames: buildRadarFrames(),
    storms: [],
    hailOutlook: buildHailOutlook(),
    geocodeResults: [],
    ...state,
  });
  axios.defaults.adapter = api.adapter;

  const services = {...createFakeServices(), MapView: StubMap, TimePicker: FakeTimePicker};
  if (isSignedIn) {
    const session: Session = {token: api.state.sessionToken, deviceId: services.generateId(), user: api.state.user};
    services.secureStorage.items.set(SESSION_STORAGE_KEY, JSON.stringify({session}));
  }
  return {services, api};
}
