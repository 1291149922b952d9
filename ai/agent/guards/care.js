import { isEnglish } from '../../estimator/english.js';
import { keyOf } from '../foods/keys.js';
import { foodLexicon } from '../foods/lexicon.js';
import { splitWords } from '../understand/slang.js';
import { mendWord } from '../understand/spelling.js';
import { careReplies } from './care-replies.js';
import { careRules } from './care-rules.js';
import { riskWords } from './risks/features.js';
import { guessRisk } from './risks/index.js';

const SHORTEST_MENDED = 6;

function mendRiskWord(typed) {
  const word = keyOf(typed);
  const isKnown = isEnglish({ typed, word }) || foodLexicon().words.has(word);
  return isKnown || typed.length < SHORTEST_MENDED ? typed : mendWord(typed, [riskWords]);
}

/** A kind refusal that points to the right help, as Markdown, or null for an ordinary message. */
export function careReply(message, profile) {
  const words = splitWords(message)
    .filter((word) => word !== ',')
    .map(mendRiskWord);
  const [text, guess] = [words.join(' '), guessRisk(words)];
  const concern = Object.keys(careRules).find((name) => name === guess || careRules[name](text, profile));
  return careReplies[concern] ?? null;
}
