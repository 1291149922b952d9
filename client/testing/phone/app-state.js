import { AppState } from 'react-native';

/** Brings the app to the front. React Native's own mock only records its listeners. */
export function wakeApp() {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([event, listener], index) => {
    if (event === 'change' && results[index].value.remove.mock.calls.length === 0) listener('active');
  });
}
