import { meaningsOf } from '../../core/text/word-lists.js';
import { loadLexicon } from './lexicon.js';

// One name can mean a dry food or what is made of it. Where the text does not say, its weight or its company does.

const twins = (table) => new Map(meaningsOf(table));

const DRY_TWINS = twins({
  'Dry white rice': 'white rice, basmati rice, jasmine rice',
  'Dry brown rice': 'brown rice',
  'Dry pasta': 'pasta, spaghetti, macaroni, penne, fusilli',
  'Dry beans': 'beans, kidney beans, white beans, pinto beans, black beans, borlotti beans',
  'Dry cowpeas': 'black-eyed peas',
  'Dry lentils': 'lentils, red lentils',
  'Dry mung beans': 'mung beans',
  'Dry quinoa': 'quinoa',
  'Dry barley': 'barley',
  'Dry millet': 'millet',
  'Dry sorghum': 'sorghum',
});
const MADE_UP_TWINS = twins({
  'Millet tô': 'sorghum flour, millet flour',
  Ugali: 'maize flour, cornmeal',
  'Cream of wheat': 'semolina',
  'Malted milk drink': 'malted drink powder',
  'Whole milk': 'milk powder',
  'Skim milk': 'skim milk powder',
});
const POWDER_TWINS = twins({
  'Fruit drink powder': 'fruit-flavored drink, fruit-flavored drink with vitamin c, kool-aid',
  'Chocolate drink powder': 'chocolate drink, hot chocolate',
});

const COOKED = /^(cooked|boiled|steamed|fried|stewed|sauteed|baked|canned|tinned|leftover)$/;
const DRY = /^(dry|dried|raw|uncooked|dehydrated)$/;
const GRAMS = { spoonful: 22, mostDry: 250 };

const gramsOf = ({ amount }) => (amount.unit === 'g' ? amount.quantity : undefined);
const saysAny = ({ terms, remarks }, pattern) =>
  [...terms, ...remarks].some(({ word }) => pattern.test(word));

function findTwin(mention, { weighsSalt, isLongList }) {
  const grams = gramsOf(mention);
  const name = mention.food.name.toLowerCase();
  const isIngredient = weighsSalt || (isLongList && grams <= GRAMS.spoonful);
  if (isIngredient && !saysAny(mention, COOKED)) {
    if (DRY_TWINS.has(name)) return [DRY_TWINS.get(name), 'Read as a dry ingredient'];
    if (name === 'sweetcorn' && mention.words.includes('maize'))
      return ['Dried maize', 'Read as a dry ingredient'];
  }
  if (grams <= GRAMS.spoonful && POWDER_TWINS.has(name))
    return [POWDER_TWINS.get(name), 'Read as the powder'];
  const isServed = mention.isProse && !saysAny(mention, DRY) && !mention.blended?.length;
  if (grams >= GRAMS.mostDry && isServed && MADE_UP_TWINS.has(name))
    return [MADE_UP_TWINS.get(name), 'Read as made up with water'];
  return [];
}

/** Whoever weighs the salt is weighing what goes into the pot, and 400 g of flour at one sitting is porridge. */
export function settleStates(mentions) {
  const weighed = mentions.filter((mention) => mention.food && gramsOf(mention) > 0);
  const meal = {
    weighsSalt: weighed.some(({ food }) => food.name === 'Salt'),
    isLongList: weighed.length > 3,
  };
  return mentions.map((mention) => {
    const [name, note] = weighed.includes(mention) && !mention.stated ? findTwin(mention, meal) : [];
    return name
      ? { ...mention, food: loadLexicon().findFood(name), notes: [...mention.notes, note] }
      : mention;
  });
}
