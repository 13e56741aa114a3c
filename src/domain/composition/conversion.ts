import { METERS } from "../lesson/meter";
import type { Lesson, Note, Pattern } from "../lesson/types";
import { getStepsPerBar, type GridFormat, locateStep, TICKS_PER_STEP } from "./grid";
import { getTitle } from "./name";
import type { Cell, CompositionContent } from "./types";

/** The notes are in order of time. */
export function convertToPattern(content: CompositionContent): Pattern {
  const { bpm, timeSig, bars } = content;
  const notes = [...content.cells]
    .sort((first, second) => first.step - second.step)
    .map(({ step, voice, accent }) => ({ ...locateStep(content, step), voice, accent }));
  return { bpm, timeSig, bars, notes };
}

/** Omits each note whose bar and tick have no step in `format`. */
export function convertToCells(notes: readonly Note[], format: GridFormat): Cell[] {
  const { ticksPerBar } = METERS[format.timeSig];
  const ticksPerStep = TICKS_PER_STEP[format.resolution];
  return notes
    .filter(
      ({ bar, tick }) => bar <= format.bars && tick < ticksPerBar && tick % ticksPerStep === 0,
    )
    .map(({ bar, tick, voice, accent }) => ({
      step: (bar - 1) * getStepsPerBar(format) + tick / ticksPerStep,
      voice,
      accent,
    }));
}

/** Returns the id under which a composition's sessions and best score are stored. */
export function getCompositionLessonId(compositionId: string): string {
  return `composition:${compositionId}`;
}

export function convertToLesson(compositionId: string, content: CompositionContent): Lesson {
  return {
    ...convertToPattern(content),
    id: getCompositionLessonId(compositionId),
    compositionId,
    title: getTitle(content),
    order: 1,
    isFree: true,
  };
}
