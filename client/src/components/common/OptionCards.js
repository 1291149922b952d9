import { StyleSheet, View } from 'react-native';
import { corner, layout, palette, tones } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Tappable } from './Tappable';

/** One choice of a few that need explaining. `options` maps each value to `{label, hint, icon}`. */
export function OptionCards({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.stack}>
      {Object.entries(options).map(([key, option]) => (
        <Tappable
          key={key}
          role="radio"
          aria-checked={key === value}
          onPress={() => onChange(key)}
          style={[styles.option, key === value && styles.chosen]}
        >
          <IconTile icon={option.icon} tone={key === value ? 'green' : 'grey'} />
          <View style={layout.grow}>
            <AppText variant="strong">{option.label}</AppText>
            <AppText variant="caption" tone="muted">
              {option.hint}
            </AppText>
          </View>
          <Icon
            name={key === value ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={key === value ? 'green' : 'outline'}
          />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    ...layout.row,
    gap: 12,
    padding: 12,
    borderRadius: corner.tile,
    borderWidth: 2,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: tones.green.text, backgroundColor: tones.green.tint },
});
