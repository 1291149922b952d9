import { createAccountStorage } from '../services/account-storage';
import { createConnection } from '../services/connection';
import { createSyncer } from '../services/syncer';
import { openReplica } from './replica/replica';

/**
 * Everything that belongs to one signed-in user. Work in progress holds on to its own account,
 * so a late reply can never land in the next user's diary.
 */
export async function openAccount({ user, accessToken, device, secrets, send, onRejected, now }) {
  const storage = createAccountStorage(device, user.id);
  const replica = await openReplica(storage, now);
  const request = createConnection({ send, secrets, storage, userId: user.id, accessToken, onRejected });
  return { user, storage, replica, request, sync: createSyncer({ replica, request, storage }) };
}
