import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, layout, lift, palette, space, tones } from '../../constants/theme';
import { dismiss, useFeedback } from '../../store/feedback';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

export function Toasts() {
  const toasts = useFeedback((state) => state.toasts);
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" aria-live="polite" style={[styles.stack, { top: top + space.xs }]}>
      {toasts.map(({ id, message, tone, undo }) => (
        <View
          key={id}
          style={[styles.toast, { borderLeftColor: tones[tone].bright }, !undo && styles.passive]}
        >
          <Icon name={tone === 'red' ? 'alert-circle' : 'checkmark-circle'} tone={tone} />
          <AppText
            variant="label"
            numberOfLines={undo ? 2 : 4}
            onPress={() => dismiss(id)}
            style={styles.message}
          >
            {message}
          </AppText>
          {undo && (
            <Button
              kind="link"
              label="Undo"
              onPress={() => {
                dismiss(id);
                undo();
              }}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Inset, so that the title bar's buttons stay within reach.
  stack: {
    position: 'absolute',
    left: 52,
    right: 52,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    ...layout.row,
    ...lift.floating,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: corner.card,
    borderLeftWidth: 4,
    backgroundColor: palette.card,
  },
  passive: { pointerEvents: 'none', paddingRight: space.md },
  message: { flexShrink: 1, marginVertical: 12 },
});
