import type { Profile } from "./types";

export const PROFILES = ["easy", "standard", "expert"] as const satisfies readonly Profile[];

/** Inclusive limits of the absolute offset. */
type GradingWindows = { perfectMs: number; earlyLateMs: number };

export const GRADING_WINDOWS: Record<Profile, GradingWindows> = {
  easy: { perfectMs: 50, earlyLateMs: 150 },
  standard: { perfectMs: 30, earlyLateMs: 100 },
  expert: { perfectMs: 18, earlyLateMs: 60 },
};

/** Grades the offset of a matched hit. A negative `offsetMs` is early. */
export function gradeOffset(offsetMs: number, profile: Profile): "perfect" | "early" | "late" {
  if (Math.abs(offsetMs) <= GRADING_WINDOWS[profile].perfectMs) return "perfect";
  return offsetMs < 0 ? "early" : "late";
}
