import { readFileSync } from 'node:fs';
import { featuresOf } from './features.js';

// Multinomial logistic regression. train.js writes the weights, so that the server starts without training.

export const WEIGHTS_FILE = new URL('weights.txt', import.meta.url);
export const WEIGHT_STEP = 0.05;

/** Turns scores into chances that sum to 1, in place. */
export function softmax(scores) {
  const highest = Math.max(...scores);
  let sum = 0;
  for (let index = 0; index < scores.length; index += 1)
    sum += scores[index] = Math.exp(scores[index] - highest);
  for (let index = 0; index < scores.length; index += 1) scores[index] /= sum;
  return scores;
}

function readModel() {
  const [fingerprint, labels, ...rows] = readFileSync(WEIGHTS_FILE, 'utf8').trimEnd().split('\n');
  return { fingerprint, labels: labels.split(' '), rows: new Map(rows.map((row) => row.split('\t'))) };
}

let model;

export const loadModel = () => (model ??= readModel());

/** Ranks the operations for a frame's words, as `[{label, chance}]`. */
export function classify(frame) {
  const { labels, rows } = loadModel();
  const scores = labels.map(() => 0);
  for (const feature of featuresOf(frame)) {
    for (const pair of rows.get(feature)?.split(' ') ?? []) {
      const [label, steps] = pair.split(':');
      scores[label] += steps * WEIGHT_STEP;
    }
  }
  return softmax(scores)
    .map((chance, index) => ({ label: labels[index], chance }))
    .sort((a, b) => b.chance - a.chance);
}
