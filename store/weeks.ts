import { STATS_WEEKS } from '@/constants/limits';
import type { Repository } from '@/storage/repository';
import type { Day } from '@/types/model';
import { dayOf, daysFrom, shiftWeek } from '@/utils/calendar';

import type { Weeks } from './changes';
import type { Thunk } from './createStore';
import { weeksRead, weeksTrimmed } from './entriesSlice';
import { selectThisWeek, weeksForStats } from './selectors';

/** Reads those of the consecutive weeks that the store lacks, in one query. */
export const readMissingWeeks =
  (repository: Repository, wanted: Day[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const missing = wanted.filter((week) => !getState().entries.weeks[week]);
    const [first, last] = [missing[0], missing.at(-1)];
    if (!first || !last) return;

    const weeks: Weeks = Object.fromEntries(missing.map((week) => [week, []]));
    const listOfDay = new Map(
      missing.flatMap((week) => daysFrom(week, 7).map((day) => [day, weeks[week]] as const)),
    );
    for (const entry of await repository.entriesBetween(first, shiftWeek(last, 1))) {
      listOfDay.get(dayOf(entry.consumedAt))?.push(entry);
    }
    dispatch(weeksRead(weeks));
  };

/** Reads weeks for a screen, and lets go of older ones that no screen shows. */
export const loadWeeks =
  (wanted: Day[]): Thunk<Promise<void>> =>
  (dispatch, getState, { withDatabase }) =>
    withDatabase(async (repository) => {
      await dispatch(readMissingWeeks(repository, wanted));
      dispatch(weeksTrimmed(shiftWeek(selectThisWeek(getState()), -STATS_WEEKS)));
    });

/** Reads ahead for Stats, which reports a failure itself when it is opened. */
export const prefetchStatsWeeks = (): Thunk => (dispatch, getState) => {
  dispatch(loadWeeks(weeksForStats(selectThisWeek(getState())))).catch(() => {});
};
