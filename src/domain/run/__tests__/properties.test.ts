import * as fc from "fast-check";

import { prepareHits } from "@/domain/grading/kitInput";
import { matchHits } from "@/domain/grading/matchHits";
import { PROFILES } from "@/domain/grading/profiles";
import { countExpectedNotes } from "@/domain/grading/score";
import { getTickDurationMs, METERS, TIME_SIGNATURES } from "@/domain/lesson/meter";
import type { Pattern } from "@/domain/lesson/types";
import { type DrumVoice, listVoices } from "@/domain/lesson/voices";
import { listExactHits, playPattern, startSimulatedRun } from "@test/simulatedRun";

import type { RunResult } from "../result";

const PARAMETERS = { seed: 1, numRuns: 100 };
const VOICES: DrumVoice[] = ["kick", "snare", "hhClosed", "hhOpen"];
const SIXTEENTH_TICKS = 120;

function getDurationMs({ timeSig, bpm, bars }: Pattern) {
  return bars * METERS[timeSig].ticksPerBar * getTickDurationMs(timeSig, bpm);
}

const patternArbitrary = fc
  .record({
    bpm: fc.integer({ min: 80, max: 240 }),
    timeSig: fc.constantFrom(...TIME_SIGNATURES),
    bars: fc.integer({ min: 1, max: 3 }),
  })
  .chain((pattern) => {
    const stepCount = METERS[pattern.timeSig].ticksPerBar / SIXTEENTH_TICKS;
    const note = fc.record({
      bar: fc.integer({ min: 1, max: pattern.bars }),
      tick: fc.nat(stepCount - 1).map((step) => step * SIXTEENTH_TICKS),
      voice: fc.constantFrom(...VOICES),
    });
    return fc
      .uniqueArray(note, {
        minLength: 1,
        maxLength: 48,
        size: "max",
        selector: (item) => JSON.stringify(item),
      })
      .map((notes) => ({ ...pattern, notes: notes.map((item) => ({ ...item, accent: false })) }));
  });

/** Dense random hits between the first beat and the last barline of `repetitionCount` repetitions. */
function createHitsArbitrary(pattern: Pattern, repetitionCount: number) {
  const hit = fc.record({
    voice: fc.constantFrom(...VOICES),
    velocity: fc.integer({ min: 1, max: 127 }),
    timeMs: fc.nat(Math.floor(repetitionCount * getDurationMs(pattern)) - 1),
    deliveryDelayMs: fc.nat(100),
  });
  // One hit in the middle of each repetition keeps a loop from pausing itself.
  const crashes = Array.from({ length: repetitionCount }, (_, index) => ({
    voice: "crash" as const,
    velocity: 100,
    timeMs: Math.round((index + 0.5) * getDurationMs(pattern)),
  }));
  return fc
    .uniqueArray(hit, {
      maxLength: 120,
      size: "max",
      selector: ({ voice, timeMs }) => voice + timeMs,
    })
    .map((hits) => [...hits, ...crashes]);
}

const singleRunArbitrary = patternArbitrary.chain((pattern) =>
  fc.record({
    pattern: fc.constant(pattern),
    repetitionCount: fc.constant(1),
    options: fc.record({ profile: fc.constantFrom(...PROFILES) }),
    hits: createHitsArbitrary(pattern, 1),
  }),
);

const LOOP_REPETITION_COUNT = 3;

/** The stop comes once the last repetition is final. */
const loopArbitrary = patternArbitrary.chain((pattern) =>
  fc.record({
    pattern: fc.constant(pattern),
    repetitionCount: fc.constant(LOOP_REPETITION_COUNT),
    options: fc.record({
      profile: fc.constantFrom(...PROFILES),
      loop: fc.constant({ firstBar: 1, lastBar: pattern.bars }),
    }),
    hits: createHitsArbitrary(pattern, LOOP_REPETITION_COUNT),
    stopTimeMs: fc.constant(LOOP_REPETITION_COUNT * getDurationMs(pattern) + 300),
  }),
);

function getScore({ playedBars, repetitions, counts, accuracy, perDrum, durationSec }: RunResult) {
  const bars = playedBars.map(({ notes, extras, falseTriggerCount }) => ({
    notes,
    extraCount: extras.length,
    falseTriggerCount,
  }));
  return { bars, repetitions, counts, accuracy, perDrum, durationSec };
}

describe.each([
  ["a single run", singleRunArbitrary],
  ["a loop", loopArbitrary],
])("%s", (_, runArbitrary) => {
  test("counts every note exactly once", async () => {
    const property = fc.property(runArbitrary, ({ pattern, repetitionCount, ...setup }) => {
      const { playedBars, counts } = playPattern(pattern, setup);

      const notes = playedBars.flatMap(({ bar, repetitionNumber, notes: barNotes }) =>
        barNotes.map(({ tick, voice }) => ({ repetitionNumber, bar, tick, voice })),
      );
      const finalNotes = notes.filter((note) => note.repetitionNumber <= repetitionCount);
      expect(finalNotes).toHaveLength(repetitionCount * pattern.notes.length);
      expect(new Set(notes.map((note) => JSON.stringify(note))).size).toBe(
        countExpectedNotes(counts),
      );
    });
    await fc.assert(property, PARAMETERS);
  });

  test("counts every hit exactly once", async () => {
    const property = fc.property(runArbitrary, ({ pattern, ...setup }) => {
      const { counts, falseTriggerCount } = playPattern(pattern, setup);

      const matchedCount = counts.perfect + counts.early + counts.late;
      expect(matchedCount + counts.extra + falseTriggerCount).toBe(setup.hits.length);
    });
    await fc.assert(property, PARAMETERS);
  });

  test("scores the same at 1 to 120 frames a second, with hits delivered up to 100 ms late", async () => {
    const frameRateArbitrary = fc.integer({ min: 1, max: 120 });
    const property = fc.property(
      runArbitrary,
      frameRateArbitrary,
      ({ pattern, ...setup }, frameRate) => {
        const promptHits = setup.hits.map((hit) => ({ ...hit, deliveryDelayMs: 0 }));
        const expected = playPattern(pattern, { ...setup, hits: promptHits });

        const result = playPattern(pattern, { ...setup, frameDurationMs: 1000 / frameRate });

        expect(getScore(result)).toEqual(getScore(expected));
      },
    );
    await fc.assert(property, PARAMETERS);
  });
});

test("the live grades equal those of one match over the whole run", async () => {
  const property = fc.property(singleRunArbitrary, ({ pattern, options, hits }) => {
    const notes = listExactHits(pattern);
    const timedHits = hits
      .map((hit, arrivalIndex) => ({ ...hit, source: "midi" as const, arrivalIndex }))
      .sort((first, second) => first.timeMs - second.timeMs);
    const preparedHits = prepareHits(timedHits, listVoices(pattern.notes));
    const { matchesByNote } = matchHits(notes, preparedHits, { ...options, substitutes: {} });
    // A closing bar of rests keeps the run from replacing its live grades with the final ones.
    const { run, playHits, advanceTo } = startSimulatedRun(
      { ...pattern, bars: pattern.bars + 1 },
      { options },
    );

    playHits(hits);
    advanceTo(getDurationMs(pattern) + 300);

    const liveNotes = [1, 2, 3].flatMap((bar) => run.getBarGrades(bar).getSnapshot().notes);
    expect(liveNotes.map((note) => note.offsetMs)).toEqual(
      notes.map((note) => matchesByNote.get(note)?.offsetMs ?? null),
    );
  });
  await fc.assert(property, PARAMETERS);
});
