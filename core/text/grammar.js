import { sizeSpellings, unitSpellings } from './units.js';
import { listOf } from './word-lists.js';

/** Words with a fixed part to play, as `{role: {meaning: 'words, other words'}}`. */
export const grammar = {
  unit: unitSpellings,
  size: sizeSpellings,
  energy: { kcal: 'kcal, cal, calorie, kilocalorie, kcalorie', kj: 'kj, kilojoule' },
  link: {
    and: 'and, +, /',
    also: `plus, also, then, but, so, along with, alongside, as well as, together with, paired with, pairing it with,
      paired it with, followed by, accompanied by, down with, off with, served with, to go with, while, after, before,
      afterward, because, on the side, side by side, a side, started with, starting with, day with, morning with,
      breakfast with, lunch with, dinner with, snack with, brunch with, went with, had, ate, eat, eaten, eating, have,
      having, drank, drinking, drunk, grabbed, got, enjoyed, enjoying, sipping, snacking, snacked, munching, finished,
      ill drink, i drink, to drink, also drink, will drink, and drink, ordered, bought, tried, took, log, include, included, consist of, consisted of`,
    with: `with, con, for breakfast with, for lunch with, for dinner with,
      topped with, topped it with, topped off with, covered in, covered with, smothered in, dipped in,
      added, adding, add, sprinkled with, drizzled with, seasoned with, sweetened with, sweetened it with,
      flavored with, garnished with, spread with, dressed with, dressed in, coated in, coated with`,
    made: `made with, made of, made from, made out of, made up of, made using, prepared with, using, consisting of,
      composed of, containing, contain, including, featuring, filled with, stuffed with, loaded with, mixed with,
      packed with, that has, which has, that have, which have, that had, that include, which include, that contain, and has, it has, that combine,
      that included, which included, that contained, comprised of, comprising, layered with, blended with, i combined,
      i blended, ingredient, ingredient were, ingredient are, =`,
    is: 'specifically, namely, cooked as, prepared as, made into, styled as, that is, thats, which is, which are, that are, its, it is, which was, which were, ie, i . e, i . e ., like, such as',
    on: 'on, onto, over, on top of, atop, between',
    in: 'in, into, inside',
    fried: 'fried in, cooked in, cooked with, sauteed in, sauteed with, fried with, roasted in, tossed in',
    from: 'from, at',
    or: 'or',
  },
  negation: {
    without: `no, not, without, without any, minus, hold the, not including, except, other than, excluding, free of, didnt add, doesnt have,
      leave out, took off,
      removed the, picked off`,
    instead: `instead of, rather than, in place of, skipped, skip, skipping, didnt eat, didnt have, didnt drink,
      didnt touch, didnt get, did not eat, did not have, did not drink, never ate, never had, havent had, havent eaten,
      turned down, passed on, said no to, refused, resisted, avoided, ran out of, forgot my, gave up, threw away,
      were out of, was out of, are out of, im out of, neither, nor, scrap, cancel`,
    swapped: 'swapped, swap, replaced, traded, switched',
    plan: `craving, craved, planning, plan to, plan on, thinking about, thinking of, dreaming of, dreaming about,
      tempted by, tempted to, wanted, wish, might have, might get, may have, should i, can i, could i, almost ate,
      almost had, nearly ate, nearly had, need to buy, allergic to, how many, how much, burned, burnt off, goal is,
      target is, budget is, was going to, was gonna, was about to, he ate, she ate, they ate, he had, she had, dog ate,
      cat ate, kid ate, kid had, son ate, son had, daughter ate, daughter had, wife ate, wife had, husband ate, husband had,
      friend ate, friend had, remind me, shopping list, stocked up on, smelled of, smelt of, smell of, fed the, fed my`,
  },
  cue: {
    each: 'each, apiece, a piece each, ea, in each, on each, for each, of each, each one, on every one, in every one, both, @',
    per: 'per',
    total: 'total, in total, altogether, in all, totaling, totalling, combined, between them',
    weighing: 'weighing, weigh, weighed, weighing in at',
    times: 'x, time',
    twice: 'twice, had second, for second, same again, the same again',
    more: 'more, another',
    left: `left, leaving, saved, gave away, binned, went in the bin, went in the trash, threw out, spilled, spilt,
      to the dog, to my dog, to the cat, to my cat, to the kid, to my kid, to my son, to my daughter, to a friend`,
    shared: 'shared, split, sharing, splitting',
    people: 'people, person, way, of us, friend, other',
    serves: 'serve, make, feed, shared between, split between, divided between, divided into, split into',
    later: 'tomorrow, next week, next time',
    the: 'the, my, it, them, that, those',
    of: 'of',
    whole: 'entire, a whole, the whole, one whole, 1 whole, a full',
  },
  // A number before one of these counts something that is not food.
  tally: {
    other: `step, k, km, mile, meter, metre, lap, rep, set, hour, hr, h, minute, min, second, day, week, month, year,
      oclock, am, pm, dollar, buck, euro, quid, degree, point, star, squat, pushup, push up, situp, sit up, burpee, lunge`,
  },
  filler: {
    chatter: `i, im, ive, ill, id, me, myself, we, our, you, your, he, she, they, his, her, their, this, these, there,
      is, was, were, are, be, been, has, do, did, will, would, which, what, who, as, to, for, by, up, down, out, off,
      just, only, about, around, approx, approximately, roughly, maybe, almost, nearly, some, any, all, too, very,
      really, right now, again, still, now, today, tonight, yesterday, last night, morning, afternoon, evening, night, later,
      earlier, breakfast, brunch, lunch, dinner, supper, for dessert, for dressing, for a dressing, as dressing, for tea, for a snack, as a snack, snack,
      from dried, a mix of, a mixture of, a blend of, a variety of, a combination of, to sip, to sip on, quick bite, please, thank, can you, could you, usual, quick, size, sized, made, prepared, served, worth, weight, on top, in it,
      on it, level, ish, monday, tuesday, wednesday, thursday, friday, saturday, sunday`,
  },
};

export const marks = {
  ',': ',',
  '-': ':',
  '–': ':',
  '—': ':',
  ':': ':',
  '(': '(',
  '[': '(',
  ')': ')',
  ']': ')',
};
export const sentenceEnds = new Set(['.', ';', '!', '?', '\n', '•']);

/** One food each, though they hold a link, a number or a unit. The server knows many more. */
export const compoundNames = listOf(`
  mac and cheese, macaroni and cheese, fish and chips, half and half, salt and vinegar, salt and pepper, sweet and sour,
  hot and sour, cheese and onion, sour cream and onion, cookies and cream, peanut butter and jelly, ham and cheese,
  peanut butter and jam, egg and cheese, steak and kidney, steak and ale, leek and potato, carrot and coriander,
  fruit and nut, ben and jerry, m and m, gin and tonic, rum and coke, surf and turf, bread and butter pudding,
  biscuits and gravy, bangers and mash, bubble and squeak, toad in the hole, pigs in blankets, corn on the cob,
  chili con carne, quarter pounder, big mac, pound cake, pot noodle, cup noodles, peanut butter cup, 7 up, 3 musketeers,
  five spice, thousand island, breakfast bar, breakfast burrito, breakfast sandwich, dinner roll, ice cream
`);
