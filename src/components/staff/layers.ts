import type { Grade } from "@/domain/grading/types";

/** A color role. `LayerPaths` resolves it against the theme. */
export type Ink = Grade | "main" | "muted" | "dimmed" | "staffLine" | "timingStrip";

/** `thickened` fills and strokes. `dashed` only strokes. */
type Paint = "filled" | "thickened" | "dashed";

export type Layer = { ink: Ink; paint: Paint; pathData: string };

export function getLayerKey({ ink, paint }: Layer): string {
  return `${ink}-${paint}`;
}

/** Joins layers of equal ink and paint, because each SVG element is a native view on a phone. */
export function mergeLayers(layers: Layer[]): Layer[] {
  const layersByKey = new Map<string, Layer>();
  for (const layer of layers) {
    const merged = layersByKey.get(getLayerKey(layer));
    if (merged) merged.pathData += layer.pathData;
    else layersByKey.set(getLayerKey(layer), { ...layer });
  }
  return [...layersByKey.values()];
}
