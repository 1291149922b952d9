// npm runs this before packing, and when the package is installed from git.
import { ensureBuilt, ensureInstalled } from './up-to-date.js';

ensureInstalled();
ensureBuilt();
