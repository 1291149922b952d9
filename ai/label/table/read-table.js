import { cheapest } from '../geometry.js';
import { withBases } from './basis.js';
import { createWitness } from './candidates.js';
import { energyGap, proportionOf } from './checks.js';
import { draftsOf } from './drafts.js';
import { entriesByFlow, entriesByHeading } from './flow.js';
import { entriesByGrid } from './grid.js';
import { describeTable } from './item.js';
import { entriesByNeighbour, entriesByOrder } from './row-order.js';
import { solveDraft } from './solve.js';
import { createDropGauge, textRows } from './text-rows.js';
import { placeLine } from './tokens.js';
import { macroRows } from './vocabulary.js';

const addsUp = (table) => table.columns.some(({ values }) => (energyGap(values) ?? Infinity) <= 1);

/** Whether two tables give some macro no amount in common. */
const pairsOtherwise = (a, b) =>
  macroRows.some((key) => {
    const [ours, theirs] = [a, b].map(({ columns }) =>
      columns.flatMap(({ values }) => values[key]?.value ?? []),
    );
    return !ours.some((value) => theirs.includes(value));
  });

/** Tries each way of pairing names with amounts, and keeps the table that agrees with itself best. */
function bestTable(lines, rows, dropBetween, readingsOf) {
  const named = [
    { entries: entriesByFlow(rows), cost: 0 },
    ...entriesByHeading(rows).map((entries) => ({ entries, cost: 1 })),
    ...entriesByGrid(lines, dropBetween),
  ];
  const ordered = named.flatMap(({ entries, cost }) =>
    [...entriesByOrder(entries), ...entriesByNeighbour(entries)].map((inferred) => ({
      entries: inferred,
      cost,
    })),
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
  const best = cheapest(tables, ({ cost }) => cost);
  const isRival = (table) => table.cost < best.cost + 0.5 && pairsOtherwise(table, best);
  return best && { ...best, hasRival: tables.some(isRival) };
}

/** Whether a closer look has little to add. A counted serving has no weight to find. */
function isSettled(item, table) {
  const isCounted = table.columns[0].basis.token && item.unit === 'piece';
  return (
    addsUp(table) && table.layoutCost < 2 && item.doubtful.every((field) => field === 'qty' && isCounted)
  );
}

/** Whether the first two columns give every value, clearly read, in the same proportion. */
function isPrintedTwice({ columns: [first, second] }) {
  if (!second) return false;
  const { agreeing, disagreeing } = proportionOf(first.values, second.values);
  const isClear = (key) => [first, second].every(({ values }) => values[key].agreement > 0.9);
  return disagreeing.length === 0 && agreeing.length >= 4 && agreeing.every(isClear);
}

const linesOf = (tokens) => [...new Set(tokens.map(({ line }) => line))];

/** A column that holds only the unit "g" is often read as nines. */
function withoutUnitColumn(lines) {
  const nines = lines.filter(({ tokens }) => tokens.length === 1 && tokens[0].text === '9');
  const isStacked = (line) =>
    nines.filter((other) => Math.abs(other.x - line.x) < 1.5 * line.height).length >= 3;
  return lines.filter((line) => !(nines.includes(line) && isStacked(line)));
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
      isConfirmed: item.confidence === 'high' && isPrintedTwice(table),
      lacksAmount:
        item.doubtful.includes('qty') ||
        table.columns.some(({ basis }) => basis.kind === 'serving' && basis.unit === 'piece'),
      valueSources: linesOf(cells),
      sources: linesOf([...cells, ...table.rows.map(({ name }) => name)]),
    },
  ];
}

/**
 * Reads a label from `pages`: one or more OCR passes over the same photo, each a list of lines
 * `{box, text, places, certainties}`, with text running along `angle`. Every pass votes on the digits.
 * Returns null, or the `item` with how sound it is and the lines that it came from: `sources`, of which
 * `valueSources` hold its numbers.
 */
export function readTable(pages, angle = 0) {
  const placed = new Map([...new Set(pages.flat())].map((line) => [line, placeLine(line, angle)]));
  const readings = pages.flatMap((page) =>
    readPage(withoutUnitColumn(page.map((line) => placed.get(line))), [...placed.values()]),
  );
  return cheapest(readings, ({ cost }) => cost) ?? null;
}
