import { createSender } from './http';
import { serverAddress } from './server-address';

/** For the open routes. Signed-in calls go through `account.request`. */
export const send =
  // Required here, so that a release build leaves the stand-in out.
  __DEV__ && process.env.EXPO_PUBLIC_ACCOUNTS === 'stand-in'
    ? require('./stand-in-server').sendToStandIn
    : createSender(serverAddress);
