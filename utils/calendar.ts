// Every day, week and clock time comes from here, and from `Date` alone: after a change of time
// zone, Hermes's `toLocale*` methods disagree with `Date` until the app restarts.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Day, DrinkEntry, Timestamp } from '@/types/model';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Ends the date and clock time in a timestamp, and starts its offset. */
const CLOCK_END = 'YYYY-MM-DDTHH:mm:ss'.length;

export const timestampAt = (instant: number): Timestamp => formatISO(instant);

export const dayAt = (instant: number | Date): Day =>
  formatISO(instant, { representation: 'date' });

/** The date that was on the calendar where it was recorded, whatever the time zone is now. */
export const dayOf = (timestamp: Timestamp): Day => timestamp.slice(0, 10);

export const dateOf = (day: Day): Date => parseISO(day);

/** `time` is `HH:mm`. */
export const clockOn = (day: Day, time: string): Date => parseISO(`${day}T${time}`);

export const eveningOf = (day: Day): Timestamp => timestampAt(+clockOn(day, '20:00'));

export const isDay = (text: unknown): text is Day =>
  typeof text === 'string' && /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(+dateOf(text));

export const shiftDay = (day: Day, days: number): Day => dayAt(addDays(dateOf(day), days));

export const shiftWeek = (week: Day, weeks: number): Day => shiftDay(week, weeks * 7);

export const weekOf = (day: Day): Day => dayAt(startOfISOWeek(dateOf(day)));

export const daysBetween = (earlier: Day, later: Day): number =>
  differenceInCalendarDays(dateOf(later), dateOf(earlier));

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => shiftDay(first, index));

/** The weeks from `before` weeks before `week` to `after` weeks after it. */
export const weeksAround = (week: Day, before: number, after: number): Day[] =>
  Array.from({ length: before + after + 1 }, (_, index) => shiftWeek(week, index - before));

/** The entries dated from `first` to `last`, both included. */
export const entriesOnDays = (entries: readonly DrinkEntry[], first: Day, last: Day = first) =>
  entries.filter(({ consumedAt }) => {
    const day = dayOf(consumedAt);
    return day >= first && day <= last;
  });

export const entriesInWeek = (entries: readonly DrinkEntry[], week: Day) =>
  entriesOnDays(entries, week, shiftDay(week, 6));

export function groupByDay(entries: readonly DrinkEntry[]): Map<Day, DrinkEntry[]> {
  const days = new Map<Day, DrinkEntry[]>();
  for (const entry of entries) {
    const day = dayOf(entry.consumedAt);
    if (!days.get(day)?.push(entry)) days.set(day, [entry]);
  }
  return days;
}

/** A local date that shows what the clock showed where the timestamp was recorded. */
export const wallClockOf = (timestamp: Timestamp): Date => parseISO(timestamp.slice(0, CLOCK_END));

/** How far the clock where it was recorded was ahead of the clock here: 0 unless one travelled. */
export function zoneShiftOf(timestamp: Timestamp): number {
  const here = timestampAt(Date.parse(timestamp));
  return +wallClockOf(timestamp) - +wallClockOf(here);
}

/** A clock time picked for an entry. One that was logged in another time zone stays in that zone. */
export function timestampLike(original: Timestamp, wallClock: Date): Timestamp {
  const local = timestampAt(+wallClock);
  return zoneShiftOf(original) === 0
    ? local
    : local.slice(0, CLOCK_END) + original.slice(CLOCK_END);
}

export const ceilToMinute = (instant: number): number => Math.ceil(instant / MINUTE_MS) * MINUTE_MS;

export const newestFirst = (entries: readonly DrinkEntry[]): DrinkEntry[] =>
  [...entries].reverse().sort((a, b) => Date.parse(b.consumedAt) - Date.parse(a.consumedAt));
