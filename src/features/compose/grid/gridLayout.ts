import { type BarFormat, getStepsPerBar, getStepsPerBeat } from "@/domain/composition/grid";

/** Extra space between two beats, in points. */
export const BEAT_GAP = 4;

type GridColumn = {
  step: number;
  /** Distance from the left edge of the first column, in points. */
  left: number;
  isBeatStart: boolean;
  /** True for the first column of each bar but the first. */
  isAfterBarline: boolean;
  /** Alternates from beat to beat, so that the steps of a beat read as a group. */
  isShaded: boolean;
};

export type GridLayout = { columns: GridColumn[]; columnWidth: number; width: number };

type LayoutOptions = { viewportWidth: number; minColumnWidth: number };

/** Spreads the steps of `bars` across `viewportWidth`, or beyond it at `minColumnWidth`. */
export function layoutGrid(
  format: BarFormat,
  bars: number[],
  { viewportWidth, minColumnWidth }: LayoutOptions,
): GridLayout {
  const stepsPerBar = getStepsPerBar(format);
  const stepsPerBeat = getStepsPerBeat(format);
  const steps = bars.flatMap((bar) =>
    Array.from({ length: stepsPerBar }, (_, index) => (bar - 1) * stepsPerBar + index),
  );
  const gapsWidth = (steps.length / stepsPerBeat - 1) * BEAT_GAP;
  const columnWidth = Math.max(minColumnWidth, (viewportWidth - gapsWidth) / steps.length);
  const columns = steps.map((step, index) => {
    const beatIndex = Math.floor(index / stepsPerBeat);
    return {
      step,
      left: index * columnWidth + beatIndex * BEAT_GAP,
      isBeatStart: index % stepsPerBeat === 0,
      isAfterBarline: index > 0 && index % stepsPerBar === 0,
      isShaded: Math.floor((index % stepsPerBar) / stepsPerBeat) % 2 === 0,
    };
  });
  return { columns, columnWidth, width: steps.length * columnWidth + gapsWidth };
}

/** Divides `bars` evenly into the fewest lines of at most `maxStepCount` steps. */
export function splitIntoLines(
  format: BarFormat,
  bars: number[],
  maxStepCount: number,
): number[][] {
  const lineCount = Math.ceil(bars.length / Math.floor(maxStepCount / getStepsPerBar(format)));
  const barsPerLine = Math.ceil(bars.length / lineCount);
  return Array.from({ length: lineCount }, (_, index) =>
    bars.slice(index * barsPerLine, (index + 1) * barsPerLine),
  );
}
