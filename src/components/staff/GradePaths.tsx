import type { BarLayout } from "@/domain/notation/layoutBar";

import { listForegroundLayers, type TimedGrades } from "./barLayers";
import { LayerPaths } from "./LayerPaths";

/** The grades of a bar, as children of its `BarDrawing`. */
export function GradePaths({ layout, ...timedGrades }: TimedGrades & { layout: BarLayout }) {
  return <LayerPaths layers={listForegroundLayers(layout, timedGrades)} />;
}
