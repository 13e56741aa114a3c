import { FLOAT_TOLERANCE } from "../math/comparisons";
import type { Grade, Profile } from "./types";

export const PROFILE_LABELS: Record<Profile, string> = {
  easy: "Easy",
  standard: "Standard",
  expert: "Expert",
};

export const GRADE_LABELS: Record<Grade, string> = {
  perfect: "Perfect",
  early: "Early",
  late: "Late",
  missed: "Missed",
  extra: "Extra",
};

/** Rounds down, so that 69.6 never reads as the pass mark. */
export function floorAccuracy(accuracy: number): number {
  return Math.floor(accuracy + FLOAT_TOLERANCE);
}

export function formatAccuracy(accuracy: number): string {
  return `${floorAccuracy(accuracy)}%`;
}

export function formatOffset(offsetMs: number): string {
  const magnitudeMs = Math.round(Math.abs(offsetMs));
  if (magnitudeMs === 0) return "On time";
  return `${magnitudeMs} ms ${offsetMs < 0 ? "early" : "late"}`;
}
