// The signs around a bar's notes: staff lines, clef, time signature, tempo, number and barlines.
import type { TimeSignature } from "../lesson/meter";
import type { Bar } from "./bars";
import {
  BARLINE_THICKNESS,
  FINAL_BARLINE_THICKNESS,
  STAFF_HEIGHT,
  STAFF_LINE_THICKNESS,
} from "./dimensions";
import { BAR_NUMBER_GLYPHS, BOLD_TEXT_GLYPHS, MUSIC_GLYPHS } from "./glyphs.generated";
import { createRectangle, getBounds, type Glyph, placeGlyph, type Shape } from "./shapes";
import { placeText } from "./text";

export type BarSigns = {
  hasClef?: boolean;
  hasTimeSignature?: boolean;
  hasNumber?: boolean;
  /** Written above the clef and time signature, in place of the bar number. */
  tempoBpm?: number;
  hasRepeatStart?: boolean;
  /** Defaults to `single`. */
  endBarline?: "single" | "final" | "repeat";
};

const CLEF_INDENT = 0.5;
const CLEF_WIDTH = CLEF_INDENT + MUSIC_GLYPHS.unpitchedPercussionClef1.width;
const TIME_SIGNATURE_WIDTH = 2.3;
const TIME_SIGNATURE_CENTER = 1.45;
const SIGN_GAP = 0.5;
const BARLINE_GAP = 0.3;
const HEADING_BASELINE_Y = -2;
const TEMPO_GAP = 0.3;

const TIME_SIGNATURE_GLYPHS: Record<TimeSignature, Glyph[]> = {
  "4/4": [MUSIC_GLYPHS.timeSig4, MUSIC_GLYPHS.timeSig4],
  "3/4": [MUSIC_GLYPHS.timeSig3, MUSIC_GLYPHS.timeSig4],
  "6/8": [MUSIC_GLYPHS.timeSig6, MUSIC_GLYPHS.timeSig8],
};

export function engraveStaffLines(width: number): Shape[] {
  return [0, 1, 2, 3, 4].map((y) =>
    createRectangle("staffLine", 0, {
      left: 0,
      top: y - STAFF_LINE_THICKNESS / 2,
      right: width,
      bottom: y + STAFF_LINE_THICKNESS / 2,
    }),
  );
}

/** Returns the signs before the first note, from x = 0, and the width that they take. */
export function engraveOpening(
  { number, timeSig }: Pick<Bar, "number" | "timeSig">,
  signs: BarSigns,
): { shapes: Shape[]; width: number } {
  const shapes: Shape[] = [];
  let width = 0;
  if (signs.hasClef) {
    shapes.push(
      placeGlyph("clef", 0, MUSIC_GLYPHS.unpitchedPercussionClef1, CLEF_INDENT, STAFF_HEIGHT / 2),
    );
    width += CLEF_WIDTH;
  }
  if (signs.hasTimeSignature) {
    shapes.push(...engraveTimeSignature(timeSig, width + TIME_SIGNATURE_CENTER));
    width += TIME_SIGNATURE_WIDTH;
  }
  if (signs.hasRepeatStart) {
    const left = width === 0 ? 0 : width + SIGN_GAP;
    const repeatSign = engraveBarline("repeat").map((shape) => ({
      ...shape,
      left: left - shape.right,
      right: left - shape.left,
    }));
    shapes.push(...repeatSign);
    width = getBounds(repeatSign).right;
  }

  if (signs.tempoBpm !== undefined) {
    shapes.push(...engraveTempo(signs.tempoBpm, timeSig));
  } else if (signs.hasNumber) {
    const position = { left: signs.hasClef ? CLEF_INDENT : 0.05, baselineY: HEADING_BASELINE_Y };
    shapes.push(...placeText("barNumber", BAR_NUMBER_GLYPHS, String(number), position));
  }
  return { shapes, width };
}

/** Returns a closing barline whose right edge is at x = 0. */
export function engraveBarline(type: BarSigns["endBarline"] = "single"): Shape[] {
  if (type === "single") return [createBarline(0, BARLINE_THICKNESS)];

  const thickLine = createBarline(0, FINAL_BARLINE_THICKNESS);
  const thinLine = createBarline(thickLine.left - BARLINE_GAP, BARLINE_THICKNESS);
  if (type === "final") return [thickLine, thinLine];

  const { repeatDot } = MUSIC_GLYPHS;
  const dotLeft = thinLine.left - BARLINE_GAP - repeatDot.width;
  const dots = [1.5, 2.5].map((y) => placeGlyph("repeatDot", 0, repeatDot, dotLeft, y));
  return [thickLine, thinLine, ...dots];
}

function createBarline(right: number, thickness: number): Shape {
  const overhang = STAFF_LINE_THICKNESS / 2;
  return createRectangle("barline", 0, {
    left: right - thickness,
    top: -overhang,
    right,
    bottom: STAFF_HEIGHT + overhang,
  });
}

function engraveTimeSignature(timeSig: TimeSignature, centerX: number): Shape[] {
  return TIME_SIGNATURE_GLYPHS[timeSig].map((glyph, index) =>
    placeGlyph("timeSignature", 0, glyph, centerX - glyph.width / 2, 1 + 2 * index),
  );
}

function engraveTempo(bpm: number, timeSig: TimeSignature): Shape[] {
  const noteY = HEADING_BASELINE_Y - 0.25;
  const shapes = [placeGlyph("tempo", 0, MUSIC_GLYPHS.metNoteQuarterUp, 0.1, noteY)];
  const getNextLeft = (gap: number) => getBounds(shapes).right + gap;
  if (timeSig === "6/8") {
    shapes.push(
      placeGlyph("tempo", 0, MUSIC_GLYPHS.metAugmentationDot, getNextLeft(TEMPO_GAP / 2), noteY),
    );
  }
  for (const text of ["=", String(bpm)]) {
    const position = { left: getNextLeft(TEMPO_GAP), baselineY: HEADING_BASELINE_Y };
    shapes.push(...placeText("tempo", BOLD_TEXT_GLYPHS, text, position));
  }
  return shapes;
}
