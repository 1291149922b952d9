import { conceptOf, fillers } from './concepts.js';
import { framingWords, sampleUtterances } from './utterances.js';

// Multinomial logistic regression over words, concepts and their pairs, trained on first use.

const EPOCHS = 4;
const LEARNING_RATE = 0.22;
const SMALLEST_UPDATE = 0.01;
const NOISE = 0.3;
const SHORT_MESSAGE = 4;

function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const isKnown = (word) => word.startsWith('@') || framingWords.has(word);

function featuresOf(typed) {
  const words = typed
    .filter((word) => word !== ',' && !fillers.has(word))
    .map((word) => (isKnown(word) ? word : '@other'));
  const concepts = words.map((word) => conceptOf.get(word) ?? word);
  const slots = new Set(words.filter((word) => word.startsWith('@') && word !== '@other'));
  const features = new Set([...words, ...concepts, `^${concepts[0]}`, `${concepts.at(-1)}$`]);
  concepts.forEach((concept, index) => {
    if (index > 0) features.add(`${concepts[index - 1]} ${concept}`);
    if (index > 1) features.add(`${concepts[index - 2]} _ ${concept}`);
    if (concept !== words[index]) slots.forEach((slot) => features.add(`${concept}+${slot}`));
  });
  if (words.filter((word) => word === '@day' || word === '@span').length > 1) features.add('two periods');
  for (const slot of ['@food', '@nutrient']) if (!slots.has(slot)) features.add(`no ${slot}`);
  if (!slots.has('@day') && !slots.has('@span')) features.add('no period');
  if (slots.size === 0) features.add('no slots');
  features.add(words.length <= SHORT_MESSAGE ? 'short' : 'long');
  return [...features];
}

/** Real messages wander, so some examples gain a word that means nothing. */
function withNoise(words, random) {
  if (words.length < 3 || random() > NOISE) return words;
  return words.toSpliced(Math.floor(random() * (words.length + 1)), 0, '@other');
}

function predict(rows, weights, chances) {
  const size = chances.length;
  chances.fill(0);
  for (const row of rows)
    for (let label = 0; label < size; label += 1) chances[label] += weights[row + label];
  let sum = 0;
  for (let label = 0; label < size; label += 1) sum += chances[label] = Math.exp(chances[label]);
  for (let label = 0; label < size; label += 1) chances[label] /= sum;
  return chances;
}

function train(extraExamples) {
  const random = seededRandom(7);
  const samples = [...sampleUtterances(random), ...extraExamples];
  const labels = [...new Set(samples.map(({ label }) => label))];
  const rowOf = new Map();
  const rowFor = (feature) =>
    rowOf.get(feature) ?? rowOf.set(feature, rowOf.size * labels.length).get(feature);
  const examples = samples
    .map(({ label, words }) => ({
      truth: labels.indexOf(label),
      rows: featuresOf(withNoise(words, random)).map(rowFor),
      order: random(),
    }))
    .sort((a, b) => a.order - b.order);
  const weights = new Float32Array(rowOf.size * labels.length);
  const errors = new Float64Array(labels.length);
  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    for (const { truth, rows } of examples) {
      predict(rows, weights, errors)[truth] -= 1;
      for (let label = 0; label < labels.length; label += 1) {
        if (Math.abs(errors[label]) < SMALLEST_UPDATE) continue;
        for (const row of rows) weights[row + label] -= LEARNING_RATE * errors[label];
      }
    }
  }
  return { labels, rowOf, weights };
}

/** Gives `classify(words)`, which ranks the labels as `[{label, chance}]`. */
export function trainClassifier(extraExamples) {
  const { labels, rowOf, weights } = train(extraExamples);
  return (words) => {
    const rows = featuresOf(words).flatMap((feature) => rowOf.get(feature) ?? []);
    const chances = predict(rows, weights, new Float64Array(labels.length));
    return labels
      .map((label, index) => ({ label, chance: chances[index] }))
      .sort((a, b) => b.chance - a.chance);
  };
}
