import type { Day, DrinkEntry, FeedbackEvent, Goal, Profile, RuleId } from '@/types/model';
import { dayAt, dayOf, entriesInWeek, entriesOnDays, shiftWeek, weekOf } from '@/utils/calendar';

import { totalGrams } from './amounts';
import { bacAt, bacReaches, HIGH_BAC } from './bac';
import { type GoalState, goalState } from './goal';
import { isBinge } from './risk';
import { entriesOf, runningSession, type Session } from './sessions';

export interface Diary {
  entries: readonly DrinkEntry[];
  sessions: readonly Session[];
  profile: Profile;
  goal: Goal;
  takesMedicine: boolean;
}

/** Everything that the rules look at and their cards quote. */
export interface Situation {
  now: number;
  today: Day;
  week: Day;
  perMille: number;
  takesMedicine: boolean;
  /** Today's drinks and those of the running session. */
  currentDrinks: DrinkEntry[];
  sittingGrams: number;
  isBinge: boolean;
  weekDrinks: DrinkEntry[];
  weekGrams: number;
  goalState: GoalState;
  lastWeekGrams: number;
  keptLastWeek: boolean;
}

export function situationOf(diary: Diary, now: number): Situation {
  const { entries, sessions, profile, goal } = diary;
  const today = dayAt(now);
  const week = weekOf(today);
  const todays = entriesOnDays(entries, today);
  const inSession = entriesOf(runningSession(sessions, now));
  const sittingGrams = Math.max(totalGrams(todays), totalGrams(inSession));
  const weekDrinks = entriesInWeek(entries, week);
  const weekGrams = totalGrams(weekDrinks);
  const lastWeekGrams = totalGrams(entriesInWeek(entries, shiftWeek(week, -1)));
  const stateAt = (grams: number) => goalState(grams, goal.weeklyMaxStandard, profile.displayUnit);
  const hadGoalLastWeek = goal.weeklyMaxSetAt !== null && dayOf(goal.weeklyMaxSetAt) < week;
  return {
    now,
    today,
    week,
    perMille: bacAt(sessions, now).perMille,
    takesMedicine: diary.takesMedicine,
    currentDrinks: [...new Set([...todays, ...inSession])],
    sittingGrams,
    isBinge: isBinge(sittingGrams, profile),
    weekDrinks,
    weekGrams,
    goalState: stateAt(weekGrams),
    lastWeekGrams,
    keptLastWeek: hadGoalLastWeek && stateAt(lastWeekGrams) !== 'over',
  };
}

interface Rule {
  id: RuleId;
  /** Whether there is still cause for a card that was first shown at `shownAt`. */
  holds(situation: Situation, shownAt: FeedbackEvent['shownAt']): boolean;
  /** Whether a card is due, given the rule's last firing and the id of a drink just logged. */
  isDue(situation: Situation, last: FeedbackEvent | undefined, loggedId: string | null): boolean;
}

const isThisWeek = ({ week }: Situation, shownAt: string) => weekOf(dayOf(shownAt)) === week;

const isFirstThisWeek = (situation: Situation, last: FeedbackEvent | undefined) =>
  !last || !isThisWeek(situation, last.shownAt);

/** Midnight alone never brings a card back: that takes another drink on a later day. */
const drankOnLaterDay = (drinks: DrinkEntry[], last: FeedbackEvent | undefined) =>
  !last || drinks.some(({ createdAt }) => dayOf(createdAt) > dayOf(last.shownAt));

/** Most serious first. */
export const RULES: Rule[] = [
  {
    id: 'medicine',
    holds: ({ takesMedicine, currentDrinks }, shownAt) =>
      takesMedicine &&
      currentDrinks.some(({ createdAt }) => Date.parse(createdAt) >= Date.parse(shownAt)),
    isDue: ({ currentDrinks }, _last, loggedId) => currentDrinks.some(({ id }) => id === loggedId),
  },
  {
    id: 'highBac',
    holds: ({ perMille }) => bacReaches(perMille, HIGH_BAC),
    isDue: ({ currentDrinks }, last) => drankOnLaterDay(currentDrinks, last),
  },
  {
    id: 'binge',
    holds: (situation) => situation.isBinge,
    isDue: ({ currentDrinks }, last) => drankOnLaterDay(currentDrinks, last),
  },
  {
    id: 'goalOver',
    holds: (situation, shownAt) => situation.goalState === 'over' && isThisWeek(situation, shownAt),
    isDue: (situation, last) =>
      isFirstThisWeek(situation, last) || drankOnLaterDay(situation.weekDrinks, last),
  },
  {
    id: 'goalNear',
    holds: (situation, shownAt) => situation.goalState === 'near' && isThisWeek(situation, shownAt),
    isDue: isFirstThisWeek,
  },
  {
    id: 'praise',
    holds: (situation, shownAt) => situation.keptLastWeek && isThisWeek(situation, shownAt),
    isDue: isFirstThisWeek,
  },
];
