import { setOf } from '../../core/text/word-lists.js';
import { foodNamed, isDescribing } from './lexicon.js';

/** Words that stand for a food when they follow one of `after` and no food follows them: "a glass of red". */
const SHORTHANDS = [
  {
    noun: 'milk',
    words: setOf('semiskim skim 1% 2%'),
    after: setOf('ml l floz oz cup glass mug splash dash pint'),
  },
  { noun: 'wine', words: setOf('red white'), after: setOf('ml glass bottle') },
  { noun: 'bacon', words: setOf('rasher') },
];

function impliedNoun(tokens, index) {
  const shorthand = SHORTHANDS.find(({ words }) => words.has(tokens[index].word));
  if (!shorthand || tokens.some(({ word }) => word === shorthand.noun)) return undefined;
  const next = tokens[index + 1]?.word;
  const isLast = !next || /^(\W|and|with|on|in|then|plus|for|at)$/.test(next);
  const isBetweenWords =
    (next === ',' || next === 'and') &&
    isDescribing(tokens[index + 2]?.word ?? '') &&
    !foodNamed([tokens[index + 2].word]);
  const lead = tokens.slice(0, index).findLast(({ word }) => word !== 'of' && !isDescribing(word));
  return isLast && (!shorthand.after || (shorthand.after.has(lead?.word) && !isBetweenWords))
    ? shorthand.noun
    : undefined;
}

/** Puts in the noun that a shorthand leaves out: "150 ml semi-skimmed" is milk. */
export const supplyNouns = (tokens) =>
  tokens.flatMap((token, index) => {
    const word = impliedNoun(tokens, index);
    return word ? [token, { word, start: token.start, end: token.end }] : [token];
  });
