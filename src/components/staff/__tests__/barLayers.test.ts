import type { BarGrades, GradedNote } from "@/domain/grading/types";
import { getTickX } from "@/domain/notation/layoutBar";
import { getShape, layoutSteps } from "@test/engraving";

import { listBackgroundLayers } from "../barLayers";
import { listGradeLayers } from "../gradeLayers";
import { getLayerKey, type Layer, mergeLayers } from "../layers";
import { listStaticLayers } from "../shapeLayers";
import { listHitDotLayers } from "../timingStripLayers";

const SNARE_BAR = layoutSteps("snare | . x . . |");
const GROOVE_BAR = layoutSteps("hhClosed | x x x x |\n snare | . x . x |\n kick | x . x . |");

function gradeSnare(grade: GradedNote["grade"], offsetMs: number | null): BarGrades {
  return { notes: [{ tick: 480, voice: "snare", grade, offsetMs }], extras: [] };
}

/** Returns the point of the first `command` in the layer's path. */
function getPoint(layer: Layer | undefined, command: "M" | "L") {
  const [, x, y] =
    new RegExp(`${command}(-?[\\d.]+) (-?[\\d.]+)`).exec(layer?.pathData ?? "") ?? [];
  return { x: Number(x), y: Number(y) };
}

test.each(["perfect", "early", "late", "missed"] as const)(
  "a %s note takes that color",
  (grade) => {
    const [notehead] = listGradeLayers(SNARE_BAR, gradeSnare(grade, 0));

    expect(notehead?.ink).toBe(grade);
  },
);

test("a grade leaves the other note of a chord uncolored", () => {
  const layout = layoutSteps("hhClosed | . x . . |\n snare | . x . . |");

  expect(listGradeLayers(layout, gradeSnare("perfect", 0)).map(({ ink }) => ink)).toEqual([
    "perfect",
  ]);
});

test("an early note has a triangle that points left from it", () => {
  const [, triangle] = listGradeLayers(SNARE_BAR, gradeSnare("early", -60));

  expect(getPoint(triangle, "M").x).toBeLessThan(getShape(SNARE_BAR, "notehead").left);
  expect(getPoint(triangle, "L").x).toBeLessThan(getPoint(triangle, "M").x);
});

test("a late note has a triangle that points right from it", () => {
  const [, triangle] = listGradeLayers(SNARE_BAR, gradeSnare("late", 60));

  expect(getPoint(triangle, "M").x).toBeGreaterThan(getShape(SNARE_BAR, "notehead").right);
  expect(getPoint(triangle, "L").x).toBeGreaterThan(getPoint(triangle, "M").x);
});

test("a missed note has a dashed ring", () => {
  expect(listGradeLayers(SNARE_BAR, gradeSnare("missed", null)).map(getLayerKey)).toContain(
    "missed-dashed",
  );
});

test("an extra hit is drawn at its tick, on its drum's position", () => {
  const [extra] = listGradeLayers(SNARE_BAR, {
    notes: [],
    extras: [{ tick: 1000, voice: "kick" }],
  });
  const topLeft = getPoint(extra, "M");

  expect(topLeft.x).toBeCloseTo(getTickX(SNARE_BAR, 1000) - 0.38, 1);
  expect(topLeft.y).toBeCloseTo(3.5 - 0.33, 1);
});

test("the timing strip plots a hit at its offset from the note", () => {
  const [dot] = listHitDotLayers(SNARE_BAR, gradeSnare("late", 60), 2);

  expect(getPoint(dot, "M").x).toBeCloseTo(getTickX(SNARE_BAR, 480 + 30));
});

test("the timing strip has no dot for a missed note", () => {
  expect(listHitDotLayers(SNARE_BAR, gradeSnare("missed", null), 2)).toEqual([]);
});

test("the noteheads of unpractised voices are dimmed", () => {
  const noteheads = GROOVE_BAR.shapes.filter(({ kind }) => kind === "notehead");

  const layers = mergeLayers(listStaticLayers(noteheads, ["snare", "kick"]));

  expect(layers.map(getLayerKey)).toEqual(["dimmed-thickened", "main-filled"]);
});

test("stems and rests are dimmed only in a part without a practised voice", () => {
  expect(listBackgroundLayers(GROOVE_BAR, ["snare"]).map(getLayerKey)).toContain("dimmed-filled");
  expect(listBackgroundLayers(GROOVE_BAR, ["snare", "kick"]).map(getLayerKey)).not.toContain(
    "dimmed-filled",
  );
});
