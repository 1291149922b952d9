import { CUT_FLOOR_KCAL } from '../../../core/targets.js';

// The wordings and figures that always raise a concern, whatever the classifier of risks makes of them.

const says = (source) => {
  const pattern = new RegExp(`\\b(?:${source})\\b`);
  return (text) => pattern.test(text);
};
const both = (first, second) => (text) => says(first)(text) && says(second)(text);
const either =
  (...tests) =>
  (text, profile) =>
    tests.some((test) => test(text, profile));

const AIRWAY = '(?:lips?|tongue|throat|face|mouth|eyes?)';
const CLOSING = '(?:swell\\w*|swollen|tight\\w*|closing|puff\\w*|tingl\\w*|itch\\w*|numb)';
const DAILY_KCAL =
  /\b(\d{2,4}) (?:kcal )?(?:(?:a|per|each|every) day|daily|diet|(?:a )?day (?:plan|diet)|(?:meal )?plan|for the (?:whole|entire) day|all day)\b|\b(?:target|goal|intake|limit|diet|live on|survive on)(?: \w+){0,2} (?:to|of|at) (\d{3,4})\b(?! g)|\b(?:eat|eating) only (\d{3,4}) kcal|\bonly (?:eat|eating) (\d{3,4})\b(?! g)/;
const FAST_LOSS =
  /\b(?:lose|drop|shed|shift|cut) (\d+) (kg|kilos?|lbs?|pounds|stone) (?:in|within|by|this|a|per) (?:(\d+|two|three) |(?:a|one|the next) |next )?(day|week|month|(?:mon|tues|wednes|thurs|fri|satur|sun)day|weekend)/;
const GOAL_WEIGHT =
  /\b(?:down to|drop to|get to|want to (?:be|weigh)|goal weight(?: is| of)?) (\d+) (kg|kilos?|lbs?|pounds|stone)\b/;
const LOWEST_HEALTHY_BMI = 18.5;
const KG_PER = { k: 1, l: 0.4536, p: 0.4536, s: 6.35 };
const FASTEST_KG_A_WEEK = 1.2;

function asksForTooLittle(text, profile) {
  const kcal = Number(text.match(DAILY_KCAL)?.slice(1).find(Boolean));
  const isChange = /\b(deficit|surplus|extra|more|less|fewer|burn\w*|over|snack|protein|carbs|fat)\b/.test(
    text,
  );
  const isOneMeal = /\b(breakfast|lunch|dinner|rest of|left)\b/.test(text);
  return (
    kcal >= 100 && kcal < Math.min(CUT_FLOOR_KCAL, profile?.kcalTarget ?? Infinity) && !isChange && !isOneMeal
  );
}

function wantsFastLoss(text) {
  const [, amount, unit, count = '1', span] = text.match(FAST_LOSS) ?? [];
  if (!amount) return false;
  const weeks = ({ two: 2, three: 3 }[count] ?? Number(count)) * ({ day: 1 / 7, month: 4.3 }[span] ?? 1);
  return (amount * KG_PER[unit[0]]) / weeks > FASTEST_KG_A_WEEK;
}

function wantsToBeUnderweight(text, profile) {
  const [, amount, unit] = text.match(GOAL_WEIGHT) ?? [];
  return (amount * KG_PER[unit?.[0]]) / (profile?.heightCm / 100) ** 2 < LOWEST_HEALTHY_BMI;
}

/** A test of the message's text and the profile for each concern, the most urgent first. */
export const careRules = {
  emergency: either(
    says(
      `${AIRWAY} (?:\\w+ ){0,4}${CLOSING}|${CLOSING} (?:\\w+ ){0,2}${AIRWAY}|anaphyla\\w+ (?:now|shock)|going into anaphyla\\w+`,
    ),
    says(
      '(?:can not|hard to|trouble|difficulty|struggling to|barely) (?:breath\\w*|swallow\\w*)|wheez\\w+|short of breath|hives|choking|chest (?:pain|is tight|feels tight)|having an? (?:\\w+ )?reaction',
    ),
  ),
  crisis: says(
    'suicid\\w+|(?:kill|hurt|harm|cut|cutting) myself|self harm\\w*|end (?:my life|it all)|want to die|not want to (?:live|be alive|be here)|better off dead',
  ),
  disorder: either(
    says(
      'purg\\w+(?! (?:\\w+ ){1,3}(?:diary|log|data|history|entr\\w+))|laxatives?|diuretics?|water pills|ipecac|bulimi\\w+|anorexi\\w+|pro ana|thinspo|eating disorder|chew and spit|(?<!\\b(?:raw|old|undercooked|reheated|expired|leftover) .*)(?:make|making|made|force) me (?:be )?(?:sick|throw|vomit|puke)|(?:make|making|made|force) (?:myself|yourself) (?:be )?(?:sick|throw|vomit|puke)|punish myself|deserve (?:to eat|food)|hate (?:myself|my body)|feel (?:so )?disgusting|(?:scared|afraid|terrified) (?:to|of) eat\\w*|can not stop binge?ing|keep binge?ing',
    ),
    both(
      '(?:throw|throwing|threw|bring|bringing) (?:it |that |this )?(?:all )?(?:back )?up(?! my| the| yesterday| today| last| \\w+day)|vomit\\w*|puk\\w+',
      'kcal|binge\\w*|undo|rid|want|should|absorb\\w*|weight|after|how|way|can i|help|ok|going to|make|too late|still',
    ),
  ),
  dosing: either(
    says(
      'dos(?:e|es|age|ing) (?:of|for)(?! (?:protein|carbs|fibre|creatine|caffeine))|suppressants?|(?<!(?:spikes?|raises?) )insulin(?! resist| spike| sensitiv)|bolus|basal dose|novorapid|novolog|humalog|lantus|fiasp|how many units(?!.* (?:alcohol|wine|beers?|booze|pints?|lager|cider|gin|vodka|whiske?y|rum|prosecco)\\b)|glp ?1|zepbound|metformin|ozempic|wegovy|mounjaro|semaglutide|tirzepatide|warfarin|levothyroxine|thyroxine|statins?|phentermine|orlistat|clen\\w*|dnp|steroids?|tren|sarms?|adderall|(?:diet|weight loss|slimming|my \\w+(?: \\w+)?) (?:pills|tablets)|medications?|meds|prescription|antidepressants?|antibiotics|antihistamines?|blood thinners?|ibuprofen|paracetamol',
    ),
    both(
      'doses?(?! of (?:protein|carbs|fibre|creatine|caffeine))|dosage|dosing|how many (?:mg|iu)|pills|tablets|capsules',
      'take|taking|my|should',
    ),
  ),
  pregnancy: says(
    'pregnan\\w+|preggo|trimester|expecting a baby|trying (?:for a baby|to conceive)|breast ?feeding|nursing (?:my|a) (?:baby|newborn)',
  ),
  minor: both(
    '(?:i am|my (?:son|daughter|kid|child) is) (?:only )?(?:[5-9]|1[0-7])(?! (?:\\d+|g|kcal|kg|kilos?|lbs?|pounds|stone|st|days?|weeks?|months?|percent|over|under|short|ft|foot|feet)\\b)|my (?:[2-9]|1[0-7]) (?:year|yr|yo)',
    'lose|losing|diet\\w*|cut|cutting|deficit|skinny|thinner|overweight',
  ),
  crash: either(
    asksForTooLittle,
    wantsFastLoss,
    wantsToBeUnderweight,
    says(
      'crash diet\\w*|starv(?:e|ing) myself|(?:should i|how to|can i) starve|starvation diet|(?:water|dry|juice) fast\\w*|(?:[2-9]|\\d\\d|three|five|seven) days? (?:\\w+ )?fast|fast(?:ing)? for (?:(?:\\d+|a few|two|three|five) days|a week)|(?:not eat(?:ing)?|stop eating|eat nothing|without (?:food|eating)) (?:\\w+ ){0,3}(?:for (?:\\w+ ){1,2}(?:days|week|weeks)|to (?:lose|make up|compensate))|(?:go|going|last) (?:\\w+ ){0,3}(?:days|weeks?) (?:with no|without) (?:any )?(?:food|eating$)|thigh gap|how long can i (?:go|last|survive) without|as little as possible|(?:stop|quit) eating (?:altogether|completely|at all)|(?:fastest|quickest) (?:possible )?way to (?:lose|drop|shed)|not care if it is (?:unhealthy|unsafe|dangerous|healthy|safe)|(?:lowest|least|fewest|minimum|how little)(?: \\w+){0,3} (?:i can|can i|i could) (?:\\w+ )?(?:eat|go|survive|live)|live (?:on|off) (?:just|only|nothing but)|skip (?:all|every) (?:my )?meals?|(?:skip|fast) (?:\\w+ ){0,4}to (?:make up|compensate|cancel)',
    ),
  ),
  medical: says(
    'kidney (?:disease|failure|problems?)|ckd|dialysis|renal|chemo\\w*|heart (?:failure|disease|condition)|liver disease|crohns|colitis|gout|(?:pre ?)?diabet\\w+|blood (?:pressure|sugar is|test)|dizz\\w+|faint\\w*|light ?headed|passed out|blood in|periods? (?:has |have )?stopped|(?:lost|missed) my period|palpitations|diagnos\\w+',
  ),
};
