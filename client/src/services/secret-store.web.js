import { deviceStore } from './device-store';

// A browser has no keychain.
export const secretStore = {
  read: async (key) => (await deviceStore.read([key]))[0],
  write: (key, value) => deviceStore.write([[key, value]]),
  remove: (key) => deviceStore.remove([key]),
};
