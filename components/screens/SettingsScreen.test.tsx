import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildUser} from 'dev/app/testing/builders';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime} from 'dev/app/testing/time';
import {SettingsScreen} from './SettingsScreen';

const QUIET_HOURS = {quietStart: '22:00', quietEnd: '07:00'};
const SUBSCRIPTION = {store: 'googlePlay', periodEndsAt: '2027-06-15T18:00:00.000Z', willRenew: true};

async function renderSettings({permission = 'granted', ...user} = {}) {
  const phone = createTestPhone({user: buildUser(user), locations: []});
  phone.services.push.permission = permission;
  await renderScreen(phone, SettingsScreen, {name: 'Settings'});
  await screen.findByText(/^Notifications are/);
  return phone;
}

describe('notifications', () => {
  test.each(['granted', 'denied'])('opens the system settings when the permission is %s', async permission => {
    const phone = await renderSettings({permission});

    await pressControls(/^Notifications are/);

    expect(phone.services.links.systemSettingsOpenCount).toBe(1);
  });

  test('shows the system prompt when the permission is undetermined', async () => {
    const phone = await renderSettings({permission: 'undetermined'});

    await pressControls(/^Notifications are off/);

    expect(phone.services.push.promptCount).toBe(1);
  });

  test('rechecks the permission when the app returns to the foreground', async () => {
    const {services} = await renderSettings({permission: 'denied'});

    act(() => services.foreground.set(false));
    services.push.permission = 'granted';
    act(() => services.foreground.set(true));

    expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
  });

  test('requests a test alert from the server', async () => {
    const phone = await renderSettings();

    await pressControls(/^Send a test alert/);

    expect(phone.api.listRequests('POST /test-notification')).toHaveLength(1);
    expect(screen.getByText(/^Sent\./)).toBeOnTheScreen();
  });

  test('disables the test alert without the permission', async () => {
    await renderSettings({permission: 'denied'});

    expect(screen.getByLabelText(/^Send a test alert/)).toBeDisabled();
  });
});

describe('quiet hours', () => {
  test('saves 22:00 to 07:00 when turned on', async () => {
    const phone = await renderSettings();

    await pressControls(/^Quiet hours,/);

    expect(phone.api.state.user).toMatchObject(QUIET_HOURS);
  });

  test('clears both times when turned off', async () => {
    const phone = await renderSettings(QUIET_HOURS);

    await pressControls(/^Quiet hours,/);

    expect(phone.api.state.user).toMatchObject({quietStart: null, quietEnd: null});
  });

  test.each([
    ['Quiet hours start', 'quietStart'],
    ['Quiet hours end', 'quietEnd'],
  ])('saves the "%s" picker as %s', async (label, field) => {
    const phone = await renderSettings(QUIET_HOURS);

    fireEvent.changeText(screen.getByLabelText(label), '23:30');
    await advanceTime(100);

    expect(phone.api.state.user).toMatchObject({...QUIET_HOURS, [field]: '23:30'});
  });

  test('warns when the start equals the end', async () => {
    await renderSettings({quietStart: '22:00', quietEnd: '22:00'});

    expect(screen.getByText('Choose two different times')).toBeOnTheScreen();
  });
});

test('saves the units', async () => {
  const phone = await renderSettings({units: 'imperial'});

  await pressControls('°C, km/h');

  expect(phone.api.state.user.units).toBe('metric');
});

describe('subscription status', () => {
  test.each([
    [true, 'Renews on Jun 15, 2027'],
    [false, 'Ends on Jun 15, 2027'],
  ])('when willRenew is %s, shows "%s"', async (willRenew, expectedText) => {
    await renderSettings({subscription: {...SUBSCRIPTION, willRenew}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("links to the store's subscription page", async () => {
    const {services} = await renderSettings();

    await pressControls('Manage subscription');

    expect(services.links.openedUrls).toEqual([services.billing.manageSubscriptionUrl]);
  });

  test('advises an owner to cancel a renewing subscription', async () => {
    await renderSettings({entitlement: 'owner', subscription: SUBSCRIPTION});

    expect(screen.getByText(/Cancel yours to stop paying/)).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('warns that signing out discards queued edits', async () => {
    const phone = await renderSettings();
    act(() => phone.services.connectivity.set(false));

    await pressControls('°C, km/h', 'Sign out');

    expect(screen.getByText(/You’ll lose 1 change/)).toBeOnTheScreen();
  });

  test('deletes nothing when the confirmation is cancelled', async () => {
    const phone = await renderSettings();

    await pressControls('Delete account', 'Cancel');

    expect(phone.api.listRequests('DELETE /me')).toEqual([]);
  });

  test('warns that deletion does not cancel a renewing subscription', async () => {
    await renderSettings({subscription: SUBSCRIPTION});

    await pressControls('Delete account');

    expect(screen.getByText(/until you cancel it in Google Play/)).toBeOnTheScreen();
  });

  test('shows a failed deletion inside the dialog', async () => {
    const phone = await renderSettings();
    phone.api.fault = 'unreachable';

    await pressControls('Delete account', 'Delete permanently');

    expect(screen.getByRole('alert')).toHaveTextContent(/try again/i);
  });
});
