import * as fc from "fast-check";

import { findCollisions } from "@test/findCollisions";
import { playPattern } from "@test/simulatedRun";

import { TIME_SIGNATURES } from "../../lesson/meter";
import { DRUM_VOICES } from "../../lesson/voices";
import { convertToCells, convertToLesson, convertToPattern } from "../conversion";
import { BLANK_CONTENT } from "../draft";
import { getStepsPerBar, type GridFormat, isResolutionAvailable, MAX_BAR_COUNT } from "../grid";
import { MAX_BPM, MIN_BPM } from "../tempoInput";
import { type CompositionContent, RESOLUTIONS } from "../types";
import { hasSameMusic } from "../versions";

const RUN_OPTIONS = { numRuns: 200 };

/** Any cells that the server accepts, which includes chords that no drummer can play. */
function createCellsArbitrary(format: GridFormat) {
  const stepCount = format.bars * getStepsPerBar(format);
  const cellArbitrary = fc.record({
    step: fc.nat(stepCount - 1),
    voice: fc.constantFrom(...DRUM_VOICES),
    accent: fc.boolean(),
  });
  return fc.uniqueArray(cellArbitrary, {
    minLength: 1,
    maxLength: stepCount * 5,
    size: "max",
    selector: ({ step, voice }) => `${step}:${voice}`,
  });
}

const contentArbitrary: fc.Arbitrary<CompositionContent> = fc
  .record({
    bpm: fc.integer({ min: MIN_BPM, max: MAX_BPM }),
    timeSig: fc.constantFrom(...TIME_SIGNATURES),
    resolution: fc.constantFrom(...RESOLUTIONS),
    bars: fc.integer({ min: 1, max: MAX_BAR_COUNT }),
  })
  .filter(isResolutionAvailable)
  .chain((format) =>
    createCellsArbitrary(format).map((cells) => ({ ...format, name: "Groove", cells })),
  );

test("a step becomes a bar and a tick", () => {
  const cells = [{ step: 13, voice: "rideBell" as const, accent: true }];

  const pattern = convertToPattern({ ...BLANK_CONTENT, resolution: "triplet", bars: 2, cells });

  expect(pattern.notes).toEqual([{ bar: 2, tick: 160, voice: "rideBell", accent: true }]);
});

test("any composition converts to notes and back without a change", async () => {
  const property = fc.property(contentArbitrary, (content) => {
    const cells = convertToCells(convertToPattern(content).notes, content);

    expect(hasSameMusic({ ...content, cells }, content)).toBe(true);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("any composition converts to a lesson that engraves without a collision", async () => {
  const property = fc.property(contentArbitrary, (content) => {
    expect(findCollisions(convertToLesson("id", content))).toEqual([]);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("any composition converts to a lesson that scores 100% when played exactly", async () => {
  const profileArbitrary = fc.constantFrom("easy", "standard", "expert");
  const property = fc.property(contentArbitrary, profileArbitrary, (content, profile) => {
    const result = playPattern(convertToLesson("id", content), { options: { profile } });

    expect(result).toMatchObject({ accuracy: 100, counts: { perfect: content.cells.length } });
  });
  await fc.assert(property, RUN_OPTIONS);
});
