import { isDeepStrictEqual } from 'node:util';
import { bendAt, cheapest, pointIn, sum, upsideDown } from './geometry.js';
import { findLabelArea, isClue } from './label-area.js';
import { readTable } from './table/read-table.js';

const MAX_LINES = 220;
const OVERVIEW_PIXELS = 800_000;
const MAX_PIXELS = 1_000_000;
const MIN_PIXELS = 350_000;
const FIRST_LOOK = { stretch: 1.25 };
const WIDE_LOOK = { stretch: 2 };
// Other ways to read a line. Their mistakes differ, so together they outvote a wrong digit.
const SECOND_LOOKS = [
  { stretch: 1.8, redraw: true, zoom: 1 },
  { stretch: 1.25, zoom: 1.2 },
];
// Each close-up gives the label's lines this many pixels of height.
const CLOSE_UPS = [
  { lineHeight: 30, widen: 1.3 },
  { lineHeight: 42, widen: 1 },
];

const legibility = (line) => sum(line.certainties.map((certainty) => certainty ** 4));

/** The detector cannot tell up from down, but the recogniser is much less certain of inverted text. */
async function turnUpright(ocr, photo, { boxes, angle }) {
  const samples = boxes
    .filter(({ width, height }) => width > 3 * height)
    .sort((a, b) => b.height - a.height)
    .map((box) => ({
      ...box,
      ...pointIn(box, 0, bendAt(box, 0)),
      width: Math.min(box.width, 7 * box.height),
      bend: undefined,
    }));
  let lead = 0;
  for (const box of samples.slice(0, 8)) {
    lead += legibility(await ocr.readBox(photo, box)) - legibility(await ocr.readBox(photo, upsideDown(box)));
    if (Math.abs(lead) > 10) break;
  }
  return lead >= 0 ? { boxes, angle } : { boxes: boxes.map(upsideDown), angle: angle + Math.PI };
}

/** The recogniser drops letters of type that is too narrow for it, so a cramped line is tried wider too. */
async function readLine(ocr, photo, box) {
  const line = await ocr.readBox(photo, box, FIRST_LOOK);
  const { length } = line.text;
  const isCramped = length > (2.4 * box.width) / box.height && legibility(line) < 0.75 * length;
  if (!isCramped) return line;
  return cheapest([line, await ocr.readBox(photo, box, WIDE_LOOK)], (each) => -legibility(each));
}

/** One pass over the boxes, then more over the lines that the values came from. */
async function readPages(ocr, photo, { boxes, angle }) {
  const lines = [];
  // Table cells are short, so it is the longest lines that a crowded photo loses.
  for (const box of boxes.toSorted((a, b) => a.width / a.height - b.width / b.height).slice(0, MAX_LINES)) {
    const line = await readLine(ocr, photo, box);
    if (line.text.trim() !== '') lines.push(line);
  }
  const sources = readTable([lines], angle)?.sources;
  const pages = [lines];
  for (const { zoom, ...look } of sources ? SECOND_LOOKS : []) {
    const page = [];
    for (const line of lines) {
      const box = {
        ...line.box,
        width: line.box.width + 0.3 * line.box.height,
        height: line.box.height / zoom,
      };
      page.push(sources.includes(line) ? await ocr.readBox(photo, box, look) : line);
    }
    pages.push(page);
  }
  return pages;
}

/** Reads the text that runs in one direction, looking closer for as long as the reading is in doubt. */
async function readAlong(ocr, photo, overview) {
  const { angle } = overview;
  const pages = await readPages(ocr, photo, overview);
  let [latest] = pages;
  let reading = readTable(pages, angle);
  for (const { lineHeight, widen } of CLOSE_UPS) {
    if (reading?.isSettled) break;
    const area = findLabelArea(latest, reading, angle);
    if (!area) break;
    const pixels = Math.min(
      MAX_PIXELS,
      Math.max(
        reading ? 0 : MIN_PIXELS,
        area.width * area.height * widen * (lineHeight / area.lineHeight) ** 2,
      ),
    );
    const earlier = reading;
    const closer = await readPages(ocr, photo, await ocr.findText(photo, area, { pixels, widen, angle }));
    [latest] = closer;
    pages.push(...closer);
    reading = readTable(pages, angle);
    if (reading?.addsUp && isDeepStrictEqual(reading.item, earlier?.item)) break;
    if (!reading && !latest.some(isClue)) break;
  }
  return reading;
}

/** Reads a label from a decoded photo. */
export async function scanPhoto(ocr, photo) {
  const whole = {
    x: photo.width / 2,
    y: photo.height / 2,
    width: photo.width,
    height: photo.height,
    angle: 0,
  };
  const pixels = Math.min(OVERVIEW_PIXELS, 4 * photo.width * photo.height);
  const look = async (angle) => turnUpright(ocr, photo, await ocr.findText(photo, whole, { pixels, angle }));
  const overview = await look();
  // A label may be printed across the rest of the pack's text.
  const reading =
    (await readAlong(ocr, photo, overview)) ??
    (await readAlong(ocr, photo, await look(overview.angle + Math.PI / 2)));
  return { items: reading ? [reading.item] : [] };
}
