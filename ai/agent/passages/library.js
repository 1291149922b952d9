import { readFileSync } from 'node:fs';
import MiniSearch from 'minisearch';
import { setOf } from '../../../core/text/word-lists.js';
import { splitWords } from '../understand/slang.js';

const source = readFileSync(new URL('passages.txt', import.meta.url), 'utf8');

const EMPTY_WORDS =
  setOf(`, a an the i me my we you your it its is are am be do does did can could should would will to
  of in on at for with and or but so if that this these those what why how which when there any some about really
  actually even just please tell explain question mean ok not much many get have has need as by from thing anyway`);

/** Each has `questions` as people ask them, further search `terms`, and its `text`. */
export const passages = source
  .split(/\n{2,}/)
  .filter((block) => block.startsWith('?'))
  .map((block, id) => {
    const [heading, ...lines] = block.trim().split('\n');
    const [questions, terms = ''] = heading.slice(1).split(' | ');
    return {
      id,
      questions: questions.split(';').map((question) => question.trim()),
      terms,
      text: lines.join('\n'),
    };
  });

/** Ordinary words, which the speller leaves alone. */
export const passageWords = new Set(source.toLowerCase().match(/[a-z]+/g));

const stem = (word) =>
  word.length > 4 ? word.replace(/(ing|ed|es|s|e|y)$/, '') : word.replace(/(?<=...)[se]$/, '');
const termsOf = (text) =>
  splitWords(text)
    .filter((word) => !EMPTY_WORDS.has(word))
    .map(stem);

function buildIndex() {
  const index = new MiniSearch({ fields: ['asked', 'terms', 'text'], tokenize: termsOf });
  index.addAll(passages.map((passage) => ({ ...passage, asked: passage.questions.join(', ') })));
  return index;
}

let index;

/** The best passage, and its `closeness`: the share of the question's words that its heading holds. */
export function findPassage(question) {
  index ??= buildIndex();
  const wanted = new Set(termsOf(question));
  const likeness = (id) =>
    Math.max(
      ...passages[id].questions.map((asked) => {
        const terms = new Set(termsOf(asked));
        const shared = [...terms].filter((term) => wanted.has(term)).length;
        return shared / (terms.size + wanted.size - shared);
      }),
    );
  const [best] = index
    .search(question, { boost: { asked: 4, terms: 4 } })
    .slice(0, 8)
    .map((found) => ({ ...found, score: found.score * (1 + 2 * likeness(found.id)) }))
    .sort((a, b) => b.score - a.score);
  if (!best) return undefined;
  const inHeading = Object.values(best.match).filter((fields) => fields.some((field) => field !== 'text'));
  return { ...passages[best.id], closeness: inHeading.length / wanted.size };
}
