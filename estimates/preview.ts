import type { Body, DrinkEntry } from '@/types/model';

import { bacAt, levelAfter } from './bac';
import { entriesOf, sessionsOf } from './sessions';

export interface Outcome {
  isRunning: boolean;
  /** The estimate now, or its peak if the entry's session is over. */
  perMille: number;
  zeroAt: number;
}

/** Where an entry would lead. It replaces the stored entry with its id, if there is one. */
export function outcomeOf(
  entry: DrinkEntry,
  stored: readonly DrinkEntry[],
  body: Body,
  now: number,
): Outcome | undefined {
  const sessions = sessionsOf([...stored.filter(({ id }) => id !== entry.id), entry], body, now);
  const session = sessions.find((each) => entriesOf(each).includes(entry));
  if (!session) return undefined;
  const { zeroAt } = session.last;
  const isRunning = zeroAt > now;
  const perMille = isRunning
    ? bacAt(sessions, now).perMille
    : Math.max(...session.steps.map(levelAfter));
  return { isRunning, perMille, zeroAt };
}
