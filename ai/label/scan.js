import { boxAround, median } from './geometry.js';
import { findDirection, readBoxes } from './ocr/page.js';
import { readTable } from './table/read-table.js';
import { isAmount, placeLine } from './table/tokens.js';

// Other ways to read a box. Their mistakes differ, so together they outvote a wrong digit.
const SECOND_LOOKS = [
  { stretch: 1.7, redraw: true, pad: 0.1 },
  { stretch: 1, redraw: false, pad: -0.08 },
];
// Pixels in which text is searched for: in the whole photo, then in each closer look at the label.
const OVERVIEW_PIXELS = 600_000;
const CLOSE_UPS = [
  { lineHeight: 30, widen: 1.2 },
  { lineHeight: 44, widen: 1 },
];

const TABLE_TERMS =
  /^(energy|calories|fat|carb|protein|saturates|sugars|fibre|sodium|title|servingSize|perServing)$/;

/** The part of the photo that holds the label's lines, or null if nothing looks like one. */
function labelArea(lines, reading, angle) {
  const isClue = (line) => {
    const { tokens } = placeLine(line, angle);
    return (
      tokens.length <= 4 &&
      tokens.some((token) => TABLE_TERMS.test(token.key) || (isAmount(token) && token.unit !== null))
    );
  };
  const clues = [...new Set([...lines.filter(isClue), ...(reading?.sources ?? [])])].map(({ box }) => box);
  const neighbours = (box) =>
    clues.filter(
      (other) => Math.hypot(other.x - box.x, other.y - box.y) < 8 * Math.min(box.height, other.height),
    );
  const crowded = [
    ...clues.filter((box) => neighbours(box).length >= 3),
    ...[...(reading?.sources ?? [])].map(({ box }) => box),
  ];
  if (crowded.length === 0) return null;
  const lineHeight = median(crowded.map(({ height }) => height));
  const tilt = median(crowded.filter((box) => box.width > 2 * box.height).map((box) => box.angle)) ?? angle;
  return { ...boxAround(crowded, tilt, 4 * lineHeight, 3 * lineHeight), lineHeight };
}

/** Reads a label from a decoded photo, looking again and closer for as long as the reading is in doubt. */
export async function scanPhoto(ocr, photo) {
  const whole = {
    x: photo.width / 2,
    y: photo.height / 2,
    width: photo.width,
    height: photo.height,
    angle: 0,
  };
  const boxes = await ocr.findBoxes(photo, whole, OVERVIEW_PIXELS);
  const angle = await findDirection(ocr, photo, boxes);
  const pages = [];
  let reading = null;

  async function study(found) {
    const lines = await readBoxes(ocr, photo, found, angle);
    pages.push(lines);
    const sources = readTable([lines], angle)?.sources;
    for (const { pad, ...look } of sources ? SECOND_LOOKS : []) {
      const page = [];
      for (const line of lines) {
        const box = {
          ...line.box,
          width: line.box.width + 0.3 * line.box.height,
          height: line.box.height * (1 + pad),
        };
        page.push(sources.has(line) ? await ocr.readBox(photo, box, look) : line);
      }
      pages.push(page);
    }
    reading = readTable(pages, angle);
  }

  await study(boxes);
  for (const { lineHeight, widen } of CLOSE_UPS) {
    if (reading?.item.confidence === 'high') break;
    const area = labelArea(pages.at(-1), reading, angle);
    if (!area) break;
    const pixels = Math.min(
      1_000_000,
      area.width * area.height * widen * (lineHeight / area.lineHeight) ** 2,
    );
    await study(await ocr.findBoxes(photo, area, pixels, widen));
  }
  return { items: reading ? [reading.item] : [] };
}
