import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { defineStoredValue, DEVICE_OWNER_ID } from "@/database/keyValues";

import type { AppThunk } from "./store";

type OnboardingState = { hasSeenWelcome: boolean; introducedLessonIds: string[] };

const initialState: OnboardingState = { hasSeenWelcome: false, introducedLessonIds: [] };

const storedOnboarding = defineStoredValue("onboarding", initialState);

export const onboardingSlice = createSlice({
  name: "onboarding",
  initialState,
  reducers: {
    onboardingChanged(state, action: PayloadAction<Partial<OnboardingState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectHasSeenWelcome: (state) => state.hasSeenWelcome,
    selectHasSeenIntroduction: (state, lessonId: string) =>
      state.introducedLessonIds.includes(lessonId),
  },
});

const { onboardingChanged } = onboardingSlice.actions;

export const { selectHasSeenWelcome, selectHasSeenIntroduction } = onboardingSlice.selectors;

export function loadOnboarding(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const state = await database.runTransaction((sql) =>
      storedOnboarding.read(sql, DEVICE_OWNER_ID),
    );
    dispatch(onboardingChanged(state));
  };
}

/** Never rejects: a failed write only shows the same explanation again after a restart. */
function updateOnboarding(changes: Partial<OnboardingState>): AppThunk {
  return async (dispatch, getState, { database }) => {
    dispatch(onboardingChanged(changes));
    const { onboarding } = getState();
    await Promise.allSettled([
      database.runTransaction((sql) => storedOnboarding.write(sql, DEVICE_OWNER_ID, onboarding)),
    ]);
  };
}

export function markWelcomeSeen(): AppThunk {
  return updateOnboarding({ hasSeenWelcome: true });
}

export function markIntroductionSeen(lessonId: string): AppThunk {
  return (dispatch, getState) => {
    const lessonIds = new Set(getState().onboarding.introducedLessonIds).add(lessonId);
    return dispatch(updateOnboarding({ introducedLessonIds: [...lessonIds] }));
  };
}
