import type { Pattern } from "@/domain/lesson/types";
import { engravePattern } from "@/domain/notation/engraveBar";
import { getFrame } from "@/domain/notation/frame";
import { MUSIC_GLYPHS } from "@/domain/notation/glyphs.generated";
import type { BarLayout } from "@/domain/notation/layoutBar";
import { breakIntoLines, getMinLineWidth, layoutLine } from "@/domain/notation/lines";
import type { Box, Shape, ShapeKind } from "@/domain/notation/shapes";

/** In staff spaces: half a point at the size of a phone's staff. */
const TOLERANCE = 0.05;

/** Pairs of kinds that are drawn joined when they belong to one chord, beam or bracket. */
const JOINED_KINDS: [ShapeKind, ShapeKind][] = [
  ["stem", "notehead"],
  ["stem", "beam"],
  ["stem", "flag"],
  ["stem", "ledgerLine"],
  ["notehead", "ledgerLine"],
  ["rest", "ledgerLine"],
  ["tupletBracket", "tupletBracket"],
];

/**
 * Describes each collision in `pattern` when every bar is as narrow as the layout allows, with all
 * captions and signs. A phone of any width draws that layout or a wider one, scaled to fit.
 */
export function findCollisions(pattern: Pattern): string[] {
  const bars = engravePattern(pattern, { hasCounting: true, hasSticking: true });
  const score = { bars, bpm: pattern.bpm, loop: { firstBar: 1, lastBar: pattern.bars } };
  return breakIntoLines(score, 1)
    .flatMap((line) => layoutLine(line, 1, getMinLineWidth([line]), getFrame(bars)))
    .flatMap(findBarCollisions);
}

/** Describes each pair of overlapping symbols, and each symbol that leaves the bar's area. */
export function findBarCollisions({ bar, frame, width, shapes }: BarLayout): string[] {
  const area = { left: 0, top: frame.top, right: width, bottom: frame.top + frame.height };
  const symbols = shapes.filter(({ kind }) => kind !== "staffLine");
  return symbols.flatMap((symbol, index) => {
    const problems = symbols
      .slice(index + 1)
      .filter((other) => isColliding(symbol, other))
      .map((other) => `overlaps ${describeShape(other)}`);
    if (!isInside(symbol, area)) problems.push("is clipped");
    return problems.map((problem) => `bar ${bar.number}: ${describeShape(symbol)} ${problem}`);
  });
}

function describeShape({ kind, note, tick }: Shape): string {
  return `${note?.voice ?? kind} at tick ${tick}`;
}

function isColliding(first: Shape, second: Shape): boolean {
  if (!isOverlapping(first, second) || isJoined(first, second)) return false;
  return listInkBoxes(first).some((box) =>
    listInkBoxes(second).some((other) => isOverlapping(box, other)),
  );
}

function isJoined(first: Shape, second: Shape): boolean {
  const isSameChord =
    first.part === second.part && first.tick <= second.endTick && second.tick <= first.endTick;
  return (
    isSameChord &&
    JOINED_KINDS.some(
      ([kind, otherKind]) =>
        (first.kind === kind && second.kind === otherKind) ||
        (first.kind === otherKind && second.kind === kind),
    )
  );
}

/** A slashed notehead is an oval with a tip at two corners, so most of its box is empty. */
function listInkBoxes(shape: Shape): Box[] {
  const { noteheadSlashedBlack1: slashed, noteheadBlack: oval } = MUSIC_GLYPHS;
  if (shape.glyph !== slashed) return [shape];

  const { left, top, right, bottom } = shape;
  const tipWidth = (slashed.width - oval.width) / 2;
  const tipHeight = oval.top - slashed.top;
  return [
    {
      left: left + tipWidth,
      top: top + tipHeight,
      right: right - tipWidth,
      bottom: bottom - tipHeight,
    },
    { left: right - tipWidth, top, right, bottom: top + tipWidth },
    { left, top: bottom - tipWidth, right: left + tipWidth, bottom },
  ];
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  );
}

function isInside(box: Box, area: Box): boolean {
  return (
    box.left > area.left - TOLERANCE &&
    box.top > area.top - TOLERANCE &&
    box.right < area.right + TOLERANCE &&
    box.bottom < area.bottom + TOLERANCE
  );
}
