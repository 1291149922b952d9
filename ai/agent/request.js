import * as z from 'zod';
import { fields, mealTypes } from '../../core/fields.js';
import { limits } from '../../core/limits.js';
import { nutrientKeys } from '../../core/nutrients.js';

export const operations = {
  recall: 'list what was eaten',
  totals: 'sum a day, meal or period',
  remaining: 'what is left of the targets',
  average: 'daily average, day by day, or trend',
  compare: 'two or more periods or meals',
  extreme: 'highest or lowest day or meal',
  sources: 'foods that gave most of a nutrient',
  history: 'when and how often a food was eaten',
  favourites: 'most often eaten foods',
  progress: 'standing against the goal',
  suggest: 'meal or snack ideas',
  plan: 'plan a day or the rest of it',
  recipe: 'ingredients and method of an idea',
  fit: 'what eating something would do to today',
  without: 'a total with a logged food taken out',
  facts: 'nutrition of foods, or a comparison',
  profile: 'targets, allergies, tastes, schedule',
  why: 'how the targets were worked out',
  explain: 'a general nutrition or app question',
  log: 'offer Meal review for something eaten',
  edit: 'say where to change or delete something',
  chat: 'greeting, thanks or help',
  medical: 'a question for a doctor',
  offtopic: 'not about food',
};

const aspects =
  `daily trend meals share whole sum mean single first count over under hit logged habit streak weight
  advice stalled worried portion swap same hearty fresh whether checking past contains
  targets allergies tastes schedule body catalog thanks help`.split(/\s+/);

export const partsOfDay = ['morning', 'afternoon', 'evening'];
export const ideaTags = 'no-cook quick portable cheap sweet savoury warm cold spicy order drink'.split(' ');
export const cuisines =
  'thai indian chinese japanese korean vietnamese asian mexican italian mediterranean'.split(' ');

export const MOST_LISTED = 24;
const listOf = (schema) => z.array(schema).max(MOST_LISTED).default([]);
const phrase = fields.text(limits.mealText).min(1);
const figure = z.number().min(0).max(100_000);
const figures = z.partialRecord(z.enum(nutrientKeys), figure).default({});

const periodSchema = z.object({
  from: fields.day,
  to: fields.day,
  weekdays: z.array(z.int().min(1).max(7)).max(7).optional().describe('Only these; Monday is 1'),
});

const wishesSchema = z.object({
  atMost: figures,
  atLeast: figures,
  more: listOf(z.enum(nutrientKeys)).describe('High in these'),
  less: listOf(z.enum(nutrientKeys)).describe('Low in these'),
  diet: z.enum(['vegan', 'vegetarian', 'pescatarian']).optional(),
  tags: listOf(z.enum([...ideaTags, ...cuisines])),
  avoid: listOf(phrase).describe('Foods to leave out'),
  allergies: listOf(phrase).describe('Allergies told in the chat, beyond the profile'),
  ownOnly: z.boolean().optional().describe("Only the user's saved foods and dishes"),
  familiar: z.boolean().optional().describe('Only what the user has saved or eaten before'),
  count: z.int().min(1).max(10).optional().describe('How many ideas, rows or meals'),
});

export const requestSchema = z.object({
  operation: z.enum(Object.keys(operations)).describe(
    Object.entries(operations)
      .map(([name, meaning]) => `${name}: ${meaning}`)
      .join('; '),
  ),
  nutrients: listOf(z.enum(nutrientKeys)),
  periods: listOf(periodSchema).describe('Local days, both ends included; empty for the usual default'),
  meals: listOf(z.enum([...mealTypes, ...partsOfDay, ...partsOfDay.map((part) => `${part} snack`)])),
  foods: listOf(phrase).describe('One food each, with its amount if given: "200 g rice"'),
  stated: figures.describe('Figures that the user gave: a 600 kcal meal, days over 2000 kcal'),
  wishes: wishesSchema.prefault({}).describe('Constraints on ideas'),
  aspects: listOf(z.enum(aspects)).describe('What the answer should lead with'),
  direction: z.enum(['high', 'low', 'best', 'worst']).optional(),
  versus: z.boolean().optional().describe('Compare the foods instead of adding them'),
  reserveKcal: figure.optional().describe('Kept back from what is left'),
  choice: z.int().min(1).max(10).optional().describe('Which of the last ideas, from 1'),
  untracked: fields.text(40).optional().describe('A nutrient that the diary lacks, such as sugar'),
  question: fields.text(limits.chatMessage).optional().describe('The question, for explain'),
  table: z.boolean().optional(),
});

/** What a reply hands to the next turn. `focus` is what "that" then means. */
const stateSchema = z.object({
  request: requestSchema,
  focus: z.object({ periods: listOf(periodSchema), meals: requestSchema.shape.meals }).prefault({}),
  earlier: listOf(periodSchema),
  // The last list of ideas, and the request behind it, outlast the turns in between.
  ideasRequest: requestSchema.optional(),
  shown: listOf(
    z.object({
      id: fields.text(200),
      scale: z.number().min(0.1).max(10),
      kcal: figure,
      type: fields.mealType,
    }),
  ),
  seen: z.array(fields.text(200)).max(60).default([]),
});

/** The state of the latest reply, or null. It comes back from the client, so it is checked. */
export function lastState(history) {
  const reply = history.findLast(({ role }) => role === 'agent');
  return stateSchema.safeParse(reply?.state).data ?? null;
}
