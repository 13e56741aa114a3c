// The strip under the staff has a line at each written onset and a dot where each hit fell.
import type { BarGrades, Grade } from "@/domain/grading/types";
import { clamp } from "@/domain/math/clamp";
import { groupByTick } from "@/domain/notation/bars";
import { TIMING_STRIP_HEIGHT } from "@/domain/notation/frame";
import { type BarLayout, getTickX } from "@/domain/notation/layoutBar";
import type { Box } from "@/domain/notation/shapes";
import { getVoiceY } from "@/domain/notation/voiceNotation";

import { findGradedNote } from "./gradeLayers";
import type { Layer } from "./layers";
import { traceCapsule, traceCircle, traceRectangle } from "./pathData";

const LEFT_OVERHANG = 1.55;
const ONSET_LINE_THICKNESS = 0.1;
const ONSET_LINE_INSET = 0.35;
const DOT_RADIUS = 0.3;
const MAX_DOT_SPREAD = TIMING_STRIP_HEIGHT - 2.6 * DOT_RADIUS;

function getStripBox({ frame, downbeatX, width }: BarLayout): Box | null {
  const top = frame.timingStripTop;
  if (top === null) return null;
  return { left: downbeatX - LEFT_OVERHANG, top, right: width, bottom: top + TIMING_STRIP_HEIGHT };
}

export function listTimingStripLayers(layout: BarLayout): Layer[] {
  const strip = getStripBox(layout);
  if (!strip) return [];

  const onsetLines = [...groupByTick(layout.bar.notes).keys()].map((tick) => {
    const left = getTickX(layout, tick) - ONSET_LINE_THICKNESS / 2;
    return traceRectangle({
      left,
      top: strip.top + ONSET_LINE_INSET,
      right: left + ONSET_LINE_THICKNESS,
      bottom: strip.bottom - ONSET_LINE_INSET,
    });
  });
  return [
    { ink: "timingStrip", paint: "filled", pathData: traceCapsule(strip) },
    { ink: "staffLine", paint: "filled", pathData: onsetLines.join("") },
  ];
}

/** The dots of simultaneous notes are stacked in the order of the staff. */
export function listHitDotLayers(
  layout: BarLayout,
  grades: BarGrades,
  tickDurationMs: number,
): Layer[] {
  const strip = getStripBox(layout);
  if (!strip) return [];

  const createDot = (ink: Grade, tick: number, yOffset: number): Layer => {
    const x = clamp(getTickX(layout, tick), strip.left + DOT_RADIUS, strip.right - DOT_RADIUS);
    const y = (strip.top + strip.bottom) / 2 + yOffset;
    return { ink, paint: "filled", pathData: traceCircle(x, y, DOT_RADIUS) };
  };

  const matchedDots = [...groupByTick(layout.bar.notes).values()].flatMap((notes) => {
    const dotDistance = MAX_DOT_SPREAD / Math.max(2, notes.length - 1);
    notes.sort((first, second) => getVoiceY(first.voice) - getVoiceY(second.voice));
    return notes.flatMap((note, index) => {
      const graded = findGradedNote(grades, note);
      if (!graded || graded.offsetMs === null) return [];
      const yOffset = (index - (notes.length - 1) / 2) * dotDistance;
      return createDot(graded.grade, note.tick + graded.offsetMs / tickDurationMs, yOffset);
    });
  });
  return [...matchedDots, ...grades.extras.map(({ tick }) => createDot("extra", tick, 0))];
}
