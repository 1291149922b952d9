import { setOf } from '../../core/text/word-lists.js';

const OTHER_MEATS = setOf('turkey chicken pork lamb bison');
const BEEF_WORDS = setOf('lean ground minced mince beef hamburger meat chuck');
const NOT_MINCE = setOf('rule diet split day burger patty');

function leanShare({ word }) {
  const [, lean, fat] = word.match(/^(\d\d)\/(\d\d?)$/) ?? [];
  return lean >= 70 && Number(lean) + Number(fat) === 100 ? Number(lean) : undefined;
}

function nameOf(lean, meat) {
  // Other mince is leaner than beef to begin with.
  if (meat) return [...(lean >= 96 ? ['lean'] : []), 'ground', meat];
  return [...(lean >= 92 ? ['extra'] : []), ...(lean >= 88 ? ['lean'] : []), 'ground', 'beef'];
}

/** Spells out a lean-to-fat ratio, with the words of its meat: "93/7" and "93/7 beef" are extra-lean ground beef. */
export function spellOutRatios(tokens) {
  const isMeat = (token) => BEEF_WORDS.has(token?.word) || OTHER_MEATS.has(token?.word);
  const spelt = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const run = [tokens[index]];
    const lean = leanShare(run[0]);
    if (!lean || NOT_MINCE.has(tokens[index + 1]?.word)) {
      spelt.push(...run);
      continue;
    }
    while (isMeat(spelt.at(-1))) run.unshift(spelt.pop());
    while (isMeat(tokens[index + 1])) run.push(tokens[(index += 1)]);
    const meat = run.find(({ word }) => OTHER_MEATS.has(word))?.word;
    spelt.push(...nameOf(lean, meat).map((word) => ({ word, start: run[0].start, end: run.at(-1).end })));
  }
  return spelt;
}
