import { METERS } from "@/domain/lesson/meter";
import type { Note, Pattern } from "@/domain/lesson/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { TimelineAnchor } from "@/domain/run/anchor";

import { createSeededRandom } from "../seededRandom";

/** How the scripted kit plays a lesson. `{}` is exact. Offsets add up, and negative is early. */
export type Performance = {
  offsetMs?: number;
  offsetMsByVoice?: Partial<Record<DrumVoice, number>>;
  offsetMsByBar?: Record<number, number>;
  /** The standard deviation of a random offset. */
  jitterMs?: number;
  seed?: number;
  /** The share of notes left out, evenly spread and rounded down: 0.2 scores 80% or just over. */
  omittedRatio?: number;
  omittedVoices?: DrumVoice[];
  omittedBars?: number[];
};

export type Stroke = { voice: DrumVoice; velocity: number; timeMs: number };

type PlayedPattern = { pattern: Pattern; anchor: TimelineAnchor; performance: Performance };

/** Returns the strokes after `fromMs` and up to `toMs`, in order of time. */
export function listStrokes(played: PlayedPattern, fromMs: number, toMs: number): Stroke[] {
  const { anchor } = played;
  const repetitionMs = (anchor.rangeEndTick - anchor.rangeStartTick) * anchor.tickDurationMs;
  const getIndex = (timeMs: number) => Math.floor((timeMs - anchor.startTimeMs) / repetitionMs);
  // The margins cover offsets, and a first repetition that a resume has shortened.
  const firstIndex = anchor.isLooping ? Math.max(0, getIndex(fromMs) - 1) : 0;
  const lastIndex = anchor.isLooping ? getIndex(toMs) + 2 : 0;

  const strokes: Stroke[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    strokes.push(...listRepetitionStrokes(played, index));
  }
  return strokes
    .filter(({ timeMs }) => timeMs > fromMs && timeMs <= toMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

function listRepetitionStrokes(
  { pattern, anchor, performance }: PlayedPattern,
  repetitionIndex: number,
): Stroke[] {
  const { rangeStartTick, rangeEndTick } = anchor;
  const random = createSeededRandom((performance.seed ?? 1) + repetitionIndex);

  return pattern.notes
    .map((note) => ({
      note,
      tick: (note.bar - 1) * METERS[pattern.timeSig].ticksPerBar + note.tick,
    }))
    .filter(({ tick }) => tick >= rangeStartTick && tick < rangeEndTick)
    .flatMap(({ note, tick }, noteIndex) => {
      const elapsedTicks =
        tick + repetitionIndex * (rangeEndTick - rangeStartTick) - anchor.startTick;
      const offsetMs =
        getOffsetMs(performance, note) + random.getNormal() * (performance.jitterMs ?? 0);
      if (elapsedTicks < 0 || isOmitted(performance, note, noteIndex)) return [];
      const timeMs = anchor.startTimeMs + elapsedTicks * anchor.tickDurationMs + offsetMs;
      return { voice: note.voice, velocity: getVelocity(note), timeMs };
    });
}

function getOffsetMs({ offsetMs = 0, offsetMsByVoice, offsetMsByBar }: Performance, note: Note) {
  return offsetMs + (offsetMsByVoice?.[note.voice] ?? 0) + (offsetMsByBar?.[note.bar] ?? 0);
}

function isOmitted(performance: Performance, note: Note, noteIndex: number): boolean {
  const { omittedRatio = 0, omittedVoices = [], omittedBars = [] } = performance;
  return (
    Math.floor((noteIndex + 1) * omittedRatio) > Math.floor(noteIndex * omittedRatio) ||
    omittedVoices.includes(note.voice) ||
    omittedBars.includes(note.bar)
  );
}

function getVelocity(note: Note): number {
  if (note.accent) return 118;
  return note.ghost ? 45 : 85;
}
