const DEFAULT_PORT = 8787;

export const serverAddress =
  process.env.EXPO_PUBLIC_API_URL ??
  (__DEV__ ? `http://${location.hostname}:${DEFAULT_PORT}` : location.origin);
