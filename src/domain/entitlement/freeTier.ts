import type { Profile } from "../grading/types";

export const FREE_COMPOSITION_LIMIT = 3;

export function isProfileAvailable(profile: Profile, isPro: boolean): boolean {
  return isPro || profile !== "expert";
}

/** Without Pro, Expert plays as Standard. */
export function getPlayableProfile(profile: Profile, isPro: boolean): Profile {
  return isProfileAvailable(profile, isPro) ? profile : "standard";
}

export function canAddComposition(savedCount: number, isPro: boolean): boolean {
  return isPro || savedCount < FREE_COMPOSITION_LIMIT;
}
