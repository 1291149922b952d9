import { ensureBuilt, ensureInstalled } from './up-to-date.js';

ensureInstalled();
ensureBuilt();
