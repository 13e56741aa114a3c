import type { BarRange, Note, Pattern } from "../lesson/types";
import { type DrumVoice, listVoices } from "../lesson/voices";
import { clampStartTempo } from "./speedBuilder";
import { countBars } from "./timeline";
import type { RunOptions } from "./types";

/** What a run plays and grades, derived once from its pattern and options. */
export type RunPlan = {
  pattern: Pattern;
  /** Normalized, so that options with the same effect are structurally equal. */
  options: RunOptions;
  range: BarRange;
  isLooping: boolean;
  writtenVoices: DrumVoice[];
  /** The written voices that the app plays and that are not graded. */
  accompanimentVoices: DrumVoice[];
  /** The graded notes of each bar of `range`, in tick order. */
  gradedNotesByBar: Note[][];
  repetitionNoteCount: number;
};

export function createRunPlan(pattern: Pattern, options: RunOptions): RunPlan {
  const writtenVoices = listVoices(pattern.notes);
  const { profile, tempoPct, loop, isSpeedBuilderOn = false } = options;
  const range = { firstBar: loop?.firstBar ?? 1, lastBar: loop?.lastBar ?? pattern.bars };
  const isLooping = isSpeedBuilderOn || loop !== undefined;
  const isPractised = (voice: DrumVoice) => options.practisedVoices?.includes(voice) ?? true;
  const accompanimentVoices = writtenVoices.filter((voice) => !isPractised(voice));
  const gradedNotesByBar = Array.from({ length: countBars(range) }, (_, index) =>
    pattern.notes
      .filter((note) => note.bar === range.firstBar + index && isPractised(note.voice))
      .sort((first, second) => first.tick - second.tick),
  );

  return {
    pattern,
    options: {
      profile,
      tempoPct: isSpeedBuilderOn ? clampStartTempo(tempoPct) : tempoPct,
      ...(isLooping && { loop: range }),
      ...(accompanimentVoices.length > 0 && { practisedVoices: writtenVoices.filter(isPractised) }),
      ...(isSpeedBuilderOn && { isSpeedBuilderOn }),
    },
    range,
    isLooping,
    writtenVoices,
    accompanimentVoices,
    gradedNotesByBar,
    repetitionNoteCount: gradedNotesByBar.flat().length,
  };
}

export function hasEqualOptions(first: RunPlan, second: RunPlan): boolean {
  return JSON.stringify(first.options) === JSON.stringify(second.options);
}
