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
  return (
    <ChipRail>
      {foods.map((food, index) => (
        <Chip
          key={index}
          icon="swap-horizontal"
          label={food.name}
          aria-label={`Switch to ${food.name}`}
          detail={kcalOf(food)}
          onPress={() =>
            swap(food, { corrected: food.source === 'ai' || null }, { alternatives: inPlaceOf(food, foods) })
          }
        />
      ))}
      {portions.map((portion, index) => {
        const amount = formatAmount(portion.qty, portion.unit, units);
        const label =
          portion.unit === item.unit && portion.qty === item.qty ? (portion.note ?? amount) : amount;
        return (
          <Chip
            key={index}
            icon="resize"
            label={label}
            aria-label={`Switch to ${label}`}
            detail={kcalOf(portion)}
            onPress={() => swap(portion, {}, { portions: inPlaceOf(portion, portions) })}
          />
        );
      })}
    </ChipRail>
  );
}
