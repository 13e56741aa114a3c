import type { Profile } from "../grading/types";

export type MetronomeSound = "woodblock" | "stickClick" | "cowbell";

export type MetronomeSubdivision = "beat" | "eighth" | "triplet" | "sixteenth";

export type Appearance = "system" | "light" | "dark";

export const MAX_LATENCY_OFFSET_MS = 100;

/** Kept for each owner, and synced with the account's profile. */
export type AccountSettings = {
  latencyOffsetMs: number;
  defaultProfile: Profile;
};

/** Kept on the device, whoever is signed in. */
export type DeviceSettings = {
  appearance: Appearance;
  isHapticsOn: boolean;
  isHandsFreeOn: boolean;
  isLeftHanded: boolean;
  isCountingShown: boolean;
  isStickingShown: boolean;
  countInBars: 0 | 1 | 2;
  isMetronomeOn: boolean;
  metronomeSound: MetronomeSound;
  metronomeSubdivision: MetronomeSubdivision;
  /** Silences the click in every second bar. */
  isGapClickOn: boolean;
  /** 0 to 1. */
  clickVolume: number;
  isGuideOn: boolean;
  /** 0 to 1. */
  guideVolume: number;
};

export type Settings = AccountSettings & DeviceSettings;

export const DEFAULT_SETTINGS: Settings = {
  latencyOffsetMs: 0,
  defaultProfile: "easy",
  appearance: "system",
  isHapticsOn: true,
  isHandsFreeOn: true,
  isLeftHanded: false,
  isCountingShown: true,
  isStickingShown: true,
  countInBars: 1,
  isMetronomeOn: true,
  metronomeSound: "woodblock",
  metronomeSubdivision: "beat",
  isGapClickOn: false,
  clickVolume: 0.8,
  isGuideOn: false,
  guideVolume: 0.8,
};
