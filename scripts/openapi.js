// Rewrites docs/openapi.json from the routes' own zod schemas.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { describeApi } from '../backend/testing/openapi.js';

const filepath = fileURLToPath(new URL('../docs/openapi.json', import.meta.url));
const options = { ...(await resolveConfig(filepath)), filepath };
await writeFile(filepath, await format(JSON.stringify(await describeApi()), options));
