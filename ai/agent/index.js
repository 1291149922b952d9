import { warmEstimator } from '../estimator/index.js';
import { viewDiary } from './diary-view.js';
import { guardAllergens } from './guards/allergens.js';
import { careReply } from './guards/care.js';
import { finishReply } from './reply.js';
import { lastState, requestSchema } from './request.js';
import * as tools from './tools/index.js';
import { specialToolFor } from './tools/special-cases.js';
import { clarify, untracked } from './tools/talk.js';
import { ABOUT_THE_DIARY } from './understand/follow-up.js';
import { understand } from './understand/index.js';

export { careReply, guardAllergens, requestSchema };

const MOST_OWN_NAMES = 1500;
const NEEDS_FIGURES = [...ABOUT_THE_DIARY.filter((operation) => operation !== 'recall'), 'facts', 'profile'];

const openTurn = (context, diary) => ({
  context,
  view: viewDiary(diary, context),
  state: lastState(context.history ?? []),
});

function run(request, turn) {
  const lacksFigures =
    request.untracked && request.nutrients.length === 0 && NEEDS_FIGURES.includes(request.operation);
  const tool = lacksFigures
    ? untracked
    : (specialToolFor(request, turn.view, turn.wordings?.[1]) ?? tools[request.operation]);
  return finishReply(tool(request, turn.view, turn.state), { ...turn, request });
}

/** Answers a structured request, as `requestSchema` describes it. */
export const runRequest = (request, { context, diary }) =>
  run(requestSchema.parse(request), openTurn(context, diary));

/** Answers a message as `chatReplySchema` describes it, with `unsure` when it was not understood or is open talk. */
export function answerMessage({ message, context, diary }) {
  const opened = openTurn(context, diary);
  const { view, state } = opened;
  const { today, monthFirst } = view;
  const { request, plain, isSure, runnerUp, hasBadDate } = understand(message, state, {
    today,
    monthFirst,
    ownNames: view.ownNames(MOST_OWN_NAMES),
  });
  const turn = { ...opened, wordings: [message, plain] };
  const care = careReply(message, diary.profile);
  if (care) return finishReply({ blocks: [care], isCare: true }, { ...turn, state: null });
  if (hasBadDate)
    return finishReply({ blocks: ["I can't find that date in the calendar. Which day do you mean?"] }, turn);
  if (isSure || specialToolFor(request, view, plain)) return run(request, turn);
  return finishReply(clarify([request.operation, runnerUp], view), turn);
}

/** Trains the classifier and loads the ideas and passages, so that the first answer is as quick as the rest. */
export function warmAgent() {
  warmEstimator();
  const diary = { profile: null, settings: null, targets: [], foods: [], dishes: [], mealsByDay: new Map() };
  const context = { now: '2026-01-05T12:00', history: [] };
  for (const message of [
    'a quick lunch idea',
    'what is fibre for',
    'protein on 2 January',
    'fat in an egg',
  ]) {
    answerMessage({ message, context, diary });
  }
}
