import { roundMetric } from './food.js';
import { createSheet } from './sheet.js';

const AUSTRALIAN_NAMES = [
  ['Energy', 'Protein', 'Fat, total', '- saturated', 'Carbohydrate', '- sugars', 'Dietary fibre', 'Sodium'],
  [
    'ENERGY',
    'PROTEIN',
    'FAT - TOTAL',
    '- SATURATED',
    'CARBOHYDRATE, TOTAL',
    '- SUGARS',
    'DIETARY FIBRE',
    'SODIUM',
  ],
  ['Energy', 'Protein', 'Total Fat', 'Saturated Fat', 'Carbohydrates', 'Sugars', 'Fibre', 'Sodium'],
];
const KEYS = ['protein', 'fat', 'saturates', 'carb', 'sugars', 'fibre'];
const DAILY = {
  kj: 8700,
  protein: 50,
  fat: 70,
  saturates: 24,
  carb: 310,
  sugars: 90,
  fibre: 30,
  sodium: 2300,
};

const columnOf = (food, qty) => ({ qty, unit: food.unit, ...roundMetric(food.per(qty)) });

/** Per serving, at times a percentage of daily intake, then per 100 g. `calories` is where they are printed, if at all. */
const australian = (calories) => (food, random) => {
  const names = random.pick(AUSTRALIAN_NAMES);
  const [space, anchor] = [random.pick(['', ' ']), random.pick(['end', 'middle', 'start'])];
  const [hasShares, hasRules, usesLessThan, unitsInNames] = [0.5, 0.5, 0.3, 0.15].map(random.chance);
  const columns = [food.serving, 100].map((qty) => columnOf(food, qty));
  const pitch = calories === 'beside' ? 200 : usesLessThan ? 170 : 135;
  const sheet = createSheet(300 + 2 * pitch + (hasShares ? 100 : 0), random.between(1.1, 1.5));
  const xOf = (left, width) => left + width * { start: 0.08, middle: 0.5, end: 0.92 }[anchor];
  const row = (name, [serving, hundred], share, style) =>
    sheet.row(
      [
        [name, 14],
        [serving, xOf(290, pitch), anchor],
        [hasShares && share, xOf(290 + pitch, 100), anchor],
        [hundred, xOf(sheet.width - 10 - pitch, pitch), anchor],
      ],
      style,
    );
  const valueRow = (name, key, unit, cellOf) =>
    row(
      unitsInNames ? `${name} (${unit})` : name,
      columns.map(cellOf),
      `${Math.round((100 * columns[0][key]) / DAILY[key])}%`,
    );
  const withUnit = (value, unit) => (unitsInNames ? `${value}` : `${value}${space}${unit}`);

  sheet.row([['NUTRITION INFORMATION', sheet.width / 2, 'middle']], { size: 26, bold: true });
  const [count, size] = [
    'Servings per package: 6',
    `Serving size: ${food.serving}${space}${food.unit === 'ml' ? 'mL' : 'g'}${random.pick(['', ' (2 pieces)'])}`,
  ];
  if (random.chance(0.5))
    sheet.row(
      [
        [count, 14],
        [size, sheet.width - 14, 'end'],
      ],
      { size: 18 },
    );
  else [count, size].forEach((text) => sheet.line(text, { size: 18 }));
  sheet.rule(2);
  row('', ['Avg Quantity', 'Avg Quantity'], '% Daily', { size: 17 });
  row('', ['per Serving', `per 100${space}${food.unit === 'ml' ? 'mL' : 'g'}`], 'Intake*', { size: 17 });
  sheet.rule(2);
  valueRow(
    names[0],
    'kj',
    'kJ',
    ({ kj, kcal }) => withUnit(kj, 'kJ') + (calories === 'beside' ? ` (${kcal}${space}Cal)` : ''),
  );
  if (calories === 'below')
    row(
      '',
      columns.map(({ kcal }) => `(${kcal}${space}Cal)`),
    );
  KEYS.forEach((key, i) => {
    if (hasRules) sheet.rule();
    const isBound = (column) => usesLessThan && column[key] < 1;
    const cells = columns.map((column) =>
      isBound(column) ? `LESS THAN ${withUnit(1, 'g')}` : withUnit(column[key].toFixed(1), 'g'),
    );
    valueRow(names[i + 1], key, 'g', (_, index) => cells[index]);
    for (const column of columns.filter(isBound)) column[key] = 1;
  });
  valueRow(names.at(-1), 'sodium', 'mg', ({ sodium }) => withUnit(sodium, 'mg'));
  sheet.rule(2);
  if (hasShares)
    sheet.paragraph('*Percentage Daily Intakes are based on an average adult diet of 8700 kJ.', 15);
  sheet.paragraph('INGREDIENTS: Wheat flour, sugar, milk protein (4%), vegetable fat, salt. Net 300g', 17);
  return { sheet, columns: columns.map((column) => (calories ? column : { ...column, kcal: null })) };
};

/** A table of `[name, key, unit]` rows, with a column for each `[heading, qty]`. */
function plainTable(food, random, { top, headings, rows, unitColumn = false }) {
  const columns = headings.map(([, qty]) => columnOf(food, qty));
  const sheet = createSheet(340 + 170 * columns.length, random.between(1.25, 1.6));
  const row = (name, cells, unit) =>
    sheet.row([[name, 14], [unit, 280], ...cells.map((text, i) => [text, 410 + 170 * i, 'middle'])]);
  top.forEach((text) => sheet.line(text));
  row(
    '',
    headings.map(([text]) => text),
  );
  for (const [name, key, unit] of rows) {
    sheet.rule();
    row(
      name,
      columns.map((column) => (unitColumn ? `${column[key]}` : `${column[key]} ${unit}`)),
      unitColumn && unit,
    );
  }
  const printsKcal = rows.some(([, key]) => key === 'kcal');
  return { sheet, columns: columns.map((column) => (printsKcal ? column : { ...column, kcal: null })) };
}

export const pacificLayouts = {
  'australian-kj': australian(null),
  'australian-cal-beside': australian('beside'),
  'australian-cal-below': australian('below'),

  indian: (food, random) =>
    plainTable(food, random, {
      top: [
        'NUTRITIONAL INFORMATION (Approx.)',
        ...(random.chance(0.5) ? [`Serve size: ${food.serving} ${food.unit}`] : []),
      ],
      headings: [[`Per 100 ${food.unit}`, 100]],
      rows: [
        ['Energy', 'kcal', 'kcal'],
        ['Protein', 'protein', 'g'],
        ['Carbohydrate', 'carb', 'g'],
        ['of which Sugars', 'sugars', 'g'],
        ['Total Fat', 'fat', 'g'],
        ['Saturated Fat', 'saturates', 'g'],
        ['Sodium', 'sodium', 'mg'],
      ],
      unitColumn: random.chance(0.5),
    }),

  malaysian: (food, random) =>
    plainTable(food, random, {
      top: [
        'Nutrition Facts / Maklumat Pemakanan',
        `Serving size / Saiz hidangan: ${food.serving} ${food.unit}`,
      ],
      headings: [
        [`Per 100 ${food.unit}`, 100],
        ['Per serving', food.serving],
      ],
      rows: [
        ['Energy / Tenaga', 'kcal', 'kcal'],
        ['Carbohydrate / Karbohidrat', 'carb', 'g'],
        ['Protein', 'protein', 'g'],
        ['Fat / Lemak', 'fat', 'g'],
      ],
    }),

  chinese: (food, random) =>
    plainTable(food, random, {
      top: ['营养成分表'],
      headings: [[`每100${food.unit === 'ml' ? '毫升' : '克'}`, 100]],
      rows: [
        ['能量', 'kj', '千焦'],
        ['蛋白质', 'protein', '克'],
        ['脂肪', 'fat', '克'],
        ['碳水化合物', 'carb', '克'],
        ['钠', 'sodium', '毫克'],
      ],
    }),
};
