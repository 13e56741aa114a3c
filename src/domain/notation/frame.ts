import { STAFF_HEIGHT } from "./dimensions";
import type { EngravedBar } from "./engraveBar";
import { getBounds } from "./shapes";

const MARGIN = 0.3;
const CAPTION_ROW_HEIGHT = 1.65;
const TIMING_STRIP_GAP = 0.75;

export const TIMING_STRIP_HEIGHT = 2.2;

type VerticalRange = { top: number; bottom: number };

/** Holds the staff, a bar number or tempo mark above it, and a grade's ring on a low note. */
const MIN_MUSIC_RANGE: VerticalRange = { top: -3.75, bottom: STAFF_HEIGHT + 1 };

/** The vertical layout that the bars of a line or lesson share, so that their rows align. */
export type Frame = {
  top: number;
  height: number;
  /** The height without the rows below the music. */
  musicHeight: number;
  stickingBaselineY: number;
  countingBaselineY: number;
  timingStripTop: number | null;
};

export type FrameOptions = { hasTimingStrip?: boolean; minMusicRange?: VerticalRange };

export function getFrame(
  bars: EngravedBar[],
  { hasTimingStrip, minMusicRange = MIN_MUSIC_RANGE }: FrameOptions = {},
): Frame {
  const bounds = getBounds(bars.map(({ music }) => getBounds(music)));
  const top = Math.min(bounds.top, minMusicRange.top) - MARGIN;
  const musicBottom = Math.max(bounds.bottom, minMusicRange.bottom);

  const getRowHeight = (row: "sticking" | "counting") =>
    bars.some((bar) => bar[row].length > 0) ? CAPTION_ROW_HEIGHT : 0;
  const stickingBaselineY = musicBottom + getRowHeight("sticking");
  const countingBaselineY = stickingBaselineY + getRowHeight("counting");
  const timingStripTop = hasTimingStrip ? countingBaselineY + TIMING_STRIP_GAP : null;
  const bottom = timingStripTop === null ? countingBaselineY : timingStripTop + TIMING_STRIP_HEIGHT;

  return {
    top,
    height: bottom + MARGIN - top,
    musicHeight: musicBottom + MARGIN - top,
    stickingBaselineY,
    countingBaselineY,
    timingStripTop,
  };
}
