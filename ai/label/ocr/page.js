import { cheapest, sum, wrapAngle } from '../geometry.js';

const MAX_BOXES = 220;
const QUARTER = Math.PI / 2;

const turned = (box, quarters) => ({
  ...box,
  ...(quarters % 2 === 0 ? {} : { width: box.height, height: box.width }),
  angle: box.angle + quarters * QUARTER,
});
const lengthwise = (box) => (box.height > box.width ? turned(box, 1) : box);
const isLong = (box) => box.width > 2.5 * box.height;

/** The direction, give or take a half turn, that most of the text runs in. */
function mainDirection(boxes) {
  const support = (angle) =>
    sum(
      boxes.map((box) =>
        Math.abs(wrapAngle(box.angle - angle, Math.PI)) < 0.15 ? box.width / box.height : 0,
      ),
    );
  return wrapAngle(cheapest(boxes, (box) => -support(box.angle))?.angle ?? 0, Math.PI);
}

/** Which way the text reads. Upside down, the network is much less certain. */
export async function findDirection(ocr, photo, boxes) {
  const long = boxes.map(lengthwise).filter(isLong);
  const angle = mainDirection(long);
  const samples = long
    .filter((box) => Math.abs(wrapAngle(box.angle - angle, Math.PI)) < 0.3)
    .sort((a, b) => b.height - a.height)
    .slice(0, 6)
    .map((box) => ({ ...facing(box, angle), width: Math.min(box.width, 6 * box.height) }));
  let lead = 0;
  for (const box of samples) {
    const [forward, backward] = [await ocr.readBox(photo, box), await ocr.readBox(photo, turned(box, 2))];
    lead += legibility(forward) - legibility(backward);
    if (Math.abs(lead) > 8) break;
  }
  return lead >= 0 ? angle : angle + Math.PI;
}

const legibility = (line) => sum(line.certainties.map((certainty) => certainty ** 4));

/** The same box, with its text running as near to `angle` as it can. */
function facing(box, angle) {
  const faced = turned(box, Math.round((angle - box.angle) / QUARTER));
  // The tilt of a box around one or two characters is noise.
  const isNoise = faced.width < 1.5 * faced.height && Math.abs(faced.angle - angle) > 0.15;
  return isNoise ? { ...faced, angle } : faced;
}

/** Reads the boxes whose text runs along `angle`. */
export async function readBoxes(ocr, photo, boxes, angle) {
  const lines = [];
  const readable = boxes.map((box) => facing(box, angle)).filter((box) => box.height < 2.5 * box.width);
  for (const box of readable.slice(0, MAX_BOXES)) lines.push(await ocr.readBox(photo, box, { stretch: 1.2 }));
  return lines.filter((line) => line.text.trim() !== '');
}
