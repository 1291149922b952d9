import { Text } from 'react-native';
import { palette, textStyles, tones } from '../../constants/theme';

/** `tone` is a key of `tones` or of `palette`. */
export const colourOf = (tone) => tones[tone]?.text ?? palette[tone];

export function AppText({ variant = 'body', tone = 'ink', centred, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={1.8}
      style={[textStyles[variant], { color: colourOf(tone) }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, ...props }) => (
  <AppText variant="heading" role="heading" aria-level={level} {...props} />
);
