import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../../../core/numbers.js';
import { macroKeys, nutrientInfo } from '../../../../core/nutrients.js';
import { corner, layout, nutrientTones, palette } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Meter } from '../common/Meter';

// Narrower than this, some tiles would wrap and others not.
const ONE_LINE_WIDTH = 380;

/** Three tiles of eaten against target. A "+" marks a sum that lacks an unknown value. */
export function MacroMeters({ totals, targets }) {
  const { width, fontScale } = useWindowDimensions();
  const gap = width / fontScale < ONE_LINE_WIDTH ? '\n' : ' ';
  return (
    <View style={styles.tiles}>
      {macroKeys.map((key) => {
        const { label, targetKey } = nutrientInfo[key];
        const eaten = totals.logged ? totals[key] : null;
        const isPartial = eaten !== null && totals.unknown.includes(key);
        return (
          <View key={key} testID={`day-${key}`} style={[styles.tile, { minWidth: 72 * fontScale }]}>
            <AppText variant="tag" style={{ color: nutrientTones[key].text }}>
              {label}
            </AppText>
            <AppText variant="strong">
              {totals.logged ? formatNumber(eaten) : `${targets[targetKey]}\u00a0g`}
              {isPartial && '+'}
              <AppText variant="caption" tone="soft">
                {gap + (totals.logged ? `/\u00a0${targets[targetKey]}\u00a0g` : 'goal')}
              </AppText>
            </AppText>
            <Meter
              share={(eaten ?? 0) / Math.max(1, targets[targetKey])}
              colour={nutrientTones[key].bright}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    ...layout.grow,
    justifyContent: 'space-between',
    gap: 4,
    padding: 10,
    borderRadius: corner.tile,
    backgroundColor: palette.inset,
  },
});
