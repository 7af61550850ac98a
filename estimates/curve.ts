import type { Day } from '@/types/model';
import { dayOf, HOUR_MS } from '@/utils/calendar';

import { bacAt, isOffScale, levelAfter, type Levels } from './bac';
import type { Session, Step } from './sessions';

/** How far a curve reaches back and ahead, so that a night's drinks never shrink to a sliver. */
const MAX_REACH_MS = 24 * HOUR_MS;
const MAX_BAND_TAIL_MS = 6 * HOUR_MS;

export interface CurvePoint extends Levels {
  at: number;
}

export interface Curve {
  from: number;
  to: number;
  /** Every corner of the two lines, in time order. They are straight in between. */
  points: CurvePoint[];
  drinks: CurvePoint[];
}

function trace(sessions: readonly Session[], from: number, to: number, now: number): Curve {
  const shown = sessions.filter(({ startAt, last }) => startAt <= to && last.upperZeroAt > from);
  const isShown = (at: number) => at >= from && at <= to;
  const pointAt = (at: number): CurvePoint => ({ ...bacAt(shown, at), at });
  const drinkTimes = [...new Set(shown.flatMap(({ steps }) => steps.map(({ at }) => at)))];
  const shownDrinkTimes = drinkTimes.filter(isShown);
  const ends = shown.flatMap(({ last }) => [last.zeroAt, last.upperZeroAt]);
  // The instant before a drink is the foot of the jump that it makes.
  const jumps = shownDrinkTimes.flatMap((at) => [at - 1, at]);
  const corners = new Set([...jumps, ...[from, to, now, ...ends].filter(isShown)]);
  return {
    from,
    to,
    points: [...corners].sort((a, b) => a - b).map(pointAt),
    drinks: shownDrinkTimes.map(pointAt),
  };
}

/** Where to stop drawing after a session, or after `now` if that is later. */
function curveEnd(sessions: readonly Session[], last: Step, now: number): number {
  const { upperZeroAt } = bacAt(sessions, last.at);
  const end = Math.min(upperZeroAt ?? now, Math.max(last.zeroAt, now) + MAX_BAND_TAIL_MS);
  const isZeroTimeHidden = isOffScale(bacAt(sessions, now).perMille);
  return Math.min(
    end,
    now + (isZeroTimeHidden ? MAX_BAND_TAIL_MS : MAX_REACH_MS + MAX_BAND_TAIL_MS),
  );
}

/** What is still in the blood by either figure, or null when nothing is. */
export function currentCurve(sessions: readonly Session[], now: number): Curve | null {
  const first = sessions.find(({ last }) => last.upperZeroAt > now);
  const latest = sessions.at(-1);
  if (!first || !latest) return null;
  const from = Math.max(first.startAt, now - MAX_REACH_MS);
  return trace(sessions, from, curveEnd(sessions, latest.last, now), now);
}

export interface DayCurve {
  curve: Curve;
  /** The highest point after one of the day's drinks. */
  peak: Step;
  /** A higher one that the same session reached after midnight. */
  laterPeak: Step | null;
  /** The highest that the upper estimate got, after midnight included. */
  upperPeak: number;
}

const highest = (steps: Step[]) => steps.reduce((a, b) => (levelAfter(b) > levelAfter(a) ? b : a));

/** The sessions that have a drink on the day, or null when it has none. */
export function dayCurve(sessions: readonly Session[], day: Day, now: number): DayCurve | null {
  const isOnDay = ({ entry }: Step) => dayOf(entry.consumedAt) === day;
  const touched = sessions.filter(({ steps }) => steps.some(isOnDay));
  const steps = touched.flatMap((session) => session.steps);
  const ofDay = steps.filter(isOnDay);
  const [start, first, last] = [steps[0], ofDay[0], ofDay.at(-1)];
  if (!start || !first || !last) return null;

  const night = steps.filter(({ at }) => at >= first.at && at <= last.at + MAX_REACH_MS / 2);
  const finalStep = night.at(-1) ?? last;
  const from = Math.max(start.at, first.at - MAX_REACH_MS / 2);
  const nextSession = sessions.find(({ startAt }) => startAt > finalStep.at);
  const to = Math.min(
    curveEnd(sessions, finalStep, finalStep.at),
    (nextSession?.startAt ?? Infinity) - 1,
  );
  const [peak, nightPeak] = [highest(ofDay), highest(night)];
  return {
    curve: trace(sessions, from, to, now),
    peak,
    laterPeak: nightPeak === peak ? null : nightPeak,
    upperPeak: Math.max(...night.map(({ at }) => bacAt(sessions, at).upperPerMille)),
  };
}
