import { ensureBuilt, ensureInstalled } from './up-to-date.js';

ensureInstalled();
ensureBuilt();
await import('../backend/server.js');
