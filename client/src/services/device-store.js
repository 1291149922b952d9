import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocks } from './locks';

/** The phone's key-value store. The web twin adds what several tabs need. */
export const deviceStore = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => JSON.parse(found.get(key) ?? 'null'));
  },
  write: (entries) => AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  exclusively: createLocks(),
  announce: () => {},
  onAnnounced: () => () => {},
};
