import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildAlert, buildHailOutlook, buildUser} from 'dev/app/testing/builders';
import {VALID_SIGN_IN_URL} from 'dev/app/testing/fakeApiRoutes';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderApp} from 'dev/app/testing/renderApp';
import {createTestPhone} from 'dev/app/testing/testPhone';

const VISITOR = buildUser({entitlement: 'none', entitlementExpiresAt: null});
const WELCOME_TEXT = 'Know before hail hits';
const PAYWALL_TEXT = 'Restore purchase';
const HOME_TEXT = 'Add your first location';

async function startApp(options) {
  const phone = createTestPhone({locations: [], ...options});
  await renderApp(phone);
  return phone;
}

async function completeSignIn(phone) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'driver@example.com');
  await pressControls('Send sign-in link');
  act(() => phone.services.links.receive(VALID_SIGN_IN_URL));
}

describe('sign-in', () => {
  test.each([
    ['Sign in', PAYWALL_TEXT],
    ['Subscribe', PAYWALL_TEXT],
    ['I own a system', 'System serial'],
  ])('after "%s", a visitor reaches the screen with "%s"', async (label, expectedText) => {
    const phone = await startApp({isSignedIn: false, user: VISITOR});

    await pressControls(label);
    await completeSignIn(phone);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('after "Subscribe", an entitled user reaches Home', async () => {
    const phone = await startApp({isSignedIn: false});

    await pressControls('Subscribe');
    await completeSignIn(phone);

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test('closes Hail Outlook when a link signs a visitor in', async () => {
    const phone = await startApp({isSignedIn: false, user: VISITOR});
    await pressControls('See today’s hail outlook');

    act(() => phone.services.links.receive(VALID_SIGN_IN_URL));

    expect(await screen.findByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  test('reports an expired launch link on Welcome', async () => {
    const phone = createTestPhone({isSignedIn: false});
    phone.services.links.initialUrl = 'hailalert://auth/open?token=expired';

    await renderApp(phone);

    expect(await screen.findByText('Couldn’t sign you in')).toBeOnTheScreen();
  });
});

test.each([
  ['Welcome', false],
  ['the Paywall', true],
])('opens Hail Outlook from %s', async (_screenName, isSignedIn) => {
  await startApp({isSignedIn, user: VISITOR, hailOutlook: buildHailOutlook()});

  await pressControls('See today’s hail outlook');

  expect(await screen.findByText(/Issued/)).toBeOnTheScreen();
});

test.each([
  ['Sign out', 'Yes, sign out'],
  ['Delete account', 'Delete permanently'],
])('returns to Welcome after "%s" is confirmed', async (label, confirmLabel) => {
  await startApp({user: VISITOR});

  await pressControls(label, confirmLabel);

  expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
});

test('opens Alert Detail above the tabs when a notification tap launches the app', async () => {
  const alert = buildAlert({description: 'A storm is moving east.'});
  const phone = createTestPhone({locations: [], alerts: [alert]});
  phone.services.push.tap({alertId: alert.id});

  await renderApp(phone);

  expect(await screen.findByText('A storm is moving east.')).toBeOnTheScreen();
  expect(screen.getByText(HOME_TEXT, {includeHiddenElements: true})).toBeOnTheScreen();
});
