import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import type { Day, DrinkEntry } from '@/types/model';

import type { AppDispatch } from './createStore';
import { weeksHidden, weeksShown } from './entriesSlice';
import type { RootState } from './reducer';
import { loadWeeks } from './weeks';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export interface WeeksOfEntries {
  /** Null until every week has been read. */
  entries: DrinkEntry[] | null;
  hasFailed: boolean;
  retry(): void;
}

/** Reads consecutive weeks and holds them while the component lives. `weeks` must be memoised. */
export function useWeeks(weeks: Day[]): WeeksOfEntries {
  const dispatch = useAppDispatch();
  const [failedWeeks, setFailedWeeks] = useState<Day[] | null>(null);
  const load = useCallback(() => {
    dispatch(loadWeeks(weeks)).catch(() => setFailedWeeks(weeks));
  }, [dispatch, weeks]);

  useEffect(() => {
    dispatch(weeksShown(weeks));
    load();
    return () => void dispatch(weeksHidden(weeks));
  }, [dispatch, load, weeks]);

  const lists = useAppSelector(
    (state) => weeks.map((week) => state.entries.weeks[week]),
    shallowEqual,
  );
  const entries = useMemo(
    () => (lists.every((list) => list !== undefined) ? lists.flat() : null),
    [lists],
  );
  return { entries, hasFailed: entries === null && failedWeeks === weeks, retry: load };
}
