import { sizes, useWindowLayout } from "@/theme";

import { splitIntoLines } from "./gridLayout";
import { StepGrid, type StepGridProps } from "./StepGrid";

/** A tablet shows its whole page, so 32 steps need cells narrower than `sizes.touchTarget`. */
const MIN_TABLET_CELL_SIZE = 24;

/** The narrowest window in which one line holds 32 cells of `MIN_TABLET_CELL_SIZE`. */
export const MIN_WIDE_TABLET_WIDTH = 960;

/** Three bars of eighth notes in 3/4, so that no page needs more than two lines. */
const MAX_STEPS_PER_WRAPPED_LINE = 18;

/** One page of the grid. A phone scrolls it, and a tablet fits it into one or two lines. */
export function GridPage({ bars, ...props }: Omit<StepGridProps, "minCellSize" | "isOpenEnded">) {
  const { isTablet, isLandscape, width } = useWindowLayout();
  const isWrapped = isTablet && width < MIN_WIDE_TABLET_WIDTH;
  const lines = isWrapped
    ? splitIntoLines(props.content, bars, MAX_STEPS_PER_WRAPPED_LINE)
    : [bars];
  const minCellSize = isTablet ? MIN_TABLET_CELL_SIZE : sizes.touchTarget;
  return lines.map((lineBars, lineIndex) => (
    <StepGrid
      key={lineIndex}
      bars={lineBars}
      minCellSize={minCellSize}
      isOpenEnded={!isTablet && !isLandscape}
      {...props}
    />
  ));
}
