import { useState } from 'react';
import { View } from 'react-native';
import { fields } from '../../../../core/fields.js';
import { tones, TOUCH_TARGET } from '../../constants/theme';

const overlay = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
  fontSize: 16,
};
const focusRing = { outlineWidth: 2, outlineStyle: 'solid', outlineColor: tones.green.text };

/** The browser's own input lies unseen over `children`, and brings its picker and keyboard entry. */
export function MomentPicker({ mode, label, value, onChange, style, children }) {
  const [focused, setFocused] = useState(false);
  const schema = mode === 'date' ? fields.day : fields.time;
  return (
    <View style={[{ minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET }, style, focused && focusRing]}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        style={overlay}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChange={({ target }) => schema.safeParse(target.value).success && onChange(target.value)}
      />
    </View>
  );
}
