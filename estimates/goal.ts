import type { Day, DisplayUnit, DrinkEntry, Goal, Profile } from '@/types/model';
import { daysFrom, entriesInWeek, groupByDay, weekOf } from '@/utils/calendar';

import { exceeds, reaches, totalGrams } from './amounts';
import { historyStart } from './risk';

const NEAR_SHARE = 0.8;

export type GoalState = 'none' | 'under' | 'near' | 'over';

export function goalState(grams: number, weeklyMax: number | null, unit: DisplayUnit): GoalState {
  if (weeklyMax === null) return 'none';
  if (exceeds(grams, weeklyMax, unit)) return 'over';
  return reaches(grams, weeklyMax * NEAR_SHARE, unit) ? 'near' : 'under';
}

export interface WeekProgress {
  grams: number;
  state: GoalState;
  /** Finished days with no entry. Today is not one yet, nor is a day before history began. */
  freeDays: number;
}

export function weekProgress(
  entries: readonly DrinkEntry[],
  profile: Profile,
  goal: Goal,
  today: Day,
): WeekProgress {
  const week = weekOf(today);
  const thisWeek = entriesInWeek(entries, week);
  const grams = totalGrams(thisWeek);
  const drinkingDays = groupByDay(thisWeek);
  const firstDay = historyStart(entries, profile);
  const isFree = (day: Day) => day >= firstDay && day < today && !drinkingDays.has(day);
  return {
    grams,
    state: goalState(grams, goal.weeklyMaxStandard, profile.displayUnit),
    freeDays: daysFrom(week, 7).filter(isFree).length,
  };
}
