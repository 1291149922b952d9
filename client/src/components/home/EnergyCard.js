import { StyleSheet, View } from 'react-native';
import Circle from 'react-native-progress/Circle';
import { formatNumber } from '../../../../core/numbers.js';
import { layout, palette, tones } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DayStatus } from './DayStatus';
import { MacroMeters } from './MacroMeters';

const RING_SIZE = 184;

export function EnergyCard({ summary: { totals, targets }, words: { share, status, gap } }) {
  const eatenOfTarget = `${formatNumber(totals.kcal)} of ${formatNumber(targets.kcalTarget)} kcal`;
  return (
    <Card>
      <DayStatus status={status} totals={totals} style={styles.status} />
      <View
        accessible
        role="img"
        aria-label={`Calories: ${eatenOfTarget}, ${gap.amount} ${gap.words}`}
        style={layout.centre}
      >
        <Circle
          animated={false}
          size={RING_SIZE}
          thickness={16}
          borderWidth={0}
          strokeCap={share > 0 ? 'round' : 'butt'}
          progress={Math.min(1, share)}
          color={tones[status.tone].bright}
          unfilledColor={palette.track}
        />
        <View style={styles.inside}>
          <AppText variant="figure" maxFontSizeMultiplier={1.1}>
            {gap.amount}
          </AppText>
          <AppText variant="label" tone="soft" maxFontSizeMultiplier={1.1}>
            kcal {gap.words}
          </AppText>
        </View>
      </View>
      <AppText variant="label" tone="soft" centred>
        {totals.logged
          ? `${eatenOfTarget} eaten`
          : `Today's target is ${formatNumber(targets.kcalTarget)} kcal`}
      </AppText>
      <MacroMeters totals={totals} targets={targets} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center' },
  inside: { ...layout.centre, position: 'absolute', inset: 0 },
});
