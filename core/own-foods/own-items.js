import { allergenIds, allergenLabels, findAllergies } from '../allergens.js';
import { dishShare, foodOfComponent } from '../dishes.js';
import { createItem } from '../items.js';
import { limits } from '../limits.js';
import { roundTo } from '../numbers.js';
import { scaleNutrients } from '../nutrients.js';
import { perObject } from './memo.js';
import { dishGrams, ONE_SERVING, portionOfDish, portionOfFood } from './portions.js';
import { gramsPerUnit } from './weights.js';

export const nameWithBrand = ({ name, brand }) =>
  brand && !name.toLowerCase().includes(brand.toLowerCase())
    ? `${name} (${brand})`.slice(0, limits.name)
    : name;

const noteOf = (notes) => notes.join(' · ').slice(0, limits.note) || null;

const allergensIn = perObject((food) =>
  allergenIds.flatMap((id) =>
    findAllergies(food, [allergenLabels[id]]).map(({ certain }) => (certain ? id : `${id}?`)),
  ),
);

/** A meal item for an `amount` of one of the user's foods. */
export function itemFromFood(food, amount = ONE_SERVING) {
  const { qty, unit, notes } = portionOfFood(food, amount);
  return createItem({
    name: nameWithBrand(food),
    qty: roundTo(qty, 4),
    unit,
    grams: unit === 'piece' ? null : qty * gramsPerUnit(food),
    ...scaleNutrients(food, qty / food.servingQty),
    source: 'catalog',
    refId: food.id,
    note: noteOf(notes),
  });
}

/** A meal item for an `amount` of a dish, less the components in `leftOut`. */
export function itemFromDish(dish, foods, amount = ONE_SERVING, leftOut = []) {
  const { qty, unit, share, notes } = portionOfDish(dish, foods, amount);
  const foodsOf = (components) => components.flatMap((each) => foodOfComponent(each, foods) ?? []);
  const components = dish.components.filter((component) => !leftOut.includes(component));
  return createItem({
    name: dish.name,
    qty: roundTo(qty, 4),
    unit,
    grams: dishGrams(dish, foods) * share || null,
    ...dishShare({ components }, foods, share),
    source: 'dish',
    refId: dish.id,
    note: noteOf([...foodsOf(leftOut).map(({ name }) => `Without ${name}`), ...notes]),
    allergens: [...new Set(foodsOf(components).flatMap(allergensIn))],
  });
}
