import { View } from 'react-native';
import { isSaved } from '../../../../core/counting.js';
import { nameDay } from '../../../../core/days.js';
import { nameMeal } from '../../../../core/habits.js';
import { formatNumber } from '../../../../core/numbers.js';
import { totalNutrients } from '../../../../core/nutrients.js';
import { mealLooks } from '../../constants/labels';
import { useToday } from '../../store/clock';
import { useEstimates } from '../../store/estimates';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { MacroLine } from '../common/MacroLine';

function DraftState({ meal }) {
  const hasFailed = useEstimates((estimates) => estimates[meal.id] === 'failed');
  const pending = hasFailed ? "Couldn't estimate" : 'Awaiting estimate';
  return (
    <AppText variant="tag" tone="orange">
      {meal.pendingText ? pending : 'Ready to review'} · not counted yet
    </AppText>
  );
}

/** `standalone` adds the meal's type and day, for lists that mix them. */
export function MealRow({ meal, standalone, ...row }) {
  const today = useToday();
  const totals = totalNutrients(meal.items);
  const { label, icon, tone } = mealLooks[meal.type];
  const kcal = isSaved(meal) && (
    <View style={{ alignItems: 'flex-end' }}>
      <AppText variant="strong">
        {formatNumber(totals.kcal)}
        {totals.kcal !== null && totals.unknown.includes('kcal') && '+'}
      </AppText>
      <AppText variant="caption" tone="soft">
        kcal
      </AppText>
    </View>
  );
  return (
    <ListRow
      icon={standalone && icon}
      tone={tone}
      title={meal.pendingText ? meal.rawText : nameMeal(meal)}
      detail={standalone ? `${label} · ${nameDay(meal.date, today)}, ${meal.time}` : meal.time}
      trailing={kcal || undefined}
      {...row}
    >
      {!isSaved(meal) ? <DraftState meal={meal} /> : !standalone && <MacroLine values={totals} />}
    </ListRow>
  );
}
