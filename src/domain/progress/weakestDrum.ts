import { getDrillRange, getDrillTempoPct, isolateVoice } from "../coaching/drills";
import { findDrumFault } from "../coaching/tip";
import type { DrumFault } from "../coaching/types";
import type { DrumTiming } from "../grading/types";
import { getLastPlayedEpochMs, getLessonState, isProLocked } from "../lesson/progression";
import type { Lesson } from "../lesson/types";
import type { DrumVoice } from "../lesson/voices";
import { findMaximum } from "../math/comparisons";
import type { Drill } from "../run/drill";
import { FULL_TEMPO_PCT } from "../run/tempo";
import type { ProgressByLesson } from "./types";

type LessonAccess = {
  lessons: readonly Lesson[];
  progressByLesson: ProgressByLesson;
  isPro: boolean;
};

type WeakestDrum = { fault: DrumFault; lesson: Lesson; drill: Drill };

/**
 * Returns the fault that the coach would name first in `timings`, with a drill in the last played
 * lesson that has its drum. A drum that is in no lesson the user can open is skipped.
 */
export function findWeakestDrum(
  timings: readonly DrumTiming[],
  { lessons, progressByLesson, isPro }: LessonAccess,
): WeakestDrum | undefined {
  const openLessons = lessons.filter(
    (lesson) =>
      getLessonState(lesson, progressByLesson) !== "locked" && !isProLocked(lesson, isPro),
  );
  const fault = findDrumFault(
    timings.filter(({ voice }) => openLessons.some((lesson) => hasVoice(lesson, voice))),
  );
  if (!fault) return undefined;

  const lesson = findMaximum(
    openLessons.filter((candidate) => hasVoice(candidate, fault.voice)),
    ({ id }) => getLastPlayedEpochMs(id, progressByLesson),
  );
  return lesson && { fault, lesson, drill: createVoiceDrill(lesson, fault.voice) };
}

function hasVoice(lesson: Lesson, voice: DrumVoice): boolean {
  return lesson.notes.some((note) => note.voice === voice);
}

/** Loops the bar in which `voice` is busiest, and speeds up as the drummer succeeds. */
function createVoiceDrill(lesson: Lesson, voice: DrumVoice): Drill {
  const noteBars = lesson.notes.filter((note) => note.voice === voice).map((note) => note.bar);
  const countNotes = (bar: number) => noteBars.filter((noteBar) => noteBar === bar).length;
  const loop = getDrillRange(lesson, findMaximum([...new Set(noteBars)], countNotes) ?? 1);
  return {
    loop,
    practisedVoices: isolateVoice(lesson, loop, voice),
    tempoPct: getDrillTempoPct(FULL_TEMPO_PCT),
    isSpeedBuilderOn: true,
  };
}
