import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { typeface } from './theme';

export const fontFiles = {
  [typeface.medium]: PlusJakartaSans_500Medium,
  [typeface.bold]: PlusJakartaSans_700Bold,
  [typeface.heavy]: PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};
