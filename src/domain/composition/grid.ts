import { METERS, type TimeSignature } from "../lesson/meter";
import type { DrumVoice } from "../lesson/voices";
import { TICKS_PER_EIGHTH, TICKS_PER_SIXTEENTH, TICKS_PER_TRIPLET } from "../notation/rhythm";
import type { Resolution } from "./types";

export const MAX_BAR_COUNT = 8;

export const PAGE_STEP_COUNTS = [16, 32] as const;

export type PageStepCount = (typeof PAGE_STEP_COUNTS)[number];

/** The voices of one row, of which a step holds at most one. A tap writes the first. */
export type GridRow = readonly [DrumVoice, ...DrumVoice[]];

/** From top to bottom, in the order of the staff. */
export const GRID_ROWS: readonly GridRow[] = [
  ["crash"],
  ["ride", "rideBell"],
  ["hhOpen"],
  ["hhClosed"],
  ["tom1"],
  ["tom2"],
  ["snare", "rimshot", "crossStick"],
  ["floorTom"],
  ["kick"],
  ["hhPedal"],
];

export type GridPosition = { row: GridRow; step: number };

/** Determines the steps of one bar. */
export type BarFormat = { timeSig: TimeSignature; resolution: Resolution };

export type GridFormat = BarFormat & { bars: number };

export const TICKS_PER_STEP: Record<Resolution, number> = {
  eighth: TICKS_PER_EIGHTH,
  sixteenth: TICKS_PER_SIXTEENTH,
  triplet: TICKS_PER_TRIPLET,
};

/** The counts that follow a beat's number. In 6/8 each eighth note has a number. */
const OFFBEAT_COUNTS: Record<Resolution, string[]> = {
  eighth: ["&"],
  sixteenth: ["e", "&", "a"],
  triplet: ["trip", "let"],
};

/** The beat of 6/8 already divides into three. */
export function isResolutionAvailable({ timeSig, resolution }: BarFormat): boolean {
  return timeSig !== "6/8" || resolution !== "triplet";
}

export function getStepsPerBar({ timeSig, resolution }: BarFormat): number {
  return METERS[timeSig].ticksPerBar / TICKS_PER_STEP[resolution];
}

export function getStepsPerBeat({ timeSig, resolution }: BarFormat): number {
  return METERS[timeSig].ticksPerBeat / TICKS_PER_STEP[resolution];
}

/** Returns the bar number of `step`, and its tick from the start of that bar. */
export function locateStep(format: BarFormat, step: number): { bar: number; tick: number } {
  const stepsPerBar = getStepsPerBar(format);
  return {
    bar: Math.floor(step / stepsPerBar) + 1,
    tick: (step % stepsPerBar) * TICKS_PER_STEP[format.resolution],
  };
}

/** Returns how `step` is counted aloud. `syllable` is undefined on the number itself. */
export function getCount(format: BarFormat, step: number): { number: number; syllable?: string } {
  const compoundSyllables = format.resolution === "sixteenth" ? ["&"] : [];
  const syllables =
    format.timeSig === "6/8" ? compoundSyllables : OFFBEAT_COUNTS[format.resolution];
  const stepsPerNumber = syllables.length + 1;
  const stepInBar = step % getStepsPerBar(format);
  return {
    number: Math.floor(stepInBar / stepsPerNumber) + 1,
    syllable: syllables[(stepInBar % stepsPerNumber) - 1],
  };
}

/** A page holds as many whole bars as fit in `pageStepCount`. */
export function getBarsPerPage(format: BarFormat, pageStepCount: PageStepCount): number {
  return Math.floor(pageStepCount / getStepsPerBar(format));
}

export function listBarNumbers(barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => index + 1);
}

/** Returns the numbers of the bars on the same page as `bar`. */
export function listPageBars(bar: number, barsPerPage: number, barCount: number): number[] {
  const firstIndex = Math.floor((bar - 1) / barsPerPage) * barsPerPage;
  return listBarNumbers(barCount).slice(firstIndex, firstIndex + barsPerPage);
}
