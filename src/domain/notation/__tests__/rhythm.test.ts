import { layoutSteps, listShapes } from "@test/engraving";
import { parsePattern } from "@test/patterns";

import { METERS, type TimeSignature } from "../../lesson/meter";
import { type RhythmEvent, spellRhythm } from "../rhythm";

const DENOMINATORS = { whole: 1, half: 2, quarter: 4, eighth: 8, sixteenth: 16 };

function formatEvent({ value, isDotted, isRest }: RhythmEvent): string {
  return `${isRest ? "r" : ""}${DENOMINATORS[value]}${isDotted ? "." : ""}`;
}

function listEvents(steps: string, timeSig: TimeSignature): RhythmEvent[] {
  const onsetTicks = parsePattern(`snare | ${steps} |`, timeSig).notes.map(({ tick }) => tick);
  return spellRhythm(onsetTicks, timeSig).flatMap(({ events }) => events);
}

/**
 * Describes the engraving of one beat. 8 is an eighth note, 8. a dotted one and r8 a rest. Square
 * brackets enclose a beam. A secondary beam leaves a note to the left (-16) or to the right (16-).
 */
function describeBeat(beat: string, timeSig: TimeSignature): string {
  const { beatsPerBar, ticksPerBeat } = METERS[timeSig];
  const steps = beat + " x".repeat(beatsPerBar - 1);
  const layout = layoutSteps(`snare | ${steps} |`, timeSig);
  const [primaryBeam, ...secondaryBeams] = listShapes(layout, "beam");
  const formatBeamAt = (x: number) =>
    secondaryBeams.some(({ left, right }) => left < x && x < right) ? "-" : "";

  return listEvents(steps, timeSig)
    .filter(({ tick }) => tick < ticksPerBeat)
    .map((event) => {
      const stem = listShapes(layout, "stem").find(({ tick }) => tick === event.tick);
      if (!stem) return formatEvent(event);
      const opening = primaryBeam?.tick === event.tick ? "[" : "";
      const closing = primaryBeam?.endTick === event.tick ? "]" : "";
      return (
        opening +
        formatBeamAt(stem.left - 0.3) +
        formatEvent(event) +
        formatBeamAt(stem.right + 0.3) +
        closing
      );
    })
    .join(" ");
}

test.each([
  ["....", "r4"],
  ["...x", "r8. 16"],
  ["..x.", "r8 8"],
  ["..xx", "r8 [16- -16]"],
  [".x..", "r16 8."],
  [".x.x", "r16 [8 -16]"],
  [".xx.", "r16 [16- 8]"],
  [".xxx", "r16 [16- -16- -16]"],
  ["x...", "4"],
  ["x..x", "[8. -16]"],
  ["x.x.", "[8 8]"],
  ["x.xx", "[8 16- -16]"],
  ["xx..", "[16- 8.]"],
  ["xx.x", "[16- 8 -16]"],
  ["xxx.", "[16- -16 8]"],
  ["xxxx", "[16- -16- -16- -16]"],
])("the beat of sixteenths %s is engraved as %s", (beat, expected) => {
  expect(describeBeat(beat, "4/4")).toBe(expected);
});

describe.each([
  { beat: "...", expected: "r4", hasNumber: false, hasBracket: false },
  { beat: "..x", expected: "r4 8", hasNumber: true, hasBracket: true },
  { beat: ".x.", expected: "r8 4", hasNumber: true, hasBracket: true },
  { beat: ".xx", expected: "r8 [8 8]", hasNumber: true, hasBracket: true },
  { beat: "x..", expected: "4", hasNumber: false, hasBracket: false },
  { beat: "x.x", expected: "[8 r8 8]", hasNumber: true, hasBracket: false },
  { beat: "xx.", expected: "8 4", hasNumber: true, hasBracket: true },
  { beat: "xxx", expected: "[8 8 8]", hasNumber: true, hasBracket: false },
])("the triplet beat $beat", ({ beat, expected, hasNumber, hasBracket }) => {
  test(`is engraved as ${expected}`, () => {
    expect(describeBeat(beat, "4/4")).toBe(expected);
  });

  test(`has ${hasNumber ? "a" : "no"} number and ${hasBracket ? "a" : "no"} bracket`, () => {
    const layout = layoutSteps(`snare | ${beat} x x x |`);

    expect(listShapes(layout, "tupletNumber").length > 0).toBe(hasNumber);
    expect(listShapes(layout, "tupletBracket").length > 0).toBe(hasBracket);
  });
});

test.each([
  ["......", "r4."],
  [".....x", "r8 r8 r16 16"],
  ["....x.", "r8 r8 8"],
  ["....xx", "r8 r8 [16- -16]"],
  ["...x..", "r8 r16 8."],
  ["...x.x", "r8 r16 [8 -16]"],
  ["...xx.", "r8 r16 [16- 8]"],
  ["...xxx", "r8 r16 [16- -16- -16]"],
  ["..x...", "r8 4"],
  ["..x..x", "r8 [8. -16]"],
  ["..x.x.", "r8 [8 8]"],
  ["..x.xx", "r8 [8 16- -16]"],
  ["..xx..", "r8 [16- 8.]"],
  ["..xx.x", "r8 [16- 8 -16]"],
  ["..xxx.", "r8 [16- -16 8]"],
  ["..xxxx", "r8 [16- -16- -16- -16]"],
  [".x....", "r16 8. r8"],
  [".x...x", "r16 4 16"],
  [".x..x.", "r16 [8. 8]"],
  [".x..xx", "r16 [8. 16- -16]"],
  [".x.x..", "r16 [8 8.]"],
  [".x.x.x", "r16 [8 8 -16]"],
  [".x.xx.", "r16 [8 -16 8]"],
  [".x.xxx", "r16 [8 16- -16- -16]"],
  [".xx...", "r16 16 4"],
  [".xx..x", "r16 [16- 8. -16]"],
  [".xx.x.", "r16 [16- 8 8]"],
  [".xx.xx", "r16 [16- 8 16- -16]"],
  [".xxx..", "r16 [16- -16 8.]"],
  [".xxx.x", "r16 [16- -16 8 -16]"],
  [".xxxx.", "r16 [16- -16- -16 8]"],
  [".xxxxx", "r16 [16- -16- -16- -16- -16]"],
  ["x.....", "4."],
  ["x....x", "4 r16 16"],
  ["x...x.", "4 8"],
  ["x...xx", "4 [16- -16]"],
  ["x..x..", "[8. 8.]"],
  ["x..x.x", "[8. 8 -16]"],
  ["x..xx.", "[8. -16 8]"],
  ["x..xxx", "[8. 16- -16- -16]"],
  ["x.x...", "8 4"],
  ["x.x..x", "[8 8. -16]"],
  ["x.x.x.", "[8 8 8]"],
  ["x.x.xx", "[8 8 16- -16]"],
  ["x.xx..", "[8 16- 8.]"],
  ["x.xx.x", "[8 16- 8 -16]"],
  ["x.xxx.", "[8 16- -16 8]"],
  ["x.xxxx", "[8 16- -16- -16- -16]"],
  ["xx....", "[16- 8.] r8"],
  ["xx...x", "16 4 16"],
  ["xx..x.", "[16- 8. 8]"],
  ["xx..xx", "[16- 8. 16- -16]"],
  ["xx.x..", "[16- 8 8.]"],
  ["xx.x.x", "[16- 8 8 -16]"],
  ["xx.xx.", "[16- 8 -16 8]"],
  ["xx.xxx", "[16- 8 16- -16- -16]"],
  ["xxx...", "[16- -16] 4"],
  ["xxx..x", "[16- -16 8. -16]"],
  ["xxx.x.", "[16- -16 8 8]"],
  ["xxx.xx", "[16- -16 8 16- -16]"],
  ["xxxx..", "[16- -16- -16 8.]"],
  ["xxxx.x", "[16- -16- -16 8 -16]"],
  ["xxxxx.", "[16- -16- -16- -16 8]"],
  ["xxxxxx", "[16- -16- -16- -16- -16- -16]"],
])("the 6/8 beat %s is engraved as %s", (beat, expected) => {
  expect(describeBeat(beat, "6/8")).toBe(expected);
});

test.each<[TimeSignature, string, string]>([
  ["4/4", ". . . .", "r1"],
  ["3/4", ". . .", "r1"],
  ["6/8", ". .", "r1"],
  ["4/4", ". . x x", "r2 4 4"],
  ["4/4", "x . . .", "4 r4 r2"],
  ["4/4", "x . . x", "4 r4 r4 4"],
  ["3/4", ". . x", "r4 r4 4"],
])("the empty beats of the %s bar %s are spelled %s", (timeSig, steps, expected) => {
  expect(listEvents(steps, timeSig).map(formatEvent).join(" ")).toBe(expected);
});

test("triplet and straight beats share a bar", () => {
  const groups = spellRhythm([0, 240, 480, 640, 800, 960, 1080, 1440], "4/4");

  expect(groups.map(({ isTriplet }) => isTriplet)).toEqual([false, true, false, false]);
});

test("a beat that mixes a triplet with a straight note is rejected with its ticks", () => {
  expect(() => spellRhythm([160, 240], "4/4")).toThrow("160, 240");
});
