import { standing } from '../../../core/counting.js';
import { totalNutrients } from '../../../core/nutrients.js';
import { foodsIn } from '../foods/lexicon.js';
import { isTreat } from '../ideas/own.js';
import { amountOf, gapOf, measure } from '../nutrient-wording.js';
import { bullets, listed } from '../wording.js';
import { nameItems, summarise } from './shared.js';
import { groupByName } from './sources.js';

const MOST_TIPS = 3;

function treatTip(period, dayCount, view) {
  const treats = groupByName(view.mealsIn(period))
    .filter(([{ name }]) => foodsIn(name).some(isTreat))
    .map((items) => ({ items, kcal: totalNutrients(items).kcal }))
    .sort((a, b) => b.kcal - a.kcal)
    .slice(0, 2);
  const kcal = treats.reduce((sum, each) => sum + each.kcal, 0);
  const names = nameItems(
    treats.map(({ items }) => items[0]),
    view,
  );
  return (
    kcal > 0 &&
    `Trim the extras (${names}): halving them saves about ${measure('kcal', kcal / 2 / dayCount)} a day.`
  );
}

function outlierTip(days, isShort, view) {
  const gap = ({ day, totals }) => (totals.kcal - view.targetOn(day).kcal) * (isShort ? -1 : 1);
  const [{ day, totals }] = days.filter((each) => each.day < view.today).sort((a, b) => gap(b) - gap(a));
  const target = view.targetOn(day).kcal;
  return (
    standing(totals.kcal, target) === (isShort ? 'under' : 'over') &&
    `Plan ahead for days like ${view.nameDay(day)}, which ended ${gapOf('kcal', totals.kcal, target)}.`
  );
}

function proteinTip(period, { mean, target }, view) {
  const [weakest] = ['breakfast', 'lunch', 'dinner']
    .map((type) => ({ type, grams: summarise(period, [type], view).mean?.proteinG }))
    .filter(({ grams }) => grams >= 0)
    .sort((a, b) => a.grams - b.grams);
  return (
    weakest &&
    mean.proteinG !== null &&
    standing(mean.proteinG, target.proteinG) === 'under' &&
    `Find another ${amountOf('proteinG', Math.round(target.proteinG) - Math.round(mean.proteinG))} a day. Start with ${weakest.type}, which averages ${measure('proteinG', weakest.grams)}.`
  );
}

function largestSources(period, dayCount, view) {
  const largest = groupByName(view.mealsIn(period))
    .map((items) => ({ item: items[0], kcal: totalNutrients(items).kcal }))
    .sort((a, b) => b.kcal - a.kcal)
    .slice(0, MOST_TIPS)
    .map(({ item, kcal }) => `${nameItems([item], view)} (${measure('kcal', kcal / dayCount)} a day)`);
  return `The most came from ${listed(largest)}.`;
}

/** Where the calories over target come from. */
export const explainSurplus = (period, { days }, view) => [
  "What's behind it:",
  bullets(
    [
      largestSources(period, days.length, view),
      treatTip(period, days.length, view),
      outlierTip(days, false, view),
    ].filter(Boolean),
  ),
];

/** The few changes that the diary shows would matter most. */
export function advise(period, summary, { goal, key }, view) {
  const { days, mean, target } = summary;
  const isShort = mean.kcal < target.kcal;
  const energyTips = [
    !isShort && goal !== 'bulk' && treatTip(period, days.length, view),
    (isShort ? goal === 'bulk' : goal !== 'bulk') && outlierTip(days, isShort, view),
    standing(mean.kcal, target.kcal) === 'under' &&
      `Eat a little more: a snack of ${measure('kcal', target.kcal - mean.kcal)} would close the gap.`,
  ];
  const tips = [...(key === 'proteinG' ? [] : energyTips), proteinTip(period, summary, view)].filter(Boolean);
  if (tips.length === 0) return ["I wouldn't change much. Keep logging, and keep doing what you're doing."];
  return ['What would help most:', bullets(tips.slice(0, MOST_TIPS))];
}
