import { getQuantile } from "../math/quantile";

const MIN_CALIBRATION_MS = -50;
const MAX_CALIBRATION_MS = 500;
export const CALIBRATION_HIT_COUNT = 16;

/** A beat is longer than the calibration range, so each hit belongs to exactly one click. */
export const CALIBRATION_BPM = 80;
const BEAT_MS = 60_000 / CALIBRATION_BPM;
const EARLIEST_OFFSET_MS = (MIN_CALIBRATION_MS + MAX_CALIBRATION_MS - BEAT_MS) / 2;
/** Hits on the first clicks are ignored, while the player finds the tempo. */
const LEAD_IN_CLICK_COUNT = 4;
/** The limit on the interquartile range, which is that of an SD of about 45 ms. */
const MAX_SPREAD_MS = 60;

/** The measured delay of one input on one audio route. */
export type Calibration = { inputId: string; routeId: string; offsetMs: number };

/** `offsetMs` is the hit's timestamp minus the click's scheduled time. */
export type CalibrationHit = { clickIndex: number; offsetMs: number };

export type CalibrationResult =
  { status: "measured"; offsetMs: number } | { status: "scattered" | "outOfRange" };

/**
 * Adds a hit made `elapsedMs` after the first click's scheduled time. Only the first hit of a click
 * counts, so that a beater bounce is not measured.
 */
export function addCalibrationHit(hits: CalibrationHit[], elapsedMs: number): CalibrationHit[] {
  const clickIndex = Math.floor((elapsedMs - EARLIEST_OFFSET_MS) / BEAT_MS);
  const isRepeat = hits.some((hit) => hit.clickIndex === clickIndex);
  if (clickIndex < LEAD_IN_CLICK_COUNT || isRepeat) return hits;
  return [...hits, { clickIndex, offsetMs: elapsedMs - clickIndex * BEAT_MS }];
}

/** Returns null until there are `CALIBRATION_HIT_COUNT` hits. */
export function measureCalibration(hits: CalibrationHit[]): CalibrationResult | null {
  if (hits.length < CALIBRATION_HIT_COUNT) return null;
  const offsetsMs = hits.map((hit) => hit.offsetMs);
  const spreadMs = getQuantile(offsetsMs, 0.75) - getQuantile(offsetsMs, 0.25);
  if (spreadMs > MAX_SPREAD_MS) return { status: "scattered" };

  const offsetMs = Math.round(getQuantile(offsetsMs, 0.5));
  const isInRange = offsetMs >= MIN_CALIBRATION_MS && offsetMs <= MAX_CALIBRATION_MS;
  return isInRange ? { status: "measured", offsetMs } : { status: "outOfRange" };
}
