import { useWindowDimensions } from "react-native";

import { Column, Row, Text, useMeasuredSize } from "@/components/ui";
import { formatOffset } from "@/domain/grading/labels";
import type { DrumTiming } from "@/domain/grading/types";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { formatOffsetChange, gradeMeanOffset } from "@/domain/progress/timing";
import { MAX_FONT_SCALE } from "@/theme";

import { OffsetTrack } from "./OffsetTrack";

/** The three drums of a groove come first. */
const ROW_ORDER: DrumVoice[] = [
  "hhClosed",
  "hhOpen",
  "snare",
  "rimshot",
  "crossStick",
  "kick",
  "hhPedal",
  "tom1",
  "tom2",
  "floorTom",
  "ride",
  "rideBell",
  "crash",
];

/** The offset at each end of the axis, unless a row needs more. */
const MIN_AXIS_LIMIT_MS = 60;
const AXIS_MARGIN_MS = 8;

/** Column widths at a text scale of 1. */
const NAME_WIDTH = 86;
const FIGURES_WIDTH = 92;
const MIN_TRACK_WIDTH = 72;

type DrumTimingChartProps = {
  timings: readonly DrumTiming[];
  /** An earlier period. A drum that has hits in both shows its change. */
  previousTimings?: readonly DrumTiming[];
};

/** Null when the text leaves the track too little room, which puts the track on its own line. */
type TextWidths = { name: number; figures: number } | null;

function useTextWidths(chartWidth: number): TextWidths {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isNarrow =
    chartWidth > 0 && chartWidth < scale * (NAME_WIDTH + MIN_TRACK_WIDTH + FIGURES_WIDTH);
  return isNarrow ? null : { name: scale * NAME_WIDTH, figures: scale * FIGURES_WIDTH };
}

/** One row for each drum, with its mean offset and its spread. */
export function DrumTimingChart({ timings, previousTimings = [] }: DrumTimingChartProps) {
  const { width, onLayout } = useMeasuredSize();
  const textWidths = useTextWidths(width);
  const axisLimitMs = Math.max(
    MIN_AXIS_LIMIT_MS,
    ...timings.map((timing) => Math.abs(timing.meanOffsetMs) + timing.spreadMs + AXIS_MARGIN_MS),
  );
  const rows = [...timings].sort(
    (first, second) => ROW_ORDER.indexOf(first.voice) - ROW_ORDER.indexOf(second.voice),
  );
  return (
    <Column gap="sm" onLayout={onLayout}>
      {rows.map((timing) => (
        <TimingRow
          key={timing.voice}
          timing={timing}
          previousTiming={previousTimings.find(({ voice }) => voice === timing.voice)}
          axisLimitMs={axisLimitMs}
          textWidths={textWidths}
        />
      ))}
      <Row
        aria-hidden
        justify="space-between"
        style={{ marginLeft: textWidths?.name, marginRight: textWidths?.figures }}
      >
        {["Early", "Late"].map((label) => (
          <Text key={label} variant="caption" color="muted">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function formatDetail(timing: DrumTiming, previousTiming?: DrumTiming): string | null {
  if (previousTiming && previousTiming.hits > 0 && timing.hits > 0) {
    return formatOffsetChange(timing.meanOffsetMs, previousTiming.meanOffsetMs);
  }
  return timing.misses > 0 ? `${timing.misses} missed` : null;
}

type TimingRowProps = {
  timing: DrumTiming;
  previousTiming?: DrumTiming;
  axisLimitMs: number;
  textWidths: TextWidths;
};

function TimingRow({ timing, previousTiming, axisLimitMs, textWidths }: TimingRowProps) {
  const hasHits = timing.hits > 0;
  const name = VOICE_LABELS[timing.voice];
  const grade = hasHits ? gradeMeanOffset(timing.meanOffsetMs) : "missed";
  const summary = hasHits ? formatOffset(timing.meanOffsetMs) : "No hits";
  const spread = hasHits && `give or take ${Math.round(timing.spreadMs)} ms`;
  const detail = formatDetail(timing, previousTiming);
  const figureStyle = { width: textWidths?.figures };
  const track = <OffsetTrack timing={timing} axisLimitMs={axisLimitMs} />;

  return (
    <Column
      accessible
      role="img"
      aria-label={[name, summary, spread, detail].filter(Boolean).join(", ")}
    >
      <Row justify="space-between">
        <Text variant="label" style={{ width: textWidths?.name }}>
          {name}
        </Text>
        {textWidths && <Column flex={1}>{track}</Column>}
        <Column>
          <Text variant="label" color={grade} align="right" style={figureStyle}>
            {summary}
          </Text>
          {detail !== null && (
            <Text variant="caption" color="muted" align="right" style={figureStyle}>
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      {!textWidths && track}
    </Column>
  );
}
