import { headOf, keywordsOf, loadLexicon } from './lexicon.js';
import { chains, kindredOf, mildWords, vagueNouns, variantWords } from './word-kinds.js';

const MOST_WORDS = 14;
const KINDRED_CREDIT = 0.75;
const IMPLIED_CREDIT = 0.55;
const UNEXPLAINED_COST = 0.2;
const HINT_CREDIT = 0.5;

function absenceCost(word) {
  if (mildWords.has(word)) return 0.3;
  if (vagueNouns.has(word)) return 0.7;
  return variantWords.has(word) || chains.has(word) ? 1.6 : 1.35;
}

function scoreName(name, { words, head, hints, kindred, pairs }, weights) {
  let score = name.isMain ? 0.02 : 0;
  let absent = 0;
  const borrowed = [];
  name.words.forEach((word, index) => {
    if (words.has(word))
      score += weights.get(word) + (pairs.get(word) === name.words[index + 1] && pairs.has(word) ? 0.15 : 0);
    else if (hints.has(word)) score += HINT_CREDIT;
    else if (kindred.has(kindredOf.get(word))) {
      score += weights.get(word) * KINDRED_CREDIT;
      borrowed.push(kindredOf.get(word));
    } else {
      score -= absenceCost(word) * (word === name.head ? 1.3 : 1);
      if (!mildWords.has(word)) absent += 1;
    }
  });
  const unexplained = [];
  for (const word of words) {
    if (name.words.includes(word) || borrowed.includes(kindredOf.get(word))) continue;
    const weight = weights.get(word) ?? 1;
    if (name.known.has(word)) score += weight * IMPLIED_CREDIT;
    else {
      score -= weight * UNEXPLAINED_COST;
      unexplained.push(word);
    }
  }
  const isSameHead =
    name.head === head || (kindredOf.has(head) && kindredOf.get(name.head) === kindredOf.get(head));
  if (isSameHead) score += 1.2;
  else if (name.known.has(head)) score += name.words.includes(head) ? 0.6 : 0.9;
  return { food: name.food, name, score, absent, unexplained, hasHead: isSameHead || name.known.has(head) };
}

/**
 * The foods that `words` may mean, best first: `[{food, score, absent, unexplained, hasHead}]`.
 * `absent` counts words of the name that were not said, and `unexplained` lists said words that the food lacks.
 * `parts` are the words of what came with it, and `hints` (a chain, a size) only help.
 */
export function rankFoods(spoken, { parts = [], hints = [], limit = 1 } = {}) {
  const { namesWith, weights } = loadLexicon();
  const own = keywordsOf(spoken).slice(-MOST_WORDS);
  const all = [...own, ...parts.slice(0, MOST_WORDS)];
  const query = {
    words: new Set(all),
    head: headOf(spoken),
    hints: new Set(hints),
    kindred: new Set(all.map((word) => kindredOf.get(word)).filter(Boolean)),
    pairs: new Map(all.slice(0, -1).map((word, index) => [word, all[index + 1]])),
  };
  const nouns = own.filter((word) => !mildWords.has(word) && !variantWords.has(word));
  const candidates = new Set((nouns.length > 0 ? nouns : own).flatMap((word) => namesWith.get(word) ?? []));
  const best = new Map();
  for (const name of candidates) {
    const match = scoreName(name, query, weights);
    if (!(best.get(name.food)?.score >= match.score)) best.set(name.food, match);
  }
  return [...best.values()].sort((a, b) => b.score - a.score).slice(0, limit);
}
