import { roundMetric } from './food.js';
import { createSheet } from './sheet.js';

const KEYS = ['fat', 'saturates', 'carb', 'sugars', 'fibre', 'protein', 'salt'];

// The title, "per", "portion", energy, and then the rows of KEYS.
const WORDS = {
  en: 'Typical values|per|serving|Energy|Fat|of which saturates|Carbohydrate|of which sugars|Fibre|Protein|Salt',
  fr: 'Valeurs nutritionnelles|pour|portion|Énergie|Matières grasses|dont acides gras saturés|Glucides|dont sucres|Fibres alimentaires|Protéines|Sel',
  de: 'Nährwerte|pro|Portion|Brennwert|Fett|davon gesättigte Fettsäuren|Kohlenhydrate|davon Zucker|Ballaststoffe|Eiweiß|Salz',
  es: 'Información nutricional|por|ración|Valor energético|Grasas|de las cuales saturadas|Hidratos de carbono|de los cuales azúcares|Fibra alimentaria|Proteínas|Sal',
  it: 'Valori nutrizionali|per|porzione|Energia|Grassi|di cui acidi grassi saturi|Carboidrati|di cui zuccheri|Fibre|Proteine|Sale',
  nl: 'Voedingswaarde|per|portie|Energie|Vetten|waarvan verzadigde vetzuren|Koolhydraten|waarvan suikers|Vezels|Eiwitten|Zout',
  pl: 'Wartość odżywcza|w|porcja|Wartość energetyczna|Tłuszcz|w tym kwasy nasycone|Węglowodany|w tym cukry|Błonnik|Białko|Sól',
  sv: 'Näringsvärde|per|portion|Energi|Fett|varav mättat fett|Kolhydrat|varav sockerarter|Fiber|Protein|Salt',
  da: 'Næringsindhold|pr.|portion|Energi|Fedt|heraf mættede fedtsyrer|Kulhydrat|heraf sukkerarter|Kostfibre|Protein|Salt',
  no: 'Næringsinnhold|per|porsjon|Energi|Fett|hvorav mettede fettsyrer|Karbohydrater|hvorav sukkerarter|Kostfiber|Protein|Salt',
  fi: 'Ravintosisältö|per|annos|Energia|Rasva|josta tyydyttynyttä|Hiilihydraatit|josta sokereita|Ravintokuitu|Proteiini|Suola',
};

function wordsOf(language) {
  const [title, per, portion, energy, ...rows] = WORDS[language].split('|');
  return { title, per, portion, energy, ...Object.fromEntries(KEYS.map((key, i) => [key, rows[i]])) };
}

function gramsIn(language, values, key) {
  const text = key === 'salt' ? (values.sodium / 400).toFixed(2) : values[key].toFixed(1);
  return language === 'en' ? text : text.replace('.', ',');
}

const columnsOf = (food, amounts) =>
  amounts.map((qty) => ({ qty, unit: food.unit, ...roundMetric(food.per(qty)) }));

const table =
  (language, ...otherLanguages) =>
  (food, random) => {
    const words = wordsOf(language);
    const columns = columnsOf(food, random.chance(0.65) ? [100, food.serving] : [100]);
    const [space, anchor, hasRules] = [
      random.pick(['', ' ']),
      random.pick(['end', 'middle']),
      random.chance(0.6),
    ];
    const energyStyle = random.pick(['slash', 'twoLines', 'unitsInName']);
    const pitch = energyStyle === 'slash' ? 210 : 150;
    const hasShares = columns.length > 1 && random.chance(0.5);
    const sheet = createSheet(340 + pitch * columns.length + (hasShares ? 70 : 0), random.between(1.15, 1.5));
    const row = (name, cellOf, share = '') =>
      sheet.row([
        [name, 14],
        ...columns.map((column, i) => [
          cellOf(column),
          326 + pitch * (i + (anchor === 'end' ? 1 : 0.55)),
          anchor,
        ]),
        [hasShares && share, sheet.width - 10, 'end'],
      ]);

    row(words.title, ({ qty }) => (qty === 100 ? words.per : `${words.per} ${words.portion}`), '%RI*');
    row('', ({ qty, unit }) => (qty === 100 ? `100${space}${unit}` : `(${qty}${space}${unit})`));
    sheet.rule(2);
    if (energyStyle === 'slash') {
      row(words.energy, ({ kj, kcal }) => `${kj}${space}kJ/${kcal}${space}kcal`);
    } else if (energyStyle === 'twoLines') {
      row(words.energy, ({ kj }) => `${kj}${space}kJ`);
      row('', ({ kcal }) => `${kcal}${space}kcal`, `${Math.round(columns.at(-1).kcal / 20)}%`);
    } else {
      row(`${words.energy} (kJ)`, ({ kj }) => `${kj}`);
      row(`${words.energy} (kcal)`, ({ kcal }) => `${kcal}`);
    }
    for (const key of KEYS) {
      if (hasRules) sheet.rule();
      const names = [language, ...otherLanguages].map((each) => wordsOf(each)[key]);
      const valueLine = random.pick([0, names.length - 1]);
      names.forEach((name, i) => {
        const text =
          name +
          (i < names.length - 1 ? ' /' : '') +
          (energyStyle === 'unitsInName' && i === names.length - 1 ? ' (g)' : '');
        const unit = energyStyle === 'unitsInName' ? '' : `${space}g`;
        if (i === valueLine)
          row(
            text,
            (column) => gramsIn(language, column, key) + unit,
            `${Math.round(random.between(1, 30))}%`,
          );
        else row(text, () => '');
      });
    }
    sheet.line('*Reference intake of an average adult (8400 kJ / 2000 kcal)', { size: 15 });
    return { sheet, columns };
  };

const runningText = (language) => (food, random) => {
  const words = wordsOf(language);
  const [values] = columnsOf(food, [100]);
  const sheet = createSheet(Math.round(random.between(480, 760)), random.between(1.15, 1.35));
  const rows = KEYS.map(
    (key) => `${words[key]}${random.pick([': ', ' '])}${gramsIn(language, values, key)} g`,
  );
  sheet.paragraph(
    `${words.title} ${words.per} 100 ${food.unit}: ${words.energy} ${values.kj} kJ / ${values.kcal} kcal, ${rows.join(', ')}. 250 g e`,
  );
  return { sheet, columns: [values] };
};

export const europeanLayouts = Object.fromEntries([
  ...Object.keys(WORDS).flatMap((language) => [
    [`table-${language}`, table(language)],
    [`text-${language}`, runningText(language)],
  ]),
  ['table-multilingual', table('de', 'fr', 'it')],
]);
