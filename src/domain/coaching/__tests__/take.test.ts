import { parsePattern } from "@test/patterns";
import { listSnareHits, playPattern, playPerformance, type SimulatedHit } from "@test/simulatedRun";

import { getTakeSection } from "../take";

const QUARTERS = parsePattern("snare | x x x x |");

test("a take plays each hit where it fell, with its voice and velocity", () => {
  const hits: SimulatedHit[] = [
    ...listSnareHits(510),
    { voice: "tom2", timeMs: 700, velocity: 60 },
  ];
  const { playedBars } = playPattern(QUARTERS, { hits });

  expect(getTakeSection(QUARTERS, playedBars, 0)?.pattern.notes).toMatchObject([
    { bar: 2, tick: 510, voice: "snare", velocity: 100 },
    { bar: 2, tick: 700, voice: "tom2", velocity: 60 },
  ]);
});

test("an early first hit sounds in the take's count-in", () => {
  const { playedBars } = playPattern(QUARTERS, { hits: listSnareHits(-20) });

  expect(getTakeSection(QUARTERS, playedBars, 0)?.pattern.notes).toMatchObject([
    { bar: 1, tick: 1900 },
  ]);
});

test("a Speed Builder take has one section for each tempo", () => {
  const options = { isSpeedBuilderOn: true, tempoPct: 80 };
  const { playedBars } = playPerformance(QUARTERS, {}, { options, durationMs: 13_000 });

  expect(getTakeSection(QUARTERS, playedBars, 0)).toMatchObject({
    endIndex: 2,
    pattern: { bpm: 100 },
  });
  expect(getTakeSection(QUARTERS, playedBars, 2)?.pattern.bpm).toBe(106.25);
});
