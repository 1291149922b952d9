import { bendAt, pointIn } from '../geometry.js';

/** Samples a turned or bent box of the photo into upright RGB pixels of the given size. */
export function crop(photo, box, width, height) {
  const [stepX, stepY] = [box.width / width, box.height / height];
  // Shrinking averages several samples a pixel, or thin strokes and decimal points would vanish.
  const samples = Math.max(1, Math.min(3, Math.round(Math.max(stepX, stepY))));
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const corner = pointIn(box, -box.width / 2, -box.height / 2);
  const source = photo.data;
  const [lastX, lastY, stride] = [photo.width - 1, photo.height - 1, photo.width * 3];
  const data = new Uint8ClampedArray(width * height * 3);
  const bends = Float32Array.from({ length: width * samples }, (_, step) =>
    bendAt(box, ((step + 0.5) / samples) * stepX - box.width / 2),
  );
  const totals = new Float32Array(width * 3);

  for (let row = 0; row < height; row++) {
    totals.fill(0);
    for (let subRow = 0; subRow < samples; subRow++) {
      const level = (row + (subRow + 0.5) / samples) * stepY;
      for (let step = 0; step < width * samples; step++) {
        const along = ((step + 0.5) / samples) * stepX;
        const down = level + bends[step];
        const x = Math.min(lastX, Math.max(0, corner.x + along * cos - down * sin - 0.5));
        const y = Math.min(lastY, Math.max(0, corner.y + along * sin + down * cos - 0.5));
        const left = x | 0;
        const top = y | 0;
        const at = top * stride + left * 3;
        const right = left < lastX ? 3 : 0;
        const below = top < lastY ? stride : 0;
        const target = ((step / samples) | 0) * 3;
        for (let c = 0; c < 3; c++) {
          const i = at + c;
          const upper = source[i] + (source[i + right] - source[i]) * (x - left);
          const lower = source[i + below] + (source[i + below + right] - source[i + below]) * (x - left);
          totals[target + c] += upper + (lower - upper) * (y - top);
        }
      }
    }
    for (let i = 0; i < totals.length; i++) data[row * width * 3 + i] = totals[i] / (samples * samples);
  }
  return { width, height, data };
}

/** Redraws a crop as dark grey-scale text on white at full contrast, whatever its ink and glare. */
export function toInkOnWhite({ width, height, data }) {
  const grey = new Uint8Array(width * height);
  for (let i = 0; i < grey.length; i++)
    grey[i] = 0.3 * data[i * 3] + 0.59 * data[i * 3 + 1] + 0.11 * data[i * 3 + 2];
  const sorted = grey.toSorted();
  const [dark, middle, light] = [0.02, 0.5, 0.98].map((share) => sorted[Math.floor(share * grey.length)]);
  // Most of a crop is background.
  const [ink, paper] = middle - dark > light - middle ? [dark, light] : [light, dark];
  const redrawn = new Uint8ClampedArray(data.length);
  for (let i = 0; i < redrawn.length; i++)
    redrawn[i] = (255 * (grey[(i / 3) | 0] - ink)) / (paper - ink || 1);
  return { width, height, data: redrawn };
}
