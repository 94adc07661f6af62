import {userSchema, type User} from '@hail/common/schemas/accounts';
import {deleteAccountEdits} from 'stores/editStore';
import type {Session} from 'stores/sessionStore';
import {logFailure} from 'utils/logger';
import {noContentSchema} from './apiClient';
import type {AppData} from './appData';
import {hasErrorCode, RefusalError} from './errors';
import {QUERY_KEYS} from './queryKeys';

export function requireSession({sessionStore}: AppData): Session {
  const {session} = sessionStore.getState();
  if (session === null) {
    throw new RefusalError({code: 'unauthenticated', message: 'No session is stored'});
  }
  return session;
}

/** False once the session has ended. The response to a request of an ended session must change nothing. */
export function isCurrentSession({sessionStore}: AppData, sessionToken: string | undefined): boolean {
  const {session} = sessionStore.getState();
  return session !== null && session.token === sessionToken;
}

async function saveUserFields(appData: AppData, sessionToken: string, fields: Partial<User>): Promise<void> {
  if (isCurrentSession(appData, sessionToken)) {
    const session = requireSession(appData);
    await appData.sessionStore.saveState({session: {...session, user: {...session.user, ...fields}}});
  }
}

export async function refreshUser(appData: AppData, signal: AbortSignal): Promise<User> {
  const {token} = requireSession(appData);
  const user = await appData.sendRequest({method: 'GET', path: '/me', schema: userSchema, signal});
  await saveUserFields(appData, token, user);
  return user;
}

/** Stores a change that the server has confirmed, and discards a `GET /me` in flight, which may predate it. */
export async function saveUserChange(appData: AppData, sessionToken: string, change: Partial<User>): Promise<void> {
  await appData.queryClient.cancelQueries({queryKey: QUERY_KEYS.user});
  await saveUserFields(appData, sessionToken, change);
}

function clearCache({queryClient, cache}: AppData): Promise<void> {
  queryClient.removeQueries();
  return cache.saveNow();
}

/** After a 401 the account's queued edits stay, for its next sign-in. */
export function handleAccessRefusal(appData: AppData, error: RefusalError, sessionToken: string | undefined): void {
  if (!isCurrentSession(appData, sessionToken)) {
    return;
  }
  if (hasErrorCode(error, 'unauthenticated')) {
    const sessionWrite = appData.sessionStore.saveState({session: null, hasSessionExpired: true});
    logFailure('Ending the expired session', Promise.all([sessionWrite, clearCache(appData)]));
  } else if (hasErrorCode(error, 'entitlement_required')) {
    void appData.queryClient.refetchQueries({queryKey: QUERY_KEYS.user});
  }
}

/** Removes the account's data from the phone. Needs no network: `revokeSignedOutTokens` tells the server later. */
export async function signOut(appData: AppData, {token, user}: Session): Promise<void> {
  const {sessionStore, editStore, runtimeStore, services} = appData;
  const signedOutTokens = [...sessionStore.getState().signedOutTokens, token];
  runtimeStore.setState({tappedAlertId: null});
  logFailure('Unregistering from push', services.push.unregister());
  await Promise.all([
    deleteAccountEdits(editStore, user.id),
    sessionStore.saveState({session: null, signedOutTokens, hasSessionExpired: false, signInIntent: 'signIn'}),
    clearCache(appData),
  ]);
}

/** Ends the sessions on the server, which also deletes their device registrations. */
export async function revokeSignedOutTokens({sessionStore, sendRequest}: AppData): Promise<void> {
  for (const sessionToken of sessionStore.getState().signedOutTokens) {
    try {
      await sendRequest({method: 'POST', path: '/auth/sign-out', schema: noContentSchema, sessionToken});
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    const signedOutTokens = sessionStore.getState().signedOutTokens.filter(token => token !== sessionToken);
    await sessionStore.saveState({signedOutTokens});
  }
}
