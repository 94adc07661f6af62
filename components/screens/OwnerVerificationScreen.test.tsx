import {fireEvent, screen} from '@testing-library/react-native';

import {buildUser} from 'dev/app/testing/builders';
import {VALID_OWNER_CODE} from 'dev/app/testing/fakeApiRoutes';
import {renderApp} from 'dev/app/testing/renderApp';
import {createTestPhone} from 'dev/app/testing/testPhone';

async function openOwnerVerification() {
  const phone = createTestPhone({user: buildUser({entitlement: 'none', entitlementExpiresAt: null}), locations: []});
  await renderApp(phone);
  fireEvent.press(await screen.findByText('I own a system'));
  await screen.findByLabelText('System serial');
  return phone;
}

function submitCode({serial, receiptCode}) {
  fireEvent.changeText(screen.getByLabelText('System serial'), serial);
  fireEvent.changeText(screen.getByLabelText('Receipt code'), receiptCode);
  fireEvent.press(screen.getByText('Verify'));
}

test('acceptance check 9: a valid owner code grants the owner entitlement and replaces the paywall with Home', async () => {
  const phone = await openOwnerVerification();

  submitCode(VALID_OWNER_CODE);

  expect(await screen.findByText('Add your first location')).toBeOnTheScreen();
  expect(phone.api.state.user.entitlement).toBe('owner');
  expect(screen.queryByText('Restore purchase', {includeHiddenElements: true})).toBeNull();
});

test('returns a subscriber to Settings as an owner after a valid code', async () => {
  await renderApp(createTestPhone({locations: []}));
  fireEvent.press(screen.getByText('Settings'));
  fireEvent.press(await screen.findByText('I own a system'));

  submitCode(VALID_OWNER_CODE);

  expect(await screen.findByText('System owner')).toBeOnTheScreen();
});

test('shows "Code not recognised" and keeps the input when the code is unknown', async () => {
  await openOwnerVerification();

  submitCode({serial: 'UNKNOWN123', receiptCode: 'R-1'});

  expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  expect(screen.getByLabelText('Receipt code')).toHaveDisplayValue('R-1');
});

test('shows "Code limit reached" when the code has 3 claims', async () => {
  const phone = await openOwnerVerification();
  phone.api.refuse('POST /owner/claim', 'owner_code_limit_reached');

  submitCode(VALID_OWNER_CODE);

  expect(await screen.findByText('Code limit reached')).toBeOnTheScreen();
});

test('rejects a serial of 7 characters without a request', async () => {
  const phone = await openOwnerVerification();

  submitCode({serial: 'ABC1234', receiptCode: 'R-1'});

  expect(await screen.findByText('A serial has 8 to 16 letters or digits')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST /owner/claim')).toEqual([]);
});
