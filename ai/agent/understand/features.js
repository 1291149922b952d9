import { pairsOf, stemOf } from '../learning/pairs.js';
import { conceptOf, dietWords, fillers } from './concepts.js';
import { framingWords } from './utterances.js';

const SHORT_MESSAGE = 4;
const LONGEST_READ = 40;
const FOOD_SLOTS = ['@food', '@nutrient', '@meal', '@micro', '@limit', '@wish'];
const LIGHT_WORDS = new Set('a an the of to in on at for and is was i me it do @other'.split(' '));

const byStem = new Map([...framingWords].map((word) => [stemOf(word), word]));

/** The word as the templates have it, or another form of it, or else @other. */
function familiar(word) {
  if (word.startsWith('@') || framingWords.has(word)) return word;
  return byStem.get(stemOf(word)) ?? (/...iest$/.test(word) ? 'most' : '@other');
}

/** What the classifier sees of a frame: its words and concepts, neighbours, and pairs in either order. */
export function featuresOf(frame) {
  const words = frame
    .filter((word) => word !== ',' && !fillers.has(word))
    .map(familiar)
    .slice(-LONGEST_READ);
  const concepts = words.map((word) => conceptOf.get(word) ?? word);
  const features = new Set([...words, ...concepts, `^${concepts[0]}`, `${concepts.at(-1)}$`]);
  for (const pair of pairsOf(concepts, LIGHT_WORDS)) features.add(pair);
  const periods = words.filter((word) => word === '@day' || word === '@span').length;
  features.add(`${Math.min(periods, 2)} periods`);
  for (const slot of ['@food', '@nutrient']) if (!words.includes(slot)) features.add(`no ${slot}`);
  if (words.every((word) => !word.startsWith('@') || word === '@other')) features.add('no slots');
  const isAboutFood = words.some((word) => dietWords.has(word) || FOOD_SLOTS.includes(word));
  features.add(
    isAboutFood
      ? 'about food'
      : `not about food, ${Math.min(periods, 1)} periods, ${words.includes('@other') ? 'strange' : 'plain'}`,
  );
  features.add(words.length <= SHORT_MESSAGE ? 'short' : 'long');
  return [...features];
}
