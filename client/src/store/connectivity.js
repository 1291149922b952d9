import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useConnectivity = create(() => ({ online: true }));
export const useOnline = () => useConnectivity((state) => state.online);

export function followConnectivity() {
  const take = ({ isConnected }) => useConnectivity.setState({ online: isConnected !== false });
  getNetworkStateAsync().then(take);
  const subscription = addNetworkStateListener(take);
  return () => subscription.remove();
}

/** Calls `listener` when the connection returns or the app comes to the front. */
export function onWake(listener) {
  const unsubscribe = useConnectivity.subscribe(
    ({ online }, before) => online && !before.online && listener(),
  );
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
