import { memo } from "react";

import type { DrumVoice } from "@/domain/lesson/voices";
import { MUSIC_GLYPHS } from "@/domain/notation/glyphs.generated";
import { createLedgerLine } from "@/domain/notation/noteheads";
import { centerGlyph, type Shape } from "@/domain/notation/shapes";
import { VOICE_NOTATION } from "@/domain/notation/voiceNotation";

import { ShapeDrawing } from "./ShapeDrawing";

const BOUNDS = { left: -1.1, top: -1.1, right: 1.1, bottom: 1.1 };

/** The crash's ledger line and the open hi-hat's circle tell the X noteheads apart. */
function listShapes(voice: DrumVoice): Shape[] {
  const notehead = centerGlyph(
    "notehead",
    0,
    VOICE_NOTATION[voice].notehead,
    voice === "hhOpen" ? 0.5 : 0,
  );
  if (voice === "crash") return [createLedgerLine(notehead, 0), notehead];
  if (voice === "hhOpen")
    return [notehead, centerGlyph("articulation", 0, MUSIC_GLYPHS.pictOpen, -0.2)];
  return [notehead];
}

type NoteheadIconProps = { voice: DrumVoice; size: number; color: string };

export const NoteheadIcon = memo(function NoteheadIcon({ voice, size, color }: NoteheadIconProps) {
  return <ShapeDrawing shapes={listShapes(voice)} bounds={BOUNDS} size={size} color={color} />;
});
