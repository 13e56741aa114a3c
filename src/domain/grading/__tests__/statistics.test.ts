import { listDrumTimings } from "../statistics";

test("a drum's mean and population spread leave out its missed notes", () => {
  const notes = [-30, -10, null].map((offsetMs) => ({ voice: "kick", offsetMs }));

  expect(listDrumTimings(notes)).toEqual([
    { voice: "kick", meanOffsetMs: -20, spreadMs: 10, hits: 2, misses: 1 },
  ]);
});

test("a drum without hits has a mean and a spread of 0", () => {
  expect(listDrumTimings([{ voice: "ride", offsetMs: null }])).toEqual([
    { voice: "ride", meanOffsetMs: 0, spreadMs: 0, hits: 0, misses: 1 },
  ]);
});
