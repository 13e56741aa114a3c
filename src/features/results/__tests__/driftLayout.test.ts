import { parsePattern } from "@test/patterns";
import { listSnareHits, playPattern, playPerformance } from "@test/simulatedRun";

import { layoutDrift } from "../driftLayout";

const TWO_BARS = parsePattern("snare | x x x x | x x x x |");
const OPTIONS = { timeSig: "4/4", profile: "standard", width: 200, plotHeight: 100 } as const;

test("an early hit lies above the perfect band and a late one below it", () => {
  const { playedBars } = playPattern(TWO_BARS, { hits: listSnareHits(-40, 520) });

  const { pointsByGrade, perfectBandHeight } = layoutDrift(playedBars, OPTIONS);

  expect(pointsByGrade.early[0]?.y).toBeLessThan(50 - perfectBandHeight / 2);
  expect(pointsByGrade.late[0]?.y).toBeGreaterThan(50 + perfectBandHeight / 2);
});

test("the axis grows to hold the largest offset", () => {
  const { playedBars } = playPattern(TWO_BARS, { hits: listSnareHits(100) });

  expect(layoutDrift(playedBars, OPTIONS).pointsByGrade.late[0]?.y).toBeLessThan(100);
});

test("missed notes and extra hits each have a row under the plot", () => {
  const { playedBars } = playPattern(TWO_BARS, { hits: listSnareHits(240) });

  const { pointsByGrade, height } = layoutDrift(playedBars, OPTIONS);

  expect([pointsByGrade.missed[0]?.y, pointsByGrade.extra[0]?.y, height]).toEqual([105, 115, 120]);
});

test("the identical repetitions of a loop are drawn once", () => {
  const options = { loop: { firstBar: 2, lastBar: 2 } };
  const { playedBars } = playPerformance(TWO_BARS, {}, { options, durationMs: 20_000 });

  expect(layoutDrift(playedBars, OPTIONS).pointsByGrade.perfect).toHaveLength(4);
});
