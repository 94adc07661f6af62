import {screen} from '@testing-library/react-native';

import {buildUser} from 'dev/app/testing/builders';
import {pressControls} from 'dev/app/testing/pressControls';
import {renderApp} from 'dev/app/testing/renderApp';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {getTestTime} from 'dev/app/testing/time';

const HOME_TEXT = 'Add your first location';

async function renderPaywall({outcome = 'succeed', entitlementExpiresAt = null} = {}) {
  const phone = createTestPhone({user: buildUser({entitlement: 'none', entitlementExpiresAt}), locations: []});
  phone.services.billing.outcome = outcome;
  await renderApp(phone);
  await screen.findByText('Subscribe');
  return phone;
}

test('opens Home after a purchase', async () => {
  await renderPaywall();

  await pressControls('Subscribe');

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test.each([
  ['Monthly', 'monthly'],
  ['Yearly', 'yearly'],
])('purchases the %s plan when it is selected', async (label, planId) => {
  const phone = await renderPaywall();
  const purchase = jest.spyOn(phone.services.billing, 'purchase');

  await pressControls(new RegExp(`^${label}`), 'Subscribe');

  expect(purchase).toHaveBeenCalledWith(planId, phone.api.state.user.id);
});

test("labels each plan with the store's price and its period", async () => {
  const phone = await renderPaywall();
  const [monthly, yearly] = await phone.services.billing.getPlans();

  expect(await screen.findByLabelText(`Monthly, ${monthly.displayPrice} a month`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Yearly, ${yearly.displayPrice} a year`)).toBeOnTheScreen();
});

test('shows no message after a cancelled purchase', async () => {
  await renderPaywall({outcome: 'cancel'});

  await pressControls('Subscribe');

  expect(screen.getByLabelText('Subscribe')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('reports a pending purchase', async () => {
  await renderPaywall({outcome: 'pending'});

  await pressControls('Subscribe');

  expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();
});

test('shows an error and keeps Home closed when the purchase fails', async () => {
  const phone = await renderPaywall();
  phone.services.billing.outcome = 'fail';

  await pressControls('Subscribe');

  expect(screen.getByRole('alert')).toHaveTextContent(/store/);
  expect(screen.queryByText(HOME_TEXT)).toBeNull();
});

test('offers a retry that loads the plans after the store was unreachable', async () => {
  const phone = createTestPhone({user: buildUser({entitlement: 'none'})});
  const getPlans = jest.spyOn(phone.services.billing, 'getPlans').mockRejectedValue(new Error('store unavailable'));
  await renderApp(phone);
  await screen.findByText('Couldn’t load the plans');

  getPlans.mockRestore();
  await pressControls('Try again');

  expect(screen.getByText('Yearly')).toBeOnTheScreen();
});

test('opens Home after restoring a purchase', async () => {
  const phone = await renderPaywall();
  await phone.services.billing.purchase('monthly', phone.api.state.user.id);

  await pressControls('Restore purchase');

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test('reports that there is nothing to restore', async () => {
  await renderPaywall();

  await pressControls('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('tells a lapsed subscriber that monitoring is paused', async () => {
  await renderPaywall({entitlementExpiresAt: getTestTime(-60)});

  expect(await screen.findByText(/Monitoring is paused/)).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', '/terms'],
  ['Privacy Policy', '/privacy'],
])("links %s to the server's %s page", async (label, path) => {
  const {services} = await renderPaywall();

  await pressControls(label);

  expect(services.links.openedUrls).toEqual([services.apiUrl + path]);
});
