import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { layout, tones } from '../../constants/theme';
import { colourOf } from './AppText';

export const Icon = ({ name, size = 20, tone = 'soft' }) => (
  <Ionicons name={name} size={size} color={colourOf(tone)} aria-hidden />
);

/** An icon on its tone's tint. */
export function IconTile({ icon, tone = 'green', size = 44 }) {
  return (
    <View
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tones[tone].tint },
      ]}
    >
      <Ionicons name={icon} size={size * 0.5} color={tones[tone].bright} aria-hidden />
    </View>
  );
}
