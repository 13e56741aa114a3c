import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { listLessonProgress } from "@/database/lessonProgress";
import type { LessonProgress, ProgressByLesson } from "@/domain/progress/types";

import { ownerChanged } from "./accountSlice";
import { loadOwnerData } from "./ownerData";
import type { AppThunk } from "./store";

const initialState: ProgressByLesson = {};

export const lessonProgressSlice = createSlice({
  name: "lessonProgress",
  initialState,
  reducers: {
    lessonProgressLoaded: (state, action: PayloadAction<LessonProgress[]>) =>
      copyWithStructuralSharing(
        current(state),
        Object.fromEntries(action.payload.map((progress) => [progress.lessonId, progress])),
      ),
  },
  extraReducers(builder) {
    builder.addCase(ownerChanged, () => initialState);
  },
  selectors: { selectProgressByLesson: (state) => state },
});

export const { selectProgressByLesson } = lessonProgressSlice.selectors;

export function loadLessonProgress(): AppThunk {
  return loadOwnerData(listLessonProgress, lessonProgressSlice.actions.lessonProgressLoaded);
}
