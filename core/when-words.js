import { casual } from 'chrono-node/en';
import { dateAt, dayOf, shiftDay, timeOf } from './days.js';
import { mealTypeAt, usualTimeOf } from './schedule.js';

// chrono finds dates in "1/2 avocado" and "sun dried", so only these shapes are handed to it.
const MEAL = '(breakfast|brekkie|brekky|bfast|brunch|lunch|dinner|supper|snacks?)';
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const COUNT = '(?:\\d{1,2}|an?|one|two|three|four|five|six|half an?)';
const DAY_OF_MONTH = '\\d{1,2}(?:st|nd|rd|th)?';
const DATE = `(?:${DAY_OF_MONTH}(?: of)? ${MONTH}|${MONTH} ${DAY_OF_MONTH})`;
const NEAR_DAY = `(?:(?:the )?day before yesterday|yesterday|yday|today|last night|tonight|this (?:morning|afternoon|evening)|last ${WEEKDAY}|${COUNT} days? ago)`;
const PART_OF_DAY = '(?: (?:morning|afternoon|evening|night))?';
const OWNED = "(?:'?s)?";
// "Leftovers from yesterday" says where the food came from, not when it was eaten.
const NOT_ORIGIN = '(?<!\\b(?:from|of|leftovers?|since|than) )';

const pattern = (source) => new RegExp(source, 'i');
const SAME_AS = pattern(
  `\\b(?:the )?same (?:${MEAL} )?as (?:(?:on )?(${NEAR_DAY}|${WEEKDAY})${OWNED}(?: (?:for )?${MEAL})?|${MEAL}(?: (${NEAR_DAY}))?)\\b`,
);
// Only as a whole phrase: "my usual latte" names a food.
const USUAL = pattern(
  `(?<=^\\W*|[:,] ?|\\b(?:had|ate|just) )(?:my |the )?usual(?: (?:for )?${MEAL})?(?= *$| *[,+]| (?:and|plus|with|at|today|yesterday)\\b)`,
);
const DAY_AND_MEAL = pattern(
  `${NOT_ORIGIN}\\b(?:for )?(${NEAR_DAY}|${WEEKDAY})${OWNED} ${MEAL}\\b(?! (?:leftover|burrito|bar|roll))(?: was\\b)?`,
);
const DAY = pattern(
  `${NOT_ORIGIN}\\b(?:(?:${NEAR_DAY}|on ${WEEKDAY})${PART_OF_DAY}|on ${DATE}|^(?:${WEEKDAY}${PART_OF_DAY}|${DATE})(?= *[:,-]| (?:i|for|at) )|(?<=^${MEAL} )${WEEKDAY})(?!['\\w])`,
);
const TIME = pattern(
  `(?:(?:\\b(?:at|around|about) |@ ?)?\\b(?:\\d{1,2}(?:[:.]\\d\\d)? ?[ap]\\.?m\\b\\.?|${COUNT} (?:hours?|hrs?|min(?:ute)?s?) ago\\b)|(?:\\bat |@ ?|^)(?:\\d{1,2}:\\d\\d|noon|midday|midnight)\\b)`,
);
const MEAL_WORD = pattern(
  `\\b(?:for|at|as) (?:my |an? |the )?(?:\\w+ing |late |early |afternoon )?${MEAL}\\b|^\\W*${MEAL}(?: (?:was|is)\\b|(?= *[:,=–-]| +(?:\\d|an? |two |three )| *$))`,
);

const TYPE_OF_WORD = {
  brekkie: 'breakfast',
  brekky: 'breakfast',
  bfast: 'breakfast',
  brunch: 'lunch',
  supper: 'dinner',
  snacks: 'snack',
};
const typeOfWord = (word) => word && (TYPE_OF_WORD[word.toLowerCase()] ?? word.toLowerCase());
const typeOfDayWords = (words = '') =>
  /morning/i.test(words) ? 'breakfast' : /night|evening/i.test(words) ? 'dinner' : undefined;

function readDay(words, today) {
  const plain = words
    .replace(/yday/i, 'yesterday')
    .replace(/last night/i, 'yesterday')
    .replace(/(the )?day before yesterday/i, '2 days ago');
  const found = casual.parseDate(plain, dateAt(today));
  if (!found) return undefined;
  const day = dayOf(found);
  if (day <= today) return day;
  // What was eaten lies in the past: the weekday a week earlier, the date a year earlier.
  return pattern(WEEKDAY).test(plain) ? shiftDay(day, -7) : `${Number(day.slice(0, 4)) - 1}${day.slice(4)}`;
}

/** Takes the day, time and meal out of a text, leaving `rest`. `sameAs` is the `{date, type}` to copy from;
 * `isUsual` asks for the user's usual meal. */
export function readWhenWords(text, now) {
  const today = dayOf(now);
  let rest = text
    .replace(/’/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  const take = (shape, accept = (match) => match) => {
    const match = shape.exec(rest);
    const taken = match && accept(match);
    if (taken)
      rest =
        `${rest.slice(0, match.index).trimEnd()} ${rest.slice(match.index + match[0].length).trimStart()}`.trim();
    return taken ?? undefined;
  };

  const sameAs = take(SAME_AS, ([, before, day, after, alone, dayAfter]) => ({
    date: readDay(day ?? dayAfter ?? 'today', today),
    type: typeOfWord(before ?? after ?? alone) ?? typeOfDayWords(day),
    isNamedFirst: Boolean(before || day),
  }));
  const usual = take(USUAL, ([, meal]) => ({ type: typeOfWord(meal) }));
  const named = take(DAY_AND_MEAL, ([, day, meal]) => ({
    date: readDay(day, today),
    type: typeOfWord(meal),
  }));
  const dated =
    named ??
    take(
      DAY,
      ([words]) => readDay(words, today) && { date: readDay(words, today), hinted: typeOfDayWords(words) },
    );
  const moment = take(TIME, ([words]) => casual.parseDate(words.replace('@', 'at '), now));
  const type = named?.type ?? take(MEAL_WORD, ([, inside, first]) => typeOfWord(inside ?? first));

  // "At 11pm", typed in the small hours, was last night.
  const isLastNight = moment && now.getHours() < 5 && moment - now > 12 * 3600_000;
  const momentDay = moment && (isLastNight ? shiftDay(today, -1) : dayOf(moment));
  return {
    rest: rest.replace(
      /^(?:[\s:,;=+–-]|\.(?!\d)|(?:and|plus|with|(?:i )?(?:just )?(?:had|ate)(?=\W*$))\b)+|[\s:,;–-]+$/gi,
      '',
    ),
    date: dated?.date ?? (momentDay < today ? momentDay : undefined),
    time: moment ? timeOf(moment) : undefined,
    type: type ?? usual?.type ?? dated?.hinted ?? (sameAs?.isNamedFirst ? sameAs.type : undefined),
    isUsual: usual && true,
    sameAs: sameAs && { date: sameAs.date, type: sameAs.type },
  };
}

/** A meal's date, time and type: what was `said` first, then the clock and the schedule. */
export function placeMeal(said, now, schedule) {
  const date = said.date ?? dayOf(now);
  const type = said.type ?? mealTypeAt(said.time ?? timeOf(now), schedule);
  const usual = usualTimeOf(type, schedule);
  const isNow =
    date === dayOf(now) &&
    (type === 'snack' || type === mealTypeAt(timeOf(now), schedule) || usual > timeOf(now));
  return { date, type, time: said.time ?? (isNow ? timeOf(now) : usual) };
}
