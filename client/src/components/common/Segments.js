import { StyleSheet, View } from 'react-native';
import { corner, layout, lift, palette } from '../../constants/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** One choice of a few. `options` maps each value to `{label}`. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {Object.entries(options).map(([key, option]) => (
        <Tappable
          key={key}
          role="radio"
          aria-checked={key === value}
          onPress={() => onChange(key)}
          style={[styles.segment, key === value && styles.chosen]}
        >
          <AppText
            variant="label"
            tone={key === value ? 'green' : 'muted'}
            maxFontSizeMultiplier={1.2}
            centred
          >
            {option.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corner.control + 2,
    backgroundColor: palette.track,
  },
  segment: {
    ...layout.centre,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 6,
    borderRadius: corner.control,
  },
  chosen: { backgroundColor: palette.card, ...lift.card },
});
