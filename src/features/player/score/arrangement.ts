// An arrangement says where each bar stands at each playhead position. A position counts played
// bars from the start of the played range, so it keeps rising when a loop wraps. Its integer part
// is the bar index. Lengths are in points.
import type { BarRange } from "@/domain/lesson/types";
import type { Frame } from "@/domain/notation/frame";
import type { BarLayout } from "@/domain/notation/layoutBar";
import type { Score } from "@/domain/notation/lines";
import { countBars } from "@/domain/run/timeline";

export const INACTIVE_OPACITY = 0.6;

// A finished line stays still for a moment, so that its last grade is seen, and then scrolls away.
const SCROLL_DELAY_BARS = 0.2;
const SCROLL_DURATION_BARS = 0.8;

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

type Keyframe = {
  fromPosition: number;
  /** Null hides the system. */
  placement: Placement | null;
  /** When true, `y` eases from the previous keyframe's value instead of changing at once. */
  isScrolled?: boolean;
};

/** Bars that are placed together: one bar on a phone, one line on a tablet. */
export type System = {
  key: string;
  bars: BarLayout[];
  keyframes: Keyframe[];
  /** Set where a system shows one pass over its bar. Otherwise its bars show their latest grades. */
  playheadIndex?: number;
  /** False for a system that is only mounted in advance. */
  isInView: boolean;
};

/** A bar's left edge while it is played, and the keyframes of its system. */
type BarLocation = { layout: BarLayout; x: number; keyframes: Keyframe[] };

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
  findBarAt?: (position: number, x: number, y: number) => number | undefined;
};

export function isBarPlayed({ range, isLooping }: PlayOrder, barIndex: number): boolean {
  return barIndex >= 0 && (isLooping || barIndex < countBars(range));
}

/** `keyframes` is in ascending order of `fromPosition`. Before the first, the system is hidden. */
export function getPlacement(keyframes: Keyframe[], position: number): Placement | null {
  "worklet";
  let placement: Placement | null = null;
  for (const { fromPosition, placement: target, isScrolled } of keyframes) {
    if (position < fromPosition) break;
    const progress =
      Math.max(0, position - fromPosition - SCROLL_DELAY_BARS) / SCROLL_DURATION_BARS;
    if (isScrolled && progress < 1 && placement && target && target.y !== placement.y) {
      const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
      placement = { ...target, y: placement.y + easedProgress * (target.y - placement.y) };
    } else {
      placement = target;
    }
  }
  return placement;
}
