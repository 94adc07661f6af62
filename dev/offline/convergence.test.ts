import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';

import fc from 'fast-check';
import {expect} from 'vitest';

import {MAX_LOCATION_COUNT} from '@hail/common/limits';
import {locationListSchema} from '@hail/common/schemas/locations';
import {alertPreferencesSchema} from '@hail/common/schemas/preferences';
import {openAppData} from '../../network/appData';
import {enqueueEdit} from '../../network/edits/submitEdit';
import {QUERY_KEYS} from '../../network/queryKeys';
import {startAppData} from '../../network/startAppData';
import {SESSION_STORAGE_KEY} from '../../stores/sessionStore';
import {createFakeServices} from '../app/fakes/createFakeServices';
import {DENVER, NORMAN, TORONTO} from '../testing/positions';
import {test} from '../testing/serverTest';

/** The app's data layer, connected to the real API through a loopback proxy that can drop connections. */
class SimulatedPhone {
  services = createFakeServices();
  /** The faults of the next requests, in order. */
  faults = [];
  serverRequests = [];

  constructor(api, session) {
    this.api = api;
    this.services.secureStorage.items.set(SESSION_STORAGE_KEY, JSON.stringify({session}));
  }

  async forwardRequest(request, response) {
    const body = await text(request);
    const fault = this.faults.shift();
    if (fault === 'lostRequest') {
      return response.destroy();
    }
    const {method, url, headers} = request;
    const serverRequest = Promise.resolve(this.api.inject({method, url, headers, body}));
    this.serverRequests.push(serverRequest);
    const {statusCode, payload} = await serverRequest;
    return fault === 'lostResponse' ? response.destroy() : response.writeHead(statusCode).end(payload);
  }

  async launch() {
    this.proxy = createServer((request, response) =>
      this.forwardRequest(request, response).catch(() => response.destroy()),
    );
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    this.appData = await openAppData({...this.services, apiUrl: `http://127.0.0.1:${this.proxy.address().port}`});
    this.stopAppData = startAppData(this.appData);
  }

  /** Only what is on disk at this moment survives. The server finishes the requests that it has received. */
  async kill() {
    const nextServices = createFakeServices({connectivity: this.services.connectivity});
    for (const name of ['storage', 'secureStorage']) {
      this.services[name].items.forEach((value, key) => nextServices[name].items.set(key, value));
    }
    this.services = nextServices;
    this.stopAppData();
    this.proxy.close().closeAllConnections();
    await Promise.all(this.serverRequests);
  }

  refetch() {
    const {queryClient, sendRequest} = this.appData;
    const fetchQuery = (queryKey, path, schema) =>
      queryClient.query({queryKey, queryFn: ({signal}) => sendRequest({method: 'GET', path, schema, signal})});
    return Promise.allSettled([
      fetchQuery(QUERY_KEYS.locations, '/locations', locationListSchema),
      fetchQuery(QUERY_KEYS.alertPreferences, '/alert-preferences', alertPreferencesSchema),
    ]);
  }
}

function summarizeState({locations}, {enabledTypeCodes}, {units}) {
  return {
    locations: locations.map(({id, name, lat, lon}) => ({id, name, lat, lon})),
    codes: new Set(enabledTypeCodes),
    units,
  };
}

/** Each function applies a step to `expected` as one delivery to the server would, and returns the step's edit. */
const EDIT_STEPS = {
  createLocation(expected, {name, position}) {
    const location = {id: randomUUID(), name, ...position};
    if (position !== TORONTO && expected.locations.length < MAX_LOCATION_COUNT) {
      expected.locations.push(location);
    }
    return {location};
  },
  updateLocation(expected, {name, position}, id) {
    const location = {id, name, ...position};
    if (position !== TORONTO) {
      expected.locations = expected.locations.map(other => (other.id === id ? location : other));
    }
    return {location};
  },
  deleteLocation(expected, _step, id) {
    expected.locations = expected.locations.filter(location => location.id !== id);
    return {locationId: id};
  },
  reorderLocations: expected => ({locationIds: expected.locations.reverse().map(({id}) => id)}),
  updatePreferences(expected, {code, isOn}) {
    expected.codes[isOn ? 'add' : 'delete'](code);
    return {update: isOn ? {enableTypeCodes: [code]} : {disableTypeCodes: [code]}};
  },
  updateSettings(expected, {isOn}) {
    expected.units = isOn ? 'metric' : 'imperial';
    return {update: {units: expected.units}};
  },
};

const PHONE_STEPS = {
  setConnectivity: (phone, {isOn}) => phone.services.connectivity.set(isOn),
  loseRequest: phone => phone.faults.push('lostRequest'),
  loseResponse: phone => phone.faults.push('lostResponse'),
  startRefetch: phone => void phone.refetch(),
  awaitServer: phone => Promise.all(phone.serverRequests),
  awaitReplay: phone => phone.appData.tasks.replayEdits.run(),
  restart: phone => phone.kill().then(() => phone.launch()),
};

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(EDIT_STEPS), ...Object.keys(PHONE_STEPS)),
  name: fc.constantFrom('Home', 'Work', 'Farm'),
  position: fc.constantFrom(NORMAN, DENVER, TORONTO),
  code: fc.constantFrom('tornado-watch', 'frost-advisory'),
  isOn: fc.boolean(),
  /** Counts back from the location that was created last, whether or not the server accepted or still has it. */
  locationIndex: fc.integer({min: -3, max: -1}),
});

async function fetchServerState(account) {
  const paths = ['/locations', '/alert-preferences', '/me'];
  return summarizeState(...(await Promise.all(paths.map(path => account.fetchJson('GET', path)))));
}

async function checkConvergence(api, account, steps) {
  // Room for one more location: runs reach the limit.
  for (let count = (await account.listLocations()).length; count < MAX_LOCATION_COUNT - 1; count += 1) {
    await account.addLocation();
  }
  const expected = await fetchServerState(account);
  const locationIds = expected.locations.map(({id}) => id);
  const user = await account.fetchJson('GET', '/me');
  const phone = new SimulatedPhone(api, {token: account.sessionToken, deviceId: 'phone', user});
  await phone.launch();
  await phone.refetch();
  await phone.appData.cache.saveNow();

  for (const step of steps) {
    if (step.kind in PHONE_STEPS) {
      await PHONE_STEPS[step.kind](phone, step);
      continue;
    }
    const edit = {kind: step.kind, ...EDIT_STEPS[step.kind](expected, step, locationIds.at(step.locationIndex))};
    if (edit.kind === 'createLocation') {
      locationIds.push(edit.location.id);
    }
    void enqueueEdit(phone.appData, edit);
    await setImmediate();
  }

  phone.faults = [];
  phone.services.connectivity.set(true);
  await phone.appData.tasks.replayEdits.run();
  await phone.kill();

  const {queryClient, sessionStore, editStore} = await openAppData(phone.services);
  const storedState = summarizeState(
    queryClient.getQueryData(QUERY_KEYS.locations),
    queryClient.getQueryData(QUERY_KEYS.alertPreferences),
    sessionStore.getState().session.user,
  );
  expect(editStore.getState().queue).toEqual([]);
  expect(await fetchServerState(account)).toEqual(expected);
  expect(storedState).toEqual(expected);
}

test('phone and server converge after any interleaving of edits, disconnects, lost responses and restarts', async ({
  server,
}) => {
  const account = await server.createAccount();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 40, size: 'max'}), steps =>
      checkConvergence(server.api, account, steps),
    ),
    {seed: 6, numRuns: 60, endOnFailure: true},
  );
});
