import {fireEvent, screen} from '@testing-library/react-native';

import {buildLocation, buildLocations} from 'dev/app/testing/builders';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, runAndSettle} from 'dev/app/testing/time';
import {LocationEditorScreen} from './LocationEditorScreen';

const WICHITA = {lat: 37.69, lon: -97.34};
const MONTERREY = {lat: 25.69, lon: -100.32};
const HONDO_RESULT = {label: 'Hondo, TX', lat: 29.35, lon: -99.14};

const renderEditor = (phone, params) => renderScreen(phone, LocationEditorScreen, {name: 'LocationEditor', params});
const getMapProps = () => screen.getByTestId('map').props;
const dropPin = position => runAndSettle(() => getMapProps().onPress(position));
const typeName = name => runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Name'), name));
const pressButton = name => runAndSettle(() => fireEvent.press(screen.getByRole('button', {name})));

async function typeQuery(query) {
  await runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
  await advanceTime(300);
}

async function selectHondo() {
  await typeQuery('hondo');
  await pressButton('Hondo, TX');
}

describe('adding a location', () => {
  test('saves the trimmed name and the pin, and opens Home', async () => {
    const phone = createTestPhone();
    const {getCurrentRoute} = await renderEditor(phone);

    await dropPin(WICHITA);
    await typeName('  Farm ');
    await pressButton('Save');

    expect(phone.api.state.locations).toMatchObject([{name: 'Farm', ...WICHITA}]);
    expect(getCurrentRoute()).toMatchObject({name: 'Tabs', params: {screen: 'Home'}});
  });

  test('acceptance check 3: shows "Outside coverage" for a pin outside the country and saves nothing', async () => {
    const phone = createTestPhone();
    phone.api.refuse('POST /coverage-check', 'outside_coverage');
    const {getCurrentRoute} = await renderEditor(phone);

    await dropPin(MONTERREY);
    expect(screen.getByText('Outside coverage')).toBeOnTheScreen();
    await typeName('Monterrey');
    await pressButton('Save');

    expect(screen.getByText('Outside coverage')).toBeOnTheScreen();
    expect(phone.api.listRequests('POST /locations')).toEqual([]);
    expect(getCurrentRoute().name).toBe('LocationEditor');
  });

  test('removes "Outside coverage" when the pin moves into the country', async () => {
    const phone = createTestPhone();
    phone.api.refuse('POST /coverage-check', 'outside_coverage');
    await renderEditor(phone);
    await dropPin(MONTERREY);

    phone.api.respond('POST /coverage-check', () => undefined);
    await dropPin(WICHITA);

    expect(screen.queryByText('Outside coverage')).toBeNull();
  });

  test('zooms in on a pin that was dropped on the national map', async () => {
    await renderEditor(createTestPhone());
    await runAndSettle(() => getMapProps().onCameraIdle({center: WICHITA, zoom: 2}));

    await dropPin(WICHITA);

    expect(getMapProps().bounds).toMatchObject({south: expect.closeTo(37.24), north: expect.closeTo(38.14)});
  });

  test('keeps the camera when the pin is dropped at street level', async () => {
    await renderEditor(createTestPhone());
    await runAndSettle(() => getMapProps().onCameraIdle({center: WICHITA, zoom: 14}));
    const {bounds} = getMapProps();

    await dropPin(WICHITA);

    expect(getMapProps().bounds).toBe(bounds);
  });

  test('asks for a name and a position when both are missing', async () => {
    await renderEditor(createTestPhone());

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Choose a spot first')).toBeOnTheScreen();
  });

  test('shows the reason for a refused save and keeps the typed name', async () => {
    await renderEditor(createTestPhone({locations: buildLocations(15)}));

    await dropPin(WICHITA);
    await typeName('Farm');
    await pressButton('Save');

    expect(screen.getByText('You can save up to 15 locations.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Farm');
  });

  test('accepts a save while offline', async () => {
    const phone = createTestPhone();
    const {getCurrentRoute} = await renderEditor(phone);
    await runAndSettle(() => phone.services.connectivity.set(false));

    await dropPin(WICHITA);
    await typeName('Farm');
    await pressButton('Save');

    expect(getCurrentRoute().name).toBe('Tabs');
  });

  test('asks before going back discards a dropped pin', async () => {
    const {navigation} = await renderEditor(createTestPhone());
    await dropPin(WICHITA);

    await runAndSettle(() => navigation.goBack());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('moves the pin and the camera to the selected result', async () => {
    await renderEditor(createTestPhone({geocodeResults: [HONDO_RESULT]}));

    await selectHondo();

    expect(getMapProps().markers).toMatchObject([{position: {lat: 29.35, lon: -99.14}}]);
    expect(getMapProps().bounds).toMatchObject({south: expect.closeTo(29.314), north: expect.closeTo(29.386)});
    expect(screen.getByText('Tap the map to move the pin to your exact spot.')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Hondo'],
    ['Ranch', 'Ranch'],
  ])('changes the name "%s" to "%s" when a result is selected', async (typedName, expectedName) => {
    await renderEditor(createTestPhone({geocodeResults: [HONDO_RESULT]}));
    await typeName(typedName);

    await selectHondo();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
  });

  test('shows an empty state for a query without results', async () => {
    await renderEditor(createTestPhone());

    await typeQuery('zzzz');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  test('does not report a failed request as a query without results', async () => {
    const phone = createTestPhone();
    await renderEditor(phone);
    phone.api.fault = 'serverError';

    await typeQuery('hondo');

    expect(screen.getByText('Search isn’t available')).toBeOnTheScreen();
  });
});

describe('device position', () => {
  test('moves the pin to the device', async () => {
    const phone = createTestPhone();
    phone.services.position.result = {status: 'found', position: WICHITA};
    await renderEditor(phone);

    await pressButton('Use my location');

    expect(getMapProps().markers).toMatchObject([{position: WICHITA}]);
  });

  test('links to the system settings when the permission is denied', async () => {
    const phone = createTestPhone();
    phone.services.position.result = {status: 'denied'};
    await renderEditor(phone);

    await pressButton('Use my location');
    await pressButton(/Location access is off/);

    expect(phone.services.links.systemSettingsOpenCount).toBe(1);
  });

  test('ignores a position that arrives after the user has dropped the pin', async () => {
    const phone = createTestPhone();
    phone.services.position.getPosition = () =>
      new Promise(resolve => setTimeout(resolve, 5000, {status: 'found', position: MONTERREY}));
    await renderEditor(phone);

    await pressButton('Use my location');
    await dropPin(WICHITA);
    await advanceTime(5000);

    expect(getMapProps().markers).toMatchObject([{position: WICHITA}]);
  });
});

describe('editing a location', () => {
  const location = buildLocation({name: 'Farm', ...WICHITA});

  test('renames the location and keeps its position', async () => {
    const phone = createTestPhone({locations: [location]});
    await renderEditor(phone, {locationId: location.id});

    await typeName('Barn');
    await pressButton('Save');

    expect(phone.api.state.locations).toMatchObject([{id: location.id, name: 'Barn', ...WICHITA}]);
  });

  test('goes back without a question when nothing has changed', async () => {
    const {navigation, getCurrentRoute} = await renderEditor(createTestPhone({locations: [location]}), {
      locationId: location.id,
    });

    await runAndSettle(() => navigation.goBack());

    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('deletes the location only after confirmation, and opens Home', async () => {
    const phone = createTestPhone({locations: [location]});
    const {getCurrentRoute} = await renderEditor(phone, {locationId: location.id});
    await typeName('Barn');

    await pressButton('Delete');
    expect(phone.api.state.locations).toHaveLength(1);
    await pressButton('Delete location');

    expect(phone.api.state.locations).toEqual([]);
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});
