import { nutrientKeys } from '../../../core/nutrients.js';
import { matcherFor, withoutAmount } from '../foods/matching.js';
import { allergiesIn, nameFood } from '../guards/allergens.js';
import { canBeLogged, resize } from '../ideas/candidate.js';
import { loadIdeas } from '../ideas/library.js';
import { ownCandidates } from '../ideas/own.js';
import { handOn, titleOf } from '../ideas/listing.js';
import { amountsOf } from '../nutrient-wording.js';
import { bold, bullets, escapeText, quantityOf } from '../wording.js';
import { suggest } from './suggest.js';

/** The idea of the last list that a request points to: by number, by a food in it, or else the first. */
export function chosenIdea({ choice, foods }, view, state) {
  if (!state?.shown.length) return undefined;
  const pool = [...loadIdeas(), ...ownCandidates(view)];
  const shown = state.shown.map(({ id, scale, type }, index) => {
    const candidate = pool.find((each) => each.id === id);
    const idea = candidate && { ...resize(candidate, scale), mealType: type, choice: index + 1 };
    return idea && canBeLogged(idea) ? idea : undefined;
  });
  if (choice || foods.length === 0) return shown[(choice ?? state.request.choice ?? 1) - 1];
  const matches = matcherFor(foods[0]);
  return shown.find((idea) => idea && matches(idea.title));
}

const tellRecipe = (idea, view) => ({
  blocks: [
    `${bold(titleOf(idea, view))} comes to ${amountsOf(idea.totals, nutrientKeys)}.`,
    idea.items.length > 1 &&
      bullets(idea.items.map((item) => `${nameFood(item, view.allergies)}, ${quantityOf(item, view.units)}`)),
    idea.method ?? "It's one of your own, so make it the way you usually do.",
    idea.method && !idea.tags.includes('no-cook') && 'Weights are after cooking, except for dry ingredients.',
  ],
  followUps: ['Something else', 'What do I have left today?'],
  offers: handOn([idea]).offers,
});

function tellIfHeld({ items, origin }, food) {
  const matches = matcherFor(food);
  if (items.some((item) => matches(item.name) || allergiesIn(item, [food]).some(({ certain }) => certain))) {
    return `Yes, it has ${escapeText(food)} in it.`;
  }
  return origin === 'idea'
    ? `There's no ${escapeText(food)} in it as written.`
    : 'I only know its name, so check the label or your recipe.';
}

export function recipe(request, view, state) {
  const chosen = chosenIdea(request, view, state);
  if (chosen) {
    const { blocks, ...rest } = tellRecipe(chosen, view);
    const answer =
      request.choice &&
      request.aspects.includes('contains') &&
      request.foods.length > 0 &&
      tellIfHeld(chosen, withoutAmount(request.foods[0]));
    return {
      ...rest,
      blocks: [answer, ...blocks],
      request: { ...request, foods: [], choice: chosen.choice },
    };
  }
  if (request.foods.length === 0)
    return {
      blocks: ['Which dish do you mean? Name it, or ask me for ideas first.'],
      followUps: ['What should I eat next?'],
      keepsState: true,
    };
  const isSafe = request.foods.every((name) => allergiesIn({ name }, view.allergies).length === 0);
  const found = suggest(
    { ...request, wishes: { ...request.wishes, count: isSafe ? 1 : undefined } },
    view,
    null,
  );
  const idea = isSafe && chosenIdea({ foods: request.foods }, view, { shown: found.shown ?? [], request });
  const ideasRequest = { ...request, operation: 'suggest' };
  return { ...(idea ? { ...tellRecipe(idea, view), shown: found.shown } : found), ideasRequest };
}
