import type { Pattern } from "@/domain/lesson/types";
import type { TimelineAnchor } from "@/domain/run/anchor";

import { listStrokes, type Performance } from "../performance";

/** At one tick a millisecond: kick at 0 and 1920 ms, snare at 960 and 2880 ms. */
const PATTERN: Pattern = {
  bpm: 125,
  timeSig: "4/4",
  bars: 2,
  notes: [1, 2].flatMap((bar) => [
    { bar, tick: 0, voice: "kick", accent: false },
    { bar, tick: 960, voice: "snare", accent: false },
  ]),
};

const ANCHOR: TimelineAnchor = {
  startTimeMs: 0,
  startTick: 0,
  tickDurationMs: 1,
  rangeStartTick: 0,
  rangeEndTick: 3840,
  isLooping: false,
};

function listTimesMs(performance: Performance, anchor: Partial<TimelineAnchor> = {}) {
  const played = { pattern: PATTERN, anchor: { ...ANCHOR, ...anchor }, performance };
  return listStrokes(played, -1000, 4000).map(({ timeMs }) => timeMs);
}

test.each<[string, Performance, number[]]>([
  ["an empty performance is exact", {}, [0, 960, 1920, 2880]],
  [
    "offsets add up",
    { offsetMs: 10, offsetMsByVoice: { kick: -30 }, offsetMsByBar: { 2: 5 } },
    [-20, 970, 1905, 2895],
  ],
  ["omitted notes are evenly spread", { omittedRatio: 0.5 }, [0, 1920]],
  ["a voice or a bar can be omitted", { omittedVoices: ["kick"], omittedBars: [1] }, [2880]],
])("%s", (_title, performance, expectedTimesMs) => {
  expect(listTimesMs(performance)).toEqual(expectedTimesMs);
});

test("a loop that resumes in bar 2 continues into its next repetition", () => {
  expect(listTimesMs({ omittedBars: [2] }, { startTick: 1920, isLooping: true })).toEqual([
    1920, 2880,
  ]);
});

test("jitter depends only on the seed", () => {
  expect(listTimesMs({ jitterMs: 20, seed: 1 })).toEqual(listTimesMs({ jitterMs: 20, seed: 1 }));
  expect(listTimesMs({ jitterMs: 20, seed: 1 })).not.toEqual(
    listTimesMs({ jitterMs: 20, seed: 2 }),
  );
});
