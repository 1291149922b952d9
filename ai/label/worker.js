import { parentPort } from 'node:worker_threads';
import { LabelError } from './label-error.js';
import { loadOcr } from './ocr/engine.js';
import { decodePhoto } from './photo.js';
import { scanPhoto } from './scan.js';
import { STOP } from './worker-queue.js';

const ocr = await loadOcr();

parentPort.on('message', async (bytes) => {
  if (bytes === STOP) process.exit();
  try {
    parentPort.postMessage({ result: await scanPhoto(ocr, await decodePhoto(bytes)) });
  } catch (error) {
    // Any other error ends this worker, and the queue starts a fresh one.
    if (!(error instanceof LabelError)) throw error;
    parentPort.postMessage({ refusal: error.reason });
  }
});
