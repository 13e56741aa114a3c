import type { DrumVoice } from "@/domain/lesson/voices";
import { createSimulatedClock } from "@test/simulatedClock";

import { createHandsFreeDetector, type HandsFreeGesture } from "../handsFree";

type TestHit = [voice: DrumVoice, timeMs: number, velocity?: number];

/** The detector is created at time 0. */
function detectGestures(...hits: TestHit[]) {
  const clock = createSimulatedClock();
  const gestures: HandsFreeGesture[] = [];
  const detector = createHandsFreeDetector(clock, (gesture) => gestures.push(gesture));
  for (const [voice, timestampMs, velocity = 100] of hits) {
    clock.advanceTo(timestampMs);
    detector.addHit({ voice, timestampMs, velocity, source: "midi" });
  }
  clock.advanceBy(5000);
  return gestures;
}

test("two crash hits between silences are the crash gesture", () => {
  expect(detectGestures(["crash", 1500], ["crash", 2100])).toEqual(["crash"]);
});

test("the bow and the bell both count as the ride", () => {
  expect(detectGestures(["ride", 2000], ["rideBell", 2300])).toEqual(["ride"]);
});

test("a gesture is detected despite crosstalk", () => {
  expect(detectGestures(["crash", 2000], ["tom1", 2004, 12], ["crash", 2300])).toEqual(["crash"]);
});

test.each<[string, TestHit[]]>([
  ["one hit", [["crash", 2000]]],
  [
    "hits more than 600 ms apart",
    [
      ["crash", 2000],
      ["crash", 2601],
    ],
  ],
  [
    "two crashes struck together",
    [
      ["crash", 2000],
      ["crash", 2015],
    ],
  ],
  [
    "two different cymbals",
    [
      ["crash", 2000],
      ["ride", 2300],
    ],
  ],
  [
    "two drum hits",
    [
      ["snare", 2000],
      ["snare", 2300],
    ],
  ],
  [
    "a pair at the end of playing",
    [
      ["snare", 2000],
      ["crash", 3400],
      ["crash", 3700],
    ],
  ],
  [
    "a pair that playing follows",
    [
      ["ride", 2000],
      ["ride", 2600],
      ["ride", 3200],
    ],
  ],
  [
    "a pair with a kick under it",
    [
      ["crash", 2000],
      ["kick", 2002],
      ["crash", 2300],
    ],
  ],
  [
    "a pair just after the screen opened",
    [
      ["crash", 200],
      ["crash", 500],
    ],
  ],
])("no gesture: %s", (_, hits) => {
  expect(detectGestures(...hits)).toEqual([]);
});

test("a disposed detector drops a pending gesture", () => {
  const clock = createSimulatedClock();
  const onGesture = jest.fn();
  const detector = createHandsFreeDetector(clock, onGesture);
  for (const timestampMs of [2000, 2300]) {
    detector.addHit({ voice: "crash", timestampMs, velocity: 100, source: "midi" });
  }

  detector.dispose();
  clock.advanceTo(10_000);

  expect(onGesture).not.toHaveBeenCalled();
});
