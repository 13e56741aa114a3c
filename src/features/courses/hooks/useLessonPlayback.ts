import { useSyncExternalStore } from "react";

import type { Lesson } from "@/domain/lesson/types";
import { getCursorDelayMs } from "@/domain/run/latency";
import { createObservable, type Observable } from "@/domain/run/observable";
import { useActiveInput } from "@/features/kit";
import { usePlayback } from "@/services/audio/usePlayback";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";

const NO_ACTIVE_BAR = createObservable(undefined);

export type LessonPlayback = ReturnType<typeof useLessonPlayback>;

/** Plays `lesson` once with the click. `activeBar` is undefined while nothing plays. */
export function useLessonPlayback(lesson: Lesson) {
  const settings = useAppSelector(selectSettings);
  const cursorDelayMs = getCursorDelayMs(useActiveInput());
  const { playback, isPlaying, hasAudioFailed, startPlayback, stopPlayback } = usePlayback();
  const bar: Observable<number | undefined> = playback?.bar ?? NO_ACTIVE_BAR;
  const activeBar = useSyncExternalStore(bar.subscribe, bar.getSnapshot);

  function togglePlayback() {
    if (isPlaying) stopPlayback();
    else void startPlayback({ pattern: lesson, click: settings, cursorDelayMs });
  }

  return { activeBar, isPlaying, hasAudioFailed, togglePlayback };
}
