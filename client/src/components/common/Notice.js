import { StyleSheet, View } from 'react-native';
import { corner, layout, space, tones } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted message. `children` are its buttons. */
export function Notice({ text, title, tone = 'amber', icon = 'information-circle', children }) {
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <View style={layout.columns}>
        <Icon name={icon} size={18} tone={tone} />
        <View style={layout.grow}>
          {title && (
            <AppText variant="label" tone={tone}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText variant="caption" tone={tone}>
              {text}
            </AppText>
          )}
        </View>
      </View>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: corner.tile },
  buttons: { ...layout.wrap, rowGap: 0, marginLeft: 18, marginBottom: -space.sm },
});
