import { METERS, type TimeSignature } from "./meter";
import type { Note, Pattern } from "./types";
import { DRUM_VOICES, type DrumVoice } from "./voices";

type Stroke = Pick<Note, "accent" | "ghost" | "sticking">;

const SILENT_STEP = ".";

const STROKES: Record<string, Stroke> = {
  x: { accent: false },
  X: { accent: true },
  r: { accent: false, sticking: "R" },
  R: { accent: true, sticking: "R" },
  l: { accent: false, sticking: "L" },
  L: { accent: true, sticking: "L" },
  g: { accent: false, ghost: true },
};

const STEP_COUNTS_PER_BEAT: Record<TimeSignature, number[]> = {
  "4/4": [1, 2, 3, 4],
  "3/4": [1, 2, 3, 4],
  "6/8": [1, 3, 6],
};

/** One voice of a system, with the text of each of its bars. */
type Row = { voice: DrumVoice; cells: string[] };

type Location<Voice = DrumVoice> = { lessonId: string; bar: number; voice: Voice };

class StepNotationError extends Error {
  constructor({ lessonId, bar, voice }: Location<string>, problem: string) {
    super(`Lesson ${lessonId}, bar ${bar}, voice ${voice}: ${problem}`);
  }
}

/**
 * Parses the step notation described in docs/lessons.md. Notes are returned in time order.
 * Throws an error that names `lessonId`, the bar and the voice when `steps` is malformed.
 */
export function parseSteps(
  lessonId: string,
  timeSig: TimeSignature,
  steps: string,
): Pick<Pattern, "bars" | "notes"> {
  if (steps.trim() === "") throw new Error(`Lesson ${lessonId}: steps has no rows`);

  const notes: Note[] = [];
  let barCount = 0;
  for (const system of steps.trim().split(/\n\s*\n/)) {
    const firstBar = barCount + 1;
    for (const { voice, cells } of parseSystem(system, lessonId, firstBar)) {
      cells.forEach((cell, index) => {
        notes.push(...parseCell(cell, timeSig, { lessonId, bar: firstBar + index, voice }));
      });
      barCount = firstBar + cells.length - 1;
    }
  }
  notes.sort(compareNotes);
  assertOneSubdivisionPerBeat(notes, lessonId, timeSig);
  return { bars: barCount, notes };
}

function parseSystem(system: string, lessonId: string, firstBar: number): Row[] {
  const rows: Row[] = [];
  for (const line of system.split("\n")) {
    const { voice, cells } = parseRow(line, lessonId, firstBar);
    if (rows.some((row) => row.voice === voice)) {
      throw new StepNotationError({ lessonId, bar: firstBar, voice }, "the voice has two rows");
    }
    const expectedBarCount = rows[0]?.cells.length ?? cells.length;
    if (cells.length !== expectedBarCount) {
      throw new StepNotationError(
        { lessonId, bar: firstBar + Math.min(cells.length, expectedBarCount), voice },
        `expected ${expectedBarCount} bars as in the row above, found ${cells.length}`,
      );
    }
    rows.push({ voice, cells });
  }
  return rows;
}

function parseRow(line: string, lessonId: string, firstBar: number): Row {
  const [name = "", ...cells] = line.split("|").map((text) => text.trim());
  const voice = DRUM_VOICES.find((candidate) => candidate === name);
  if (!voice) {
    throw new StepNotationError(
      { lessonId, bar: firstBar, voice: name },
      `unknown voice, expected one of ${DRUM_VOICES.join(", ")}`,
    );
  }
  const textAfterLastBarline = cells.pop();
  if (textAfterLastBarline !== "" || cells.length === 0) {
    throw new StepNotationError(
      { lessonId, bar: firstBar + cells.length, voice },
      'expected "|" at the end of the bar',
    );
  }
  return { voice, cells };
}

function parseCell(cell: string, timeSig: TimeSignature, location: Location): Note[] {
  if (cell === "") return [];

  const { beatsPerBar, ticksPerBeat } = METERS[timeSig];
  const beats = cell.split(/\s+/);
  if (beats.length !== beatsPerBar) {
    throw new StepNotationError(location, `expected ${beatsPerBar} beats, found ${beats.length}`);
  }

  return beats.flatMap((beat, beatIndex) => {
    const stepCounts = STEP_COUNTS_PER_BEAT[timeSig];
    if (!stepCounts.includes(beat.length)) {
      throw new StepNotationError(
        location,
        `beat ${beatIndex + 1} has ${beat.length} steps, expected one of ${stepCounts.join(", ")}`,
      );
    }
    return beat.split("").flatMap((step, stepIndex) => {
      if (step === SILENT_STEP) return [];
      const stroke = STROKES[step];
      if (!stroke) {
        throw new StepNotationError(location, `unknown step "${step}" in beat ${beatIndex + 1}`);
      }
      const tick = beatIndex * ticksPerBeat + (stepIndex * ticksPerBeat) / beat.length;
      return [{ bar: location.bar, tick, voice: location.voice, ...stroke }];
    });
  });
}

/** Rejects a beat with both triplet and straight off-beat notes, which one beam cannot show. */
function assertOneSubdivisionPerBeat(notes: Note[], lessonId: string, timeSig: TimeSignature) {
  const { ticksPerBeat } = METERS[timeSig];
  const ticksPerSixteenth = ticksPerBeat / Math.max(...STEP_COUNTS_PER_BEAT[timeSig]);
  const isTripletByBeat = new Map<string, boolean>();
  for (const { bar, tick, voice } of notes.filter((note) => note.tick % ticksPerBeat !== 0)) {
    const beat = Math.floor(tick / ticksPerBeat) + 1;
    const isTriplet = tick % ticksPerSixteenth !== 0;
    if (isTripletByBeat.get(`${bar}:${beat}`) === !isTriplet) {
      throw new StepNotationError(
        { lessonId, bar, voice },
        `beat ${beat} mixes triplets with straight notes`,
      );
    }
    isTripletByBeat.set(`${bar}:${beat}`, isTriplet);
  }
}

function compareNotes(first: Note, second: Note): number {
  return (
    first.bar - second.bar ||
    first.tick - second.tick ||
    DRUM_VOICES.indexOf(first.voice) - DRUM_VOICES.indexOf(second.voice)
  );
}
