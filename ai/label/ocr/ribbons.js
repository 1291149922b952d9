import { bendAt, cheapest, offsetFrom, pointIn, sum, wrapAngle } from '../geometry.js';

// The detector paints a thin ribbon along the middle of each line of text. Following the ribbon,
// where a rectangle around it would take in its neighbours, is what reads a label on a jar.

const INK = 0.3;
const MIN_PIXELS = 10;
const MIN_MEAN_SCORE = 0.55;
const MAX_STRETCHES = 16;
const GROWTH = 1.7;

/** The connected patches of a score map, each a list of `toPoint(x, y)`. */
export function findRibbons(scores, width, toPoint) {
  const seen = new Uint8Array(scores.length);
  const ribbons = [];
  for (let first = 0; first < scores.length; first++) {
    if (seen[first] || scores[first] < INK) continue;
    const patch = [first];
    seen[first] = 1;
    for (const at of patch) {
      const x = at % width;
      for (const next of [x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at, at - width, at + width]) {
        if (seen[next] !== 0 || scores[next] < INK) continue;
        seen[next] = 1;
        patch.push(next);
      }
    }
    if (patch.length < MIN_PIXELS || sum(patch.map((at) => scores[at])) < MIN_MEAN_SCORE * patch.length)
      continue;
    ribbons.push(measure(patch.map((at) => toPoint((at % width) + 0.5, Math.floor(at / width) + 0.5))));
  }
  return ribbons;
}

const mean = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0) / items.length;

/** A patch's centre and long axis, from its moments. */
function measure(points) {
  const [x, y] = [mean(points, (point) => point.x), mean(points, (point) => point.y)];
  const xx = mean(points, (point) => (point.x - x) ** 2);
  const yy = mean(points, (point) => (point.y - y) ** 2);
  const xy = mean(points, (point) => (point.x - x) * (point.y - y));
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / Math.max(xx + yy - spread, 0.1));
  return { points, x, y, angle: Math.atan2(2 * xy, xx - yy) / 2, elongation };
}

const isLong = (ribbon) => ribbon.elongation > 3.5;
const turnFrom = (angle, ribbon) => wrapAngle(ribbon.angle - angle, Math.PI);

/** The direction, give or take a half turn, that most of the text runs in. */
export function mainDirection(ribbons) {
  const long = ribbons.filter(isLong);
  const support = ({ angle }) =>
    sum(
      long.map(
        (ribbon) => Math.min(ribbon.elongation, 15) * Math.max(0, 0.3 - Math.abs(turnFrom(angle, ribbon))),
      ),
    );
  return cheapest(long, (ribbon) => -support(ribbon))?.angle ?? 0;
}

/** The ribbon's middle along each of `count` stretches, and its thickness about that middle. */
function trace(offsets, length, count) {
  const bins = Array.from({ length: count }, () => []);
  for (const { along, down } of offsets) bins[Math.floor((along / length + 0.5) * count)].push(down);
  const bend = count < 3 ? undefined : bins.map((downs) => sum(downs) / (downs.length || 1));
  const variance = mean(offsets, ({ along, down }) => (down - bendAt({ width: length, bend }, along)) ** 2);
  // An even band that is t thick has a variance of t² / 12.
  return { bend, thickness: Math.max(1, Math.sqrt(12 * variance)) };
}

function boxOf({ points, x, y }, angle) {
  const axis = { x, y, angle };
  let [start, end] = [Infinity, -Infinity];
  for (const point of points) {
    const { along } = offsetFrom(axis, point);
    [start, end] = [Math.min(start, along), Math.max(end, along)];
  }
  const length = end - start + 1;
  const core = { ...pointIn(axis, (start + end) / 2), angle };
  const offsets = points.map((point) => offsetFrom(core, point));
  const stretches = Math.floor(length / (6 * trace(offsets, length, 6).thickness));
  const { bend, thickness } = trace(offsets, length, Math.max(1, Math.min(MAX_STRETCHES, stretches)));
  // The detector was trained on outlines shrunk by their area over their perimeter.
  const margin = (GROWTH * length * thickness) / (2 * (length + thickness));
  const width = length + 2 * margin;
  const grown = bend?.map((_, i) => bendAt({ width: length, bend }, ((i + 0.5) / bend.length - 0.5) * width));
  return { ...core, width, height: thickness + 2 * margin, bend: grown };
}

/** Boxes for the text that runs along `angle`. A short word has no direction of its own, so it takes its neighbour's. */
export function boxesAlong(ribbons, angle) {
  const guides = ribbons.filter((ribbon) => isLong(ribbon) && Math.abs(turnFrom(angle, ribbon)) < 0.7);
  return ribbons.flatMap((ribbon) => {
    if (isLong(ribbon) && !guides.includes(ribbon)) return [];
    const guide = cheapest(guides, ({ x, y }) => Math.hypot(x - ribbon.x, y - ribbon.y));
    return [boxOf(ribbon, angle + (guide ? turnFrom(angle, guide) : 0))];
  });
}
