import type { Performance } from "@dev/midi/performance";
import { parseLesson } from "@test/patterns";
import { playPerformance } from "@test/simulatedRun";

import { chooseTip } from "../tip";
import { chooseTipAction } from "../tipAction";

const LESSON = parseLesson(`
  ride | x x x x | x x x x | x x x x |
  kick | x . . . | x . x x | x . x . |`);

function chooseAction(performance: Performance, options = {}, access = {}) {
  const result = playPerformance(LESSON, performance, { options, durationMs: 20_000 });
  return chooseTipAction(LESSON, result, chooseTip(LESSON, result), {
    isPro: false,
    isCalibrated: false,
    isNextLessonUnlocked: true,
    ...access,
  });
}

test("a displaced bar is looped more slowly, with every drum", () => {
  expect(chooseAction({ offsetMsByBar: { 3: -50 } })).toEqual({
    type: "drill",
    options: { profile: "standard", tempoPct: 70, loop: { firstBar: 3, lastBar: 3 } },
  });
});

test("a missed drum is drilled alone, in the bar where it missed most", () => {
  expect(chooseAction({ omittedVoices: ["kick"] })).toMatchObject({
    options: {
      loop: { firstBar: 2, lastBar: 2 },
      practisedVoices: ["kick"],
    },
  });
});

test("a delayed input is calibrated", () => {
  expect(chooseAction({ offsetMs: 200 })).toEqual({ type: "calibrate" });
});

describe("without a fault", () => {
  test("a slow run goes to the next tempo", () => {
    expect(chooseAction({}, { tempoPct: 95 })).toMatchObject({
      type: "nextTempo",
      options: { tempoPct: 100 },
    });
  });

  test("a drill at full tempo goes to the whole lesson", () => {
    expect(chooseAction({}, { loop: { firstBar: 2, lastBar: 2 } })).toEqual({
      type: "wholeLesson",
      options: { profile: "standard", tempoPct: 100 },
    });
  });

  test("three stars go to the next profile", () => {
    expect(chooseAction({}, {}, { isPro: true })).toMatchObject({
      type: "nextProfile",
      options: { profile: "expert" },
    });
  });

  test("a profile that needs Pro is not offered to a free user", () => {
    expect(chooseAction({})).toEqual({ type: "nextLesson" });
  });
});
