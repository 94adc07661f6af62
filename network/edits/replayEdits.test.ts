import {MINUTE_MS} from '@hail/common/durations';
import {buildId, buildLocation, buildUser} from 'dev/app/testing/builders';
import {VALID_SIGN_IN_URL} from 'dev/app/testing/fakeApiRoutes';
import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, runAndSettle} from 'dev/app/testing/time';
import {DENVER, TORONTO} from 'dev/testing/positions';
import {useDeleteLocation} from 'hooks/useDeleteLocation';
import {useEditRefusals} from 'hooks/useEditRefusals';
import {useLocations} from 'hooks/useLocations';
import {usePendingEditCount} from 'hooks/usePendingEditCount';
import {useSaveLocation} from 'hooks/useSaveLocation';
import {useUnits} from 'hooks/useUnits';
import {useUpdateSettings} from 'hooks/useUpdateSettings';
import {REQUEST_TIMEOUT_MS} from 'network/apiClient';
import {RETRY_INTERVAL_MS} from 'network/queryClient';
import {SUBMIT_TIMEOUT_MS} from './submitEdit';

const HOME = buildLocation();
const FARM = {name: 'Farm', ...DENVER};

async function launchApp() {
  const app = await launchDataLayer(createTestPhone({locations: [HOME]}), function useHooks() {
    return {
      ...useEditRefusals(),
      locations: useLocations(),
      units: useUnits(),
      pendingEditCount: usePendingEditCount(),
      saveLocation: useSaveLocation(),
      deleteLocation: useDeleteLocation(),
      updateSettings: useUpdateSettings(),
    };
  });
  return {
    ...app,
    listNames: () => app.getHooks().locations.data.map(({name}) => name),
    saveLocation: draft => runAndSettle(() => app.getHooks().saveLocation.mutate(draft)),
    deleteLocation: id => runAndSettle(() => app.getHooks().deleteLocation(id)),
    updateSettings: update => runAndSettle(() => app.getHooks().updateSettings(update)),
  };
}

/** Returns an offline app whose queue holds the creation of "Farm". */
async function launchWithQueuedEdit() {
  const app = await launchApp();
  await app.setConnected(false);
  await app.saveLocation(FARM);
  return app;
}

describe('offline', () => {
  test('a saved location is listed at once as not monitored', async () => {
    const app = await launchWithQueuedEdit();
    expect(app.getHooks().saveLocation.isSuccess).toBe(true);
    expect(app.getHooks().locations.data[1]).toMatchObject({name: 'Farm', isMonitored: false});
  });

  test('edits survive a restart', async () => {
    const app = await launchWithQueuedEdit();
    await app.updateSettings({units: 'metric'});
    await app.restart();
    expect([app.listNames(), app.getHooks().units]).toEqual([['Home', 'Farm'], 'metric']);
  });

  test('edits replay in order on reconnect', async () => {
    const app = await launchWithQueuedEdit();
    await app.updateSettings({units: 'metric'});
    await app.deleteLocation(HOME.id);
    await app.setConnected(true);
    const routes = app.api.requests.map(({route}) => route).filter(route => !/^(GET|PUT)/.test(route));
    expect(routes).toEqual(['POST /locations', 'PATCH /me', 'DELETE /locations/:id']);
    expect(app.getHooks().locations.data).toMatchObject([{name: 'Farm', isMonitored: true}]);
  });
});

describe('without a usable response', () => {
  test.each(['unreachable', 'hang', 'serverError', 'captivePortal', 'lostResponse'])(
    'a deletion stays queued during the fault %s and then completes without a refusal',
    async fault => {
      const app = await launchApp();
      app.api.fault = fault;
      await app.deleteLocation(HOME.id);
      await advanceTime(REQUEST_TIMEOUT_MS);
      expect(app.getHooks().pendingEditCount).toBe(1);
      app.api.fault = null;
      await advanceTime(RETRY_INTERVAL_MS);
      expect(app.api.state.locations).toEqual([]);
      expect(app.getHooks()).toMatchObject({pendingEditCount: 0, refusals: []});
    },
  );

  test('a location whose response was lost is listed once after a refresh', async () => {
    const app = await launchApp();
    app.api.fault = 'lostResponse';
    await app.saveLocation(FARM);
    app.api.fault = null;
    await runAndSettle(app.getHooks().locations.refresh);
    expect(app.listNames()).toEqual(['Home', 'Farm']);
  });

  test('a save on a hanging connection succeeds after SUBMIT_TIMEOUT_MS', async () => {
    const app = await launchApp();
    app.api.fault = 'hang';
    await app.saveLocation(FARM);
    expect(app.getHooks().saveLocation.isPending).toBe(true);
    await advanceTime(SUBMIT_TIMEOUT_MS);
    expect(app.getHooks().saveLocation.isSuccess).toBe(true);
  });

  test('a list response that predates a deletion does not restore the location', async () => {
    const app = await launchApp();
    const responders = [];
    app.api.respond(
      'GET /locations',
      (_, {locations}) => new Promise(resolve => responders.push(() => resolve({locations}))),
    );
    app.api.refuse('PATCH /me', 'unavailable');
    await app.setConnected(false);
    await app.deleteLocation(HOME.id);
    await app.updateSettings({units: 'metric'});
    await app.setConnected(true);
    await runAndSettle(responders[0]);
    expect(app.listNames()).toEqual([]);
  });
});

describe('refusal', () => {
  test('an immediate refusal fails the save and leaves no notice', async () => {
    const app = await launchApp();
    app.api.refuse('POST /locations', 'outside_coverage');
    await app.saveLocation({name: 'Cottage', ...TORONTO});
    expect(app.getHooks()).toMatchObject({saveLocation: {error: {code: 'outside_coverage'}}, refusals: []});
    expect(app.listNames()).toEqual(['Home']);
  });

  test('a refusal on replay undoes the edit and blocks no later edit', async () => {
    const app = await launchWithQueuedEdit();
    await app.updateSettings({units: 'metric'});
    app.api.refuse('POST /locations', 'location_limit_reached');
    await app.setConnected(true);
    expect([app.listNames(), app.api.state.user.units]).toEqual([['Home'], 'metric']);
  });

  test('the explanation stays across a restart until it is dismissed', async () => {
    const app = await launchWithQueuedEdit();
    app.api.refuse('POST /locations', 'outside_coverage');
    await app.setConnected(true);
    await app.restart();
    const {refusals, dismissRefusal} = app.getHooks();
    expect(refusals).toMatchObject([{message: '“Farm” was not saved: Outside coverage'}]);
    await runAndSettle(() => dismissRefusal(refusals[0].id));
    expect(app.getHooks().refusals).toEqual([]);
  });

  test('the update of a location whose creation was refused adds no second explanation', async () => {
    const app = await launchWithQueuedEdit();
    await app.saveLocation({...app.getHooks().locations.data[1], name: 'Ranch'});
    app.api.refuse('POST /locations', 'outside_coverage');
    await app.setConnected(true);
    expect(app.getHooks().refusals).toHaveLength(1);
  });

  test.each(['rate_limited', 'entitlement_required'])('%s keeps the edit queued', async code => {
    const app = await launchWithQueuedEdit();
    app.api.refuse('POST /locations', code);
    await app.setConnected(true);
    expect(app.getHooks()).toMatchObject({pendingEditCount: 1, refusals: []});
  });

  test('an edit that cannot be written to storage fails and is undone', async () => {
    const app = await launchApp();
    await app.setConnected(false);
    app.services.storage.isFull = true;
    await app.saveLocation(FARM);
    expect([app.getHooks().saveLocation.isError, app.listNames()]).toEqual([true, ['Home']]);
  });
});

describe('after the session has expired', () => {
  async function signInAgain(app, user) {
    Object.assign(app.api.state, {sessionToken: 'next-session-token', user});
    await app.setConnected(true);
    await runAndSettle(() => app.services.links.receive(VALID_SIGN_IN_URL));
    await advanceTime(MINUTE_MS);
  }

  test('the queue replays into the same account', async () => {
    const app = await launchWithQueuedEdit();
    await signInAgain(app, buildUser());
    expect(app.api.state.locations).toMatchObject([{name: 'Home'}, {name: 'Farm'}]);
  });

  test('the queue is neither shown to nor replayed into another account', async () => {
    const app = await launchWithQueuedEdit();
    app.api.state.locations = [];
    await signInAgain(app, buildUser({id: buildId(2000)}));
    expect([app.listNames(), app.api.state.locations]).toEqual([[], []]);
  });
});
