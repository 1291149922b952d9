import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { perAccount } from './per-account';

const KEY = 'device-options';

/** What the user has switched on here, as opposed to on their other devices: "on", "off" or "denied". */
export const deviceOptionsOf = perAccount(({ storage }) => {
  const store = createStore(() => ({ deviceId: randomUUID(), healthExport: 'off', reminderOn: 'off' }));
  const loading = storage.read([KEY]).then(([stored]) => store.setState({ ...stored }));

  async function read() {
    await loading;
    return store.getState();
  }

  const change = (changes) =>
    storage.exclusively(KEY, async () => {
      const options = { ...(await read()), ...changes };
      await storage.write([[KEY, options]]);
      store.setState(options);
    });

  return { store, read, change };
});

/** The `exportedBy` that this device gives a meal which has none yet. */
export async function exportClaim(account) {
  const { healthExport, deviceId } = await deviceOptionsOf(account).read();
  return healthExport === 'on' ? deviceId : undefined;
}
