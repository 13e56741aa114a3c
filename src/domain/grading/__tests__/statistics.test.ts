import { listDrumTimings } from "../statistics";
import type { GradedNote } from "../types";

function createNote(voice: GradedNote["voice"], offsetMs: number | null): GradedNote {
  return { tick: 0, voice, grade: offsetMs === null ? "missed" : "perfect", offsetMs };
}

test("a drum's mean and population spread leave out its missed notes", () => {
  const notes = [-30, -10, null].map((offsetMs) => createNote("kick", offsetMs));

  expect(listDrumTimings(notes)).toEqual([
    { voice: "kick", meanOffsetMs: -20, spreadMs: 10, hits: 2, misses: 1 },
  ]);
});

test("a drum without hits has a mean and a spread of 0", () => {
  expect(listDrumTimings([createNote("ride", null)])).toEqual([
    { voice: "ride", meanOffsetMs: 0, spreadMs: 0, hits: 0, misses: 1 },
  ]);
});
