import type { TimeSignature } from "../meter";
import { parseSteps } from "../stepNotation";

function parseNotes(steps: string, timeSig: TimeSignature = "4/4") {
  return parseSteps("rock-01", timeSig, steps).notes;
}

test("the step count of each beat sets its subdivision", () => {
  const ticks = parseNotes("snare | x xx xxx x..x |").map((note) => note.tick);

  expect(ticks).toEqual([0, 480, 720, 960, 1120, 1280, 1440, 1800]);
});

test("a beat of 6/8 is a dotted quarter", () => {
  expect(parseNotes("snare | x.x x |", "6/8").map((note) => note.tick)).toEqual([0, 480, 720]);
});

test.each([
  ["x", { accent: false }],
  ["X", { accent: true }],
  ["r", { accent: false, sticking: "R" }],
  ["L", { accent: true, sticking: "L" }],
  ["g", { accent: false, ghost: true }],
])("the step %s gives %o", (step, stroke) => {
  expect(parseNotes(`snare | ${step} . . . |`)).toEqual([
    { bar: 1, tick: 0, voice: "snare", ...stroke },
  ]);
});

test("the rows of a system sound together, and their notes are in time order", () => {
  const notes = parseNotes(`
    snare | . x . . |
    kick  | x x . . |
  `);

  expect(notes.map((note) => [note.tick, note.voice])).toEqual([
    [0, "kick"],
    [480, "kick"],
    [480, "snare"],
  ]);
});

test("a blank line continues with the next bars", () => {
  const steps = `
    snare | x . . . |         |

    kick  |         | x . . . |
  `;

  expect(parseSteps("rock-01", "4/4", steps)).toMatchObject({
    bars: 4,
    notes: [
      { bar: 1, voice: "snare" },
      { bar: 4, voice: "kick" },
    ],
  });
});

test.each([
  ["snare | x x x x | x x x |", "bar 2, voice snare: expected 4 beats, found 3"],
  ["kick | x xxxxx x x |", "bar 1, voice kick: beat 2 has 5 steps, expected one of 1, 2, 3, 4"],
  ["kick | x x x x |\n\nride | x x o x |", 'bar 2, voice ride: unknown step "o" in beat 3'],
  ["cowbell | x x x x |", "bar 1, voice cowbell: unknown voice"],
  ["snare | x x x x | x x x x", 'bar 2, voice snare: expected "|" at the end of the bar'],
  ["kick | x . . . |\nkick | . x . . |", "bar 1, voice kick: the voice has two rows"],
  [
    "kick | | |\nsnare | x x x x |",
    "bar 2, voice snare: expected 2 bars as in the row above, found 1",
  ],
  [
    "ride | xxx x x x |\nkick | xx . . . |",
    "bar 1, voice kick: beat 1 mixes triplets with straight notes",
  ],
])("the malformed pattern %j names the lesson, bar and voice", (steps, expectedMessage) => {
  expect(() => parseNotes(steps)).toThrow(`Lesson rock-01, ${expectedMessage}`);
});

test("a beat of 6/8 cannot have four steps", () => {
  expect(() => parseNotes("snare | xxxx x |", "6/8")).toThrow("expected one of 1, 3, 6");
});

test("a pattern without rows names the lesson", () => {
  expect(() => parseNotes("\n")).toThrow("Lesson rock-01: steps has no rows");
});
