import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Database } from "@/database/database";
import { createEmitter, type Emitter } from "@/domain/events/emitter";
import { createTaskQueue, type TaskQueue } from "@/domain/events/taskQueue";
import type { Services } from "@/services/services";

import { accountSlice } from "./accountSlice";
import { compositionsSlice } from "./compositionsSlice";
import { editorSlice } from "./editorSlice";
import { entitlementSlice } from "./entitlementSlice";
import { historySlice } from "./historySlice";
import { kitSlice } from "./kitSlice";
import { lessonProgressSlice } from "./lessonProgressSlice";
import { onboardingSlice } from "./onboardingSlice";
import { settingsSlice } from "./settingsSlice";
import { syncSlice } from "./syncSlice";

const rootReducer = combineSlices(
  accountSlice,
  compositionsSlice,
  editorSlice,
  entitlementSlice,
  historySlice,
  kitSlice,
  lessonProgressSlice,
  onboardingSlice,
  settingsSlice,
  syncSlice,
);

type StoreDependencies = { services: Services; database: Database };

type ThunkExtra = StoreDependencies & {
  /** Emits whenever a sync pass is due, such as after a write that the server should receive. */
  syncRequests: Emitter<void>;
  /** Serializes sign-in, sign-out, expiry and deletion, which span the token store and database. */
  enqueueAccountChange: TaskQueue;
};

export function createStore(dependencies: StoreDependencies) {
  const extraArgument: ThunkExtra = {
    ...dependencies,
    syncRequests: createEmitter(),
    enqueueAccountChange: createTaskQueue(),
  };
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
