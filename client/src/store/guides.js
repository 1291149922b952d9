import { create } from 'zustand';
import { deviceStore } from '../services/device-store';
import { send } from '../services/server';

const KEY = 'guides';

/** `guides` is null until there are some to show. `failure` is why the last fetch failed. */
export const useGuides = create(() => ({ guides: null, failure: null }));

/** Shows the copy on this device at once, then the server's. */
export async function loadGuides() {
  try {
    const [cached] = await deviceStore.read([KEY]);
    useGuides.setState(({ guides }) => ({ guides: guides ?? cached, failure: null }));
    const { guides } = await send({ url: '/guides' });
    useGuides.setState({ guides });
    await deviceStore.write([[KEY, guides]]);
  } catch (failure) {
    useGuides.setState({ failure });
  }
}
