import { formatNumber } from '../../../core/numbers.js';
import { allergiesIn } from '../guards/allergens.js';
import { escapeText } from '../wording.js';
import { energyShare } from './choose.js';

const LIGHT_KCAL_PER_GRAM = 1.15;
const DENSE_KCAL_PER_GRAM = 1.6;
const HIGH_PROTEIN_SHARE = 0.27;
const HIGH_PROTEIN_G = 10;
const PLENTY_KCAL = 350;
const SOUNDS_MILKY = /milk|yogurt|butter|cream|pudding|whip/i;

function reasonsFor(idea, { goal, left }, view) {
  const { origin, liked, tags, totals, kcalPerGram } = idea;
  const covered = left?.proteinG > 0 && totals.proteinG / left.proteinG;
  return [
    origin === 'meal' && `You had this ${view.onDay(idea.date)}.`,
    origin === 'dish' && 'One of your own dishes.',
    origin === 'food' && 'From your saved foods.',
    liked && allergiesIn({ name: liked }, view.allergies).length === 0 && `You like ${escapeText(liked)}.`,
    goal === 'cut' && kcalPerGram < LIGHT_KCAL_PER_GRAM && 'Filling for its calories.',
    goal === 'bulk' &&
      kcalPerGram > DENSE_KCAL_PER_GRAM &&
      totals.kcal >= PLENTY_KCAL &&
      'Plenty of energy without a huge plate.',
    covered >= 0.95 && 'Finishes your protein for the day.',
    covered >= 0.3 &&
      covered < 0.95 &&
      `Covers ${formatNumber(100 * covered)}% of the protein you still need.`,
    energyShare(idea, 'proteinG') >= HIGH_PROTEIN_SHARE &&
      totals.proteinG >= HIGH_PROTEIN_G &&
      'High in protein.',
    tags.includes('no-cook') && 'Needs no cooking.',
    tags.includes('quick') && 'Quick to make.',
    tags.includes('portable') && 'Travels well.',
    tags.includes('cheap') && 'Easy on the wallet.',
    totals.kcal < 150 && 'Small enough to slot in.',
    'Sized for this meal.',
  ].filter(Boolean);
}

/** One reason for each idea, and a different one for each where there is a choice. */
export function giveReasons(ideas, situation, view) {
  const used = new Set();
  const avoidsMilk = allergiesIn({ name: 'milk' }, view.allergies).length > 0;
  return ideas.map((idea) => {
    const reasons = reasonsFor(idea, situation, view);
    const reason = reasons.slice(0, -1).find((each) => !used.has(each.slice(0, 12))) ?? reasons[0];
    used.add(reason.slice(0, 12));
    return avoidsMilk && SOUNDS_MILKY.test(idea.title) && idea.origin === 'idea'
      ? `${reason} Dairy-free.`
      : reason;
  });
}
