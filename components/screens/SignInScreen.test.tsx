import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {renderScreen} from 'dev/app/testing/renderScreen';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {SignInScreen} from './SignInScreen';

async function renderSignIn() {
  const phone = createTestPhone({isSignedIn: false});
  await renderScreen(phone, SignInScreen, {name: 'SignIn', params: {intent: 'signIn'}});
  return phone;
}

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByText('Send sign-in link'));
}

test('requests a link for the normalized address', async () => {
  const phone = await renderSignIn();

  submitEmail(' Driver@Example.com ');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST /auth/link')).toMatchObject([{body: {email: 'driver@example.com'}}]);
});

test('rejects a malformed address without a request', async () => {
  const phone = await renderSignIn();

  submitEmail('driver@');

  expect(await screen.findByText('Enter an e-mail address such as name@example.com')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST /auth/link')).toEqual([]);
});

test('shows a retry message and keeps the address when the server is unreachable', async () => {
  const phone = await renderSignIn();
  phone.api.fault = 'unreachable';

  submitEmail('driver@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/i);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('driver@example.com');
});

test('requests a second link from the confirmation state', async () => {
  const phone = await renderSignIn();
  submitEmail('driver@example.com');

  fireEvent.press(await screen.findByText('Send a new link'));

  await waitFor(() => expect(phone.api.listRequests('POST /auth/link')).toHaveLength(2));
});

test('keeps the address for correction when the user returns to the form', async () => {
  await renderSignIn();
  submitEmail('drvier@example.com');

  fireEvent.press(await screen.findByText('Use a different address'));

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('drvier@example.com');
});

test('reports an expired link in the confirmation state', async () => {
  const phone = await renderSignIn();
  submitEmail('driver@example.com');
  await screen.findByText('Check your e-mail');

  act(() => phone.services.links.receive('hailalert://auth/open?token=expired'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/expired/);
});
