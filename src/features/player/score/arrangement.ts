// An arrangement says where each bar stands at each playhead position. A position counts played
// bars from the start of the played range, so it keeps rising when a loop wraps; its integer part is
// the bar index. Lengths are in points.
import type { BarRange } from "@/domain/lesson/types";
import type { Frame } from "@/domain/notation/frame";
import type { BarLayout } from "@/domain/notation/layoutBar";
import type { Score } from "@/domain/notation/lines";
import { countBars } from "@/domain/run/timeline";

export const INACTIVE_OPACITY = 0.6;

export type PlayOrder = { range: BarRange; isLooping: boolean };

export type Placement = {
  x: number;
  y: number;
  /** Factor applied to the drawn size, about the top left corner. */
  zoom: number;
  opacity: number;
  /** Crops the rows below the music. It applies before `zoom`. */
  height: number;
};

/** A null placement hides the system. */
type Keyframe = { fromPosition: number; placement: Placement | null };

/** Bars that are placed together: one bar on a phone, one line on a tablet. */
export type System = { key: string; bars: BarLayout[]; keyframes: Keyframe[]; hasGrades: boolean };

/** Where a bar stands while it is played. */
type BarLocation = { layout: BarLayout; x: number; y: number };

export type PreviewLabel = { text: string; x: number; y: number; width: number; height: number };

export type ArrangementInput = {
  score: Score;
  frame: Frame;
  order: PlayOrder;
  width: number;
  height: number;
};

export type Arrangement = {
  /** Points per staff space. */
  scale: number;
  /** The height at the bottom that lies outside the card. */
  previewHeight: number;
  /** Includes the hidden systems that appear next, so that showing them needs no React render. */
  listSystems: (barIndex: number) => System[];
  listLabels: (barIndex: number) => PreviewLabel[];
  locateBar: (barIndex: number) => BarLocation;
  /** Returns the number of the bar nearest to a point. Absent where bars cannot be selected. */
  findBarAt?: (barIndex: number, x: number, y: number) => number | undefined;
};

export function isBarPlayed({ range, isLooping }: PlayOrder, barIndex: number): boolean {
  return barIndex >= 0 && (isLooping || barIndex < countBars(range));
}

/** Returns the placement of the last keyframe in the list that `position` has reached. */
export function getPlacement(keyframes: Keyframe[], position: number): Placement | null {
  "worklet";
  let placement: Placement | null = null;
  for (const keyframe of keyframes) {
    if (position >= keyframe.fromPosition) placement = keyframe.placement;
  }
  return placement;
}

/** Returns the placement in the middle of bar `barIndex`, after the changes around its barline. */
export function getSettledPlacement(system: System, barIndex: number): Placement | null {
  return getPlacement(system.keyframes, barIndex + 0.5);
}
