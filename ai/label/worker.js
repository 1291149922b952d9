import { loadOcr } from './ocr/engine.js';
import { decodePhoto } from './photo.js';
import { scanPhoto } from './scan.js';
import { serveJobs } from './serve-jobs.js';

const loading = loadOcr();

serveJobs(async (bytes) => scanPhoto(...(await Promise.all([loading, decodePhoto(bytes)]))));
