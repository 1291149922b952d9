import { findDirection, readBoxes } from './ocr/page.js';

const rows = {
  kcal: /calories\D{0,3}(\d+)/i,
  protein_g: /protein\D{0,3}([\d.]+)/i,
  carb_g: /carb[a-z.]*\D{0,3}([\d.]+)/i,
  fat_g: /total ?fat\D{0,3}([\d.]+)/i,
};

/** Reads plain US panels. */
export async function scanPhoto(ocr, photo) {
  const area = {
    x: photo.width / 2,
    y: photo.height / 2,
    width: photo.width,
    height: photo.height,
    angle: 0,
  };
  const boxes = await ocr.findBoxes(photo, area, 700_000);
  const lines = await readBoxes(ocr, photo, boxes, await findDirection(ocr, photo, boxes));
  lines.sort((a, b) =>
    Math.abs(a.box.y - b.box.y) < a.box.height / 2 ? a.box.x - b.box.x : a.box.y - b.box.y,
  );
  const text = lines.map((line) => line.text).join(' ');
  const numberAt = (pattern) => Number.parseFloat(pattern.exec(text)?.[1]) || null;
  const values = Object.fromEntries(Object.entries(rows).map(([key, pattern]) => [key, numberAt(pattern)]));
  if (Object.values(values).every((value) => value === null)) return { items: [] };
  const grams = numberAt(/size.{0,30}?(\d+) ?g/i);
  const column = {
    name: 'Scanned label',
    qty: grams ?? 1,
    unit: grams ? 'g' : 'piece',
    ...values,
    confidence: 'med',
    heading: 'Per serving',
    doubtful: [],
    kcalFromKj: false,
  };
  return { items: [{ ...column, columns: [column] }] };
}
