import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { describeApi } from './testing/openapi.js';

const readDoc = (name) => readFileSync(new URL(`../docs/${name}`, import.meta.url), 'utf8');
const api = await describeApi();

test('docs/openapi.json is current', () => {
  assert.ok(isDeepStrictEqual(JSON.parse(readDoc('openapi.json')), api), 'Run: node scripts/openapi.js');
});

test('docs/api.md mentions every route', () => {
  for (const path of Object.keys(api.paths)) assert.ok(readDoc('api.md').includes(path), path);
});
