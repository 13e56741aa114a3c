import { useMemo } from "react";

import type { Pattern } from "@/domain/lesson/types";
import { type CaptionOptions, engravePattern } from "@/domain/notation/engraveBar";
import { getFrame } from "@/domain/notation/frame";
import { useWindowLayout } from "@/theme";

import type { Arrangement, ArrangementInput } from "./arrangement";
import { arrangeForPhone } from "./phoneArrangement";
import { arrangeForTablet } from "./tabletArrangement";

/** In points. A smaller area has no room inside its padding. */
const MIN_SIDE = 40;

type ArrangementOptions = CaptionOptions &
  Pick<ArrangementInput, "order" | "width" | "height"> & { isRunning: boolean };

/** Returns null until the area has a size. */
export function useArrangement(
  pattern: Pattern,
  { order, width, height, isRunning, hasCounting, hasSticking }: ArrangementOptions,
): Arrangement | null {
  const { isTablet } = useWindowLayout();
  const bars = useMemo(
    () => engravePattern(pattern, { hasCounting, hasSticking }),
    [pattern, hasCounting, hasSticking],
  );
  // A phone shares its screen with the controls until a run starts. A tablet's lines never move.
  const hasRunLayout = isTablet || isRunning;
  return useMemo(() => {
    if (Math.min(width, height) < MIN_SIDE) return null;
    const score = { bars, bpm: pattern.bpm, loop: order.isLooping ? order.range : undefined };
    const input = {
      score,
      frame: getFrame(bars, { hasTimingStrip: hasRunLayout }),
      order,
      width,
      height,
    };
    return isTablet ? arrangeForTablet(input) : arrangeForPhone(input, hasRunLayout);
  }, [bars, pattern.bpm, order, width, height, isTablet, hasRunLayout]);
}
