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

export function isPractised({ note }: Shape, practisedVoices: DrumVoice[] | undefined): boolean {
  return note !== null && (practisedVoices?.includes(note.voice) ?? true);
}

/** Returns everything but the noteheads. A part without a practised note is dimmed as a whole. */
export function listStaticLayers(shapes: Shape[], practisedVoices?: DrumVoice[]): Layer[] {
  const practisedParts = new Set(
    shapes.filter((shape) => isPractised(shape, practisedVoices)).map(({ part }) => part),
  );
  return shapes
    .filter(({ kind }) => kind !== "notehead")
    .map((shape) => {
      const isDimmed = practisedVoices && shape.part && !practisedParts.has(shape.part);
      return createShapeLayer(shape, isDimmed ? "dimmed" : undefined);
    });
}
