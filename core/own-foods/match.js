import { createItem } from '../items.js';
import { splitPhrases } from '../text/phrases.js';

/**
 * Resolves what the phone can without the AI. `foods` and `dishes` are Maps by id, and `corrections`
 * are `{item, date}`, newest first. Each item has its `phrase`, and `ties` if other foods fit as well.
 * `isComplete` means that nothing is left to estimate.
 */
export function matchOwnFoods(text) {
  const phrases = splitPhrases(text);
  const items = phrases
    .filter(({ words, stated, negation }) => words.length === 0 && stated && !negation)
    .map(({ text: phrase, stated }) =>
      createItem({ name: 'Quick entry', qty: 1, unit: 'serving', ...stated, source: 'manual', phrase }),
    );
  return { items, isComplete: items.length > 0 && items.length === phrases.length };
}
