// Trains the classifier and writes weights.txt: node ai/agent/understand/train.js
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { passages } from '../passages/library.js';
import { softmax, WEIGHT_STEP, WEIGHTS_FILE } from './classifier.js';
import { featuresOf } from './features.js';
import { readMessage } from './reading.js';
import { templates } from './utterances.js';

const SAMPLES = 1_200_000;
const FIRST_RATE = 0.05;
const FEATURE_DROPOUT = 0.25;
const PASSAGE_SHARE = 0.05;
const SMALLEST_UPDATE = 0.002;
const SMALLEST_KEPT_STEPS = 2;
const CHOICE = /\(([^()]*)\)/;
const SKIPPABLE = new Set('i my the a is was did do have are of on in for me you to'.split(' '));

/** Changes whenever the weights need training again. */
export function fingerprint() {
  const hash = createHash('sha256');
  for (const file of ['utterances.txt', 'concepts.js', 'features.js'])
    hash.update(readFileSync(new URL(file, import.meta.url)));
  return hash.update(passages.flatMap(({ questions }) => questions).join()).digest('hex');
}

let seed = 7;
const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
const pick = (options) => options[Math.floor(random() * options.length)];

function expand(template) {
  let text = template;
  while (CHOICE.test(text)) text = text.replace(CHOICE, (_, choices) => pick(choices.split('|')));
  return text.split(' ').filter(Boolean);
}

const asides = (label) => templates.filter((template) => template.label === label);

function withPeriodMoved(words) {
  const at = words.findIndex((word) => word === '@day' || word === '@span');
  if (at < 0) return words;
  return random() < 0.5 ? [words[at], ...words.toSpliced(at, 1)] : [...words.toSpliced(at, 1), words[at]];
}

/** Real messages drop small words, change their order, wander, and come wrapped in small talk. */
function roughen(typed, label) {
  if (typed.length < 3 || ['refine', 'chat'].includes(label)) return typed;
  let words = random() < 0.3 ? typed.filter((word) => !SKIPPABLE.has(word) || random() < 0.4) : typed;
  if (random() < 0.15) words = withPeriodMoved(words);
  if (random() < 0.25) words = words.toSpliced(Math.floor(random() * (words.length + 1)), 0, '@other');
  if (random() < 0.2) words = [...expand(pick(asides('before')).text), ...words];
  return random() < 0.12 ? [...words, ...expand(pick(asides('after')).text)] : words;
}

function train() {
  const taught = templates.filter(({ label }) => !['before', 'after'].includes(label));
  const labels = [...new Set(taught.map(({ label }) => label))];
  // The passages' own questions are examples too, so a new passage needs no new template.
  const asked = passages.flatMap(({ questions }) =>
    questions.map((question) => readMessage(question, { today: '2026-01-01' }).frame),
  );
  const weights = new Map();
  const rowFor = (feature) =>
    weights.get(feature) ?? weights.set(feature, new Float32Array(labels.length)).get(feature);
  for (let step = 0; step < SAMPLES; step += 1) {
    const { label, text } = random() < PASSAGE_SHARE ? { label: 'explain', text: pick(asked) } : pick(taught);
    const rows = featuresOf(roughen(expand(text), label))
      .filter(() => random() > FEATURE_DROPOUT)
      .map(rowFor);
    const errors = softmax(labels.map((_, index) => rows.reduce((sum, row) => sum + row[index], 0)));
    errors[labels.indexOf(label)] -= 1;
    const rate = FIRST_RATE * (1 - step / SAMPLES);
    errors.forEach((error, index) => {
      if (Math.abs(error) > SMALLEST_UPDATE) for (const row of rows) row[index] -= rate * error;
    });
  }
  return { labels, weights };
}

function writeWeights({ labels, weights }) {
  const rows = [...weights.keys()].sort().flatMap((feature) => {
    const steps = Array.from(weights.get(feature), (weight) =>
      Math.round((weight * (1 - FEATURE_DROPOUT)) / WEIGHT_STEP),
    );
    const kept = steps.flatMap((count, label) =>
      Math.abs(count) >= SMALLEST_KEPT_STEPS ? `${label}:${count}` : [],
    );
    return kept.length > 0 ? `${feature}\t${kept.join(' ')}` : [];
  });
  writeFileSync(WEIGHTS_FILE, `${[fingerprint(), labels.join(' '), ...rows].join('\n')}\n`);
}

if (import.meta.url === pathToFileURL(process.argv[1]).href) writeWeights(train());
