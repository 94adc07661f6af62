import {userSchema, verifyResponseSchema} from '@hail/common/schemas/accounts';
import type {AppData} from './appData';

/** Matches the verified app link, `https://HOST/auth/open?token=…`, and `hailalert://auth/open?token=…`. */
const SIGN_IN_URL_PATTERN = /^[^?#]*\/auth\/open\/?\?(?:[^#]*&)?token=([\w-]+)/;

/** Returns a function that signs in with a URL, if it is a sign-in link and nobody is signed in. It never rejects. */
export function createSignInLinkHandler(appData: AppData): (url: string) => Promise<void> {
  const {services, sendRequest, sessionStore, runtimeStore} = appData;
  // A link can be verified only once. Keeping the result lets the same link work again when `GET /me` failed.
  const sessionTokenByLinkToken = new Map<string, string>();

  async function verifyLinkToken(token: string): Promise<string> {
    const body = {token, units: services.locale.getUnits()};
    const {sessionToken} = await sendRequest({
      method: 'POST',
      path: '/auth/verify',
      body,
      schema: verifyResponseSchema,
    });
    sessionTokenByLinkToken.set(token, sessionToken);
    return sessionToken;
  }

  async function signIn(linkToken: string): Promise<void> {
    const sessionToken = sessionTokenByLinkToken.get(linkToken) ?? (await verifyLinkToken(linkToken));
    const user = await sendRequest({method: 'GET', path: '/me', schema: userSchema, sessionToken});
    sessionTokenByLinkToken.clear();
    const session = {token: sessionToken, deviceId: services.generateId(), user};
    await sessionStore.saveState({session, hasSessionExpired: false});
  }

  return async url => {
    const linkToken = SIGN_IN_URL_PATTERN.exec(url)?.[1];
    const isSignedIn = sessionStore.getState().session !== null;
    if (linkToken === undefined || isSignedIn || runtimeStore.getState().isVerifyingLink) {
      return;
    }
    runtimeStore.setState({isVerifyingLink: true, linkError: null});
    await signIn(linkToken).catch((linkError: Error) => runtimeStore.setState({linkError}));
    runtimeStore.setState({isVerifyingLink: false});
  };
}
