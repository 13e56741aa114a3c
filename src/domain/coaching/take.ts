import type { PreparedHit } from "../grading/kitInput";
import type { ExtraHit, GradedNote } from "../grading/types";
import { getTickDurationMs, METERS } from "../lesson/meter";
import type { Pattern } from "../lesson/types";
import type { PlaybackPattern } from "../run/playback";
import type { PlayedBar } from "../run/result";
import { getPlayedBpm } from "../run/tempo";

type Timed<Item> = Item & { timeMs: number };

/** Played bars laid end to end from time 0, without their pauses. Each list is in order of time. */
export type Take = {
  notes: Timed<GradedNote>[];
  extras: Timed<ExtraHit>[];
  hits: PreparedHit[];
  durationMs: number;
};

export function createTake(pattern: Pattern, playedBars: readonly PlayedBar[]): Take {
  const take: Take = { notes: [], extras: [], hits: [], durationMs: 0 };
  for (const { notes, extras, hits, tempoPct } of playedBars) {
    const tickDurationMs = getTickDurationMs(pattern.timeSig, getPlayedBpm(pattern.bpm, tempoPct));
    const getTimeMs = (tick: number) => take.durationMs + tick * tickDurationMs;
    for (const note of notes) take.notes.push({ ...note, timeMs: getTimeMs(note.tick) });
    for (const extra of extras) take.extras.push({ ...extra, timeMs: getTimeMs(extra.tick) });
    for (const { tick, ...hit } of hits) {
      take.hits.push({ ...hit, timeMs: getTimeMs(tick), arrivalIndex: take.hits.length });
    }
    take.durationMs = getTimeMs(METERS[pattern.timeSig].ticksPerBar);
  }
  take.hits.sort((first, second) => first.timeMs - second.timeMs);
  return take;
}

/** The click-only bars before a take, in which an early first hit falls. */
export const TAKE_COUNT_IN_BARS = 1;

type TakeSection = {
  /** The index in `playedBars` at which the next section starts. */
  endIndex: number;
  /** The recorded hits as notes at the played tempo, after `TAKE_COUNT_IN_BARS`. */
  pattern: PlaybackPattern;
};

/** Returns the bars from `startIndex` to the next tempo change, or undefined past the last bar. */
export function getTakeSection(
  { bpm, timeSig }: Pattern,
  playedBars: readonly PlayedBar[],
  startIndex: number,
): TakeSection | undefined {
  const tempoPct = playedBars[startIndex]?.tempoPct;
  if (tempoPct === undefined) return undefined;
  let endIndex = startIndex;
  while (playedBars[endIndex]?.tempoPct === tempoPct) endIndex += 1;

  const { ticksPerBar } = METERS[timeSig];
  const bars = TAKE_COUNT_IN_BARS + endIndex - startIndex;
  const notes = playedBars.slice(startIndex, endIndex).flatMap(({ hits }, index) =>
    hits.map(({ voice, velocity, tick }) => {
      const barTick = (TAKE_COUNT_IN_BARS + index) * ticksPerBar;
      const takeTick = Math.min(barTick + tick, bars * ticksPerBar - 1);
      const bar = Math.floor(takeTick / ticksPerBar) + 1;
      return { bar, tick: takeTick % ticksPerBar, voice, velocity, accent: false };
    }),
  );
  const pattern = { bpm: getPlayedBpm(bpm, tempoPct), timeSig, bars, notes };
  return { endIndex, pattern };
}
