import { allergenIds } from '../../core/allergens.js';
import { energyOfMacros, nutrientKeys } from '../../core/nutrients.js';
import { namesOf } from './foods.js';
import { nameKey } from './name-key.js';
import { foodKinds, foodTags } from './vocabulary.js';

const PLAUSIBLE_GRAMS = { ml: [0.3, 1.6], cup: [5, 400], tbsp: [0.5, 30], tsp: [0.2, 10], slice: [0.5, 400] };
const ANY_PORTION = [0.01, 5000];

function energyFault({ per100g, tags, kind }) {
  const { kcal, proteinG, carbG, fatG } = per100g;
  if (proteinG + carbG + fatG > 101) return 'macros weigh more than 100 g';
  const expected = energyOfMacros(per100g);
  // Fibre and sugar alcohols give less than 4 kcal a gram; alcohol gives energy without macros.
  const spared = carbG * (['spice', 'herb', 'sweetener', 'supplement', 'candy'].includes(kind) ? 4 : 2.5);
  // Vinegar's acid has energy too.
  const slack = Math.max(kind === 'sauce' ? 20 : 12, 0.12 * kcal);
  const isHigh = kcal > expected + slack && !tags.includes('alcohol');
  return (
    (isHigh || kcal < expected - spared - slack) &&
    `${kcal} kcal, but its macros give ${Math.round(expected)}`
  );
}

function portionFault([name, grams]) {
  const [least, most] = PLAUSIBLE_GRAMS[name] ?? ANY_PORTION;
  return !(grams >= least && grams <= most) && `implausible portion ${name}=${grams}`;
}

function entryFaults(food) {
  const hasValues = nutrientKeys.every((key) => food.per100g?.[key] >= 0);
  const sizes = ['small', 'medium', 'large'].map((size) => food.portions.get(size)).filter(Boolean);
  return [
    hasValues ? energyFault(food) : 'needs four values, or a recipe over known names',
    !foodKinds.includes(food.kind) && `unknown kind ${food.kind}`,
    !food.diet && 'no diet',
    food.diet === 'vegan' &&
      food.allergens.some((id) => ['milk', 'egg'].includes(id)) &&
      'vegan, with milk or egg',
    ['vegan', 'vegetarian'].includes(food.diet) &&
      food.allergens.some((id) => ['fish', 'crustacean', 'mollusc'].includes(id)) &&
      `${food.diet}, with seafood`,
    [...food.portions.keys()].every((name) => name === 'ml') && 'no portion',
    sizes.some((grams, index) => grams < sizes[index - 1]) && 'sizes are out of order',
    ...[...food.portions].map(portionFault),
    ...food.allergens.map((id) => !allergenIds.includes(id.replace(/\?$/, '')) && `unknown allergen ${id}`),
    ...food.tags.map((tag) => !foodTags.includes(tag) && `unknown tag ${tag}`),
    food.reference && !/^(\d{5}|\d{8})$/.test(food.reference) && `malformed reference ${food.reference}`,
  ].filter(Boolean);
}

/** Everything wrong with the entries, a line each. */
export function findFaults(foods) {
  const owners = new Map();
  return foods.flatMap((food) => {
    const clashes = namesOf(food).flatMap((name) => {
      const key = nameKey(name);
      const owner = owners.get(key) ?? food;
      owners.set(key, owner);
      return owner === food ? [] : [`"${name}" also names ${owner.name} at ${owner.place}`];
    });
    return [...entryFaults(food), ...clashes].map((fault) => `${food.place} ${food.name}: ${fault}`);
  });
}
