import { createSender } from './http';
import { serverAddress } from './server-address';

/** For the open routes. Signed-in calls go through `account.request`. */
export const send = createSender(serverAddress);
