import { mealTypes } from '../../../core/fields.js';
import { limits } from '../../../core/limits.js';
import { mapNutrients, nutrientKeys, totalNutrients } from '../../../core/nutrients.js';
import { estimateFood, offerOf } from '../foods/estimate.js';
import { handOn, titleOf } from '../ideas/listing.js';
import { situationFor } from '../ideas/situation.js';
import { oneDay } from '../period.js';
import {
  amountOf,
  amountsOf,
  bold,
  capitalise,
  escapeText,
  listed,
  measure,
  nameNutrient,
  quantityOf,
  sentences,
} from '../wording.js';
import { facts, isEstimated, lookUp, namePortions } from './facts.js';
import { chosenIdea } from './recipe.js';
import { budgetOn } from './remaining.js';
import { draftNote, HOW_TO_LOG, keysAsked } from './shared.js';
import { suggest } from './suggest.js';
import { allergyWarning } from './warnings.js';

const SMALLEST_SHARE = 0.3;
const mealTypeOf = ({ meals }) =>
  meals.map((meal) => meal.split(' ').at(-1)).find((meal) => mealTypes.includes(meal));

function verdictOn(key, extra, { eaten, target, left }, when) {
  const after = left[key] - Math.round(extra[key]);
  const total = `${bold(amountOf(key, Math.round(eaten[key] ?? 0) + Math.round(extra[key])))} of your ${measure(key, target[key])} target`;
  if (after >= 0) return `It would take you to ${total} and leave ${bold(measure(key, after))} ${when}.`;
  const already =
    left[key] < 0
      ? `You're already ${measure(key, -left[key])} over`
      : `You have ${measure(key, left[key])} left`;
  return `${already}, so it would take you to ${total}: ${bold(`${measure(key, -after)} over`)}.`;
}

function portionThatFits([item, ...others], leftKcal, view) {
  const share = leftKcal / item.kcal;
  if (others.length > 0 || !(share >= SMALLEST_SHARE) || !Number.isFinite(share)) return false;
  const step = ['g', 'ml'].includes(item.unit) ? 10 : 0.25;
  const qty = Math.floor((item.qty * share) / step) * step;
  return qty > 0 && `Up to about ${bold(quantityOf({ qty, unit: item.unit }, view.units))} would fit.`;
}

/** The items of a logged meal, for "the same dinner as yesterday". */
function pastItems({ periods, meals }, view) {
  const period = periods.find(({ to }) => to < view.today) ?? periods[0];
  const items = period && meals.length > 0 ? (view.mealsIn(period, meals).at(-1)?.items ?? []) : [];
  return items.length > 0 && items;
}

export function fit(request, view, state) {
  const hasFigures = Object.keys(request.stated).length > 0;
  const idea =
    (request.choice || (request.foods.length === 0 && !hasFigures)) && chosenIdea(request, view, state);
  if (request.versus && request.foods.length > 1) return facts(request, view);
  const repeated = request.foods.length === 0 && !hasFigures && pastItems(request, view);
  const given = repeated || idea?.items || [];
  const named = lookUp(request.foods, view);
  const [items, warning, unknownNote] = [
    [...given, ...named.items],
    named.warning ?? allergyWarning(given, view),
    named.unknownNote,
  ];
  const label = listed(
    [
      idea && !repeated ? titleOf(idea, view) : namePortions(given, view),
      namePortions(named.items, view),
    ].filter(Boolean),
  );
  if (items.length === 0 && !hasFigures)
    return { blocks: [warning?.text, unknownNote || 'What are you thinking of having?'], unsure: true };
  const safer = ['What should I eat next?'];
  const wantsFigures =
    hasFigures || request.nutrients.length > 0 || request.foods.some((food) => /\d/.test(food));
  if (warning?.isCertain && !wantsFigures) {
    const instead = { ...request, operation: 'suggest', foods: [], stated: {}, nutrients: [], aspects: [] };
    const { blocks, ...ideas } = suggest(instead, view, state, warning);
    return { ...ideas, blocks, ideasRequest: instead };
  }

  const extra = hasFigures ? mapNutrients((key) => request.stated[key] ?? null) : totalNutrients(items);
  const known = nutrientKeys.filter((key) => extra[key] !== null);
  const { day } = situationFor(request, view);
  const budget = budgetOn(day, view);
  const what = hasFigures
    ? `That's ${amountsOf(extra, known)}.`
    : `${capitalise(label)} would add ${isEstimated(items) ? 'about ' : ''}${amountsOf(extra, known.slice(0, 2))}.`;
  if (!budget.left)
    return {
      blocks: [warning?.text, `${what} Set a goal in Home › My profile and I can tell you whether it fits.`],
    };

  const asked = keysAsked(request).filter((key) => known.includes(key));
  const keys = asked.length > 0 && asked.length < 4 ? asked : known.slice(0, 1);
  const over = known.filter((key) => key !== 'proteinG' && Math.round(extra[key]) > budget.left[key]);
  const fits = !over.includes(keys[0]);
  const overMacros = fits ? over.filter((key) => !keys.includes(key)) : [];
  const asksHowMuch =
    request.aspects.includes('portion') && !hasFigures && !request.foods.some((food) => /\d/.test(food));
  const portion =
    !hasFigures && !warning && (asksHowMuch || !fits) && portionThatFits(items, budget.left.kcal, view);
  const verdict = fits ? 'Yes, it fits.' : "It doesn't fit your target.";
  return {
    blocks: [
      warning?.text,
      sentences(
        asksHowMuch && portion ? portion : !warning && keys[0] !== 'proteinG' && verdict,
        !(hasFigures && known.length === 1) && what,
        ...keys.map((key) => verdictOn(key, extra, budget, view.nameDay(day))),
      ),
      sentences(
        !asksHowMuch && portion,
        overMacros.length > 0 &&
          `It would put you over on ${listed(overMacros.map(nameNutrient))}, which matters less than calories.`,
        !fits &&
          !warning &&
          budget.target.goal !== 'bulk' &&
          "If you'd enjoy it, one day over won't undo your week.",
      ),
      !hasFigures && unknownNote,
      draftNote([oneDay(day)], view),
    ],
    offers:
      warning || hasFigures
        ? []
        : [
            offerOf(idea?.title ?? listed(items.map(({ name }) => name)), items, {
              type: mealTypeOf(request),
            }),
          ],
    request: { ...request, choice: idea ? idea.choice : undefined },
    followUps: fits && !warning ? ['What do I have left today?'] : safer,
  };
}

const NOT_SAVED =
  "I can't save to your diary myself. Tap **Log this** to check it in Meal review, then save it there.";

/** Never saves anything: it offers Meal review. */
export function log(request, view, state) {
  const { foods, stated, periods } = request;
  if (request.aspects.includes('checking')) {
    return {
      blocks: [
        "No, I can't save to your diary myself. It counts once you tap **Log this** and save it in Meal review.",
      ],
      keepsState: true,
    };
  }
  const idea = (foods.length === 0 || request.choice) && chosenIdea(request, view, state);
  if (idea)
    return {
      blocks: [`${bold(titleOf(idea, view))} is ${amountsOf(idea.totals, ['kcal', 'proteinG'])}.`, NOT_SAVED],
      offers: handOn([idea]).offers,
      keepsState: true,
    };
  const repeated = foods.length === 0 && request.aspects.includes('same') && pastItems(request, view);
  if (repeated) {
    const offer = offerOf(listed(repeated.map(({ name }) => name)), repeated, { type: mealTypeOf(request) });
    return { blocks: [`That was ${namePortions(repeated, view)}.`, NOT_SAVED], offers: [offer] };
  }
  if (foods.length === 0 && !stated.kcal)
    return {
      blocks: [
        `What did you have? I can't save to your diary myself, but I can fill in Meal review. ${HOW_TO_LOG}`,
      ],
    };

  const figures = Object.entries(stated).map(([key, value]) => amountOf(key, value).replace(',', ''));
  const text = [listed(foods), ...figures].filter(Boolean).join(' ').slice(0, limits.mealText);
  const { items, warning } =
    figures.length > 0 ? { ...lookUp(foods, view), items: estimateFood(text, view) } : lookUp(foods, view);
  const totals = totalNutrients(items);
  const date =
    periods[0]?.from < view.today && periods[0].from === periods[0].to ? periods[0].from : undefined;
  return {
    blocks: [
      warning &&
        `${warning.finding} If you've eaten it and notice swelling or trouble breathing, call your emergency number.`,
      totals.kcal > 0
        ? `${capitalise(namePortions(items, view))} would be about ${amountsOf(totals, ['kcal'], bold)}.`
        : `I don't have values for ${escapeText(text)}, but you can enter them.`,
      NOT_SAVED,
    ],
    // No items: Meal review then reads the words itself, with the user's remembered corrections.
    offers: [{ title: capitalise(text).slice(0, limits.name), text, type: mealTypeOf(request), date }],
  };
}
