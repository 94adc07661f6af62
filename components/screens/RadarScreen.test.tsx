import {fireEvent, screen} from '@testing-library/react-native';
import axios from 'axios';

import {MINUTE_MS} from '@hail/common/durations';
import {buildAlert, buildId, buildLocation, buildRadarFrames, buildStorm} from 'dev/app/testing/builders';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, getTestTime, runAndSettle} from 'dev/app/testing/time';
import {RadarScreen} from './RadarScreen';

const FRAME_TIMES = buildRadarFrames().map(({time}) => time);
const FRAME_DURATION_MS = 500;
const requestTile = jest.spyOn(axios, 'get');

const renderRadar = (phone = createTestPhone(), params) => renderScreen(phone, RadarScreen, {name: 'Radar', params});
const getMapProps = () => screen.getByTestId('map').props;
const getVisibleFrameTime = () => getMapProps().radarLayers.find(({opacity}) => opacity > 0).time;
const pressButton = name => runAndSettle(() => fireEvent.press(screen.getByRole('button', {name})));

/** Answers the tile requests of the oldest frame with `getResponse`. */
function interceptOldestFrame(getResponse) {
  requestTile.mockImplementation(async url =>
    url.includes(Date.parse(FRAME_TIMES[0])) ? getResponse() : {status: 200},
  );
}

beforeEach(() => {
  requestTile.mockReset().mockResolvedValue({status: 200});
});

describe('playback', () => {
  test('mounts only the newest frame on opening', async () => {
    await renderRadar();

    expect(getMapProps().radarLayers).toMatchObject([{time: getTestTime(0), opacity: 0.7}]);
    expect(screen.getByText('3:00 PM')).toBeOnTheScreen();
  });

  test('acceptance check 8: advances the frames across 2 hours on the hybrid style', async () => {
    await renderRadar();

    fireEvent.press(screen.getByRole('radio', {name: 'Hybrid'}));
    await pressButton('Play');
    const visibleTimes = [];
    while (visibleTimes.length < 13) {
      visibleTimes.push(getVisibleFrameTime());
      await advanceTime(FRAME_DURATION_MS);
    }

    expect(getMapProps().mapStyle).toBe('hybrid');
    expect(visibleTimes).toEqual(Array.from({length: 13}, (_, index) => getTestTime(-120 + index * 10)));
  });

  test('keeps every frame mounted while playing', async () => {
    await renderRadar();

    await pressButton('Play');
    await advanceTime(FRAME_DURATION_MS);

    expect(getMapProps().radarLayers).toMatchObject(buildRadarFrames());
  });

  test('stays on the frame at which it was paused', async () => {
    await renderRadar();
    await pressButton('Play');
    await advanceTime(FRAME_DURATION_MS);

    await pressButton('Pause');
    await advanceTime(5000);

    expect(getVisibleFrameTime()).toBe(FRAME_TIMES[1]);
  });

  test('steps back one frame on the slider’s decrement action', async () => {
    await renderRadar();

    await runAndSettle(() =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}}),
    );

    expect(getVisibleFrameTime()).toBe(getTestTime(-10));
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '2:50 PM, 10 min ago'});
  });

  test('stops on the newest frame when the app leaves the foreground', async () => {
    const phone = createTestPhone();
    await renderRadar(phone);
    await pressButton('Play');

    await runAndSettle(() => phone.services.foreground.set(false));
    await advanceTime(2000);

    expect(getVisibleFrameTime()).toBe(getTestTime(0));
  });

  test('stops when another screen gets the focus', async () => {
    const {navigation} = await renderRadar();
    await pressButton('Play');

    await runAndSettle(() => navigation.navigate('Settings'));
    await runAndSettle(() => navigation.goBack());

    expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
  });

  test('shows a new frame when it arrives', async () => {
    const phone = createTestPhone({radarFrames: buildRadarFrames().slice(0, 12)});
    await renderRadar(phone);

    phone.api.state.radarFrames = buildRadarFrames();
    await advanceTime(MINUTE_MS);

    expect(getVisibleFrameTime()).toBe(getTestTime(0));
  });

  test('replaces an old frame list while another screen has the focus', async () => {
    const phone = createTestPhone({radarFrames: buildRadarFrames().slice(0, 12)});
    const {navigation} = await renderRadar(phone);
    await runAndSettle(() => navigation.navigate('Settings'));

    phone.api.state.radarFrames = buildRadarFrames();
    await advanceTime(MINUTE_MS);

    const {radarLayers} = screen.getByTestId('map', {includeHiddenElements: true}).props;
    expect(radarLayers).toMatchObject([{time: getTestTime(0)}]);
  });

  test('waits on a frame whose tile is still loading', async () => {
    interceptOldestFrame(() => new Promise(() => undefined));
    await renderRadar();

    await pressButton('Play');
    await advanceTime(3000);

    expect(getVisibleFrameTime()).toBe(FRAME_TIMES[0]);
    expect(screen.getByText('Loading…')).toBeOnTheScreen();
  });
});

describe('map content', () => {
  const cabin = buildLocation({id: buildId(2), name: 'Cabin', lat: 45, lon: -110});

  test('labels the saved locations, the tracked storms and the warning polygons', async () => {
    await renderRadar(createTestPhone({locations: [buildLocation()], storms: [buildStorm()], alerts: [buildAlert()]}));

    await runAndSettle(() => getMapProps().onCameraIdle({center: buildLocation(), zoom: 7}));

    expect(screen.getByLabelText('Pin for Home')).toBeOnTheScreen();
    expect(screen.getByLabelText('Storm with a 70% chance of hail, up to golf ball size')).toBeOnTheScreen();
    expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
  });

  test('frames the location in the route parameters', async () => {
    await renderRadar(createTestPhone({locations: [buildLocation(), cabin]}), {locationId: cabin.id});

    expect(getMapProps().bounds).toMatchObject({south: expect.closeTo(44.46), north: expect.closeTo(45.54)});
  });

  test('frames every location after "Show all my locations"', async () => {
    await renderRadar(createTestPhone({locations: [buildLocation(), cabin]}), {locationId: cabin.id});

    await pressButton('Show all my locations');

    expect(getMapProps().bounds.south).toBeLessThan(buildLocation().lat);
  });

  test('keeps the camera when a refresh changes a location but not its position', async () => {
    const phone = createTestPhone({locations: [cabin]});
    await renderRadar(phone);
    const {bounds} = getMapProps();

    phone.api.state.locations = [{...cabin, name: 'Lodge'}];
    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Pin for Lodge')).toBeOnTheScreen();
    expect(getMapProps().bounds).toBe(bounds);
  });
});

describe('missing data', () => {
  test('shows the offline placeholder when the connection drops', async () => {
    const phone = createTestPhone();
    await renderRadar(phone);

    await runAndSettle(() => phone.services.connectivity.set(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  test('shows the placeholder when the server lists no frames', async () => {
    await renderRadar(createTestPhone({radarFrames: []}));

    expect(screen.getByText('Couldn’t load the radar')).toBeOnTheScreen();
  });

  test('shows the placeholder when the tile at the camera’s center fails', async () => {
    await renderRadar();
    requestTile.mockRejectedValue(new Error('timeout'));

    await runAndSettle(() => getMapProps().onCameraIdle({center: buildLocation(), zoom: 6}));

    expect(requestTile.mock.lastCall[0]).toMatch('/7/29/50.png');
    expect(screen.getByText('Couldn’t load the radar')).toBeOnTheScreen();
  });

  test('shows the map again once a failed tile loads', async () => {
    requestTile.mockRejectedValueOnce(new Error('timeout'));
    await renderRadar();
    expect(screen.queryByTestId('map')).toBeNull();

    await advanceTime(15_000);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test('shows the placeholder when the base map has not loaded after 15 seconds', async () => {
    const phone = createTestPhone();
    phone.services.MapView = jest.fn();
    await renderRadar(phone);

    await advanceTime(15_000);

    expect(screen.getByText('Couldn’t load the radar')).toBeOnTheScreen();
  });

  test('marks a past frame whose tile failed', async () => {
    interceptOldestFrame(() => Promise.reject(new Error('HTTP 404')));
    await renderRadar();

    await pressButton('Play');

    expect(screen.getByText('No radar image for this time')).toBeOnTheScreen();
  });

  test.each([
    ['GET /radar/frames', {frames: buildRadarFrames(), isStale: true}, 'Radar is delayed'],
    ['GET /storms', {storms: [], validAt: null, endsAt: null, isStale: true}, 'Hail tracking is delayed'],
  ])('shows a notice when %s is stale', async (route, body, expectedText) => {
    const phone = createTestPhone();
    phone.api.respond(route, () => body);

    await renderRadar(phone);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
