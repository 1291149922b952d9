import { boxAround, median } from './geometry.js';
import { isAmount, placeLine } from './table/tokens.js';
import { energyRows, macroRows } from './table/vocabulary.js';

const TABLE_TERMS = [
  ...energyRows,
  ...macroRows,
  'saturates',
  'sugars',
  'fibre',
  'sodium',
  'title',
  'servingSize',
  'perServing',
];

function isClue(line) {
  const { tokens } = placeLine(line, 0);
  const clues = tokens.filter(
    (token) => TABLE_TERMS.includes(token.key) || (isAmount(token) && token.unit !== null),
  );
  return clues.length > 0 && clues.length >= tokens.length / 3;
}

function areaOf(boxes, angle) {
  const lineHeight = median(boxes.map(({ height }) => height));
  const tilt = median(boxes.filter((box) => box.width > 2 * box.height).map((box) => box.angle)) ?? angle;
  return { ...boxAround(boxes, tilt, 4 * lineHeight, 3.5 * lineHeight), lineHeight };
}

const crowded = (boxes, among, count) =>
  boxes.filter(
    (box) =>
      among.filter(
        (other) => Math.hypot(other.x - box.x, other.y - box.y) < 7 * Math.min(box.height, other.height),
      ).length >= count,
  );

/**
 * Where to look closer: a box with its `lineHeight`. That is around the lines that look like a
 * label's or, when the print was too small to read at all, around the small print. Null if there is none.
 */
export function findLabelArea(lines, sources, angle) {
  const clues = lines.filter(isClue).map(({ box }) => box);
  const likely = [...crowded(clues, clues, 3), ...sources.map(({ box }) => box)];
  if (likely.length > 0) return areaOf(likely, angle);
  const boxes = lines.map(({ box }) => box);
  const smallPrint = crowded(boxes, boxes, 5);
  return smallPrint.length > 0 ? areaOf(smallPrint, angle) : null;
}
