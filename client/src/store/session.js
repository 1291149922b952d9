import { create } from 'zustand';
import { refreshTokenKey } from '../services/connection';
import { deviceStore } from '../services/device-store';
import { secretStore } from '../services/secret-store';
import { send } from '../services/server';
import { openAccount } from './account';
import { clearFeedback } from './feedback';

const USER_KEY = 'signed-in-user';
const SIGN_IN_AGAIN = 'Your sign-in has ended. Sign in again, and any unsent changes will sync.';

/** `notice` tells a signed-out user why; `failure` is why the stored diary would not open. */
export const useSession = create(() => ({ restoring: true, account: null, notice: null, failure: null }));

function show(state) {
  clearFeedback();
  useSession.setState({ restoring: false, account: null, notice: null, failure: null, ...state });
}

async function enter(user, accessToken) {
  const onRejected = () => useSession.getState().account === account && leave(account, SIGN_IN_AGAIN);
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

/** Ends the sign-in on this device. The account's records stay, unsent ones included, for when it returns. */
export async function leave({ user }, notice = null) {
  await deviceStore.remove([USER_KEY]);
  await secretStore.remove(refreshTokenKey(user.id));
  show({ notice });
  deviceStore.announce('session');
}

/** Takes the reply of any sign-in route. */
export async function beginSession({ user, accessToken, refreshToken }) {
  await secretStore.write(refreshTokenKey(user.id), refreshToken);
  await deviceStore.write([[USER_KEY, user]]);
  await enter(user, accessToken);
  deviceStore.announce('session');
}

export async function signOut(account) {
  const refreshToken = await secretStore.read(refreshTokenKey(account.user.id));
  await leave(account);
  // Offline, the token is gone from the phone all the same, and expires on the server.
  send({ method: 'POST', url: '/auth/logout', data: { refreshToken } }).catch(() => {});
}

export async function restoreSession() {
  try {
    const [user] = await deviceStore.read([USER_KEY]);
    if (!user) show({});
    else if (user.id !== useSession.getState().account?.user.id) await enter(user);
  } catch (error) {
    show({ failure: error.message });
  }
}

export function watchSession() {
  restoreSession();
  return deviceStore.onAnnounced('session', restoreSession);
}
