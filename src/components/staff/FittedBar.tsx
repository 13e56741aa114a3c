import { memo } from "react";
import { View } from "react-native";

import type { Bar } from "@/domain/notation/bars";
import { fitBar, type FitOptions } from "@/domain/notation/fitBar";

import { BarDrawing } from "./BarDrawing";
import type { TimedGrades } from "./barLayers";
import { GradePaths } from "./GradePaths";

type FittedBarProps = FitOptions & {
  bar: Bar;
  color?: string;
  timedGrades?: TimedGrades;
};

type GradedBarProps = ReturnType<typeof fitBar> & Pick<FittedBarProps, "color" | "timedGrades">;

function GradedBar({ timedGrades, ...drawing }: GradedBarProps) {
  return (
    <BarDrawing {...drawing} labelGrades={timedGrades?.grades}>
      {timedGrades && <GradePaths layout={drawing.layout} {...timedGrades} />}
    </BarDrawing>
  );
}

/** Compares props by value, because an edit of one bar rebuilds the notes of the whole pattern. */
export const FittedBar = memo(
  function FittedBar({ bar, color, timedGrades, ...options }: FittedBarProps) {
    const { width, height } = options;
    return (
      <View style={{ height, justifyContent: "center" }}>
        {width > 0 && (
          <GradedBar {...fitBar(bar, options)} color={color} timedGrades={timedGrades} />
        )}
      </View>
    );
  },
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);
