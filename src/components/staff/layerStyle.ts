import { GRADE_LABELS } from "@/domain/grading/labels";
import type { Colors } from "@/theme";

import type { Ink, Layer } from "./layers";

// Stroke widths, in staff spaces.
const LIGHT_THICKENING = 0.07;
const DARK_THICKENING = 0.11;
/** A grade is drawn over its notehead, and must cover that notehead's antialiased edge. */
const GRADE_THICKENING = 0.07;
const RING_THICKNESS = 0.13;
const RING_DASHES = [0.36, 0.268];

type Palette = {
  colors: Colors;
  isDark: boolean;
  /** Replaces the theme's ink, for a staff on a colored ground. */
  color?: string;
};

function resolveInk(ink: Ink, { colors, color }: Palette): { color: string; opacity: number } {
  const mainColor = color ?? colors.heading;
  switch (ink) {
    case "main":
      return { color: mainColor, opacity: 1 };
    case "muted":
      return color ? { color, opacity: 0.8 } : { color: colors.muted, opacity: 1 };
    case "dimmed":
      return { color: mainColor, opacity: 0.3 };
    case "staffLine":
      return { color: mainColor, opacity: 0.38 };
    case "timingStrip":
      return { color: mainColor, opacity: 0.06 };
    default:
      return { color: colors[ink], opacity: 1 };
  }
}

/** Returns the SVG presentation attributes of `layer`. */
export function getLayerStyle({ ink, paint }: Layer, palette: Palette) {
  const { color, opacity } = resolveInk(ink, palette);
  if (paint === "dashed") {
    return {
      fill: "none",
      stroke: color,
      strokeWidth: RING_THICKNESS,
      strokeDasharray: RING_DASHES,
    };
  }
  const fill = { fill: color, fillOpacity: opacity };
  const thickening = palette.isDark ? DARK_THICKENING : LIGHT_THICKENING;
  const strokeWidth =
    (paint === "thickened" ? thickening : 0) + (ink in GRADE_LABELS ? GRADE_THICKENING : 0);
  if (strokeWidth === 0) return fill;
  return { ...fill, stroke: color, strokeOpacity: opacity, strokeWidth };
}
