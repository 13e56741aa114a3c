import * as fc from "fast-check";

import { DRUM_VOICES } from "@/domain/lesson/voices";

import { findPadAt, layoutPads } from "../padLayout";

const SQUARE = { width: 360, height: 360 };
const SMALL_PHONE = { width: 296, height: 200 };
const voiceSubsets = fc.subarray([...DRUM_VOICES], { minLength: 1 });

test("one voice fills the whole area", () => {
  expect(layoutPads(["snare"], SQUARE, false)).toEqual([
    { voice: "snare", left: 0, top: 0, ...SQUARE },
  ]);
});

test("two voices lie side by side, one for each thumb", () => {
  expect(layoutPads(["kick", "snare"], SQUARE, false)).toMatchObject([
    { voice: "snare", left: 0, top: 0 },
    { voice: "kick", left: 180, top: 0 },
  ]);
});

test("a rock beat has the hi-hat and snare above a full-width kick", () => {
  expect(layoutPads(["kick", "snare", "hhClosed"], SQUARE, false)).toMatchObject([
    { voice: "hhClosed", left: 0, top: 0 },
    { voice: "snare", left: 180, top: 0 },
    { voice: "kick", left: 0, top: 180, width: 360 },
  ]);
});

test("the left-handed layout mirrors each row", () => {
  expect(layoutPads(["snare", "hhClosed"], SQUARE, true)).toMatchObject([
    { voice: "hhClosed", left: 180 },
    { voice: "snare", left: 0 },
  ]);
});

test("a wide, low area has one row", () => {
  const frames = layoutPads(DRUM_VOICES.slice(0, 8), { width: 750, height: 110 }, false);
  expect(frames.map((frame) => frame.top)).toEqual(Array(8).fill(0));
});

test("up to 13 pads are at least 44 points on each side on a small phone", async () => {
  await fc.assert(
    fc.property(voiceSubsets, (voices) =>
      layoutPads(voices, SMALL_PHONE, false).every(
        ({ width, height }) => Math.min(width, height) >= 44,
      ),
    ),
    { seed: 1, examples: [[[...DRUM_VOICES]]] },
  );
});

test("every point of the area belongs to a pad", async () => {
  await fc.assert(
    fc.property(
      voiceSubsets,
      fc.nat(SMALL_PHONE.width - 1),
      fc.nat(SMALL_PHONE.height - 1),
      (voices, x, y) => {
        expect(findPadAt(layoutPads(voices, SMALL_PHONE, false), x, y)).toBeDefined();
      },
    ),
    { seed: 1 },
  );
});
