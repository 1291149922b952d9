import Constants from 'expo-constants';
import { Platform } from 'react-native';

const isWeb = Platform.OS === 'web';
const expoHost = isWeb ? location.hostname : (Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');
const besideExpo = `http://${expoHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8787}`;

export const serverAddress =
  process.env.EXPO_PUBLIC_API_URL ?? (isWeb && !__DEV__ ? location.origin : besideExpo);
