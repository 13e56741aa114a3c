import { PASS_ACCURACY } from "../grading/score";
import { listDrumTimings, listOffsets } from "../grading/statistics";
import type { DrumTiming } from "../grading/types";
import { findMaximum, isAbove, isAtLeast } from "../math/comparisons";
import { getMean, getStandardDeviation } from "../math/mean";
import type { BarSummary } from "./barSummaries";
import { findBestShift } from "./latencySearch";
import { findLeastAccurateDrum } from "./noteFaults";
import type { DrumFault, FaultDetector } from "./types";

/** A voice's mean and spread say little with fewer matched hits than this. */
const MIN_VOICE_HITS = 8;

const MIN_SHIFT_ACCURACY_GAIN = 30;
const UNIFORM_DELAY_LIMIT_MS = 35;
const MAX_UNIFORM_DELAY_DIFFERENCE_MS = 15;

const MIN_BAR_HITS = 4;
const MIN_BAR_OFFSET_MS = 30;
const MIN_BAR_OFFSET_DEVIATIONS = 2;

/** Above the 10 ms or so by which professional drummers play early. */
export const MIN_VOICE_OFFSET_MS = 15;
const MIN_VOICE_OFFSET_STANDARD_ERRORS = 3;

const SPREAD_LIMIT_MS = 30;

function listMeasurableDrums(drums: readonly DrumTiming[]): DrumTiming[] {
  return drums.filter((drum) => drum.hits >= MIN_VOICE_HITS);
}

function listBarOffsets(bars: readonly BarSummary[]): number[] {
  return bars.flatMap((bar) => listOffsets(bar.notes));
}

/** Finds a delay so long that the hits fall outside their notes' windows. */
export const detectShiftedHits: FaultDetector = ({ pattern, result }) => {
  if (result.isCalibrated || result.accuracy > PASS_ACCURACY) return undefined;
  const shift = findBestShift(pattern, result);
  if (!shift || shift.accuracy < PASS_ACCURACY) return undefined;
  if (!isAtLeast(shift.accuracyGain, MIN_SHIFT_ACCURACY_GAIN)) return undefined;
  const drum = findLeastAccurateDrum(result.perDrum);
  return drum && { kind: "uncalibratedLatency", voice: drum.voice, delayMs: shift.delayMs };
};

/** Finds a shorter delay, which makes every drum late by the same amount. */
export const detectUniformDelay: FaultDetector = ({ result, bars }) => {
  if (result.isCalibrated) return undefined;
  const drums = listMeasurableDrums(result.perDrum);
  const delayMs = getMean(listBarOffsets(bars));
  const isUniform = drums.every(
    ({ meanOffsetMs }) =>
      isAbove(meanOffsetMs, UNIFORM_DELAY_LIMIT_MS) &&
      !isAbove(Math.abs(meanOffsetMs - delayMs), MAX_UNIFORM_DELAY_DIFFERENCE_MS),
  );
  if (!isUniform) return undefined;
  const drum = findMaximum(drums, ({ meanOffsetMs }) => meanOffsetMs);
  return drum && { kind: "uncalibratedLatency", voice: drum.voice, delayMs };
};

export const detectBarOffset: FaultDetector = ({ bars }) => {
  const displacedBars = bars.flatMap(({ bar, notes }) => {
    const offsetsMs = listOffsets(notes);
    const otherOffsetsMs = listBarOffsets(bars.filter((other) => other.bar !== bar));
    if (offsetsMs.length < MIN_BAR_HITS || otherOffsetsMs.length === 0) return [];
    const offsetMs = getMean(offsetsMs) - getMean(otherOffsetsMs);
    const noiseMs = MIN_BAR_OFFSET_DEVIATIONS * getStandardDeviation(otherOffsetsMs);
    const isDisplaced = isAtLeast(Math.abs(offsetMs), Math.max(MIN_BAR_OFFSET_MS, noiseMs));
    return isDisplaced ? [{ bar, notes, offsetMs }] : [];
  });
  const displacedBar = findMaximum(displacedBars, ({ offsetMs }) => Math.abs(offsetMs));
  if (!displacedBar) return undefined;
  const { bar, notes, offsetMs } = displacedBar;
  const playedDrums = listDrumTimings(notes).filter((drum) => drum.hits > 0);
  const drum = findMaximum(playedDrums, ({ meanOffsetMs }) => meanOffsetMs * Math.sign(offsetMs));
  return drum && { kind: "barOffset", voice: drum.voice, bar, offsetMs };
};

export function findOffsetFault(drums: readonly DrumTiming[]): DrumFault | undefined {
  const displacedDrums = listMeasurableDrums(drums).filter(({ meanOffsetMs, spreadMs, hits }) => {
    const noiseMs = (MIN_VOICE_OFFSET_STANDARD_ERRORS * spreadMs) / Math.sqrt(hits);
    return isAtLeast(Math.abs(meanOffsetMs), Math.max(MIN_VOICE_OFFSET_MS, noiseMs));
  });
  const drum = findMaximum(displacedDrums, ({ meanOffsetMs }) => Math.abs(meanOffsetMs));
  if (!drum) return undefined;
  const { voice, meanOffsetMs: offsetMs } = drum;
  return { kind: offsetMs < 0 ? "early" : "late", voice, offsetMs };
}

export function findSpreadFault(drums: readonly DrumTiming[]): DrumFault | undefined {
  const drum = findMaximum(listMeasurableDrums(drums), ({ spreadMs }) => spreadMs);
  if (!drum || !isAbove(drum.spreadMs, SPREAD_LIMIT_MS)) return undefined;
  return { kind: "inconsistent", voice: drum.voice, spreadMs: drum.spreadMs };
}
