import { parsePattern } from "@test/patterns";
import { listSnareHits, startSimulatedRun } from "@test/simulatedRun";

const TWO_BARS = parsePattern("snare | x x x x | x x x x |");

/** Plays every note up to `floodStartMs`, and then sends 5,000 hits in one second. */
function playUntilFlood(floodStartMs: number) {
  const simulation = startSimulatedRun(TWO_BARS);
  const noteTimesMs = Array.from({ length: 8 }, (_, index) => index * 480);
  const floodTimesMs = Array.from({ length: 5000 }, (_, index) => floodStartMs + index / 5);
  simulation.playHits(
    listSnareHits(...noteTimesMs.filter((timeMs) => timeMs < floodStartMs), ...floodTimesMs),
  );
  return simulation;
}

test("a flood of 5,000 hits a second pauses the run and checkpoints its completed bars", () => {
  const { run, getResult } = playUntilFlood(3000);

  expect(run.position.getSnapshot()).toMatchObject({ pauseReason: "flood", bar: 2 });
  expect(getResult().counts).toMatchObject({ perfect: 4, extra: 0 });
});

test.each([1900, 3000])("no hit of a flood from %i ms is scored", (floodStartMs) => {
  const { run, getResult } = playUntilFlood(floodStartMs);

  run.stop();

  expect(getResult().accuracy).toBe(100);
});

test("a run can be finished after a flood", () => {
  const { run, playHits, advanceToEnd, getResult } = playUntilFlood(3000);

  run.resume();
  playHits(listSnareHits(0, 480, 960, 1440));
  advanceToEnd();

  expect(getResult().qualifyingAccuracy).toBe(100);
});
