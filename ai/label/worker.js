import { LabelError } from './label-error.js';
import { loadOcr } from './ocr/engine.js';
import { decodePhoto } from './photo.js';
import { scanPhoto } from './scan.js';

const loading = loadOcr();

process.on('disconnect', () => process.exit());

process.on('message', async (bytes) => {
  try {
    const [ocr, photo] = await Promise.all([loading, decodePhoto(bytes)]);
    process.send({ result: await scanPhoto(ocr, photo) });
  } catch (error) {
    // Any other error ends this worker, and the queue starts a fresh one.
    if (!(error instanceof LabelError)) throw error;
    process.send({ refusal: error.reason });
  }
});
