import { cheapest } from '../geometry.js';
import { withBases } from './basis.js';
import { createWitness } from './candidates.js';
import { energyGap } from './checks.js';
import { draftsOf } from './drafts.js';
import { entriesByFlow, entriesByHeading } from './flow.js';
import { entriesByGrid } from './grid.js';
import { describeTable } from './item.js';
import { entriesByOrder } from './row-order.js';
import { solveDraft } from './solve.js';
import { createDropGauge, textRows } from './text-rows.js';
import { placeLine } from './tokens.js';

const addsUp = (table) => table.columns.some(({ values }) => (energyGap(values) ?? Infinity) <= 1);

/** Tries each way of pairing names with amounts, and keeps the table that agrees with itself best. */
function bestTable(lines, rows, dropBetween, readingsOf) {
  const named = [
    { entries: entriesByFlow(rows), cost: 0 },
    ...entriesByHeading(rows).map((entries) => ({ entries, cost: 1 })),
    ...entriesByGrid(lines, dropBetween),
  ];
  const ordered = named.flatMap(({ entries, cost }) =>
    entriesByOrder(entries).map((inferred) => ({ entries: inferred, cost })),
  );
  const tables = [...named, ...ordered]
    .flatMap(({ entries, cost }) =>
      draftsOf(entries, rows.flat()).map((draft) => ({
        ...draft,
        cost: draft.cost + cost,
        layoutCost: draft.cost + cost,
      })),
    )
    .map((draft) => solveDraft(draft, readingsOf))
    .filter((table) => addsUp(table) || !table.rows.some((row) => row.isInferred));
  return cheapest(tables, ({ cost }) => cost);
}

/** Whether a closer look has little to add. A counted serving has no weight to find. */
function isSettled(item, table) {
  const isCounted = table.columns[0].basis.token && item.unit === 'piece';
  return (
    addsUp(table) && table.layoutCost < 2 && item.doubtful.every((field) => field === 'qty' && isCounted)
  );
}

function readPage(lines, allLines) {
  const readingsOf = createWitness(allLines);
  const dropBetween = createDropGauge(lines);
  const rows = textRows(lines, dropBetween);
  const solved = bestTable(lines, rows, dropBetween, readingsOf);
  if (!solved) return [];
  const table = { ...solved, columns: withBases(solved, rows, readingsOf) };
  const item = describeTable(table);
  if (!item) return [];
  const cells = table.columns
    .flatMap((column) => [...Object.values(column.cells), column.basis.token])
    .filter(Boolean);
  const amountCost = item.unit === 'piece' ? 2 : item.doubtful.includes('qty') ? 1 : 0;
  return [
    {
      item,
      cost: table.cost + amountCost,
      addsUp: addsUp(table),
      isSettled: isSettled(item, table),
      sources: [...new Set([...cells, ...table.rows.map(({ name }) => name)].map(({ line }) => line))],
    },
  ];
}

/**
 * Reads a label from `pages`: one or more OCR passes over the same photo, each a list of lines
 * `{box, text, places, certainties}`, with text running along `angle`. Every pass votes on the digits.
 * Returns `{item, addsUp, isSettled, sources}`, where `sources` are the lines that the item came from, or null.
 */
export function readTable(pages, angle = 0) {
  const placed = new Map([...new Set(pages.flat())].map((line) => [line, placeLine(line, angle)]));
  const readings = pages.flatMap((page) =>
    readPage(
      page.map((line) => placed.get(line)),
      [...placed.values()],
    ),
  );
  return cheapest(readings, ({ cost }) => cost) ?? null;
}
