import Constants from 'expo-constants';

const DEFAULT_PORT = 8787;
const expoHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const serverAddress = process.env.EXPO_PUBLIC_API_URL ?? `http://${expoHost}:${DEFAULT_PORT}`;
