import { useMemo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { nameMeal, usualMeals } from '../../../../core/habits.js';
import { formatNumber } from '../../../../core/numbers.js';
import { totalNutrients } from '../../../../core/nutrients.js';
import { mealTypeAt, scheduleOf } from '../../../../core/schedule.js';
import { layout } from '../../constants/theme';
import { useProfile, useRecords } from '../../hooks/account';
import { useClock, useToday } from '../../store/clock';
import { latestMeals } from '../../store/meal-queries';
import { AppText } from '../common/AppText';
import { Chip, ChipRail } from '../common/Chip';

const MEALS_CONSIDERED = 150;

/** The user's usual meals of `type`, or else for this time of day. */
export function UsualMeals({ type, onPick }) {
  const schedule = scheduleOf(useProfile());
  const shownType = useClock(({ time }) => type ?? mealTypeAt(time, schedule));
  const today = useToday();
  const meals = useRecords(useShallow((state) => latestMeals(state, MEALS_CONSIDERED)));
  const usuals = useMemo(() => usualMeals(meals, shownType, today, 4), [meals, shownType, today]);
  if (usuals.length === 0) return null;
  return (
    <View style={layout.stack}>
      <AppText variant="overline" tone="muted">
        Your usual {shownType}
      </AppText>
      <ChipRail>
        {usuals.map((meal) => (
          <Chip
            key={meal.id}
            icon="repeat"
            label={nameMeal(meal)}
            aria-label={`Repeat ${nameMeal(meal)}`}
            detail={`${formatNumber(totalNutrients(meal.items).kcal)} kcal`}
            onPress={() => onPick(meal)}
          />
        ))}
      </ChipRail>
    </View>
  );
}
