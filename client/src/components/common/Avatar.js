import { View } from 'react-native';
import { layout, tones } from '../../constants/theme';
import { AppText } from './AppText';

export function Avatar({ email, size }) {
  return (
    <View
      aria-hidden
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tones.green.text },
      ]}
    >
      <AppText variant={size > 50 ? 'title' : 'strong'} tone="onSolid" allowFontScaling={false}>
        {(email?.[0] ?? 'Me').toUpperCase()}
      </AppText>
    </View>
  );
}
