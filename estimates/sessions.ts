import type { Body, DrinkEntry } from '@/types/model';
import { HOUR_MS } from '@/utils/calendar';

import { gramsOf } from './amounts';
import { risePerGram, upperRisePerGram } from './body';

/** ‰ an hour. */
export const FALL_RATE = 0.15;
export const SLOW_FALL_RATE = 0.1;

/**
 * A session just after one of its drinks. Both levels fall in straight lines, so the times at which
 * they would reach zero fix them until the next drink.
 */
export interface Step {
  entry: DrinkEntry;
  at: number;
  gramsSoFar: number;
  zeroAt: number;
  upperZeroAt: number;
}

export interface Session {
  startAt: number;
  steps: Step[];
  last: Step;
}

/** Splits entries, in any order, into sessions: a session ends where the estimate reaches 0. */
export function sessionsOf(entries: readonly DrinkEntry[], body: Body, now: number): Session[] {
  const msPerGram = (risePerGram(body) / FALL_RATE) * HOUR_MS;
  const upperMsPerGram = (upperRisePerGram(body) / SLOW_FALL_RATE) * HOUR_MS;
  const drinks = entries
    .map((entry) => ({
      entry,
      at: Math.min(Date.parse(entry.consumedAt), now),
      grams: gramsOf(entry),
    }))
    .sort((a, b) => a.at - b.at || a.grams - b.grams);

  const sessions: Session[] = [];
  for (const { entry, at, grams } of drinks) {
    const latest = sessions.at(-1);
    const running = latest && at < latest.last.zeroAt ? latest : undefined;
    const startAt = running?.startAt ?? at;
    const gramsSoFar = (running?.last.gramsSoFar ?? 0) + grams;
    const step: Step = {
      entry,
      at,
      gramsSoFar,
      zeroAt: startAt + gramsSoFar * msPerGram,
      upperZeroAt: startAt + gramsSoFar * upperMsPerGram,
    };
    if (running) {
      running.steps.push(step);
      running.last = step;
    } else {
      sessions.push({ startAt, steps: [step], last: step });
    }
  }
  return sessions;
}

export const runningSession = (sessions: readonly Session[], now: number): Session | undefined =>
  sessions.find(({ last }) => last.zeroAt > now);

export const entriesOf = (session: Session | undefined): DrinkEntry[] =>
  session?.steps.map(({ entry }) => entry) ?? [];
