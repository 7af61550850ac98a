import { DEFAULT_PROFILE } from '@/constants/defaults';
import { FEEDBACK_URL } from '@/constants/links';
import type { FeedbackEvent, Profile } from '@/types/model';
import { timestampAt } from '@/utils/calendar';
import type { GoalValues, ProfileValues } from '@/utils/forms';

import { put, remove } from './changes';
import { commit, orToast, type Write } from './commit';
import type { Thunk } from './createStore';
import { toastShown } from './overlaysSlice';
import { selectGoal, selectProfile } from './selectors';

export const finishOnboarding = (values: ProfileValues): Write =>
  commit((_state, now) => [
    put('profile', { ...DEFAULT_PROFILE, ...values, disclaimerAcceptedAt: timestampAt(now) }),
  ]);

export const saveProfile = (values: Partial<Profile>): Write =>
  commit((state) => [put('profile', { ...selectProfile(state), ...values })]);

export const saveGoal = (values: GoalValues): Write =>
  commit((state, now) => {
    const goal = selectGoal(state);
    const isSameMax = values.weeklyMaxStandard === goal.weeklyMaxStandard;
    const weeklyMaxSetAt = isSameMax ? goal.weeklyMaxSetAt : timestampAt(now);
    return [put('goal', { ...goal, ...values, weeklyMaxSetAt })];
  });

export const setMedicineTicked = (medicineId: string, isTicked: boolean): Write =>
  orToast(
    commit((_state, now) => [
      (isTicked ? put : remove)('medicineTicks', { medicineId, tickedAt: timestampAt(now) }),
    ]),
  );

export const dismissCard = (event: FeedbackEvent): Write =>
  orToast(commit(() => [put('feedbackEvents', { ...event, dismissed: true })]));

const openOutside =
  (opening: Promise<unknown>, failure: string): Thunk =>
  (dispatch) => {
    opening.catch(() => dispatch(toastShown({ message: failure, isError: true })));
  };

export const openFeedbackForm =
  (): Thunk =>
  (dispatch, _getState, { links }) =>
    dispatch(openOutside(links.openUrl(FEEDBACK_URL), 'Could not open the browser'));

export const openPhoneSettings =
  (): Thunk =>
  (dispatch, _getState, { links }) =>
    dispatch(openOutside(links.openAppSettings(), 'Could not open the phone’s settings'));
