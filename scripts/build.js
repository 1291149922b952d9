// Exports the web app, with compressed copies for the server: node scripts/build.js [FOLDER]
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { root, run } from './run.js';

const folder = resolve(process.argv[2] ?? join(root, 'web'));
run(`npx expo export --platform web --output-dir "${folder}"`, { cwd: join(root, 'client') });

for (const file of readdirSync(folder, { recursive: true }).filter((name) => /\.(js|ttf)$/.test(name))) {
  const bytes = readFileSync(join(folder, file));
  writeFileSync(join(folder, `${file}.gz`), gzipSync(bytes, { level: 9 }));
  writeFileSync(
    join(folder, `${file}.br`),
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
