import { getOffsetMs } from "../grading/kitInput";
import { GRADING_WINDOWS } from "../grading/profiles";
import { countExpectedNotes, PASS_ACCURACY } from "../grading/score";
import { listDrumTimings } from "../grading/statistics";
import type { DrumTiming } from "../grading/types";
import { listVoices } from "../lesson/voices";
import { findMaximum, isAtLeast } from "../math/comparisons";
import { findWorstBar } from "./barSummaries";
import { createTake } from "./take";
import type { DrumFault, FaultDetector } from "./types";

const MIN_MISSED_COUNT = 3;
const MIN_MISSED_SHARE = 0.15;
const MIN_REPLACED_SHARE = 0.5;
const MIN_EXTRA_SHARE = 0.15;
const MIN_BAR_DEFICIT = 20;
/** A bar's deficit must also be worth this many of its notes, so one slip in a sparse bar is not. */
const MIN_BAR_DEFICIT_NOTES = 2;

function getMissedShare({ hits, misses }: DrumTiming): number {
  return misses / (hits + misses);
}

function findMissedDrum(drums: readonly DrumTiming[]): DrumTiming | undefined {
  const missedDrums = drums.filter(
    (drum) => drum.misses >= MIN_MISSED_COUNT && isAtLeast(getMissedShare(drum), MIN_MISSED_SHARE),
  );
  return findMaximum(missedDrums, getMissedShare);
}

export function findLeastAccurateDrum(drums: readonly DrumTiming[]): DrumTiming | undefined {
  return findMaximum(drums, getMissedShare, (drum) => Math.abs(drum.meanOffsetMs));
}

/** Counts the `notes` that have one of `hits` inside their window. Both are in order of time. */
function countNotesNearHits(
  notes: readonly { timeMs: number }[],
  hits: readonly { timeMs: number }[],
  windowMs: number,
): number {
  let hitIndex = 0;
  const getHitOffsetMs = (noteTimeMs: number) =>
    getOffsetMs(hits[hitIndex]?.timeMs ?? Infinity, noteTimeMs);
  return notes.filter(({ timeMs }) => {
    while (getHitOffsetMs(timeMs) < -windowMs) hitIndex += 1;
    return getHitOffsetMs(timeMs) <= windowMs;
  }).length;
}

export const detectMissedBar: FaultDetector = ({ result, bars }) => {
  const drum = findMissedDrum(result.perDrum);
  const [missedBar, otherMissedBar] = bars.filter(({ notes }) =>
    notes.some((note) => note.grade === "missed"),
  );
  if (!drum || !missedBar || otherMissedBar) return undefined;
  const { bar, accuracy } = missedBar;
  if (result.playedBars.every((playedBar) => playedBar.bar === bar)) return undefined;
  return { kind: "lowBarAccuracy", voice: drum.voice, bar, accuracy };
};

export const detectWrongVoice: FaultDetector = ({ pattern, result }) => {
  const drum = findMissedDrum(result.perDrum);
  if (!drum) return undefined;
  const { voice } = drum;
  const take = createTake(pattern, result.playedBars);
  const misses = take.notes.filter((note) => note.voice === voice && note.grade === "missed");
  const otherExtras = take.extras.filter((extra) => extra.voice !== voice);
  const windowMs = GRADING_WINDOWS[result.options.profile].earlyLateMs;
  const replacements = listVoices(otherExtras).map((playedVoice) => {
    const extras = otherExtras.filter((extra) => extra.voice === playedVoice);
    return { playedVoice, replacedCount: countNotesNearHits(misses, extras, windowMs) };
  });
  const replacement = findMaximum(replacements, ({ replacedCount }) => replacedCount);
  if (!replacement || replacement.replacedCount < MIN_REPLACED_SHARE * drum.misses)
    return undefined;
  return { kind: "wrongVoice", voice, ...replacement };
};

export function findMissedFault(drums: readonly DrumTiming[]): DrumFault | undefined {
  const drum = findMissedDrum(drums);
  if (!drum) return undefined;
  const { voice, hits, misses } = drum;
  return { kind: "missed", voice, missedCount: misses, noteCount: hits + misses };
}

export const detectExtraHits: FaultDetector = ({ result: { counts, playedBars } }) => {
  if (!isAtLeast(counts.extra / countExpectedNotes(counts), MIN_EXTRA_SHARE)) return undefined;
  const extras = playedBars.flatMap((bar) => bar.extras);
  const voice = findMaximum(
    listVoices(extras),
    (candidate) => extras.filter((extra) => extra.voice === candidate).length,
  );
  return voice && { kind: "extra", voice, extraCount: counts.extra };
};

export const detectWeakBar: FaultDetector = ({ result, bars }) => {
  const worstBar = findWorstBar(bars);
  if (!worstBar) return undefined;
  const { bar, accuracy, notes } = worstBar;
  const minDeficit = Math.max(MIN_BAR_DEFICIT, (100 * MIN_BAR_DEFICIT_NOTES) / notes.length);
  if (!isAtLeast(result.accuracy - accuracy, minDeficit)) return undefined;
  const drum = findLeastAccurateDrum(listDrumTimings(notes));
  return drum && { kind: "lowBarAccuracy", voice: drum.voice, bar, accuracy };
};

export const detectLowAccuracy: FaultDetector = ({ result: { accuracy, perDrum } }) => {
  if (accuracy >= PASS_ACCURACY) return undefined;
  const drum = findLeastAccurateDrum(perDrum);
  return drum && { kind: "lowAccuracy", voice: drum.voice, accuracy };
};
