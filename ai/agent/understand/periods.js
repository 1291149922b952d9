import { daysBetween, shiftDay } from '../../../core/days.js';
import { allTime, lastDays, oneDay, weekAround } from '../period.js';
import { MONTH, WORDINGS } from './period-wordings.js';

const WITHOUT_TODAY =
  /(?:, )?\b(?:but )?(?:(?:(?:do )?not|without) (?:count|includ)\w*|exclud\w+|ignor\w+|(?:leav\w+|miss\w+) out|(?:apart|aside) from|other than|except(?: for)?|besides|before|(?:without|minus|(?<=but )not)(?= today(?: ,|$))) today\b(?! (?:breakfast|lunch|dinner|snack))(?: ,)?|\btoday (?:aside|excluded)\b/;

// With these, "between Monday and Friday" names two days and not the days between.
const COMPARING =
  /\b(?:differ\w*|gap|compar\w+|swing|jump|which (?:one |day )?(?:was|had|is|has) (?:the )?(?:more|less|fewer|higher|lower|bigger|better|worse))\b/;

function joinRange(first, last, today) {
  if (first.from <= last.to) return { from: first.from, to: last.to };
  const nextWeek = shiftDay(last.to, 7);
  if (nextWeek === today) return { from: first.from, to: today };
  return daysBetween(last.to, first.from) < 7
    ? { from: shiftDay(first.from, -7), to: last.to }
    : { from: last.from, to: first.to };
}

const placeholderFor = ({ from, to }, today) => {
  if (from > today) return '@future';
  return from === to ? '@day' : '@span';
};

function readNamedPeriods(text, { today, monthFirst, anchor = oneDay(today) }) {
  const found = [];
  const mark = (period) => `@${found.push(period) - 1}`;
  let hasBadDate = false;
  let rest = text
    .replace(
      /\b(?:since|from) the (?:very )?(?:start|beginning) of (?:the|this) (week|month|year)\b/g,
      'this $1',
    )
    .replace(/\btonight\b/g, 'this evening')
    .replace(new RegExp(`\\b(?:the )?first week of (${MONTH})\\b`, 'g'), '1 $1 to 7 $1')
    .replace(
      new RegExp(`\\b(${MONTH}) (\\d{1,2})(?:st|nd|rd|th)?(?:-| to )(\\d{1,2})(?:st|nd|rd|th)?\\b`, 'g'),
      '$2 $1 to $3 $1',
    )
    .replace(
      new RegExp(
        `\\b(\\d{1,2})(?:st|nd|rd|th)?(?:-| to | and )(\\d{1,2})(?:st|nd|rd|th)? (?:of )?(${MONTH})\\b`,
        'g',
      ),
      (whole, first, last, month) =>
        `${first} ${month} ${whole.includes(' and ') ? 'and' : 'to'} ${last} ${month}`,
    );
  // Relative wordings are read last, so that they can lean on a period named earlier in the message.
  const relative = [];
  for (const [pattern, read] of WORDINGS) {
    rest = rest.replace(pattern, (...match) => {
      if (
        /^(?!.*(?:yesterday|last)).*(?:before|after|(?:previous|prior|next|following) day)/.test(match[0])
      ) {
        relative.push([found.length, (base) => read(match, { anchor: base })]);
        return mark(null);
      }
      const period = read(match, { today, monthFirst });
      hasBadDate ||= !period;
      return period ? mark(period) : '@day';
    });
  }
  const base = found.find(Boolean) ?? anchor;
  for (const [index, read] of relative) found[index] = read(base);

  const range = (_, first, last) => mark(joinRange(found[first], found[last], today));
  rest = rest
    .replace(/\bbetween @(\d+) and @(\d+)/g, (...match) =>
      COMPARING.test(text) ? match[0] : range(...match),
    )
    .replace(/(?:\bfrom )?@(\d+) (?:to|through|thru|until|till) @(\d+)/g, (...match) =>
      /compar/.test(text) ? match[0] : range(...match),
    )
    .replace(/\bsince @(\d+)/g, (_, index) => mark({ from: found[index].from, to: today }))
    .replace(/\b(?:the )?week (?:of|starting|beginning|commencing) @(\d+)/g, (_, index) =>
      mark(weekAround(found[index].from)),
    );

  const named = [...rest.matchAll(/@(\d+)/g)].map(([, index]) => found[index]);
  const exact = named.filter(({ isVague }) => !isVague);
  const distinct = new Map(
    (exact.length > 0 ? exact : named).map(({ isVague, ...period }) => [JSON.stringify(period), period]),
  );
  return {
    text: rest.replace(/@(\d+)/g, (_, index) => placeholderFor(found[index], today)),
    periods: [...distinct.values()],
    vaguePeriods: named.filter(({ isVague }) => isVague),
    hasBadDate,
  };
}

/**
 * Replaces each period in the text by @day, @span or @future. `anchor` is the period that the conversation is
 * about, for "the day before". `hasBadDate` is set by a date that does not exist.
 */
export function readPeriods(text, calendar) {
  const rest = text.replace(WITHOUT_TODAY, '').replace(/ +/g, ' ').trim();
  if (!WITHOUT_TODAY.test(text)) return readNamedPeriods(text, calendar);
  const { today } = calendar;
  const yesterday = shiftDay(today, -1);
  const found = readNamedPeriods(rest || 'recently', calendar);
  const usual = /\b(average|doing|going)\b/.test(rest) ? lastDays(7, today) : allTime(today);
  const periods = (found.periods.length > 0 ? found.periods : [usual]).map((period) =>
    period.from < today && period.to >= today ? { ...period, to: yesterday } : period,
  );
  return { ...found, periods };
}
