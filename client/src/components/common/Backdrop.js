import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme';

const circle = (size, backgroundColor, opacity, place) => ({
  position: 'absolute',
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
  opacity,
  ...place,
});

export const Backdrop = memo(function Backdrop() {
  return (
    <LinearGradient colors={palette.backdrop} start={[0, 0]} end={[1, 1]} style={styles.fill}>
      <View style={styles.top} />
      <View style={styles.middle} />
      <View style={styles.bottom} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  top: circle(350, palette.circles[0], 0.5, { top: -130, left: -120 }),
  middle: circle(250, palette.circles[2], 0.4, { top: '36%', left: '28%' }),
  bottom: circle(450, palette.circles[1], 0.45, { bottom: -180, right: -170 }),
});
