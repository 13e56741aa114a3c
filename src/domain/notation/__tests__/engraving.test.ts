import { getCenter, getShape, layoutSteps, listGlyphNames, listShapes } from "@test/engraving";

import { STAFF_HEIGHT } from "../dimensions";

describe("voices", () => {
  test.each([
    ["crash", -2, "noteheadXBlack", "up"],
    ["hhClosed", -1, "noteheadXBlack", "up"],
    ["hhOpen", -1, "noteheadXBlack", "up"],
    ["ride", 0, "noteheadXBlack", "up"],
    ["rideBell", 0, "noteheadDiamondBlack", "up"],
    ["tom1", 1, "noteheadBlack", "up"],
    ["tom2", 2, "noteheadBlack", "up"],
    ["snare", 3, "noteheadBlack", "up"],
    ["rimshot", 3, "noteheadSlashedBlack1", "up"],
    ["crossStick", 3, "noteheadXBlack", "up"],
    ["floorTom", 5, "noteheadBlack", "up"],
    ["kick", 7, "noteheadBlack", "down"],
    ["hhPedal", 9, "noteheadXBlack", "down"],
  ])(
    "%s is at staff position %i with %s and its stem %s",
    (voice, position, glyphName, direction) => {
      const layout = layoutSteps(`${voice} | x . . . |`);
      const notehead = getShape(layout, "notehead");

      expect(getCenter(notehead).y * 2).toBeCloseTo(position, 1);
      expect(notehead.glyph?.name).toBe(glyphName);
      expect(getShape(layout, "stem").top < notehead.top ? "up" : "down").toBe(direction);
    },
  );

  test("a crash is on a ledger line", () => {
    expect(getCenter(getShape(layoutSteps("crash | x . . . |"), "ledgerLine")).y).toBeCloseTo(-1);
  });
});

describe("chords", () => {
  test("simultaneous hand notes share a stem and a column", () => {
    const layout = layoutSteps("tom1 | x . . . |\n snare | x . . . |");
    const [snare, tom] = listShapes(layout, "notehead");

    expect(listShapes(layout, "stem")).toHaveLength(1);
    expect(tom?.left).toBe(snare?.left);
  });

  test("the upper of two adjacent noteheads moves across the stem", () => {
    const layout = layoutSteps("tom2 | x . . . |\n snare | x . . . |");
    const [snare, tom] = listShapes(layout, "notehead").map(getCenter);
    const stem = getShape(layout, "stem");

    expect(snare?.x).toBeLessThan(stem.left);
    expect(tom?.x).toBeGreaterThan(stem.right);
  });

  test("a stem reaches at least 3 spaces past the nearest notehead", () => {
    const layout = layoutSteps("crash | x . . . |\n floorTom | x . . . |");

    expect(getShape(layout, "stem").top).toBeLessThanOrEqual(-4);
  });

  test("the beams of a bar are level across different drums", () => {
    const layout = layoutSteps("hhClosed | xx . . . |\n floorTom | . xx . . |");
    const [first, second] = listShapes(layout, "beam");

    expect(second?.top).toBe(first?.top);
  });

  test("unbeamed eighths and sixteenths take flags in their stem's direction", () => {
    const layout = layoutSteps("snare | .x ...x xx x |\n kick | .x ...x xx x |");

    expect(listGlyphNames(layout, "flag")).toEqual([
      "flag8thUp",
      "flag16thUp",
      "flag8thDown",
      "flag16thDown",
    ]);
  });

  test("the dot of a note on a line is in the space above", () => {
    expect(getCenter(getShape(layoutSteps("tom2 | x..x . . . |"), "dot")).y).toBeCloseTo(0.5);
  });

  test("a ghost note is between parentheses", () => {
    const layout = layoutSteps("snare | g . . . |");
    const notehead = getShape(layout, "notehead");
    const [opening, closing] = listShapes(layout, "parenthesis");

    expect(opening?.right).toBeLessThan(notehead.left);
    expect(closing?.left).toBeGreaterThan(notehead.right);
  });
});

describe("articulations", () => {
  test("a hand's accent is above its stem", () => {
    const layout = layoutSteps("snare | X . . . |");

    expect(getShape(layout, "articulation").bottom).toBeLessThan(getShape(layout, "stem").top);
  });

  test("a foot's accent is below its stem", () => {
    const layout = layoutSteps("kick | X . . . |");

    expect(getShape(layout, "articulation").top).toBeGreaterThan(getShape(layout, "stem").bottom);
  });

  test("each open hi-hat has a circle, and only the first closed one after it has a plus", () => {
    const layout = layoutSteps("hhOpen | . xx . . |\n hhClosed | xx . xx xx |");

    expect(
      listShapes(layout, "articulation").map(({ tick, glyph }) => [tick, glyph?.name]),
    ).toEqual([
      [480, "pictOpen"],
      [720, "pictOpen"],
      [960, "brassMuteClosed"],
    ]);
  });

  test("a hi-hat that opened in an earlier bar is closed with a plus", () => {
    const layout = layoutSteps("hhOpen | . . . .x | |\n hhClosed | | xx xx xx xx |");

    expect(getShape(layout, "articulation")).toMatchObject({
      tick: 0,
      glyph: { name: "brassMuteClosed" },
    });
  });
});

describe("parts", () => {
  test.each(["snare", "kick"])("a bar of %s alone has no rests for the other part", (voice) => {
    expect(listShapes(layoutSteps(`${voice} | x x x x |`), "rest")).toEqual([]);
  });

  test("an empty bar has one whole rest in its middle", () => {
    const layout = layoutSteps("snare | . . . . |");

    expect(listGlyphNames(layout, "rest")).toEqual(["restWhole"]);
    expect(getCenter(getShape(layout, "rest")).x).toBeCloseTo(layout.width / 2);
  });

  test("each part's rests are on its own side of the staff", () => {
    const [handRest, footRest] = listShapes(
      layoutSteps("snare | . x x x |\n kick | x . x x |"),
      "rest",
    ).map(getCenter);

    expect(handRest?.y).toBeLessThan(STAFF_HEIGHT / 2);
    expect(footRest?.y).toBeGreaterThan(STAFF_HEIGHT / 2);
  });

  test("a rest that both parts share is drawn once, in the middle of the staff", () => {
    const layout = layoutSteps("snare | x . x x |\n kick | x . x x |");

    expect(getCenter(getShape(layout, "rest")).y).toBeCloseTo(STAFF_HEIGHT / 2, 1);
  });
});

describe("captions", () => {
  test.each([
    ["4/4", "x x x x", "1 2 3 4"],
    ["4/4", "x xx x x", "1 & 2 & 3 & 4 &"],
    ["3/4", "x ...x xx", "1 & 2 e & a 3 &"],
    ["3/4", "x x.x x", "1 2 trip let 3"],
    ["6/8", "x x....x", "1 2 3 4 & 5 & 6 &"],
  ] as const)("the %s bar %s is counted %s", (timeSig, steps, expected) => {
    const counts = layoutSteps(`snare | ${steps} |`, timeSig).shapes.filter(({ kind }) =>
      kind.endsWith("Count"),
    );

    expect(counts.map(({ glyph }) => glyph?.name).join(" ")).toBe(expected);
  });

  test("sticking is centered under its note, between the staff and the counting", () => {
    const layout = layoutSteps("snare | . l . . |");
    const sticking = getShape(layout, "sticking");

    expect(sticking.glyph?.name).toBe("L");
    expect(getCenter(sticking).x).toBeCloseTo(getCenter(getShape(layout, "notehead")).x);
    expect(sticking.top).toBeGreaterThan(STAFF_HEIGHT);
    expect(listShapes(layout, "beatCount")[0]?.top).toBeGreaterThan(sticking.bottom);
  });
});

test("horizontal position is linear in time", () => {
  const layout = layoutSteps("snare | x xxx x..x .xx. |");

  for (const notehead of listShapes(layout, "notehead")) {
    expect(getCenter(notehead).x).toBeCloseTo(layout.downbeatX + notehead.tick * layout.tickWidth);
  }
});
