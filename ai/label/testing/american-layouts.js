import { roundAmerican } from './food.js';
import { createSheet } from './sheet.js';

const percent = (value, daily) => `${Math.round((100 * value) / daily)}%`;
const metric = (food) => `${food.serving}${food.unit === 'ml' ? 'mL' : 'g'}`;
const household = (random) => random.pick(['2/3 cup', '1 bar', '2 Tbsp', '12 pieces', '1/2 cup']);

/** Each row's name, amount and percentage. Indented names start with a space. */
const rowsOf = (values, [dailyFat, dailyCarb] = [78, 275]) => [
  ['Total Fat', `${values.fat}g`, percent(values.fat, dailyFat)],
  [' Saturated Fat', `${Math.min(values.saturates, values.fat)}g`, percent(values.saturates, 20)],
  [' Trans Fat', '0g', ''],
  ['Cholesterol', '0mg', '0%'],
  ['Sodium', `${values.sodium}mg`, percent(values.sodium, 2300)],
  ['Total Carb.', `${values.carb}g`, percent(values.carb, dailyCarb)],
  [' Dietary Fiber', `${values.fibre}g`, percent(values.fibre, 28)],
  [' Total Sugars', `${values.sugars}g`, ''],
  ['Protein', `${values.protein}g`, ''],
];

const indent = (name) => (name.startsWith(' ') ? 36 : 14);

function addRows(sheet, rows) {
  for (const [name, amount, share] of rows) {
    sheet.rule();
    sheet.row(
      [
        [`${name.trim().replace('Carb.', 'Carbohydrate')} ${amount}`, indent(name)],
        [share, sheet.width - 14, 'end'],
      ],
      { bold: indent(name) === 14 },
    );
  }
  sheet.rule(8);
}

function newHeader(sheet, food, random) {
  sheet.line('Nutrition Facts', { size: 46, bold: true });
  sheet.rule();
  sheet.line('3 servings per container');
  sheet.row(
    [
      ['Serving size', 14],
      [`${household(random)} (${metric(food)})`, sheet.width - 14, 'end'],
    ],
    { bold: true },
  );
  sheet.rule(12);
}

/** Wraps a layout that prints one serving. */
const panel = (width, draw) => (food, random) => {
  const sheet = createSheet(width, random.between(1.2, 1.45));
  const values = roundAmerican(food.per(food.serving));
  draw(sheet, values, food, random);
  return { sheet, columns: [{ qty: food.serving, unit: food.unit, ...values }] };
};

export const americanLayouts = {
  'us-new': panel(420, (sheet, values, food, random) => {
    newHeader(sheet, food, random);
    sheet.line('Amount per serving', { size: 16, bold: true });
    sheet.row(
      [
        ['Calories', 14],
        [`${values.kcal}`, 406, 'end'],
      ],
      { size: 42, bold: true },
    );
    sheet.rule(6);
    sheet.row([['% Daily Value*', 406, 'end']], { size: 16 });
    addRows(sheet, rowsOf(values));
    sheet.paragraph(
      '* The % Daily Value tells you how much a nutrient in a serving of food contributes to a daily diet. 2,000 calories a day is used for general nutrition advice.',
      14,
    );
  }),

  'us-old': panel(440, (sheet, values, food, random) => {
    sheet.line('Nutrition Facts', { size: 46, bold: true });
    sheet.line(`Serving Size ${household(random)} (${metric(food)})`);
    sheet.line('Servings Per Container About 8');
    sheet.rule(12);
    sheet.line('Amount Per Serving', { size: 16, bold: true });
    sheet.row([
      [`Calories ${values.kcal}`, 14],
      [`Calories from Fat ${Math.round(values.fat * 1.8) * 5}`, 426, 'end'],
    ]);
    sheet.rule(6);
    sheet.row([['% Daily Value*', 426, 'end']], { size: 16 });
    addRows(sheet, rowsOf(values, [65, 300]));
    sheet.line('* Percent Daily Values are based on a 2,000 calorie diet.', { size: 14 });
    for (const cells of [
      ['', 'Calories:', '2,000', '2,500'],
      ['Total Fat', 'Less than', '65g', '80g'],
      ['Sat Fat', 'Less than', '20g', '25g'],
      ['Total Carbohydrate', '', '300g', '375g'],
      ['Protein', '', '50g', '65g'],
    ]) {
      sheet.row(
        cells.map((text, i) => [text, [14, 170, 280, 360][i]]),
        { size: 15 },
      );
    }
    sheet.line('Calories per gram: Fat 9 • Carbohydrate 4 • Protein 4', { size: 15 });
  }),

  'us-dual': panel(520, (sheet, values, food, random) => {
    const whole = roundAmerican(food.per(3 * food.serving));
    newHeader(sheet, food, random);
    sheet.row(
      [
        ['Per serving', 340, 'end'],
        ['Per container', 506, 'end'],
      ],
      { size: 16 },
    );
    sheet.row(
      [
        ['Calories', 14],
        [`${values.kcal}`, 340, 'end'],
        [`${whole.kcal}`, 506, 'end'],
      ],
      { size: 40, bold: true },
    );
    rowsOf(values).forEach(([name, amount, share], i) => {
      const [, wholeAmount, wholeShare] = rowsOf(whole)[i];
      sheet.rule();
      sheet.row([
        [name.trim(), indent(name)],
        [amount, 200],
        [share, 340, 'end'],
        [wholeAmount, 364],
        [wholeShare, 506, 'end'],
      ]);
    });
  }),

  'us-tabular': panel(900, (sheet, values, food, random) => {
    const rows = rowsOf(values);
    const side = [
      'Nutrition Facts',
      'Serving size',
      `${household(random)} (${metric(food)})`,
      'Calories',
      `${values.kcal}`,
    ];
    sheet.row(
      [
        ['Amount/serving', 230],
        ['% DV', 540, 'end'],
        ['Amount/serving', 570],
        ['% DV', 886, 'end'],
      ],
      { size: 15 },
    );
    side.forEach((text, i) => {
      const cellsOf = (row, left, right) =>
        row
          ? [
              [`${row[0].trim()} ${row[1]}`, left],
              [row[2], right, 'end'],
            ]
          : [];
      sheet.row([[text, 14], ...cellsOf(rows[i], 230, 540), ...cellsOf(rows[i + 5], 570, 886)]);
    });
  }),

  'us-linear': panel(640, (sheet, values, food, random) => {
    const rows = rowsOf(values).map(
      ([name, amount, share]) => `${name.trim()} ${amount}${share && ` (${share} DV)`}`,
    );
    sheet.paragraph(
      `Nutrition Facts Servings: 12, Serv. size: ${household(random)} (${metric(food)}), Amount per serving: Calories ${values.kcal}, ${rows.join(', ')}, Vit. D (0% DV), Calcium (2% DV).`,
    );
  }),

  canadian: panel(460, (sheet, values, food) => {
    const amount = metric(food).replace(/[a-z]/, ' $&');
    sheet.line('Nutrition Facts', { size: 34, bold: true });
    sheet.line('Valeur nutritive', { size: 34, bold: true });
    sheet.line(`Per 3/4 cup (${amount})`);
    sheet.line(`pour 3/4 tasse (${amount})`);
    sheet.rule(2);
    sheet.row(
      [
        [`Calories ${values.kcal}`, 14],
        ['% Daily Value*', 446, 'end'],
      ],
      { bold: true },
    );
    addRows(sheet, [
      ['Fat / Lipides', `${values.fat} g`, percent(values.fat, 75)],
      [' Saturated / saturés', `${Math.min(values.saturates, values.fat)} g`, percent(values.saturates, 20)],
      [' + Trans / trans', '0 g', ''],
      ['Carb. / Glucides', `${values.carb} g`, ''],
      [' Fibre / Fibres', `${values.fibre} g`, percent(values.fibre, 28)],
      [' Sugars / Sucres', `${values.sugars} g`, percent(values.sugars, 100)],
      ['Protein / Protéines', `${values.protein} g`, ''],
      ['Sodium', `${values.sodium} mg`, percent(values.sodium, 2300)],
    ]);
  }),
};
