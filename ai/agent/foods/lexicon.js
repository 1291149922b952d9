import { LRUCache } from 'lru-cache';
import { mealTypes } from '../../../core/fields.js';
import { setOf } from '../../../core/text/word-lists.js';
import { cuisines } from '../request.js';
import { loadKnowledge, namesOf } from '../../knowledge/foods.js';
import { everydayWords } from '../understand/utterances.js';
import { keyOf, keysOf } from './keys.js';

const LONGEST_NAME = 5;
// "Sunday lunch" and "Indian food" name entries, but in a question they are a time and a wish.
const SLOT_WORDS = new Set([
  ...setOf('sunday saturday friday protein kcal calorie carb light quick'),
  ...mealTypes,
  ...cuisines,
]);

function buildLexicon() {
  const [byKey, words, endings, nouns] = [new Map(), new Set(), new Set(), new Set()];
  for (const food of loadKnowledge().foods) {
    for (const keys of namesOf(food).map(keysOf)) {
      byKey.set(keys.join(' '), food);
      keys.forEach((key) => words.add(key));
      if (keys.length === 1 || endings.has(keys.at(-1))) nouns.add(keys.at(-1));
      endings.add(keys.at(-1));
    }
  }
  return { byKey, words, nouns };
}

let lexicon;

/** The known foods `byKey`, all `words` of their names, and the `nouns` that can name a food alone. */
export const foodLexicon = () => (lexicon ??= buildLexicon());

/** The longest names in a row of words, as `{start, end, food}`. Everyday words alone never make a name. */
export function spotFoods(words, ownNames = new Set()) {
  const { byKey, words: known } = foodLexicon();
  const keys = words.map(keyOf);
  const reachFrom = (start) => {
    let end = start;
    while (end - start < LONGEST_NAME && end < keys.length && (ownNames.size > 0 || known.has(keys[end])))
      end += 1;
    return end;
  };
  const spots = [];
  for (let start = 0; start < keys.length; start += 1) {
    for (let end = reachFrom(start); end > start; end -= 1) {
      const key = keys.slice(start, end).join(' ');
      if (!byKey.has(key) && !ownNames.has(key)) continue;
      if (
        keys
          .slice(start, end)
          .every((each) => everydayWords.has(each) || SLOT_WORDS.has(each) || /^\d/.test(each))
      )
        continue;
      spots.push({ start, end, food: byKey.get(key) });
      start = end - 1;
      break;
    }
  }
  return spots;
}

const mentions = new LRUCache({
  max: 5000,
  memoMethod: (text) => spotFoods(keysOf(text)).map(({ food }) => food),
});

/** The known foods that a name or a line of text mentions. */
export const foodsIn = (text) => mentions.memo(text);
