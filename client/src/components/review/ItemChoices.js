import { formatAmount } from '../../../../core/measures.js';
import { withAmount } from '../../../../core/items.js';
import { formatNumber, roundTo } from '../../../../core/numbers.js';
import { useSettings } from '../../hooks/account';
import { adoptItem, itemChoices } from '../../store/estimates';
import { Chip, ChipRail } from '../common/Chip';

/** One tap to a close food or another portion. What was replaced stays on offer. */
export function ItemChoices({ row: { id, item }, onSwap }) {
  const { units } = useSettings();
  const { alternatives = [], portions = [] } = itemChoices.get(id) ?? {};
  // The alternatives were estimated for the first amount.
  const factor = item.unit === item.basis?.unit ? item.qty / item.basis.qty : 1;
  const foods = alternatives.map((food) => withAmount(food, roundTo(food.qty * factor, 2)));
  const inPlaceOf = (chosen, list) => list.map((each) => (each === chosen ? item : each));
  const swap = (chosen, changes, choices) =>
    onSwap(adoptItem({ ...chosen, phrase: item.phrase, ...changes }, choices));
  const kcalOf = ({ kcal }) => `${formatNumber(kcal)} kcal`;
  if (item.source === 'manual' || foods.length + portions.length === 0) return null;

  const foodChips = foods.map((food, index) => (
    <Chip
      key={`food-${index}`}
      icon="swap-horizontal"
      label={food.name}
      aria-label={`Switch to ${food.name}`}
      detail={kcalOf(food)}
      onPress={() =>
        swap(food, { corrected: food.source === 'ai' || null }, { alternatives: inPlaceOf(food, foods) })
      }
    />
  ));
  const portionChips = portions.map((portion, index) => {
    const label = portion.note ?? formatAmount(portion.qty, portion.unit, units);
    return (
      <Chip
        key={`portion-${index}`}
        icon="resize"
        label={label}
        aria-label={`Switch to ${label}`}
        detail={kcalOf(portion)}
        onPress={() => swap(portion, {}, { portions: inPlaceOf(portion, portions) })}
      />
    );
  });
  // Short of high confidence, the amount is usually what was guessed. The user's own food leads all the same.
  const foodsLead = item.confidence === 'high' || ['catalog', 'dish'].includes(foods[0]?.source);
  return <ChipRail>{foodsLead ? [...foodChips, ...portionChips] : [...portionChips, ...foodChips]}</ChipRail>;
}
