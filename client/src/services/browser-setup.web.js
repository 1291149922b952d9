// Over plain HTTP, browsers withhold randomUUID and service workers.

const randomDigit = () => crypto.getRandomValues(new Uint8Array(1))[0] % 16;

crypto.randomUUID ??= () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => randomDigit().toString(16));

// Offline this fails, and the worker that is already installed carries on.
if (!__DEV__) addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(() => {}));

/** Otherwise the next user would start on the screen that the last one left. */
export const resetAddress = () => history.replaceState(null, '', '/');
