import { createCamera, distortions } from './camera.js';
import { createRandom } from './random.js';
import { textWidth } from './sheet.js';

/** An OCR line with evenly spaced characters. */
export const lineAt = (text, box, certainty = 0.99) => ({
  box,
  text,
  places: text.split('').map((_, i) => (i + 0.5) / text.length),
  certainties: text.split('').map(() => certainty),
});

/** Lines for rows of text, where "|" parts the cells of a table. */
export const linesOf = (text) =>
  text
    .trim()
    .split('\n')
    .flatMap((row, y) =>
      row.split('|').flatMap((cell, column) => {
        const width = textWidth(cell.trim(), 20);
        const x = (column === 0 ? 0 : 120 + 200 * column) + width / 2;
        return width > 0 ? [lineAt(cell.trim(), { x, y: 28 * y, width, height: 24, angle: 0 })] : [];
      }),
    );

// The slips that the recogniser makes on real photos.
const SLIPS = [
  [/(?<=\d) ?g\b/, '9'],
  [/(?<=\d)[.,](?=\d)/, ''],
  [/0/, 'O'],
  [/ /g, ''],
  [/kJ/, 'k]'],
  [/(?<=[a-z]{3})[a-z](?=[a-z]{3})/, ''],
  [/i/, 'l'],
];

/**
 * What OCR would give for a label from `makeLabel`, without running it: `{lines, angle}`.
 * `damage` is the share of lines with a slip.
 */
export function typeLabel({ sheet }, { distortion = 'flat', damage = 0, seed = 0 } = {}) {
  const random = createRandom(seed);
  const pose = distortions[distortion](random);
  const camera = createCamera(sheet, pose);
  const lines = sheet.texts.map(({ text, x, y, anchor, size }) => {
    const width = textWidth(text, size);
    const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
    const [start, middle, end] = [0, 0.5, 1].map((share) =>
      camera.toPhoto({ x: left + share * width - sheet.width / 2, y: y - 0.35 * size - sheet.height / 2 }),
    );
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    const box = {
      ...middle,
      width: Math.hypot(end.x - start.x, end.y - start.y),
      height: 1.15 * size,
      angle,
    };
    return lineAt(random.chance(damage) ? text.replace(...random.pick(SLIPS)) : text, box);
  });
  return { lines, angle: pose.turn ?? 0 };
}
