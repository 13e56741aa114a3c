import type { Bar } from "./bars";
import { type CaptionOptions, engraveBar } from "./engraveBar";
import { type FrameOptions, getFrame } from "./frame";
import { type BarLayout, getMinBarWidth, layoutBar } from "./layoutBar";

export type FitOptions = CaptionOptions &
  FrameOptions & {
    /** In points. */
    width: number;
    height: number;
    /** Adds the clef and the time signature. */
    hasClef?: boolean;
  };

/** Lays `bar` out across `width`, at the largest scale (points per staff space) that fits. */
export function fitBar(bar: Bar, options: FitOptions): { layout: BarLayout; scale: number } {
  const { width, height, hasClef } = options;
  const signs = { hasClef, hasTimeSignature: hasClef };
  const engravedBar = engraveBar(bar, options);
  const frame = getFrame([engravedBar], options);
  const scale = Math.min(height / frame.height, width / getMinBarWidth(engravedBar, signs));
  return { layout: layoutBar(engravedBar, { width: width / scale, frame, signs }), scale };
}
