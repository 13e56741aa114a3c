import type { HitEvent } from "@/domain/grading/types";
import { parsePattern } from "@test/patterns";
import { listExactHits, playPattern } from "@test/simulatedRun";

import { measureDynamics } from "../dynamics";

function measureVelocities(
  steps: string,
  velocities: number[],
  source: HitEvent["source"] = "midi",
) {
  const pattern = parsePattern(steps);
  const hits = listExactHits(pattern).map((hit, index) => ({
    ...hit,
    source,
    velocity: velocities[index],
  }));
  return measureDynamics(pattern, playPattern(pattern, { hits }).playedBars);
}

test("accents are measured against the player's own level", () => {
  expect(measureVelocities("snare | X x X x |", [45, 30, 45, 30])).toEqual({
    accents: { velocityRatio: 1.5, isDistinct: true },
    ghosts: null,
  });
});

test("ghost notes are compared with the same drum, not with a softer one", () => {
  const steps = `
    snare    | x g . . |
    hhClosed | . . x x |`;

  expect(measureVelocities(steps, [100, 30, 30, 30]).ghosts).toEqual({
    velocityRatio: 0.3,
    isDistinct: true,
  });
});

test("a drum that has only accents is compared with the other drums", () => {
  const steps = `
    tom1  | X . . . |
    snare | . x . . |`;

  expect(measureVelocities(steps, [88, 80]).accents).toEqual({
    velocityRatio: 1.1,
    isDistinct: false,
  });
});

test("pads have no dynamics", () => {
  expect(measureVelocities("snare | X x g x |", [100, 100, 100, 100], "pad")).toEqual({
    accents: null,
    ghosts: null,
  });
});
