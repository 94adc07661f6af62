import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {MINUTE_MS} from '@hail/common/durations';
import {buildId, buildLocation, buildLocations, buildUser} from 'dev/app/testing/builders';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {renderDataHook} from 'dev/app/testing/renderWithData';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, getTestTime, runAndSettle} from 'dev/app/testing/time';
import {buildActiveAlert, buildStormRisk} from 'dev/app/testing/weatherBuilders';
import {DENVER} from 'dev/testing/positions';
import {useSaveLocation} from 'hooks/useSaveLocation';
import {LIGHT_COLORS} from 'theme/colors';
import {HomeScreen} from './HomeScreen';

const ALL_CLEAR_TEXT = /^No hail threats or alerts/;
const SILENT_TEXT = 'Alerts are silent — enable notifications';
const TORNADO_WARNING = buildActiveAlert('Tornado Warning', 'Extreme');

function renderHome(phone) {
  return renderScreen(phone, HomeScreen, {name: 'Home'});
}

function renderLocation(overrides) {
  return renderHome(createTestPhone({locations: [buildLocation(overrides)]}));
}

describe('adding', () => {
  test('acceptance check 1: shows the empty state to a new subscriber', async () => {
    await renderHome(createTestPhone());

    expect(screen.getByText('Add your first location')).toBeOnTheScreen();
  });

  test.each([0, 14])('opens Add Location with %i locations', async count => {
    const {getCurrentRoute} = await renderHome(createTestPhone({locations: buildLocations(count)}));

    await pressControls('Add location');

    expect(getCurrentRoute().name).toBe('LocationEditor');
  });

  test('acceptance check 2: disables the add button at 15 locations', async () => {
    await renderHome(createTestPhone({locations: buildLocations(15)}));

    expect(screen.getByLabelText('Add location')).toBeDisabled();
  });
});

describe('card', () => {
  test('reads as one sentence', async () => {
    await renderLocation({activeAlerts: [buildActiveAlert('Flood Watch')]});

    expect(screen.getByLabelText(/^Home, /)).toHaveAccessibleName(
      'Home, hail risk None, No hail threat right now, 1 active alert: Flood Watch, temperature 77°F, wind 11 mph from the south-west.',
    );
  });

  test('shows metric units', async () => {
    await renderHome(createTestPhone({locations: [buildLocation()], user: buildUser({units: 'metric'})}));

    expect(screen.getByLabelText(/^Home, /)).toHaveTextContent(/25°C.*SW18 km\/h/);
  });

  test('rotates the wind arrow by windDeg', async () => {
    await renderLocation();

    expect(screen.getByTestId('wind-arrow')).toHaveStyle({transform: [{rotate: '225deg'}]});
  });

  test('shows a dash for missing conditions', async () => {
    await renderLocation({conditions: null});

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test('opens Location Detail', async () => {
    const {getCurrentRoute} = await renderLocation();

    await pressControls(/^Home, /);

    expect(getCurrentRoute()).toMatchObject({name: 'LocationDetail', params: {locationId: buildId(1)}});
  });
});

describe('hazards', () => {
  test('shows an all-clear when every location is calm', async () => {
    await renderHome(createTestPhone({locations: buildLocations(2)}));

    expect(screen.getByText(ALL_CLEAR_TEXT)).toBeOnTheScreen();
  });

  test('acceptance check 6: shows Imminent for 45 % within 2 hours', async () => {
    const hailReason = {source: 'outlook', probability: 45, windowHours: 2, endsAt: getTestTime(120)};

    await renderLocation({hailRisk: 'imminent', hailReason});

    expect(screen.getByLabelText(/^Home, /)).toHaveTextContent(/Imminent.*45% chance of hail/);
  });

  test('counts an arrival down without a new response', async () => {
    const phone = createTestPhone({locations: [buildLocation(buildStormRisk(9))]});
    await renderHome(phone);
    phone.api.fault = 'unreachable';

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Hail may reach Home in about 7 min')).toBeOnTheScreen();
  });

  test('links a headline to a Tornado Warning when the hail risk is none', async () => {
    const {getCurrentRoute} = await renderLocation({activeAlerts: [TORNADO_WARNING]});

    await pressControls(/^Tornado Warning at Home/);

    expect(getCurrentRoute()).toMatchObject({name: 'AlertDetail', params: {alertId: TORNADO_WARNING.id}});
  });

  test('shows None in the neutral colour under a warning', async () => {
    await renderLocation({activeAlerts: [TORNADO_WARNING]});

    expect(screen.getByText('None')).toHaveStyle({color: LIGHT_COLORS.hailRisk.unknown.foreground});
  });
});

describe('notification permission', () => {
  test('acceptance check 10: links the silent-alerts banner to the system settings when denied', async () => {
    const phone = createTestPhone();
    phone.services.push.permission = 'denied';
    await renderHome(phone);

    await pressControls(SILENT_TEXT);

    expect(phone.services.links.systemSettingsOpenCount).toBe(1);
  });

  test('shows no banner when granted', async () => {
    await renderLocation();

    expect(screen.queryByText(SILENT_TEXT)).toBeNull();
  });
});

describe('reordering', () => {
  test.each(['Move Location 1 down', 'Move Location 2 up'])('saves the order after "%s"', async label => {
    const phone = createTestPhone({locations: buildLocations(3)});
    await renderHome(phone);

    await pressControls('Reorder locations', label);

    expect(phone.api.state.locations.map(({id}) => id)).toEqual([2, 1, 3].map(buildId));
  });

  test('saves the order at the end of a drag', async () => {
    const phone = createTestPhone({locations: buildLocations(2)});
    await renderHome(phone);
    const grid = screen.UNSAFE_root.find(({props}) => props.onDragEnd !== undefined);

    await runAndSettle(() =>
      fireEvent(grid, 'dragEnd', {data: grid.props.data.toReversed(), fromIndex: 0, toIndex: 1}),
    );

    expect(phone.api.state.locations.map(({id}) => id)).toEqual([2, 1].map(buildId));
  });
});

describe('data that is not current', () => {
  test('replaces None with Unknown while offline', async () => {
    const phone = createTestPhone({locations: buildLocations(2)});
    await renderHome(phone);

    await runAndSettle(() => phone.services.connectivity.set(false));

    expect(screen.getAllByText('Unknown')).toHaveLength(2);
    expect(screen.queryByText(ALL_CLEAR_TEXT)).toBeNull();
  });

  test('dates a stale source by lastCheckedAt', async () => {
    await renderLocation({staleSources: ['alerts'], lastCheckedAt: getTestTime(-45)});

    expect(screen.getByLabelText(/^Last updated 2:15 PM. Weather data is delayed/)).toBeOnTheScreen();
  });

  test('renders the cache while the first request hangs', async () => {
    const phone = createTestPhone({locations: [buildLocation()]});
    await renderHome(phone);
    await advanceTime(1000);
    screen.unmount();
    phone.api.fault = 'hang';

    await renderHome(phone);

    expect(screen.getByText('77°F')).toBeOnTheScreen();
  });

  test('loads the locations on "Try again" after a failure', async () => {
    const phone = createTestPhone({locations: [buildLocation()]});
    phone.api.fault = 'serverError';
    await renderHome(phone);
    await screen.findByLabelText('Try again');
    phone.api.fault = null;

    await pressControls('Try again');

    expect(screen.getByText('77°F')).toBeOnTheScreen();
  });

  test('refreshes with one request on a pull', async () => {
    const phone = createTestPhone({locations: buildLocations(3)});
    await renderHome(phone);
    const requestCount = phone.api.listRequests('GET /locations').length;

    await runAndSettle(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(phone.api.listRequests('GET /locations')).toHaveLength(requestCount + 1);
  });
});

describe('a location saved offline', () => {
  async function renderQueuedLocation() {
    const phone = createTestPhone({locations: [buildLocation()]});
    const {result, unmount} = await renderDataHook(phone, useSaveLocation);
    await runAndSettle(() => phone.services.connectivity.set(false));
    await runAndSettle(() => result.current.mutate({name: 'Barn', ...DENVER}));
    await advanceTime(1000);
    unmount();
    await renderHome(phone);
    return phone;
  }

  test('is shown as "Not monitored yet"', async () => {
    await renderQueuedLocation();

    expect(screen.getByLabelText(/^Barn, /)).toHaveTextContent(/Not monitored yet/);
  });

  test('is explained when the server refuses it on replay', async () => {
    const phone = await renderQueuedLocation();
    phone.api.refuse('POST /locations', 'outside_coverage');

    await runAndSettle(() => phone.services.connectivity.set(true));

    expect(screen.getByRole('alert')).toHaveTextContent(/Barn/);
  });
});
