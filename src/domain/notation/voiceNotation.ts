import type { DrumVoice } from "../lesson/voices";
import { MUSIC_GLYPHS } from "./glyphs.generated";
import type { Glyph } from "./shapes";

const { noteheadBlack, noteheadXBlack, noteheadDiamondBlack, noteheadSlashedBlack1 } = MUSIC_GLYPHS;

type VoiceNotation = {
  /** Half spaces down from the top line. Even positions are lines. */
  staffPosition: number;
  notehead: Glyph;
};

export const VOICE_NOTATION: Record<DrumVoice, VoiceNotation> = {
  crash: { staffPosition: -2, notehead: noteheadXBlack },
  hhClosed: { staffPosition: -1, notehead: noteheadXBlack },
  hhOpen: { staffPosition: -1, notehead: noteheadXBlack },
  ride: { staffPosition: 0, notehead: noteheadXBlack },
  rideBell: { staffPosition: 0, notehead: noteheadDiamondBlack },
  tom1: { staffPosition: 1, notehead: noteheadBlack },
  tom2: { staffPosition: 2, notehead: noteheadBlack },
  snare: { staffPosition: 3, notehead: noteheadBlack },
  rimshot: { staffPosition: 3, notehead: noteheadSlashedBlack1 },
  crossStick: { staffPosition: 3, notehead: noteheadXBlack },
  floorTom: { staffPosition: 5, notehead: noteheadBlack },
  kick: { staffPosition: 7, notehead: noteheadBlack },
  hhPedal: { staffPosition: 9, notehead: noteheadXBlack },
};

export function getVoiceY(voice: DrumVoice): number {
  return VOICE_NOTATION[voice].staffPosition / 2;
}
