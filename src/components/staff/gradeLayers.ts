import type { BarGrades, ExtraHit, GradedNote } from "@/domain/grading/types";
import type { Note } from "@/domain/lesson/types";
import { MUSIC_GLYPHS } from "@/domain/notation/glyphs.generated";
import { type BarLayout, getTickX } from "@/domain/notation/layoutBar";
import { placeGlyph, type Shape } from "@/domain/notation/shapes";
import { getVoiceY, VOICE_NOTATION } from "@/domain/notation/voiceNotation";

import type { Layer } from "./layers";
import { traceCircle, traceTriangle } from "./pathData";
import { createShapeLayer } from "./shapeLayers";

// Sizes of the grade marks, in staff spaces. Between close notes, an early triangle is raised and a
// late one lowered by `stagger`, so that both fit in one gap.
const REGULAR_MARKS = { gap: 0.22, width: 0.5, height: 0.66, stagger: 0, ringRadius: 1 };
const COMPACT_MARKS = { gap: 0.13, width: 0.37, height: 0.5, stagger: 0.25, ringRadius: 0.84 };
const MIN_REGULAR_NOTE_DISTANCE = 2.45;

type MarkSizes = typeof REGULAR_MARKS;

export function findGradedNote(grades: BarGrades, note: Note | null) {
  return grades.notes.find(({ tick, voice }) => tick === note?.tick && voice === note.voice);
}

/** Returns the graded noteheads in their colors, the grade marks and the extra hits. */
export function listGradeLayers(layout: BarLayout, grades: BarGrades): Layer[] {
  const noteheadLayers = layout.shapes
    .filter(({ kind }) => kind === "notehead")
    .flatMap((notehead) => {
      const grade = findGradedNote(grades, notehead.note)?.grade;
      if (!grade) return [];
      return [
        createShapeLayer(notehead, grade),
        ...listMarkLayers(notehead, grade, getMarkSizes(layout, notehead.tick)),
      ];
    });
  return [...noteheadLayers, ...grades.extras.map((extra) => createExtraLayer(layout, extra))];
}

function getMarkSizes({ bar, tickWidth }: BarLayout, tick: number): MarkSizes {
  const hasCloseNote = bar.notes.some(
    (note) =>
      note.tick !== tick && Math.abs(note.tick - tick) * tickWidth < MIN_REGULAR_NOTE_DISTANCE,
  );
  return hasCloseNote ? COMPACT_MARKS : REGULAR_MARKS;
}

function listMarkLayers(
  { left, top, right, bottom }: Shape,
  grade: GradedNote["grade"],
  sizes: MarkSizes,
): Layer[] {
  if (grade === "perfect") return [];

  const y = (top + bottom) / 2;
  if (grade === "missed") {
    return [
      {
        ink: grade,
        paint: "dashed",
        pathData: traceCircle((left + right) / 2, y, sizes.ringRadius),
      },
    ];
  }
  const direction = grade === "early" ? -1 : 1;
  const baseX = (grade === "early" ? left : right) + direction * sizes.gap;
  const tipX = baseX + direction * sizes.width;
  const pathData = traceTriangle(baseX, tipX, y + direction * sizes.stagger, sizes.height);
  return [{ ink: grade, paint: "filled", pathData }];
}

function createExtraLayer(layout: BarLayout, { tick, voice }: ExtraHit): Layer {
  const { noteheadXBlack, noteheadXBlackSmall, noteheadBlackSmall } = MUSIC_GLYPHS;
  const glyph =
    VOICE_NOTATION[voice].notehead === noteheadXBlack ? noteheadXBlackSmall : noteheadBlackSmall;
  const left = Math.min(getTickX(layout, tick) - glyph.width / 2, layout.width - glyph.width);
  return createShapeLayer(placeGlyph("notehead", tick, glyph, left, getVoiceY(voice)), "extra");
}
