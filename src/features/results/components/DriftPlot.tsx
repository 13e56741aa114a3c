import Svg, { Line, Path, Rect } from "react-native-svg";

import { applyOpacity, useTheme } from "@/theme";

import { type DriftLayout, MARK_RADIUS, type Point } from "../driftLayout";

function createCirclesPath(points: readonly Point[]): string {
  const arc = `a${MARK_RADIUS} ${MARK_RADIUS} 0 1 0`;
  const circle = `${arc} ${2 * MARK_RADIUS} 0${arc} ${-2 * MARK_RADIUS} 0`;
  return points
    .map(({ x, y }) => `M${(x - MARK_RADIUS).toFixed(1)} ${y.toFixed(1)}${circle}`)
    .join("");
}

function createPlusesPath(points: readonly Point[]): string {
  const plus = `h${2 * MARK_RADIUS}m${-MARK_RADIUS} ${-MARK_RADIUS}v${2 * MARK_RADIUS}`;
  return points
    .map(({ x, y }) => `M${(x - MARK_RADIUS).toFixed(1)} ${y.toFixed(1)}${plus}`)
    .join("");
}

export function DriftPlot({ layout }: { layout: DriftLayout }) {
  const { colors } = useTheme();
  const { width, height, centerY, perfectBandHeight, pointsByGrade } = layout;
  return (
    <Svg width={width} height={height}>
      <Rect
        y={centerY - perfectBandHeight / 2}
        width={width}
        height={perfectBandHeight}
        fill={applyOpacity(colors.perfect, 0.12)}
      />
      <Line x2={width} y1={centerY} y2={centerY} stroke={applyOpacity(colors.perfect, 0.3)} />
      {(["perfect", "early", "late"] as const).map((grade) => (
        <Path key={grade} d={createCirclesPath(pointsByGrade[grade])} fill={colors[grade]} />
      ))}
      <Path
        d={createCirclesPath(pointsByGrade.missed)}
        fill="none"
        stroke={colors.missed}
        strokeWidth={1.2}
      />
      <Path d={createPlusesPath(pointsByGrade.extra)} stroke={colors.extra} strokeWidth={1.5} />
    </Svg>
  );
}
