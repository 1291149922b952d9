// Checks the food entries: node scripts/check-foods.js [--reference FOLDER] [FILE...]
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { parse } from 'csv-parse/sync';
import { findFaults } from '../ai/knowledge/faults.js';
import { loadKnowledge } from '../ai/knowledge/foods.js';
import { nutrientsToAi } from '../core/ai-items.js';

function referenceGaps(foods, folder) {
  const read = (file) => parse(readFileSync(join(folder, file)), { columns: true });
  const rows = new Map(
    [...read('fndds-foods.csv'), ...read('sr28-foods.csv')].map((row) => [row.food_code ?? row.ndb_no, row]),
  );
  const cups = new Map(
    read('fndds-portions.csv')
      .filter((row) => row.portion === '1 cup')
      .map((row) => [row.food_code, Number(row.grams)]),
  );
  const differs = (ours, theirs, slack) => Math.abs(ours - theirs) > Math.max(slack, 0.2 * theirs);
  return foods
    .filter((food) => food.reference && food.per100g)
    .flatMap((food) => {
      const row = rows.get(food.reference);
      if (!row) return [`${food.place} ${food.name}: no reference ${food.reference}`];
      const gaps = Object.entries(nutrientsToAi(food.per100g))
        .filter(([key, value]) => differs(value, Number(row[key]), key === 'kcal' ? 12 : 3))
        .map(([key, value]) => `${key} ${value} against ${row[key]}`);
      const [cup, theirCup] = [food.portions.get('cup'), cups.get(food.reference)];
      if (cup && theirCup && differs(cup, theirCup, 5)) gaps.push(`cup ${cup} against ${theirCup}`);
      return gaps.length > 0 ? [`${food.place} ${food.name}: ${gaps.join(', ')} (${row.description})`] : [];
    });
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { reference: { type: 'string' } },
});
const { foods } = loadKnowledge();
const isAskedFor = (line) =>
  positionals.length === 0 || positionals.some((file) => ` ${line}`.includes(` ${basename(file)}:`));
const faults = [
  ...findFaults(foods),
  ...(values.reference ? referenceGaps(foods, values.reference) : []),
].filter(isAskedFor);

for (const fault of faults) console.log(fault);
console.log(
  `${foods.length} entries, ${foods.filter((food) => food.reference).length} with a reference, ${faults.length} faults`,
);
process.exitCode = faults.length > 0 ? 1 : 0;
