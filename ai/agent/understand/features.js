import { conceptOf, fillers } from './concepts.js';
import { framingWords } from './utterances.js';

const SHORT_MESSAGE = 4;
const LONGEST_READ = 40;
const PAIR_REACH = 8;
const LIGHT_WORDS = new Set('a an the of to in on at for and is was i me it do @other'.split(' '));

const isKnown = (word) => word.startsWith('@') || framingWords.has(word);

/** What the classifier sees of a frame: its words and concepts, neighbours, and pairs in either order. */
export function featuresOf(frame) {
  const words = frame
    .filter((word) => word !== ',' && !fillers.has(word))
    .map((word) => (isKnown(word) ? word : '@other'))
    .slice(-LONGEST_READ);
  const concepts = words.map((word) => conceptOf.get(word) ?? word);
  const features = new Set([...words, ...concepts, `^${concepts[0]}`, `${concepts.at(-1)}$`]);
  concepts.forEach((concept, index) => index > 0 && features.add(`${concepts[index - 1]} ${concept}`));
  const weighty = concepts.filter((concept) => !LIGHT_WORDS.has(concept));
  weighty.forEach((concept, index) => {
    for (const other of weighty.slice(index + 1, index + PAIR_REACH))
      features.add([concept, other].sort().join('+'));
  });
  const periods = words.filter((word) => word === '@day' || word === '@span').length;
  features.add(`${Math.min(periods, 2)} periods`);
  for (const slot of ['@food', '@nutrient']) if (!words.includes(slot)) features.add(`no ${slot}`);
  if (words.every((word) => !word.startsWith('@') || word === '@other')) features.add('no slots');
  features.add(words.length <= SHORT_MESSAGE ? 'short' : 'long');
  return [...features];
}
