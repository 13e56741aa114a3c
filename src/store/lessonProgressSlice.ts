import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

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
    lessonProgressLoaded: (_state, action: PayloadAction<LessonProgress[]>) =>
      Object.fromEntries(action.payload.map((progress) => [progress.lessonId, progress])),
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
