import {fireEvent, screen} from '@testing-library/react-native';

import {ALERT_TYPES, DEFAULT_TYPE_CODES} from '@hail/common/alertCatalog';
import {DEFAULT_ALERT_PREFERENCES} from '@hail/common/alertPreferences';
import * as switchRowModule from 'components/form/SwitchRow';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {AlertSettingsScreen} from './AlertSettingsScreen';

async function renderAlertSettings(preferences = {}) {
  const phone = createTestPhone({preferences: {...DEFAULT_ALERT_PREFERENCES, ...preferences}});
  await renderScreen(phone, AlertSettingsScreen, {name: 'AlertSettings'});
  await screen.findByLabelText('Search alert types');
  return phone;
}

test('acceptance check 1: a new account has exactly 20 types enabled', async () => {
  await renderAlertSettings();

  const earlyHailSwitch = screen.getByLabelText(/^Early hail alerts/);
  const typeSwitches = screen.getAllByRole('switch', {checked: true}).filter(element => element !== earlyHailSwitch);

  expect(typeSwitches).toHaveLength(20);
  expect(screen.getByText(`20 of ${ALERT_TYPES.length} types enabled`)).toBeOnTheScreen();
});

test('updates the switch and both counts before the server answers', async () => {
  const phone = await renderAlertSettings();
  phone.api.fault = 'hang';

  await pressControls('Tornado Watch');

  expect(screen.getByLabelText('Tornado Watch')).not.toBeChecked();
  expect(screen.getByText('1 of 2 on')).toBeOnTheScreen();
  expect(screen.getByText(/^19 of \d+ types enabled/)).toBeOnTheScreen();
});

test('re-renders only the toggled row', async () => {
  const renderSwitchRow = jest.spyOn(switchRowModule, 'SwitchRow');
  await renderAlertSettings();
  renderSwitchRow.mockClear();

  await pressControls('Tornado Watch');

  expect(renderSwitchRow.mock.calls.map(([props]) => props.title)).toEqual(['Tornado Watch']);
});

test('saves each of several quick changes', async () => {
  const phone = await renderAlertSettings({enabledTypeCodes: ['tornado-watch']});

  await pressControls('Tornado Warning', 'Heat Advisory', 'Tornado Watch');

  expect(phone.api.state.preferences.enabledTypeCodes).toEqual(['tornado-warning', 'heat-advisory']);
});

test('All enables the types of one category', async () => {
  const phone = await renderAlertSettings({enabledTypeCodes: []});

  await pressControls('Tornadoes: all');

  expect(phone.api.state.preferences.enabledTypeCodes).toEqual(['tornado-warning', 'tornado-watch']);
});

test('None disables the types of one category', async () => {
  const phone = await renderAlertSettings({enabledTypeCodes: ['tornado-warning', 'tornado-watch', 'heat-advisory']});

  await pressControls('Tornadoes: none');

  expect(phone.api.state.preferences.enabledTypeCodes).toEqual(['heat-advisory']);
});

test('Reset to defaults restores the default types and keeps the sensitivity', async () => {
  const phone = await renderAlertSettings({enabledTypeCodes: ['heat-advisory'], hailSensitivity: 'high'});

  await pressControls('Reset to defaults', 'Reset');

  expect(phone.api.state.preferences).toMatchObject({enabledTypeCodes: DEFAULT_TYPE_CODES, hailSensitivity: 'high'});
});

test('saves the early hail switch', async () => {
  const phone = await renderAlertSettings();

  await pressControls(/^Early hail alerts/);

  expect(phone.api.state.preferences.earlyHailEnabled).toBe(false);
});

test('saves the sensitivity and shows its threshold', async () => {
  const phone = await renderAlertSettings();

  await pressControls('High');

  expect(phone.api.state.preferences.hailSensitivity).toBe('high');
  expect(screen.getByText(/25% or more/)).toBeOnTheScreen();
});

test('lists only the types that match the search', async () => {
  await renderAlertSettings();

  fireEvent.changeText(screen.getByLabelText('Search alert types'), 'blizzard');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Blizzard Warning');
});

test('shows the offline state instead of default values when nothing is cached', async () => {
  const phone = createTestPhone();
  phone.api.fault = 'unreachable';

  await renderScreen(phone, AlertSettingsScreen, {name: 'AlertSettings'});

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
