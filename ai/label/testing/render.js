import sharp from 'sharp';
import { createCamera, distortions } from './camera.js';
import { createRandom } from './random.js';

const SHARPNESS = 2;
const TYPEFACES = ['Liberation Sans', 'Liberation Sans Narrow', 'DejaVu Sans Condensed'];
const INKS = [
  { ink: '#111', paper: '#fff' },
  { ink: '#222', paper: '#e9dfc6' },
  { ink: '#1c2f7a', paper: '#f2f2f2' },
  { ink: '#fff', paper: '#b3202c' },
  { ink: '#3a2410', paper: '#e2b93b' },
];

function toSvg({ width, height, texts, rules }, { font, ink, paper }) {
  const type = texts.map(
    ({ text, x, y, anchor, size, bold }) =>
      `<text x="${x}" y="${y}" font-size="${size}" text-anchor="${anchor}" font-weight="${bold ? 700 : 400}">${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</text>`,
  );
  const lines = rules.map(
    ({ y, thickness }) => `<rect x="10" y="${y}" width="${width - 20}" height="${thickness}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${Math.ceil(height + 10)}">
    <rect width="100%" height="100%" fill="${paper}"/>
    <g fill="${ink}" font-family="${font}, Liberation Sans, sans-serif">${type.join('')}${lines.join('')}</g>
  </svg>`;
}

/** A JPEG "photo" of a label from `makeLabel`, with one of the `distortions` and a seeded font and ink. */
export async function renderLabel({ sheet }, distortion = 'flat', seed = 0) {
  const random = createRandom(seed);
  const svg = toSvg(sheet, { font: random.pick(TYPEFACES), ...random.pick(INKS) });
  const { data: print, info } = await sharp(Buffer.from(svg), { density: 72 * SHARPNESS })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { fill = 0.8, glare = 0, blur = 0.6, ...pose } = distortions[distortion](random);
  const camera = createCamera(sheet, pose);
  const side = fill < 0.5 ? 2000 : 1100;
  const scale = Math.max(sheet.width, sheet.height) / (fill * side);
  const spot = { x: random.between(0.3, 0.7) * side, y: random.between(0.35, 0.65) * side };

  const photo = new Uint8ClampedArray(side * side * 3);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const point = camera.toSheet({ x: (x - side / 2) * scale, y: (y - side / 2) * scale });
      const column = Math.round(point.x * SHARPNESS + info.width / 2);
      const row = Math.round(point.y * SHARPNESS + info.height / 2);
      const isOnSheet = column >= 0 && column < info.width && row >= 0 && row < info.height;
      const shine = glare && glare * Math.exp(-(((x - spot.x) / 90) ** 2) - ((y - spot.y) / 260) ** 2);
      const [shade, noise] = [0.7 + (0.3 * x) / side, random.between(-10, 10)];
      for (let c = 0; c < 3; c++) {
        const colour = (isOnSheet ? print[(row * info.width + column) * 3 + c] : 130 - 20 * c) * shade;
        photo[(y * side + x) * 3 + c] = colour + (255 - colour) * shine + noise;
      }
    }
  }
  return sharp(photo, { raw: { width: side, height: side, channels: 3 } })
    .blur(blur)
    .jpeg({ quality: 75 })
    .toBuffer();
}
