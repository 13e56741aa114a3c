import type { DrumVoice } from "@/domain/lesson/voices";
import { MUSIC_GLYPHS } from "@/domain/notation/glyphs.generated";
import type { Glyph, Shape, ShapeKind } from "@/domain/notation/shapes";

import type { Ink, Layer } from "./layers";
import { traceShape } from "./pathData";

const INKS_BY_KIND: Partial<Record<ShapeKind, Ink>> = {
  staffLine: "staffLine",
  ledgerLine: "muted",
  barNumber: "muted",
  subdivisionCount: "muted",
};

/** Thin or small glyphs, which need a stroke to be read from a distance. */
const THIN_GLYPHS = new Set<Glyph | null>([
  MUSIC_GLYPHS.noteheadXBlack,
  MUSIC_GLYPHS.noteheadXBlackSmall,
  MUSIC_GLYPHS.noteheadSlashedBlack1,
  MUSIC_GLYPHS.noteheadDiamondBlack,
  MUSIC_GLYPHS.pictOpen,
  MUSIC_GLYPHS.brassMuteClosed,
]);

export function createShapeLayer(shape: Shape, ink = INKS_BY_KIND[shape.kind] ?? "main"): Layer {
  return {
    ink,
    paint: THIN_GLYPHS.has(shape.glyph) ? "thickened" : "filled",
    pathData: traceShape(shape),
  };
}

function isPractised({ note }: Shape, practisedVoices: DrumVoice[]): boolean {
  return note !== null && practisedVoices.includes(note.voice);
}

/** Dims each notehead outside `practisedVoices`, and the whole of a part without a practised note. */
export function listStaticLayers(shapes: Shape[], practisedVoices?: DrumVoice[]): Layer[] {
  if (!practisedVoices) return shapes.map((shape) => createShapeLayer(shape));
  const practisedParts = new Set(
    shapes.filter((shape) => isPractised(shape, practisedVoices)).map(({ part }) => part),
  );
  return shapes.map((shape) => {
    const isDimmed =
      shape.kind === "notehead"
        ? !isPractised(shape, practisedVoices)
        : shape.part && !practisedParts.has(shape.part);
    return createShapeLayer(shape, isDimmed ? "dimmed" : undefined);
  });
}
