import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Database } from "@/database/database";
import { createEmitter, type Emitter } from "@/domain/events/emitter";
import type { Services } from "@/services/services";

import { accountSlice } from "./accountSlice";
import { historySlice } from "./historySlice";
import { lessonProgressSlice } from "./lessonProgressSlice";
import { onboardingSlice } from "./onboardingSlice";
import { settingsSlice } from "./settingsSlice";
import { syncSlice } from "./syncSlice";

const rootReducer = combineSlices(
  accountSlice,
  historySlice,
  lessonProgressSlice,
  onboardingSlice,
  settingsSlice,
  syncSlice,
);

type StoreDependencies = { services: Services; database: Database };

/** `syncRequests` emits after each write that the server should receive. */
type ThunkExtra = StoreDependencies & { syncRequests: Emitter<void> };

export function createStore(dependencies: StoreDependencies) {
  const extraArgument: ThunkExtra = { ...dependencies, syncRequests: createEmitter() };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse the whole state on each action, which delays hits in a development build.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;

export type RootState = ReturnType<typeof rootReducer>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
