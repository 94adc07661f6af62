import {VALID_SIGN_IN_URL} from 'dev/app/testing/fakeApiRoutes';
import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {runAndSettle} from 'dev/app/testing/time';
import {useAccessLevel} from 'hooks/useAccessLevel';
import {useRequestSignInLink} from 'hooks/useRequestSignInLink';
import {useSignInState} from 'hooks/useSignInState';

function useSignInHooks() {
  return {...useSignInState(), accessLevel: useAccessLevel(), requestLink: useRequestSignInLink().mutate};
}

async function launchApp({isSignedIn = false} = {}) {
  const app = await launchDataLayer(createTestPhone({isSignedIn}), useSignInHooks);
  return {...app, openUrl: url => runAndSettle(() => app.services.links.receive(url))};
}

test.each([
  VALID_SIGN_IN_URL,
  VALID_SIGN_IN_URL.replace('https://hail.example/', 'hailalert://'),
  `${VALID_SIGN_IN_URL.replace('?', '?source=mail&')}&campaign=1#top`,
])('signs in with %s', async url => {
  const app = await launchApp();
  await app.openUrl(url);
  expect(app.getHooks().accessLevel).toBe('entitled');
});

test('signs in from a cold start with the intent of the link request', async () => {
  const app = await launchApp();
  await runAndSettle(() => app.getHooks().requestLink({email: 'user@example.com', intent: 'verifyOwner'}));
  await app.restart(() => (app.services.links.initialUrl = VALID_SIGN_IN_URL));
  expect(app.getHooks()).toMatchObject({accessLevel: 'entitled', intent: 'verifyOwner'});
});

test('sends the units of the device locale', async () => {
  const app = await launchApp();
  app.services.locale.units = 'metric';
  await app.openUrl(VALID_SIGN_IN_URL);
  expect(app.api.listRequests('POST /auth/verify')).toMatchObject([{body: {units: 'metric'}}]);
});

test('verifies a link once when the system reports it twice', async () => {
  const app = await launchApp();
  await runAndSettle(() => [1, 2].forEach(() => app.services.links.receive(VALID_SIGN_IN_URL)));
  expect(app.api.listRequests('POST /auth/verify')).toHaveLength(1);
});

test('reports a refused link', async () => {
  const app = await launchApp();
  await app.openUrl('hailalert://auth/open?token=expired');
  expect(app.getHooks()).toMatchObject({
    accessLevel: 'signedOut',
    isVerifying: false,
    linkError: {code: 'invalid_token'},
  });
});

test('accepts a consumed link again when only GET /me had failed', async () => {
  const app = await launchApp();
  app.api.refuse('GET /me', 'unavailable');
  await app.openUrl(VALID_SIGN_IN_URL);
  app.api.refuse('POST /auth/verify', 'invalid_token');
  app.api.respond('GET /me', (_, {user}) => user);
  await app.openUrl(VALID_SIGN_IN_URL);
  expect(app.getHooks()).toMatchObject({accessLevel: 'entitled', linkError: null});
});

test('ignores a link while signed in', async () => {
  const app = await launchApp({isSignedIn: true});
  await app.openUrl(VALID_SIGN_IN_URL);
  expect(app.api.listRequests('POST /auth/verify')).toEqual([]);
});

test.each(['hailalert://', 'hailalert://auth/open', 'https://hail.example/terms?token=a'])('ignores %s', async url => {
  const app = await launchApp();
  await app.openUrl(url);
  expect(app.api.requests).toEqual([]);
});
