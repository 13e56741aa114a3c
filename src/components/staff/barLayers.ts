import type { BarGrades } from "@/domain/grading/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { BarLayout } from "@/domain/notation/layoutBar";

import { listGradeLayers } from "./gradeLayers";
import { type Layer, mergeLayers } from "./layers";
import { listStaticLayers } from "./shapeLayers";
import { listHitDotLayers, listTimingStripLayers } from "./timingStripLayers";

/** The grades of a bar, with the tempo that turns their offsets into distances. */
export type TimedGrades = { grades: BarGrades; tickDurationMs: number };

/** Returns the paths of a bar that no hit changes. */
export function listBackgroundLayers(layout: BarLayout, practisedVoices?: DrumVoice[]): Layer[] {
  return mergeLayers([
    ...listTimingStripLayers(layout),
    ...listStaticLayers(layout.shapes, practisedVoices),
  ]);
}

/** Returns the paths that show hits and misses. They are drawn over the background. */
export function listForegroundLayers(
  layout: BarLayout,
  { grades, tickDurationMs }: TimedGrades,
): Layer[] {
  return mergeLayers([
    ...listGradeLayers(layout, grades),
    ...listHitDotLayers(layout, grades, tickDurationMs),
  ]);
}
