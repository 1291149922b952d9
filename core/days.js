import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A day is a local "2026-03-10" and a time a local "07:30". Neither ever passes through UTC.

export const dayOf = (date) => format(date, 'yyyy-MM-dd');
export const timeOf = (date) => format(date, 'HH:mm');
export const monthOf = (day) => day.slice(0, 7);
export const dateAt = (day, time = '12:00') => parseISO(`${day}T${time}`);
export const shiftDay = (day, days) => dayOf(addDays(dateAt(day), days));
export const daysBetween = (from, to) => differenceInCalendarDays(dateAt(to), dateAt(from));
export const mondayOf = (day) => dayOf(startOfISOWeek(dateAt(day)));
export const formatDay = (day, pattern = 'EEE d MMM') => format(dateAt(day), pattern);
export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const daysFrom = (first, count) => Array.from({ length: count }, (_, index) => shiftDay(first, index));
export const weekOf = (day) => daysFrom(mondayOf(day), 7);

/** "Today", "Yesterday", "Tue 10 Mar", and with the year once that differs. */
export function nameDay(day, today) {
  const nearby = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[daysBetween(today, day)];
  return nearby ?? formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
