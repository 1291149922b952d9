import { create } from 'zustand';
import { resetAddress } from '../services/browser-setup';
import { refreshTokenKey } from '../services/connection';
import { deviceStore } from '../services/device-store';
import { secretStore } from '../services/secret-store';
import { send } from '../services/server';
import { openAccount } from './account';
import { clearFeedback } from './feedback';
import { eraseLabelPhotos } from './label-photos';

const USER_KEY = 'signed-in-user';
const RETURNING_KEY = 'has-signed-in';
const SIGN_IN_AGAIN = 'Your sign-in has ended. Sign in again, and any unsent changes will sync.';
const DELETED = 'Your account and its data have been deleted.';
const REVOKE_APPLE =
  'To remove its link to Apple too, open Sign in with Apple in your Apple Account settings and stop using it for this app.';

const signedOut = { account: null, notice: null, failure: null, isReturning: false };

/**
 * `notice` tells a signed-out user why; `failure` is `{message, user}` when the stored diary would not open.
 * `isReturning` is whether someone has signed in on this device before.
 */
export const useSession = create(() => ({ restoring: true, ...signedOut }));

function show(state) {
  clearFeedback();
  if (useSession.getState().account) resetAddress();
  useSession.setState({ restoring: false, ...signedOut, ...state });
}

async function showWelcome(notice = null) {
  const [isReturning] = await deviceStore.read([RETURNING_KEY]);
  show({ notice, isReturning: Boolean(isReturning) });
}

/** Ends the sign-in on this device. The account's records stay, unsent ones included, for when it returns. */
async function leave({ user }, notice) {
  await secretStore.remove(refreshTokenKey(user.id));
  await deviceStore.remove([USER_KEY]);
  await showWelcome(notice);
  deviceStore.announce('session');
}

// In this order, an erasure that is cut short is finished at the next start.
async function forget(account, notice) {
  await eraseLabelPhotos(account);
  await account.storage.erase();
  await deviceStore.remove([RETURNING_KEY]);
  await leave(account, notice);
}

async function enter(user, accessToken) {
  async function onRejected() {
    if (useSession.getState().account !== account) return;
    if (await account.wasBeingDeleted()) await forget(account, DELETED);
    else await leave(account, SIGN_IN_AGAIN);
  }
  const account = await openAccount({
    user,
    accessToken,
    device: deviceStore,
    secrets: secretStore,
    send,
    onRejected,
  });
  show({ account });
}

/** Takes the reply of any sign-in route. */
export async function beginSession({ user, accessToken, refreshToken }) {
  await secretStore.write(refreshTokenKey(user.id), refreshToken);
  await deviceStore.write([
    [USER_KEY, user],
    [RETURNING_KEY, true],
  ]);
  await enter(user, accessToken);
  deviceStore.announce('session');
}

export async function signOut({ user }) {
  const refreshToken = await secretStore.read(refreshTokenKey(user.id));
  await leave({ user });
  // Offline, the token is gone from the phone all the same, and expires on the server.
  send({ method: 'POST', url: '/auth/logout', data: { refreshToken } }).catch(() => {});
}

export async function deleteAccount(account) {
  const { revokeAppleManually } = await account.deleteOnServer();
  await forget(account, revokeAppleManually ? `${DELETED} ${REVOKE_APPLE}` : DELETED);
}

export async function restoreSession() {
  let user;
  try {
    [user] = await deviceStore.read([USER_KEY]);
    if (!user) await showWelcome();
    else if (user.id !== useSession.getState().account?.user.id) await enter(user);
  } catch (error) {
    show({ failure: { message: error.message, user } });
  }
}

export function watchSession() {
  restoreSession();
  return deviceStore.onAnnounced('session', restoreSession);
}
