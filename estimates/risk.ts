import type { Body, Day, DrinkEntry, Profile } from '@/types/model';
import { dayAt, dayOf, daysBetween, entriesOnDays, groupByDay, shiftDay } from '@/utils/calendar';

import { reaches, STANDARD_DRINK_GRAMS, totalGrams } from './amounts';
import { sessionsOf } from './sessions';

export const RISK_WEEKS = 4;
export const OLDER_FROM_AGE = 65;

export type RiskLevel = 'insufficient' | 'low' | 'elevated' | 'high';

/** The weekly standard drinks at which each level starts. */
export interface RiskBands {
  elevated: number;
  high: number;
  isLoweredByAge: boolean;
}

export interface Risk {
  level: RiskLevel;
  /** Standard drinks. */
  weeklyAverage: number;
  binge: boolean;
  weeksCovered: number;
  daysUntilLevel: number;
  bands: RiskBands;
}

const BANDS = {
  female: { elevated: 7, high: 12, isLoweredByAge: false },
  other: { elevated: 14, high: 24, isLoweredByAge: false },
  older: { elevated: 7, high: 24, isLoweredByAge: true },
};

function bandsFor({ sex, ageYears }: Body): RiskBands {
  if (sex === 'female') return BANDS.female;
  return ageYears !== null && ageYears >= OLDER_FROM_AGE ? BANDS.older : BANDS.other;
}

export const bingeDrinks = ({ sex }: Body): number => (sex === 'female' ? 4 : 5);

export const isBinge = (grams: number, profile: Profile): boolean =>
  reaches(grams, bingeDrinks(profile), profile.displayUnit);

/** The day the disclaimer was accepted, or that of an entry filled in from before it. */
export const historyStart = (entries: readonly DrinkEntry[], profile: Profile): Day =>
  entries.reduce(
    (earliest, { consumedAt }) => (dayOf(consumedAt) < earliest ? dayOf(consumedAt) : earliest),
    dayAt(Date.parse(profile.disclaimerAcceptedAt)),
  );

function levelOf(weeklyGrams: number, bands: RiskBands, { displayUnit }: Profile): RiskLevel {
  if (reaches(weeklyGrams, bands.high, displayUnit)) return 'high';
  return reaches(weeklyGrams, bands.elevated, displayUnit) ? 'elevated' : 'low';
}

export function assessRisk(entries: readonly DrinkEntry[], profile: Profile, now: number): Risk {
  const today = dayAt(now);
  const firstDayOf = (weeks: number) => shiftDay(today, 1 - weeks * 7);
  const firstDay = firstDayOf(RISK_WEEKS);
  const recent = entriesOnDays(entries, firstDay, today);
  const historyDays = Math.max(1, daysBetween(historyStart(recent, profile), today) + 1);
  const weeksCovered = Math.min(RISK_WEEKS, Math.floor(historyDays / 7));

  // Whole weeks only, so that the weekday doesn't sway it; the floor counts the days left over.
  const weeks = Math.max(1, weeksCovered);
  const weeklyGrams = Math.max(
    totalGrams(entriesOnDays(recent, firstDayOf(weeks), today)) / weeks,
    totalGrams(recent) / RISK_WEEKS,
  );

  const sittings = [
    ...[...groupByDay(recent).values()].map(totalGrams),
    ...sessionsOf(entries, profile, now)
      .filter(({ last }) => dayOf(last.entry.consumedAt) >= firstDay)
      .map(({ last }) => last.gramsSoFar),
  ];

  const bands = bandsFor(profile);
  return {
    level: weeksCovered === 0 ? 'insufficient' : levelOf(weeklyGrams, bands, profile),
    weeklyAverage: weeklyGrams / STANDARD_DRINK_GRAMS,
    binge: sittings.some((grams) => isBinge(grams, profile)),
    weeksCovered,
    daysUntilLevel: Math.max(0, 7 - historyDays),
    bands,
  };
}
