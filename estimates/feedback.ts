import type { FeedbackEvent } from '@/types/model';
import { dayOf, shiftWeek, timestampAt } from '@/utils/calendar';

import { RULES, type Situation } from './feedbackRules';

/** What has just happened: time passed, a drink was logged, or something was corrected. */
export type Occasion =
  { kind: 'timePassed' } | { kind: 'logged'; entryId: string } | { kind: 'revised' };

export interface FeedbackUpdate {
  put: FeedbackEvent[];
  remove: FeedbackEvent[];
}

/** The cards to show, most serious first. */
export const openCards = (situation: Situation, events: readonly FeedbackEvent[]) =>
  RULES.flatMap((rule) =>
    events.filter(
      ({ ruleId, dismissed, shownAt }) =>
        ruleId === rule.id && !dismissed && rule.holds(situation, shownAt),
    ),
  );

/** How the recorded events must change for the situation. */
export function reviewFeedback(
  situation: Situation,
  events: readonly FeedbackEvent[],
  occasion: Occasion,
): FeedbackUpdate {
  const open = openCards(situation, events);
  const causeless = events.filter((event) => !event.dismissed && !open.includes(event));
  // A card whose cause was corrected away never should have fired, so its firing is given back.
  const withdrawn = occasion.kind === 'revised' ? causeless : [];
  const lapsed = occasion.kind === 'revised' ? [] : causeless;
  // No rule looks back further than last week.
  const oldestKept = shiftWeek(situation.week, -1);
  const expired = events.filter(({ dismissed, shownAt }) => dismissed && shownAt < oldestKept);

  const shownAt = timestampAt(situation.now);
  const loggedId = occasion.kind === 'logged' ? occasion.entryId : null;
  const due = RULES.filter((rule) => {
    const last = events
      .filter((event) => event.ruleId === rule.id && !withdrawn.includes(event))
      .sort((a, b) => dayOf(a.shownAt).localeCompare(dayOf(b.shownAt)))
      .at(-1);
    const isSpent = last && (open.includes(last) || dayOf(last.shownAt) === situation.today);
    return !isSpent && rule.holds(situation, shownAt) && rule.isDue(situation, last, loggedId);
  });

  return {
    remove: [...withdrawn, ...expired],
    put: [
      ...lapsed.map((event) => ({ ...event, dismissed: true })),
      ...due.map(({ id }) => ({
        id: `${id}-${situation.today}`,
        ruleId: id,
        shownAt,
        dismissed: false,
      })),
    ],
  };
}
