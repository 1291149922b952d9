import { StyleSheet, View } from 'react-native';
import { averageDays } from '../../../../core/counting.js';
import { formatDay } from '../../../../core/days.js';
import { formatNumber } from '../../../../core/numbers.js';
import { corner, layout, lift, palette, tones } from '../../constants/theme';
import { describeDay } from '../../utils/day-words';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

function DayButton({ summary, today, chosen, onPress }) {
  const { day, totals, targets } = summary;
  const { status } = describeDay(summary, today);
  const eaten = totals.logged
    ? `, ${formatNumber(totals.kcal)} of ${formatNumber(targets.kcalTarget)} kcal`
    : '';
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={`${formatDay(day, 'EEEE d MMMM')}${eaten}, ${status.label}`}
      onPress={onPress}
      style={[styles.day, chosen && styles.chosenDay]}
    >
      <AppText variant="tag" tone="muted" maxFontSizeMultiplier={1.1}>
        {formatDay(day, 'EEE')}
      </AppText>
      <View style={[styles.number, day === today && styles.today, chosen && styles.chosenNumber]}>
        <AppText variant="label" tone={chosen ? 'onSolid' : 'ink'} maxFontSizeMultiplier={1.1}>
          {Number(day.slice(8))}
        </AppText>
      </View>
      <View style={styles.mark}>
        {totals.logged && <Icon name={status.icon} tone={status.tone} size={16} />}
      </View>
    </Tappable>
  );
}

function describeAverage(week, today) {
  const average = averageDays(week, today);
  if (!average) return 'The week’s average appears after one full logged day.';
  const days = `${average.dayCount} logged ${average.dayCount === 1 ? 'day' : 'days'}`;
  const besidesToday = week.some(({ day, totals }) => day === today && totals.logged) ? ' before today' : '';
  return `Week average ${formatNumber(average.kcal)} kcal over ${days}${besidesToday}${average.unknown.includes('kcal') ? ', incomplete' : ''}`;
}

/** Monday to Sunday, each day marked below, on or above its own target. */
export function DateStrip({ week, day, today, onChoose }) {
  return (
    <View style={layout.stack}>
      <View role="radiogroup" aria-label="Day" style={styles.week}>
        {week.map((summary) => (
          <DayButton
            key={summary.day}
            summary={summary}
            today={today}
            chosen={summary.day === day}
            onPress={() => onChoose(summary.day)}
          />
        ))}
      </View>
      <AppText variant="caption" tone="muted" centred>
        {describeAverage(week, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -10 },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 3,
    paddingTop: 10,
    paddingBottom: 8,
    borderRadius: corner.card,
  },
  chosenDay: { backgroundColor: palette.card, ...lift.card },
  number: { ...layout.centre, width: 34, height: 34, borderRadius: 17 },
  today: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: tones.green.text },
  chosenNumber: { backgroundColor: palette.ink, borderWidth: 0 },
  mark: { height: 17 },
});
