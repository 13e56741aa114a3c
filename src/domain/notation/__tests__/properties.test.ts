import * as fc from "fast-check";

import { parsePattern } from "@test/patterns";
import { findBarCollisions, findCollisions } from "@test/findCollisions";

import { METERS, TIME_SIGNATURES, type TimeSignature } from "../../lesson/meter";
import type { Note, Pattern } from "../../lesson/types";
import { DRUM_VOICES, isFootVoice } from "../../lesson/voices";
import { getBar, groupByTick, splitIntoBars } from "../bars";
import { engravePattern } from "../engraveBar";
import { fitBar } from "../fitBar";
import { getFrame } from "../frame";
import { layoutBar } from "../layoutBar";
import { layoutSheet } from "../layoutSheet";
import { spellRhythm } from "../rhythm";

const BAR_COUNT = 2;
const RUN_OPTIONS = { numRuns: 300 };
const TICKS_BY_VALUE = { whole: 1920, half: 960, quarter: 480, eighth: 240, sixteenth: 120 };

const strokeArbitrary = fc
  .record({
    voice: fc.constantFrom(...DRUM_VOICES),
    style: fc.constantFrom("normal", "accent", "ghost"),
    sticking: fc.constantFrom(undefined, "R", "L"),
  })
  .map(({ voice, style, sticking }) => ({
    voice,
    accent: style === "accent",
    ...(!isFootVoice(voice) && { ghost: style === "ghost", sticking }),
  }));

/** Any set of voices, which includes chords that no drummer can play. */
const chordArbitrary = fc
  .constantFrom(0, 0, 1, 2, 4, DRUM_VOICES.length)
  .chain((maxLength) =>
    fc.uniqueArray(strokeArbitrary, { maxLength, size: "max", selector: ({ voice }) => voice }),
  );

function createPatternArbitrary(timeSig: TimeSignature): fc.Arbitrary<Pattern> {
  const { beatsPerBar, ticksPerBeat } = METERS[timeSig];
  const beatArbitrary = fc
    .constantFrom(...(timeSig === "6/8" ? [1, 3, 6] : [1, 2, 3, 4]))
    .chain((stepCount) => fc.array(chordArbitrary, { minLength: stepCount, maxLength: stepCount }));
  const beatCount = BAR_COUNT * beatsPerBar;
  const notesArbitrary = fc
    .array(beatArbitrary, { minLength: beatCount, maxLength: beatCount })
    .map((beats) =>
      beats.flatMap((chords, beatIndex) =>
        chords.flatMap((strokes, stepIndex): Note[] => {
          const bar = Math.floor(beatIndex / beatsPerBar) + 1;
          const tick =
            (beatIndex % beatsPerBar) * ticksPerBeat + (stepIndex * ticksPerBeat) / chords.length;
          return strokes.map((stroke) => ({ bar, tick, ...stroke }));
        }),
      ),
    );
  return fc
    .record({ bpm: fc.integer({ min: 40, max: 240 }), notes: notesArbitrary })
    .map((pattern) => ({ ...pattern, timeSig, bars: BAR_COUNT }));
}

const patternArbitrary = fc.oneof(...TIME_SIGNATURES.map(createPatternArbitrary));

test("the written values of each part fill its bar, with a chord on each onset", async () => {
  const property = fc.property(patternArbitrary, fc.boolean(), (pattern, isFeet) => {
    const notes = pattern.notes.filter(
      ({ bar, voice }) => bar === 1 && isFootVoice(voice) === isFeet,
    );
    const onsetTicks = [...groupByTick(notes).keys()];
    fc.pre(onsetTicks.length > 0);

    const chordTicks: number[] = [];
    let tick = 0;
    for (const { events, isTriplet } of spellRhythm(onsetTicks, pattern.timeSig)) {
      for (const { value, isDotted, isRest } of events) {
        if (!isRest) chordTicks.push(tick);
        tick += (TICKS_BY_VALUE[value] * (isDotted ? 1.5 : 1)) / (isTriplet ? 1.5 : 1);
      }
    }

    expect(chordTicks).toEqual(onsetTicks);
    expect(tick).toBe(METERS[pattern.timeSig].ticksPerBar);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("no symbols collide in a bar that is 320 points wide", async () => {
  const property = fc.property(
    patternArbitrary,
    fc.integer({ min: 56, max: 400 }),
    (pattern, height) => {
      const options = { width: 320, height, hasClef: true, hasCounting: true, hasSticking: true };
      const { layout, scale } = fitBar(getBar(splitIntoBars(pattern), BAR_COUNT), options);

      expect(layout.width * scale).toBeCloseTo(320);
      expect(findBarCollisions(layout)).toEqual([]);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

test("no symbols collide at the smallest width, with a tempo mark and repeat signs", async () => {
  const property = fc.property(patternArbitrary, (pattern) => {
    expect(findCollisions(pattern)).toEqual([]);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("no symbols collide on a sheet of any width", async () => {
  const property = fc.property(
    patternArbitrary,
    fc.integer({ min: 280, max: 1300 }),
    (pattern, width) => {
      const { lines } = layoutSheet(pattern, width, { hasCounting: true, hasSticking: true });

      expect(lines.flat().flatMap(findBarCollisions)).toEqual([]);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

test("the collision check reports a bar that is too narrow", () => {
  const bars = engravePattern(parsePattern("snare | xxxx xxxx xxxx xxxx |"), {});

  const layout = layoutBar(getBar(bars, 1), { width: 15, frame: getFrame(bars), signs: {} });

  expect(findBarCollisions(layout)).toContain("bar 1: snare at tick 0 overlaps snare at tick 120");
});
